import { test } from '../e2e/support/fixtures';
import { substituteIdentityKey } from '../e2e/support/substitute-identity-key';
import { captureScreen } from './support/capture-screen';
import { pressButton, scanCode } from './support/contact-steps';

test('new chat and scanner', async ({ createPeer, openPhone, servers }) => {
  const alex = await createPeer('Alex');
  const mara = await createPeer('Mara', { server: servers.remote });
  const teo = await createPeer('Teo');
  await alex.client.blocks.blockContact(await alex.client.peers.openChat(teo.address));
  const page = await openPhone({ from: alex });
  const findPeer = async (text: string, expectedText: string | RegExp) => {
    await page.getByLabel('Address or alias').fill(text);
    await pressButton(page, 'Find');
    await page.getByText(expectedText).waitFor();
  };

  await pressButton(page, 'New chat');
  await captureScreen(page, 'empty');
  await findPeer('aaaaa', /Not found/);
  await captureScreen(page, 'not-found');
  await findPeer(teo.address, /You blocked this address/);
  await captureScreen(page, 'blocked');
  await findPeer(`${mara.address.slice(0, 5)}@${servers.remote.host}`, /Key matches/);
  await captureScreen(page, 'found');

  await substituteIdentityKey(page);
  await pressButton(page, 'Open chat');
  await page.getByRole('button', { name: 'Check again' }).waitFor();
  await captureScreen(page, 'key-mismatch');
  await pressButton(page, 'Back');

  await pressButton(page, 'Scan a code');
  await page.getByText(/point the camera/).waitFor();
  await captureScreen(page, 'scanner');
  await scanCode(page, `waxwing://join/${servers.home.host}`);
  await page.getByText(/not a person’s code/).waitFor();
  await captureScreen(page, 'scanner-wrong-code');

  for (const [name, settings] of [
    ['camera-denied', { cameraPermission: 'denied' }],
    ['camera-unavailable', { cameraPermission: 'granted', hasCamera: false }],
  ] as const) {
    await pressButton(page, 'Type it instead');
    await page.evaluate((changes) => window.phone.changeSettings(changes), settings);
    await pressButton(page, 'Scan a code');
    await page.getByRole('heading', { name: /camera/i }).waitFor();
    await captureScreen(page, name);
  }
});
