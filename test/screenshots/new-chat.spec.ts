import { formatShortAddress } from '@waxwing/protocol';

import { pressButton, pressInDialog } from '../e2e/support/controls';
import { changeSettings, scanCode } from '../e2e/support/device';
import { test } from '../e2e/support/fixtures';
import { findPeer } from '../e2e/support/new-chat-page';
import { substituteIdentityKey } from '../e2e/support/substitute-identity-key';
import { captureScreen, captureText, captureToast } from './support/capture-screen';
import { holdRequests } from './support/network-faults';

test('lookups', async ({ createPeer, openPhone, servers }) => {
  const alex = await createPeer('Alex');
  const mara = await createPeer('Mara', { server: servers.remote });
  const [noor, priya, teo] = await Promise.all(
    ['Noor', 'Priya', 'Teo'].map((name) => createPeer(name)),
  );
  await alex.addMutualContact(noor);
  for (const sender of [noor, priya]) {
    await sender.sendText(alex, 'Hello');
    await alex.waitForMessage(sender, 'Hello');
  }
  await alex.client.blocks.blockContact(await alex.client.peers.openChat(teo.address));
  const page = await openPhone({ from: alex });

  await pressButton(page, 'New chat');
  await captureScreen(page, 'empty');
  const endHold = await holdRequests(page, '**/resolve/*');
  await findPeer(page, 'aaaaa');
  await captureScreen(page, 'finding');
  await endHold('continue');
  await captureText(page, 'not-found', /Not found/);
  await pressButton(page, 'Back');
  await captureText(page, 'discard', 'Leave without a chat?');
  await pressInDialog(page, 'Keep editing');
  await findPeer(page, noor.address);
  await captureText(page, 'found-contact', /^You know this person/);
  await findPeer(page, priya.address);
  await captureText(page, 'found-request', /has sent you a request/);
  await findPeer(page, formatShortAddress(mara.address));
  await captureText(page, 'found', /Key matches/);

  await substituteIdentityKey(page);
  await pressButton(page, 'Open chat');
  await page.getByRole('button', { name: 'Check again' }).waitFor();
  await captureScreen(page, 'key-mismatch');
  await pressButton(page, 'Check again');
  await captureToast(page, 'key-mismatch-unchanged', /still doesn’t match/);
  await pressButton(page, 'Back');

  await findPeer(page, teo.address);
  await captureText(page, 'blocked', /You blocked this address/);
  await changeSettings(page, { isInAirplaneMode: true });
  await pressButton(page, 'Unblock');
  await captureText(page, 'unblock-pending', /^Unblock pending/);
});

test('scanner', async ({ openPhoneWithAccount, servers }) => {
  const { page } = await openPhoneWithAccount('Alex');
  await pressButton(page, 'New chat');

  await pressButton(page, 'Scan a code');
  await page.getByText(/point the camera/).waitFor();
  await captureScreen(page, 'scanner');
  await scanCode(page, `waxwing://join/${servers.home.host}`);
  await captureText(page, 'scanner-wrong-code', /not a person’s code/);

  async function reopenScanner(changeDevice: () => Promise<unknown>) {
    await pressButton(page, 'Type it instead');
    await changeDevice();
    await pressButton(page, 'Scan a code');
  }
  await reopenScanner(() => changeSettings(page, { cameraPermission: 'denied' }));
  await captureText(page, 'camera-denied', 'Camera access is off');
  await reopenScanner(() =>
    changeSettings(page, { cameraPermission: 'granted', hasCamera: false }),
  );
  await captureText(page, 'camera-unavailable', 'The camera isn’t available');
  await reopenScanner(() =>
    page.evaluate(() => {
      window.phone.qrScanner.requestPermission = () => new Promise(() => {});
    }),
  );
  await captureText(page, 'camera-prompt', /^Waxwing uses the camera/);
});
