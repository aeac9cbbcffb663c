import { readdirSync } from 'node:fs';

import { fireEvent, screen, within } from '@testing-library/react-native';

import { DEFAULT_SETTINGS } from '../../../../../../dev/stand-ins';
import { createHold } from '../../../../../../test/stand-in';
import { pressControl, pressInModal } from '../../../../test/interactions';
import { actAndSettle, createEnvironment } from '../../../../test/render-app';
import { renderNotifyingApp } from '../../../../test/render-notifying-app';

async function openDialog() {
  const environment = createEnvironment();
  const { alice, bob } = await environment.createChat();
  // The last account on a server may leave it, even as its admin.
  await environment.createPhone('Carol');
  const { id } = alice.client;
  const app = await renderNotifyingApp(alice, { route: { name: 'Settings' } });
  await actAndSettle(() => bob.sendText(alice, 'Hi'));
  await pressControl('Remove account');
  return {
    environment,
    alice,
    app,
    id,
    getServerAccount: () => environment.home.state.accounts[alice.address],
  };
}

function expectNoLocalData({ alice, app, id }) {
  expect(alice.platform.secureStorage.items.size).toBe(0);
  expect(readdirSync(alice.directory)).toEqual([]);
  expect([...alice.platform.settingsStorage.items].join()).not.toContain(id);
  expect(app.platform.push.registrations.size).toBe(0);
  expect(app.listNotifications()).toEqual([]);
}

describe('removing an account', () => {
  it('warns, then deletes it from the server and from the phone', async () => {
    const context = await openDialog();
    expect(screen.getByText(/cannot be undone/)).toBeOnTheScreen();

    await pressInModal('Remove account');

    expect(context.getServerAccount()).toBeUndefined();
    expectNoLocalData(context);
    expect(screen.getByRole('button', { name: 'Connect to a server' })).toBeOnTheScreen();
  });

  it('cannot be cancelled or repeated while the server is being asked', async () => {
    const { alice } = await openDialog();
    alice.connection.intercept('DELETE /account', createHold('response').interceptor);

    const button = await within(screen.getByTestId('modal')).findByRole('button', {
      name: 'Remove account',
      disabled: false,
    });
    await actAndSettle(() => fireEvent.press(button));
    await actAndSettle(() => fireEvent.press(button));

    expect(screen.getByRole('button', { name: 'Cancel' })).toBeDisabled();
    expect(alice.connection.findRequests('DELETE /account')).toHaveLength(1);
  });

  it('says that the server is unreachable, and can still wipe the phone', async () => {
    const context = await openDialog();
    await context.app.setOnline(false);
    await pressInModal('Remove account');
    expect(screen.getByText(/^Your server can’t be reached/)).toBeOnTheScreen();

    await pressInModal('Remove from this phone');

    expectNoLocalData(context);
  });

  it.each([
    ['the last admin', { role: 'admin' }, /only admin/],
    ['a suspended account', { suspended: true }, /is suspended[^]*cannot be undone/],
  ])('explains the refusal for %s, and still revokes push', async (_name, changes, reason) => {
    const context = await openDialog();
    await actAndSettle(() =>
      context.environment.home.updateAccount(context.alice.address, changes),
    );
    await pressInModal('Remove account');
    expect(screen.getByText(reason)).toBeOnTheScreen();

    await pressInModal('Remove from this phone');

    expect(context.getServerAccount().pushSubscription).toBeNull();
    expectNoLocalData(context);
  });

  it('keeps the account and its push when cancelled after a refusal', async () => {
    const { environment, alice, app, id, getServerAccount } = await openDialog();
    await actAndSettle(() => environment.home.updateAccount(alice.address, { role: 'admin' }));
    await pressInModal('Remove account');

    await pressInModal('Cancel');

    expect(alice.client.id).toBe(id);
    expect(app.platform.push.registrations.has(id)).toBe(true);
    expect(getServerAccount().pushSubscription).toEqual(DEFAULT_SETTINGS.pushEndpoint);
  });

  it('leaves the other account and its push alone', async () => {
    const environment = createEnvironment();
    const alice = await environment.createPhone('Alice');
    const { id } = await alice.createAccount({
      host: environment.remote.host,
      displayName: 'Work',
    });
    const app = await renderNotifyingApp(alice, { route: { name: 'Settings' } });
    await pressControl('Remove account');

    await pressInModal('Remove account');

    expect(alice.accounts).toMatchObject([{ id, status: 'ready' }]);
    expect([...app.platform.push.registrations.keys()]).toEqual([id]);
    expect(screen.getByRole('heading', { name: 'Chats' })).toBeOnTheScreen();
  });
});
