import { screen } from '@testing-library/react-native';

import type { DeviceSettings } from '../../../../../dev/stand-ins';
import { pressControl } from '../../../test/interactions';
import { actAndSettle, createEnvironment, renderApp } from '../../../test/render-app';

type App = Awaited<ReturnType<typeof renderApp>>;

const ADDRESS = 'p3vnd6ty2hkqa7wm4xe5zbc3rs@relay.example.net';
const CONTACT_LINK = `waxwing://contact/${ADDRESS}`;

function scanCodes(app: App, ...texts: string[]) {
  return actAndSettle(() => texts.forEach(app.platform.qrScanner.scanText));
}

async function openContactScanner(settings?: Partial<DeviceSettings>) {
  const alex = await createEnvironment().createPhone('Alex');
  const app = await renderApp(alex, { route: { name: 'NewChat' }, settings });
  await pressControl('Scan a code');
  return app;
}

async function openVerificationScanner() {
  const { alice, bob } = await createEnvironment().createChat();
  const contactId = await alice.getContactId(bob);
  const app = await renderApp(alice, { route: { name: 'Profile', params: { contactId } } });
  await pressControl('Scan their code');
  return { app, bob, readProfile: () => alice.client.contacts.getProfile(contactId) };
}

test('an invite scanned without an account fills in the server', async () => {
  const app = await renderApp(await createEnvironment().createEmptyPhone());
  await pressControl('Scan an invite');

  await scanCodes(app, 'waxwing://join/chat.example.org');

  expect(await screen.findByLabelText('Server address')).toHaveDisplayValue('chat.example.org');
});

test('keeps scanning after a foreign code', async () => {
  const app = await openContactScanner();

  await scanCodes(app, 'https://example.org/menu');
  expect(screen.getByText(/isn’t a Waxwing code/)).toBeOnTheScreen();
  await scanCodes(app, CONTACT_LINK);

  expect(screen.getByLabelText('Address or alias')).toHaveDisplayValue(ADDRESS);
});

test('scans nothing while the app is in the background', async () => {
  const app = await openContactScanner();
  await actAndSettle(() => app.platform.lifecycle.setForeground(false));

  await scanCodes(app, CONTACT_LINK);

  expect(screen.getByRole('heading', { name: 'Scan their code' })).toBeOnTheScreen();
});

test.each([
  ['Camera access is off', { promptAnswer: 'denied' }],
  ['The camera isn’t available', { hasCamera: false }],
] as const)('falls back to typing from "%s"', async (title, settings) => {
  await openContactScanner(settings);
  await screen.findByText(title);

  await pressControl('Type it instead');

  expect(screen.getByLabelText('Address or alias')).toBeOnTheScreen();
});

test('starts the camera once it has been allowed in the system settings', async () => {
  const app = await openContactScanner({ cameraPermission: 'denied' });

  await pressControl('Open settings');
  await actAndSettle(() => app.platform.lifecycle.setForeground(false));
  app.settings.cameraPermission = 'granted';
  await actAndSettle(() => app.platform.lifecycle.setForeground(true));

  expect(screen.getByText(/point the camera at their code/)).toBeOnTheScreen();
});

test('a matching code, however often it is read, returns to the verified profile', async () => {
  const { app, bob } = await openVerificationScanner();
  const link = `waxwing://contact/${bob.address}`;

  await scanCodes(app, link, link, link);

  expect(screen.getByText('Verified')).toBeOnTheScreen();
});

test('a different code says that it does not match, and verifies nobody', async () => {
  const { app, readProfile } = await openVerificationScanner();

  await scanCodes(app, CONTACT_LINK);

  expect(screen.getByText('This code does not match')).toBeOnTheScreen();
  expect(await readProfile()).toMatchObject({ isVerified: false });
});
