import { getAccountId, getAlias } from '@waxwing/protocol';

import { pressButton, pressInDialog } from '../e2e/support/controls';
import { changeSettings } from '../e2e/support/device';
import { test } from '../e2e/support/fixtures';
import { captureScreen, captureText, captureToast } from './support/capture-screen';
import { refuseNextRequest } from './support/network-faults';

const LONG_NAME = 'International Prize Notification Desk 24';

test('requests, report and blocked', async ({ createPeer, openPhone, servers }) => {
  const alex = await createPeer('Alex');
  const mara = await createPeer('Mara Lindqvist');
  await alex.addMutualContact(mara);
  const messages = [
    [mara, 'Saturday works.'],
    [await createPeer('Mara Lindqvist', { server: servers.remote }), 'This is my new phone.'],
    [
      await createPeer(LONG_NAME, { server: servers.remote }),
      'You have been selected for an exclusive reward. Reply now to claim it. '.repeat(9).trim(),
    ],
    [await createPeer('Priya'), 'Hello!', 'It’s Priya from the allotment. Noor gave me your code.'],
  ] as const;
  for (const [sender, ...texts] of messages) {
    for (const text of texts) {
      await sender.sendText(alex, text);
      await alex.waitForMessage(sender, text);
    }
  }
  const unreadableSender = await createPeer('Jun');
  await unreadableSender.sendText(alex, 'Hi');
  const { sequence } = await alex.waitForMessage(unreadableSender, 'Hi');
  await alex.queryDatabase("UPDATE messages SET type = 'unsupported' WHERE sequence = ?", sequence);
  const page = await openPhone({ from: alex });

  await pressButton(page, /^Requests/);
  await captureText(page, 'list', /^They won’t know/);
  await captureText(page, 'look-alike', /Same name/);

  await pressButton(page, /^Decline .Priya/);
  await captureScreen(page, 'decline');
  await pressInDialog(page, 'Cancel');

  await pressButton(page, /^Profile of .Mara/);
  await captureText(page, 'profile', /^This is a request/);
  await pressButton(page, 'Back');

  await pressButton(page, /^Report .International/);
  await page.getByRole('radio', { name: 'Spam' }).waitFor();
  await captureScreen(page, 'report');
  await pressButton(page, 'Send report');
  await captureText(page, 'report-without-reason', 'Choose a reason.');
  await page.getByRole('radio', { name: 'Spam' }).click();
  await page.getByLabel('Note (optional)').fill('Sends the same offer every day. '.repeat(16));
  await captureText(page, 'report-note-too-long', /500 characters at most/);
  await page.getByLabel('Note (optional)').fill('Sends the same offer every day.');
  await page.getByRole('checkbox', { name: /Also block/ }).click();
  await pressButton(page, 'Back');
  await captureScreen(page, 'report-discard');
  await pressInDialog(page, 'Keep editing');
  await page.route('**/reports', (route) => route.abort(), { times: 1 });
  await pressButton(page, 'Send report');
  await captureToast(page, 'report-failed', /report wasn’t sent/);
  await pressButton(page, 'Send report');
  await captureToast(page, 'report-sent', /Report sent/);

  await pressButton(page, /^Block .Mara/);
  await captureScreen(page, 'block');
  await pressInDialog(page, 'Block');
  await captureToast(page, 'block-done', /is blocked/);
  await pressButton(page, 'More options');
  await captureScreen(page, 'menu');
  await pressInDialog(page, 'Decline all');
  await captureScreen(page, 'decline-all');
  await pressInDialog(page, 'Decline all');
  await captureToast(page, 'declined-all', 'All requests declined');
  await captureText(page, 'empty', 'No requests');

  await pressButton(page, 'More options');
  await pressInDialog(page, /Blocked/);
  await changeSettings(page, { isInAirplaneMode: true });
  await pressButton(page, /^Unblock .International/);
  await captureScreen(page, 'unblock');
  await pressInDialog(page, 'Unblock');
  await captureText(page, 'blocked', /Unblock pending/);
  await changeSettings(page, { isInAirplaneMode: false });
  await pressButton(page, /^Unblock .Mara/);
  await pressInDialog(page, 'Unblock');
  await captureText(page, 'blocked-empty', 'Nobody is blocked');
});

test('a request with the alias of a contact', async ({ createPeer, openPhone }) => {
  const alex = await createPeer('Alex');
  const mara = await createPeer('Mara');
  const sender = await createPeer('M.');
  const contactId = await alex.client.peers.openChat(mara.address);
  await alex.client.contacts.setNickname(contactId, 'Mara Lindqvist');
  await sender.sendText(alex, 'This is my new phone.');
  await alex.waitForMessage(sender, 'This is my new phone.');
  // Generating a key with a given alias takes about 2^25 attempts.
  const address = mara.address.replace(getAlias(mara.address), getAlias(sender.address));
  await alex.queryDatabase(
    'UPDATE contacts SET address = ?, account_id = ? WHERE id = ?',
    address,
    getAccountId(address),
    contactId,
  );
  const page = await openPhone({ from: alex });

  await pressButton(page, /^Requests/);
  await captureText(page, 'look-alike-alias', /^Same alias/);
  await pressButton(page, /^Decline/);
  await pressInDialog(page, 'Decline');
  await captureToast(page, 'declined', 'Request declined');
});

test('a refused report', async ({ createPeer, openPhone }) => {
  const alex = await createPeer('Alex');
  const sender = await createPeer('Prize Desk');
  await sender.sendText(alex, 'You have won.');
  await alex.waitForMessage(sender, 'You have won.');
  const page = await openPhone({ from: alex });
  await pressButton(page, /^Requests/);
  await pressButton(page, /^Report/);
  await page.getByRole('radio', { name: 'Spam' }).click();

  await refuseNextRequest(page, '**/reports', 'not_found');
  await pressButton(page, 'Send report');
  await captureToast(page, 'report-account-inactive', /already suspended or deleted/);
  await page.getByRole('checkbox', { name: /Also block/ }).click();
  await pressButton(page, 'Send report');
  await captureToast(page, 'report-sent-and-blocked', /^Blocked, and report sent/);
});
