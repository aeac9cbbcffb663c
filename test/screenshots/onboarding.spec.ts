import { pressButton, pressInDialog } from '../e2e/support/controls';
import { createInvite, test } from '../e2e/support/fixtures';
import { captureScreen, captureText, captureToast } from './support/capture-screen';
import { holdRequests, refuseNextRequest } from './support/network-faults';

test('welcome and connect', async ({ openPhone, startServer }) => {
  const server = await startServer({ name: 'Harbour Street', registrationPolicy: 'invite_only' });
  const page = await openPhone();
  await page.getByRole('heading', { name: 'waxwing' }).waitFor();
  await captureScreen(page, 'welcome');

  await pressButton(page, 'Connect to a server');
  await captureScreen(page, 'connect-empty');
  await pressButton(page, 'Create my identity');
  await captureScreen(page, 'connect-incomplete');

  await page.getByLabel('Server address').fill(server.host);
  await page.getByLabel('Your name').fill('Alex');
  await pressButton(page, 'Create my identity');
  await captureText(page, 'connect-invite-required', 'Invite required');

  await page.getByLabel('Invite code').fill((await createInvite(server, 'member')).code);
  await captureText(page, 'connect-complete', /^Your identity lives/);
  await refuseNextRequest(page, '**/register', 'rate_limited');
  await pressButton(page, 'Create my identity');
  await captureText(page, 'connect-refused', /^Too many attempts/);

  const endHold = await holdRequests(page, '**/register');
  await pressButton(page, 'Create my identity');
  await captureScreen(page, 'connect-creating');
  await pressButton(page, 'Back');
  await captureText(page, 'connect-discard-while-creating', 'Discard this form?');
  await pressInDialog(page, 'Keep editing');
  await endHold('abort');
  await captureText(page, 'connect-unreachable', /^Can’t reach/);
});

test('links', async ({ createPeer, openPhone, openPhoneWithAccount, servers }) => {
  const mara = await createPeer('Mara');
  const emptyPhone = await openPhone({ query: { link: `waxwing://contact/${mara.address}` } });
  await captureText(emptyPhone, 'welcome-contact-link', /^Create your identity first/);
  await emptyPhone.evaluate(() => window.phone.links.openAppLink('waxwing://contact/k7m2'));
  await captureToast(emptyPhone, 'welcome-damaged-link', /incomplete or damaged/);

  const link = `waxwing://join/${servers.home.host}?code=7KQ4-M2XD-9WTB&contact=${mara.address}`;
  const { page } = await openPhoneWithAccount('Alex', { query: { link } });
  await captureText(page, 'connect-invite-link', 'Check server');
});

test('a slow server that is closed', async ({ openPhone, startServer }) => {
  const name = 'Harbour Street Allotment and Gardening Society';
  const server = await startServer({ name, registrationPolicy: 'closed' });
  const page = await openPhone();

  await pressButton(page, 'Scan an invite');
  await page.getByText(/^Point the camera/).waitFor();
  await captureScreen(page, 'scanner');

  await pressButton(page, 'Type it instead');
  const endHold = await holdRequests(page, '**/server-info');
  await page.getByLabel('Server address').fill(server.host);
  await page.getByLabel('Your name').fill('Alex');
  await captureText(page, 'connect-checking', /^Looking for/);
  await endHold('continue');
  await captureText(page, 'connect-closed', /^Closed$/);
  await pressButton(page, 'Create my identity');
  await captureText(page, 'connect-closed-refused', /isn’t taking new accounts/);

  await pressButton(page, 'Back');
  await captureText(page, 'connect-discard', 'Leave without an identity?');
});
