import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { screen } from '@testing-library/react-native';

import { enterText, pressControl, pressInModal } from '../../../test/interactions';
import { actAndSettle, createEnvironment, renderApp } from '../../../test/render-app';

const BOB_ROW = { name: /Bob/ };

async function createChat() {
  const environment = createEnvironment();
  return { environment, ...(await environment.createChat()) };
}

it('tells a suspended account so, and keeps its chats readable', async () => {
  const { environment, alice } = await createChat();
  await renderApp(alice);
  await actAndSettle(() => environment.home.updateAccount(alice.address, { suspended: true }));
  expect(screen.getByRole('alert')).toHaveTextContent(/^Your account is suspended/);
  expect(screen.getByRole('button', BOB_ROW)).toBeOnTheScreen();
});

it('registers the same key again, with an invite code if the server needs one', async () => {
  const { environment, alice, bob } = await createChat();
  const { home } = environment;
  home.deleteAccount(alice.address);
  home.state.registrationPolicy = 'invite_only';
  await renderApp(alice);
  await pressControl('Register again');
  await pressControl('Register again');
  expect(screen.getByText('Invite required')).toBeOnTheScreen();

  await enterText('Invite code', home.createInvite());
  await pressControl('Register again');
  await actAndSettle(() => bob.sendText(alice, 'Welcome back'));
  expect(screen.getByRole('button', { name: /Welcome back/ })).toBeOnTheScreen();
  expect(screen.queryByText(/no longer knows/)).toBeNull();
});

it('asks before leaving Register again with a typed invite code', async () => {
  const { environment, alice } = await createChat();
  environment.home.deleteAccount(alice.address);
  await renderApp(alice);
  await pressControl('Register again');
  await enterText('Invite code', '7KQ4');
  await pressControl('Back');
  expect(screen.getByText('Leave without registering?')).toBeOnTheScreen();
});

describe('a locked keychain', () => {
  const LOCKED = { settings: { isKeychainLocked: true } };

  it('loses nothing, and opens on returning to the foreground', async () => {
    const { alice, bob } = await createChat();
    const { platform, settings } = await renderApp(alice, LOCKED);
    expect(screen.getByText('Your keys are locked')).toBeOnTheScreen();
    await actAndSettle(() => bob.sendText(alice, 'Meanwhile'));

    settings.isKeychainLocked = false;
    await actAndSettle(() => platform.lifecycle.setForeground(false));
    await actAndSettle(() => platform.lifecycle.setForeground(true));
    expect(screen.getByRole('button', { name: /Meanwhile/ })).toBeOnTheScreen();
  });

  it('offers removal only after a retry has failed', async () => {
    await renderApp((await createChat()).alice, LOCKED);
    expect(screen.queryByRole('button', { name: 'Remove account' })).toBeNull();
    await pressControl('Try again');
    expect(screen.getByText(/^It still can’t be opened/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Remove account' })).toBeOnTheScreen();
  });

  it('is never taken for a phone without accounts', async () => {
    const { platform, settings } = await renderApp(
      await createEnvironment().createEmptyPhone(),
      LOCKED,
    );
    expect(screen.getByText('Waxwing can’t read its storage')).toBeOnTheScreen();
    expect(platform.lifecycle.isSplashScreenVisible).toBe(false);
    settings.isKeychainLocked = false;
    await pressControl('Try again');
    expect(screen.getByRole('button', { name: 'Connect to a server' })).toBeOnTheScreen();
  });
});

describe.each([
  [
    'a database without its key',
    'This account’s key is gone',
    (phone, id) => phone.platform.secureStorage.removeItem(id),
  ],
  [
    'a key without its database',
    'This account’s chats are gone',
    (phone, id) => phone.platform.databaseFiles.deleteDatabase(id),
  ],
  [
    'an unreadable database',
    'Your chats can’t be read',
    (phone, id) => {
      for (const name of readdirSync(phone.directory).filter((name) => name.startsWith(id))) {
        writeFileSync(join(phone.directory, name), 'corrupt'.repeat(1000));
      }
    },
  ],
])('%s', (_, title, damageAccount) => {
  async function renderDamagedAccount({ hasSecondAccount = false } = {}) {
    const environment = createEnvironment();
    const phone = await environment.createPhone('Alice');
    const { id } = phone.client;
    if (hasSecondAccount) {
      await phone.createAccount({ host: environment.remote.host, displayName: 'Work' });
    }
    await phone.stop();
    await damageAccount(phone, id);
    await renderApp(phone);
    return phone;
  }

  it('is explained on every launch', async () => {
    await renderApp(await renderDamagedAccount());
    expect(screen.getByText(title)).toBeOnTheScreen();
  });

  it('is removed only after a confirmation', async () => {
    const phone = await renderDamagedAccount();
    await pressControl('Remove account');
    expect(phone.accounts).toHaveLength(1);
    await pressInModal(/^Remove/);
    expect(await screen.findByRole('button', { name: 'Connect to a server' })).toBeOnTheScreen();
    expect(readdirSync(phone.directory)).toEqual([]);
    expect(phone.platform.secureStorage.items.size).toBe(0);
  });

  it('offers to switch to another account', async () => {
    await renderDamagedAccount({ hasSecondAccount: true });
    await pressControl(/^Switch to .Work/);
    expect(await screen.findByText(/^No chats yet/)).toBeOnTheScreen();
  });

  it('leaves another account reachable', async () => {
    await renderDamagedAccount({ hasSecondAccount: true });
    await pressControl(/^Accounts and settings/);
    await pressInModal(/Work/);
    expect(await screen.findByText(/^No chats yet/)).toBeOnTheScreen();
  });
});

it('reports a render error, and returns to the chat list on a retry', async () => {
  const { alice } = await createChat();
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const app = await renderApp(alice);
  // @ts-expect-error The screen throws without its parameters.
  await app.openRoute({ name: 'Profile' });
  consoleError.mockRestore();
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  expect(alice.errors.splice(0)).toHaveLength(1);
  await pressControl('Try again');
  expect(screen.getByRole('button', BOB_ROW)).toBeOnTheScreen();
});
