import { screen } from '@testing-library/react-native';

import { respondWith } from '../../../../../../test/stand-in';
import { createStaffChat, renderAdminTab } from '../../../../test/admin';
import { enterText, pressControl, pressInModal } from '../../../../test/interactions';

async function renderBlocklist(domains = ['spam.example.com']) {
  const { server, alice } = await createStaffChat();
  server.state.federation = { mode: 'blocklist', domains };
  await renderAdminTab(alice, 'Federation');
  return { server, alice };
}

async function submitRefusedText(text: string, invalidEntry: string) {
  const { alice } = await renderBlocklist();
  const body = JSON.stringify({ code: 'invalid_request', invalidEntry });
  alice.connection.intercept('PUT /admin/federation', respondWith({ status: 422, body }));
  await pressControl('Block servers');
  await enterText('Servers to block', text);
  await pressControl('Add to the list');
}

test('a switch to an allowlist says that the blocklist ends, and allows none of it', async () => {
  const { server } = await renderBlocklist();

  await pressControl(/^Allowlist/, 'radio');
  await screen.findByText('This deletes your blocklist of 1 server.');
  await pressControl('Switch to allowlist');

  expect(await screen.findByText(/can talk only to each other/)).toBeOnTheScreen();
  expect(server.state.federation).toEqual({ mode: 'allowlist', domains: [] });
});

test('an empty field asks for a server', async () => {
  await renderBlocklist();
  await pressControl('Block servers');

  await pressControl('Add to the list');

  expect(await screen.findByText(/^Enter at least one server/)).toBeOnTheScreen();
});

test('a refused entry is quoted, and the typed text is kept', async () => {
  await submitRefusedText('a.example.com, oops', 'oops');

  expect(await screen.findByText(/“.oops.” isn’t a server address/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Servers to block')).toHaveDisplayValue('a.example.com, oops');
});

test('an entry that the user did not type is never shown', async () => {
  await submitRefusedText('a.example.com', 'send-your-key-here');

  await screen.findByText(/more than the list can hold/);
  expect(screen.queryByText(/send-your-key-here/)).not.toBeOnTheScreen();
});

test('the address of a local user cannot be added to the blocklist', async () => {
  const { alice } = await renderBlocklist();
  await pressControl('Block servers');

  await enterText('Servers to block', `a.example.com, ${alice.address}`);

  expect(screen.getByText(/^chat.example.org is this server/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add to the list' })).toBeDisabled();
});

test('removing the last server says what the empty list means', async () => {
  await renderBlocklist();

  await pressControl('Remove spam.example.com');
  await pressInModal('Remove');

  expect(await screen.findByText(/no server is blocked/)).toBeOnTheScreen();
});

test.each([
  ['works', /^It works/],
  ['refused_by_this_server', /^Your server refuses relay.example.net/],
  ['refused_by_other_server', /^relay.example.net refuses your server/],
  ['unreachable', /can’t reach relay.example.net/],
  ['private_address', /on a private network/],
  ['not_waxwing', /isn’t a Waxwing server/],
])('explains the test result %s', async (result, expected) => {
  const { alice } = await renderBlocklist([]);
  const body = JSON.stringify({ host: 'relay.example.net', result });
  alice.connection.intercept('POST /admin/federation/test', respondWith({ status: 200, body }));

  await pressControl('Test a server');
  await enterText('Server to test', 'relay.example.net');
  await pressControl('Test');

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});
