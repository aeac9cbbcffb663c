import { createInvite, expect, test } from '../e2e/support/fixtures';
import { captureScreen } from './support/capture-screen';

test('welcome and connect', async ({ openPhone, startServer }) => {
  const server = await startServer({ name: 'Harbour Street', registrationPolicy: 'invite_only' });
  const page = await openPhone();
  const createButton = page.getByRole('button', { name: 'Create my identity' });
  await expect(page.getByRole('heading', { name: 'waxwing' })).toBeVisible();
  await captureScreen(page, 'welcome');

  await page.getByRole('button', { name: 'Connect to a server' }).click();
  await captureScreen(page, 'connect-empty');
  await createButton.click();
  await captureScreen(page, 'connect-incomplete');

  await page.getByLabel('Server address').fill(server.host);
  await page.getByLabel('Your name').fill('Alex');
  await createButton.click();
  await expect(page.getByText('Invite required')).toBeVisible();
  await captureScreen(page, 'connect-invite-required');

  await page.getByLabel('Invite code').fill((await createInvite(server, 'member')).code);
  await captureScreen(page, 'connect-complete');

  await server.stop();
  await createButton.click();
  await expect(page.getByText(/^Can’t reach/)).toBeVisible();
  await captureScreen(page, 'connect-unreachable');
});

test('links', async ({ createPeer, openPhone, openPhoneWithAccount, servers }) => {
  const mara = await createPeer('Mara');
  const emptyPhone = await openPhone({ query: { link: `waxwing://contact/${mara.address}` } });
  await expect(emptyPhone.getByText(/^Create your identity first/)).toBeVisible();
  await captureScreen(emptyPhone, 'welcome-contact-link');

  const link = `waxwing://join/${servers.home.host}?code=7KQ4-M2XD-9WTB&contact=${mara.address}`;
  const { page } = await openPhoneWithAccount('Alex', { query: { link } });
  await expect(page.getByRole('button', { name: 'Check server' })).toBeVisible();
  await captureScreen(page, 'connect-invite-link');
});

test('a slow server that is closed', async ({ openPhone, servers }) => {
  const page = await openPhone();
  let sendResponse = () => {};
  const responseDelay = new Promise<void>((resolve) => (sendResponse = resolve));
  await page.route('**/server-info', async (route) => {
    const response = await route.fetch();
    await responseDelay;
    const json = { ...(await response.json()), registrationPolicy: 'closed' };
    await route.fulfill({ response, json });
  });

  await page.getByRole('button', { name: 'Scan an invite' }).click();
  await page.getByText(/^Point the camera/).waitFor();
  await captureScreen(page, 'scanner');

  await page.getByRole('button', { name: 'Type it instead' }).click();
  await page.getByLabel('Server address').fill(servers.home.host);
  await page.getByLabel('Your name').fill('Alex');
  await page.getByText(/^Looking for/).waitFor();
  await captureScreen(page, 'connect-checking');

  sendResponse();
  await page.getByText('Closed', { exact: true }).waitFor();
  await captureScreen(page, 'connect-closed');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByText('Leave without an identity?').waitFor();
  await captureScreen(page, 'connect-discard');
});
