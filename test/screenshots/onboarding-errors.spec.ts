import { submitConnectForm } from '../e2e/support/account-page';
import { pressButton } from '../e2e/support/controls';
import { changeSettings, scanCode } from '../e2e/support/device';
import { test } from '../e2e/support/fixtures';
import { captureText } from './support/capture-screen';
import { alterResponses, refuseNextRequest } from './support/network-faults';

test('invalid fields', async ({ openPhone, servers }) => {
  const page = await openPhone();
  await page.route('**/server-info', (route) => route.abort());
  await pressButton(page, 'Connect to a server');

  for (const [name, server, text] of [
    ['not-a-host', 'harbour street', /^That isn’t a server address/],
    ['ip-address', '192.0.2.1', /^An IP address won’t work/],
    ['address-of-person', `k7m2q@${servers.home.host}`, /^That’s a person’s address/],
    ['damaged-link', 'waxwing://join', /incomplete or damaged/],
  ] as const) {
    await submitConnectForm(page, server, 'Alex');
    await captureText(page, name, text);
  }
});

test('servers that cannot be used', async ({ openPhone, servers }) => {
  const page = await openPhone();
  await pressButton(page, 'Connect to a server');

  for (const [name, fields, text] of [
    ['not-waxwing', { host: null }, /isn’t from a Waxwing server/],
    ['newer-protocol', { protocolVersions: [2] }, /Update the app/],
    ['other-host', { host: servers.remote.host }, /^This server calls itself/],
  ] as const) {
    await alterResponses(page, '**/server-info', fields);
    await submitConnectForm(page, servers.home.host, 'Alex');
    await captureText(page, name, text);
  }

  await changeSettings(page, { trustsCertificates: false });
  await pressButton(page, 'Create my identity');
  await captureText(page, 'untrusted-certificate', /security certificate/);
});

test('refused registrations', async ({ openPhone, startServer }) => {
  const server = await startServer({ name: 'Harbour Street', registrationPolicy: 'invite_only' });
  const page = await openPhone();
  await pressButton(page, 'Connect to a server');
  await page.getByLabel('Server address').fill(server.host);
  await page.getByLabel('Invite code').focus();
  await captureText(page, 'invite-missing', /^Ask someone who runs this server/);
  await page.getByLabel('Invite code').fill('7KQ4-M2XD-9WTB');

  for (const [code, text] of [
    ['invite_invalid', /^This invite code isn’t valid/],
    ['invite_expired', /^This invite has expired/],
    ['invite_exhausted', /^This invite has been used up/],
    ['unavailable', /is unavailable right now/],
    ['clock_skew', /Check the date and time/],
    ['nonce_reused', /mixed up/],
    ['invalid_signature', /couldn’t prove its identity/],
    ['invalid_request', /doesn’t understand/],
  ] as const) {
    await refuseNextRequest(page, '**/register', code);
    await submitConnectForm(page, server.host, 'Alex');
    await captureText(page, code.replaceAll('_', '-'), text);
  }
});

test('an invalid invite to an open server', async ({ openPhone, servers }) => {
  const page = await openPhone();
  await pressButton(page, 'Connect to a server');
  await page.getByLabel('Invite code').fill('7KQ4-M2XD-9WTB');
  await submitConnectForm(page, servers.home.host, 'Alex');
  await captureText(page, 'invite-not-needed', /you can also join without one/);
});

test('codes that are not invites', async ({ createPeer, openPhone }) => {
  const mara = await createPeer('Mara');
  const page = await openPhone();
  await pressButton(page, 'Scan an invite');
  await page.getByText(/^Point the camera/).waitFor();

  await scanCode(page, 'Table 12');
  await captureText(page, 'scanner-foreign-code', /^That isn’t a Waxwing code/);
  await scanCode(page, `waxwing://contact/${mara.address}`);
  await captureText(page, 'scanner-code-of-person', /^That’s a person’s code/);
});
