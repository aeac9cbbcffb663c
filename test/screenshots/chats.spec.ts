import { getHost } from '@waxwing/protocol';

import { seedDemo } from '../../dev/demo/seed';
import { pressButton } from '../e2e/support/controls';
import { sendMessage } from '../e2e/support/conversation-page';
import { changeSettings } from '../e2e/support/device';
import { expect, test } from '../e2e/support/fixtures';
import { captureScreen, captureText, captureToast } from './support/capture-screen';
import { holdRequests } from './support/network-faults';

const LONGEST_NAME = 'Maximiliana Wolfeschlegelsteinhausenberg';

test('chats', async ({ openPhone, servers, startServer }) => {
  const home = await startServer({ name: 'Harbour Street' });
  const images = await seedDemo({ home, remote: servers.remote });
  const page = await openPhone({ image: images.get('alex') });
  await expect(page.getByRole('button', { name: /Mara Lindqvist/ })).toBeVisible();
  await captureScreen(page, 'list');

  await page.getByRole('searchbox').fill('ma');
  await expect(page.getByRole('heading', { name: 'Messages' })).toBeVisible();
  await captureScreen(page, 'search');
  await page.getByRole('searchbox').fill('zeppelin');
  await captureText(page, 'search-no-results', 'No results');
  await page.getByRole('button', { name: 'Clear search' }).click();

  await changeSettings(page, { isInAirplaneMode: true });
  await captureText(page, 'offline', /^You’re offline/);
  await pressButton(page, /Idris/);
  await sendMessage(page, 'Bringing the good coffee');
  await pressButton(page, 'Back');
  await captureText(page, 'offline-with-queue', /1 message will send later/);
  await home.stop();
  await changeSettings(page, { isInAirplaneMode: false });
  await captureText(page, 'server-not-answering', /^Your server isn’t answering/);
  await home.start();
  await expect(page.getByText(/^Your server isn’t answering/)).toBeHidden({ timeout: 30_000 });

  await page.getByRole('button', { name: /^Accounts and settings/ }).click();
  await expect(page.getByRole('button', { name: 'Settings', exact: true })).toBeInViewport();
  await captureScreen(page, 'switcher');
  await page.getByRole('button', { name: 'My identity' }).click();
  await expect(page.getByRole('button', { name: 'Share' })).toBeVisible();
  await captureScreen(page, 'identity');
  await pressButton(page, 'Copy address');
  await captureToast(page, 'identity-copied', 'Address copied');
  await page.evaluate(() => {
    window.phone.sharing.shareText = () => Promise.reject(new Error('No share sheet opened.'));
  });
  await pressButton(page, 'Share');
  await captureToast(page, 'identity-share-failed', /^Sharing didn’t work/);
});

test('an empty list and the longest name', async ({ createPeer, openPhoneWithAccount }) => {
  const alex = await openPhoneWithAccount(LONGEST_NAME);
  const { page } = alex;
  await captureText(page, 'empty', /^No chats yet/);

  await (await createPeer('Priya')).sendText(alex, 'Hello');
  await expect(page.getByRole('button', { name: 'Requests (1)' })).toBeVisible();
  await captureScreen(page, 'empty-with-request');

  await page.getByRole('button', { name: 'Show my code' }).click();
  await captureScreen(page, 'identity-longest-name');
});

test('the longest rows', async ({ createPeer, openPhone }) => {
  const alex = await createPeer('Alex');
  for (const [name, text] of [
    ['Blocked sender', 'Last chance'],
    ['ليلى حداد', 'هل ما زلنا على موعدنا يوم السبت عند الساعة الثامنة صباحًا؟'],
    [LONGEST_NAME, 'Averyveryveryveryveryveryveryveryverylongword'],
  ] as const) {
    const peer = await createPeer(name);
    await alex.addMutualContact(peer);
    await peer.sendText(alex, text);
    const { contactId, sequence } = await alex.waitForMessage(peer, text);
    await alex.client.messages.setPinned(contactId, sequence, true);
    await alex.client.contacts.setVerified(contactId, true);
    if (name === 'Blocked sender') await alex.client.blocks.blockContact(contactId);
    if (name === LONGEST_NAME)
      await alex.queryDatabase('UPDATE contacts SET unread_count = 120 WHERE id = ?', contactId);
  }
  const page = await openPhone({ from: alex });
  await expect(page.getByText('Blocked', { exact: true })).toBeVisible();
  await captureScreen(page, 'longest-rows');

  await page.routeWebSocket(/./, () => {});
  const endHold = await holdRequests(page, `http://${getHost(alex.address)}/**`);
  await page.reload();
  await captureText(page, 'connecting', /^Connecting/);
  await endHold('abort');
  await captureText(page, 'server-not-answering-empty-queue', /^Your server isn’t answering/);
});
