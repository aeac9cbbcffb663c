import { closeModal, pressInDialog } from '../e2e/support/controls';
import {
  getComposer,
  openChat,
  openMessageSheet,
  runMessageAction,
  sendMessage,
  test,
} from '../e2e/support/conversation-page';
import { changeSettings } from '../e2e/support/device';
import { expect } from '../e2e/support/fixtures';
import { DAY, MINUTE } from '../support/fake-clock';
import { buildHistory, type SeededMessage, seedMessages } from '../support/seed-messages';
import { captureScreen, captureText, captureToast } from './support/capture-screen';

const RIDGE_CHAT: SeededMessage[] = [
  { body: 'Are we still on for the ridge this weekend?', isPinned: true },
  { body: 'North lot, 7:30, by the big map', isPinned: true },
  { body: 'Yes. Forecast says clear until three.', direction: 'out' },
  { body: 'Could we make it 8? The first bus is slow.', direction: 'out', replyToIndex: 1 },
  { body: '8 is fine', isUnread: true },
  { body: 'Saturday works. Same trailhead?', isUnread: true },
  { body: 'Same one', direction: 'out', state: 'sent' },
];

test('messages and their actions', async ({ chat: { alex, mara }, openPhone }) => {
  const startTime = new Date().setHours(9, 20);
  const messages = RIDGE_CHAT.map((message, index) => ({
    ...message,
    time: startTime + 3 * index * MINUTE,
  }));
  await seedMessages(alex, mara, messages);
  const page = await openPhone({ from: alex });
  await openChat(page, 'Mara Lindqvist');
  await expect(page.getByRole('heading', { name: '2 unread' })).toBeVisible();
  await captureScreen(page, 'messages');

  await openMessageSheet(page, 'Saturday works. Same trailhead?');
  await captureScreen(page, 'actions');
  await page.getByRole('button', { name: 'Delete for me' }).click();
  await page.getByRole('heading', { name: 'Delete this message?' }).waitFor();
  await captureScreen(page, 'delete');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await runMessageAction(page, 'Saturday works. Same trailhead?', 'Reply');
  await getComposer(page).fill('I’ll bring the good coffee, if you bring the map this time.');
  await captureScreen(page, 'reply');

  await page.getByRole('button', { name: 'Pinned messages' }).click();
  await captureScreen(page, 'pins');
});

test('unusual messages', async ({ chat: { alex, mara }, openPhone }) => {
  await seedMessages(alex, mara, [
    { type: 'unrecoverable', time: Date.now() - DAY },
    ...Array.from({ length: 12 }, () => ({ type: 'placeholder' as const })),
    { type: 'unsupported' },
    { body: 'The route: https://maps.example.org/ridge/north-approach?day=saturday' },
    { body: 'مرحبا! هل ما زلنا ذاهبين إلى الجبل يوم السبت؟' },
    { body: 'Good idea', direction: 'out', replyToIndex: -1 },
    {
      body: 'See you there',
      direction: 'out',
      state: 'failed',
      failureReason: 'refused_by_recipient_server',
    },
  ]);
  const page = await openPhone({ from: alex });
  await openChat(page, 'Mara Lindqvist');
  await page.getByText('Message deleted.').waitFor();
  await captureScreen(page, 'unusual-messages');
});

test('an empty chat, offline and past the limit', async ({ chat: { alex }, openPhone }) => {
  const page = await openPhone({ from: alex });
  await openChat(page, 'Mara Lindqvist');
  await page.getByText('End-to-end encrypted').waitFor();
  await captureScreen(page, 'empty');

  await changeSettings(page, { isInAirplaneMode: true });
  await sendMessage(page, 'Bringing the good coffee');
  await page.getByText('1 message will send later').last().waitFor();
  await getComposer(page).fill('A very long story. '.repeat(215));
  await captureScreen(page, 'offline-and-too-long');
});

test('a message that waits for its server', async ({ chat: { alex, mara }, openPhone }) => {
  await seedMessages(alex, mara, [{ body: 'On my way', direction: 'out', state: 'queued' }]);
  const page = await openPhone({ from: alex });
  await openChat(page, 'Mara Lindqvist');
  await openMessageSheet(page, 'On my way');
  await page.getByText(/^Waiting for/).waitFor();
  await captureScreen(page, 'queued-actions');
  await pressInDialog(page, 'Delete for me');
  await captureText(page, 'queued-delete', /If it’s still waiting/);
});

test('the actions of own messages', async ({ chat: { alex, mara }, openPhone }) => {
  const messages = [
    { body: 'North lot, 7:30', direction: 'out', state: 'delivered', isPinned: true },
    { body: 'By the big map', direction: 'out', state: 'sent', replyToIndex: 0 },
    { body: 'See you there', direction: 'out', state: 'failed', failureReason: 'expired' },
  ] satisfies SeededMessage[];
  await seedMessages(alex, mara, messages);
  const page = await openPhone({ from: alex });
  await openChat(page, 'Mara Lindqvist');

  for (const { body, state } of messages) {
    await openMessageSheet(page, body);
    await captureScreen(page, `${state}-actions`);
    await closeModal(page);
  }
  await runMessageAction(page, 'See you there', 'Copy text');
  await captureToast(page, 'copied', 'Text copied');
});

test('a long backlog', async ({ chat: { alex, mara }, openPhone }) => {
  const history = buildHistory(120).map((message, index) =>
    index < 60 ? message : { body: message.body, isUnread: true },
  );
  await seedMessages(alex, mara, history);
  const page = await openPhone({ from: alex });
  await openChat(page, 'Mara Lindqvist');
  await page.getByRole('button', { name: /^Jump to latest, 4/ }).waitFor();
  await captureScreen(page, 'backlog');
});

test('the longest name and message', async ({ chat: { alex, mara, contactId }, openPhone }) => {
  const name = 'Maria-Magdalena Lindqvist-Oyelaran-Weiss';
  await alex.client.contacts.setNickname(contactId, name);
  await seedMessages(alex, mara, [
    { body: 'A very long story. '.repeat(210), isPinned: true },
    { body: 'Wow'.repeat(40), direction: 'out', replyToIndex: 0 },
  ]);
  const page = await openPhone({ from: alex });
  await openChat(page, name);
  await runMessageAction(page, 'Wow'.repeat(40), 'Reply');
  await captureScreen(page, 'longest-content');
});

test('a blocked contact', async ({ chat: { alex, mara, contactId }, openPhone }) => {
  await seedMessages(alex, mara, RIDGE_CHAT.slice(2, 3));
  await alex.client.blocks.blockContact(contactId);
  const page = await openPhone({ from: alex });
  await openChat(page, 'Mara Lindqvist');
  await captureScreen(page, 'blocked');

  await changeSettings(page, { isInAirplaneMode: true });
  await page.getByRole('button', { name: 'Unblock' }).click();
  await captureScreen(page, 'unblock-pending');
});

test('a key mismatch', async ({ chat: { alex, mara }, openPhone }) => {
  await seedMessages(alex, mara, [
    {
      body: 'Still on for Saturday?',
      direction: 'out',
      state: 'failed',
      failureReason: 'key_mismatch',
    },
  ]);
  await alex.queryDatabase('UPDATE contacts SET has_key_mismatch = 1');
  const page = await openPhone({ from: alex });
  await openChat(page, 'Mara Lindqvist');
  await captureScreen(page, 'key-mismatch');
});

test('a request from a look-alike', async ({ chat: { alex }, createPeer, openPhone }) => {
  const unknownSender = await createPeer('Mara Lindqvist');
  const text = 'It’s me, I have a new phone. Sign in at https://login.example.com';
  await unknownSender.sendText(alex, text);
  await alex.waitForMessage(unknownSender, text);
  const page = await openPhone({ from: alex });
  await page.getByRole('button', { name: 'Requests (1)' }).click();
  await page.getByRole('button', { name: /^Request from/ }).click();
  await page.getByRole('article').waitFor();
  await captureScreen(page, 'request');
});
