import { openAdminTab, selectTab } from '../e2e/support/admin-page';
import { closeModal, pressButton, pressInDialog } from '../e2e/support/controls';
import { test } from '../e2e/support/fixtures';
import { captureScreen, captureText, captureToast } from './support/capture-screen';
import { answerNextRequest, refuseNextRequest } from './support/network-faults';

const LONG_HOST = 'messages.international-prize-notification-desk.example.com:8443';

test('an allowlist', async ({ openPhoneWithAccount, servers, startServer }) => {
  const server = await startServer({ name: 'Harbour Street Allotment and Gardening Society' });
  const { page } = await openPhoneWithAccount('Alex', { server, role: 'admin' });

  await openAdminTab(page, 'Federation');
  await captureText(page, 'open', 'Other servers');
  await pressButton(page, 'Test a server');
  await page.getByLabel('Server to test').fill(servers.remote.host);
  await pressButton(page, 'Test');
  await captureText(page, 'test-passed', /^It works/);
  await closeModal(page);

  await page.getByRole('radio', { name: /^Allowlist/ }).click();
  await pressInDialog(page, 'Switch to allowlist');
  await captureText(page, 'allowlist-empty', 'The list is empty');
  await pressButton(page, 'Allow servers');
  const field = page.getByLabel('Servers to allow');
  await field.fill('relay.example.net, talk example');
  await pressButton(page, 'Add to the list');
  await captureText(page, 'allowlist-invalid', 'isn’t a server address');
  await field.fill(`https://relay.example.net/ talk.example.com ${LONG_HOST}`);
  await pressInDialog(page, 'Add to the list');
  await captureText(page, 'allowlist', LONG_HOST);
  await pressButton(page, `Remove ${LONG_HOST}`);
  await captureScreen(page, 'allowlist-remove');
  await closeModal(page);
  await page.getByRole('radio', { name: /^Open/ }).click();
  await captureText(page, 'switch-to-open', 'This deletes your');
  await closeModal(page);
  await page.getByRole('radio', { name: /^Blocklist/ }).click();
  await captureText(page, 'switch-to-blocklist', 'This deletes your');
  await page.getByLabel('Servers to block').fill(server.host);
  await captureText(page, 'own-host', /is this server/);
  await closeModal(page);
  await pressButton(page, 'Back');
  await captureText(page, 'discard', /^Discard .*\?$/);
  await pressInDialog(page, 'Keep editing');
  await pressButton(page, 'Test a server');
  await pressButton(page, 'Test');
  await captureText(page, 'test-refused', 'Your server refuses');

  const moderator = await openPhoneWithAccount('Noor', { server, role: 'moderator' });
  await openAdminTab(moderator.page, 'Federation');
  await captureText(moderator.page, 'read-only', 'Only an admin');
});

test('a blocklist', async ({ createPeer, openPhone, startServer }) => {
  const server = await startServer({ name: 'Harbour Street' });
  const alex = await createPeer('Alex', { server, role: 'admin' });
  const noor = await createPeer('Noor', { server, role: 'admin' });
  await alex.client.admin.policy.switchFederationMode('open', 'blocklist', '');
  const page = await openPhone({ from: alex });

  await openAdminTab(page, 'Federation');
  await captureText(page, 'blocklist-empty', /so no server is blocked/);
  await pressButton(page, 'Block servers');
  await pressButton(page, 'Add to the list');
  await captureText(page, 'blocklist-nothing-typed', /^Enter at least one server/);
  await page.getByLabel('Servers to block').fill('offers.example.com');
  await refuseNextRequest(page, '**/admin/federation', 'payload_too_large');
  await pressButton(page, 'Add to the list');
  await captureText(page, 'blocklist-full', /more than the list can hold/);
  await pressInDialog(page, 'Add to the list');
  await captureToast(page, 'blocklist-saved', 'Federation rules saved');
  await captureText(page, 'blocklist', /also blocks its subdomains/);
  await page.getByRole('radio', { name: /^Allowlist/ }).click();
  await captureText(page, 'switch-to-allowlist', 'This deletes your blocklist');
  await closeModal(page);

  await pressButton(page, 'Remove offers.example.com');
  await captureText(page, 'blocklist-remove', /no longer blocked by this entry/);
  await noor.client.admin.policy.switchFederationMode('blocklist', 'open', '');
  await pressInDialog(page, 'Remove');
  await captureToast(page, 'mode-changed', /^Another admin has just changed/);
});

test('failed server tests', async ({ openPhoneWithAccount, servers }) => {
  const { host } = servers.remote;
  const { page } = await openPhoneWithAccount('Alex', { role: 'admin' });
  await openAdminTab(page, 'Federation');
  await pressButton(page, 'Test a server');
  await page.getByLabel('Server to test').fill(host);

  for (const [result, text] of [
    ['refused_by_other_server', /Ask its admin to allow yours/],
    ['unreachable', /^Your server can’t reach/],
    ['private_address', /is on a private network/],
    ['not_waxwing', /isn’t a Waxwing server of that name/],
  ] as const) {
    await answerNextRequest(page, '**/federation/test', { host, result });
    await pressButton(page, 'Test');
    await captureText(page, `test-${result.replaceAll('_', '-')}`, text);
  }
  await refuseNextRequest(page, '**/federation/test', 'payload_too_large');
  await pressButton(page, 'Test');
  await captureText(page, 'test-too-large', /^That’s more than/);
});

test('unsaved input in every form', async ({ openPhoneWithAccount, servers }) => {
  const { page } = await openPhoneWithAccount('Alex', { role: 'admin' });
  await openAdminTab(page, 'Invites');
  await pressButton(page, 'Create invite');
  await page.getByLabel('Maximum uses').fill('25');
  await closeModal(page);
  await selectTab(page, 'Federation');
  await page.getByRole('radio', { name: /^Blocklist/ }).click();
  await page.getByLabel('Servers to block').fill(servers.remote.host);
  await closeModal(page);
  await pressButton(page, 'Test a server');
  await page.getByLabel('Server to test').fill(servers.remote.host);
  await closeModal(page);

  await pressButton(page, 'Back');
  await captureText(page, 'discard-every-form', /hasn’t been tested/);
});
