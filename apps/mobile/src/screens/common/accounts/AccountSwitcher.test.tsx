import { screen, waitFor } from '@testing-library/react-native';

import { pressControl, pressInModal } from '../../../../test/interactions';
import { actAndSettle, createEnvironment, renderApp } from '../../../../test/render-app';

const SWITCHER = /^Accounts and settings/;

/** Alice's phone, whose first account has a chat with Bob, and whose second account is active. */
async function renderSecondAccount() {
  const environment = createEnvironment();
  const { alice, bob } = await environment.createChat();
  const work = await alice.createAccount({ host: environment.remote.host, displayName: 'Work' });
  const app = await renderApp(alice);
  await actAndSettle(() => app.services.accounts.selectAccount(work.id));
  return { environment, alice, bob };
}

it('counts the unread messages of other accounts while the active one’s server is down', async () => {
  const environment = createEnvironment();
  const { alice, bob } = await environment.createChat(environment.home);
  const work = await alice.createAccount({ host: environment.remote.host, displayName: 'Work' });
  environment.remote.stop();
  const app = await renderApp(alice);
  await actAndSettle(() => app.services.accounts.selectAccount(work.id));
  await actAndSettle(() => bob.sendText(alice, 'Hi'));
  await pressControl('Accounts and settings, 1 unread in other accounts');
  expect(screen.getByRole('button', { name: /Alice/ })).toContainElement(
    screen.getByLabelText('1 unread'),
  );
});

it('marks a request in another account without counting it as unread', async () => {
  const { environment, alice } = await renderSecondAccount();
  await actAndSettle(async () => (await environment.createPhone('Carol')).sendText(alice, 'Hi'));
  await pressControl('Accounts and settings, something needs your attention');
  expect(screen.getByText(/1 request$/)).toBeOnTheScreen();
});

it('shows the chats of the account that is chosen', async () => {
  await renderSecondAccount();
  expect(screen.queryByRole('button', { name: /Bob/ })).toBeNull();
  await pressControl(SWITCHER);
  await pressInModal(/Alice/);
  expect(await screen.findByRole('button', { name: /Bob/ })).toBeOnTheScreen();
});

it('remembers the active account over a restart', async () => {
  const { alice } = await renderSecondAccount();
  await renderApp(alice);
  expect(screen.getByText('relay.example.net')).toBeOnTheScreen();
});

it('offers Server admin from promotion until demotion, without a restart', async () => {
  const environment = createEnvironment();
  const alice = await environment.createPhone('Alice');
  const setRole = (role) =>
    actAndSettle(() => environment.home.updateAccount(alice.address, { role }));
  await renderApp(alice);
  await pressControl(SWITCHER);
  expect(screen.queryByText('Server admin')).toBeNull();
  await setRole('moderator');
  expect(screen.getByText('Server admin')).toBeOnTheScreen();
  await setRole('member');
  expect(screen.queryByText('Server admin')).toBeNull();
});

it('shows an admin the number of open reports', async () => {
  const environment = createEnvironment();
  const admin = await environment.createPhone('Admin');
  environment.home.updateAccount(admin.address, { role: 'admin' });
  const { alice, bob } = await environment.createChat();
  await bob.client.contacts.reportContact(await bob.getContactId(alice), 'spam', '');
  await renderApp(admin);
  await pressControl('Accounts and settings, something needs your attention');
  expect(screen.getByText('1 report')).toBeOnTheScreen();
});

it('closes when a link opens another screen', async () => {
  const { platform } = await renderApp(await createEnvironment().createPhone('Alice'));
  await pressControl(SWITCHER);
  await actAndSettle(() => platform.links.openAppLink('waxwing://join/other.example'));
  await waitFor(() => expect(screen.queryByTestId('modal', { hidden: true })).toBeNull());
});
