import { chooseInSwitcher } from '../e2e/support/account-page';
import { pressButton, pressInDialog } from '../e2e/support/controls';
import { openChat, runMessageAction, test } from '../e2e/support/conversation-page';
import { buildHistory, seedMessages } from '../support/seed-messages';
import { captureText, captureToast } from './support/capture-screen';

for (const [failureReason, text] of [
  ['refused_by_own_server', /doesn’t allow contact with/],
  ['recipient_not_found', /^This account wasn’t found/],
  ['own_account_suspended', /is suspended\. Ask its admin/],
  ['own_account_unverified', /didn’t confirm your account/],
  ['invalid_keys', /fail the security check/],
  ['blocked', /^You blocked this person/],
  ['expired', /^There was no answer/],
  ['mailbox_full', /^Their mailbox/],
  ['rejected', /refused this message/],
] as const) {
  test(`a message that failed: ${failureReason}`, async ({ chat: { alex, mara }, openPhone }) => {
    await seedMessages(alex, mara, [
      { body: 'Still on for Saturday?', direction: 'out', state: 'failed', failureReason },
    ]);
    const page = await openPhone({ from: alex });
    await openChat(page, 'Mara Lindqvist');
    await captureText(page, failureReason.replaceAll('_', '-'), text);
  });
}

test('too many pins', async ({ chat: { alex, mara }, openPhone }) => {
  const pins = buildHistory(10).map((message) => ({ ...message, isPinned: true }));
  await seedMessages(alex, mara, [...pins, { body: 'North lot, 7:30' }]);
  const page = await openPhone({ from: alex });
  await openChat(page, 'Mara Lindqvist');
  await runMessageAction(page, 'North lot, 7:30', 'Pin');
  await captureToast(page, 'pin-limit', /^A chat can have 10/);
});

test('a link that no app opens', async ({ chat: { alex, mara }, openPhone }) => {
  await seedMessages(alex, mara, [{ body: 'The route: https://maps.example.org/ridge' }]);
  const page = await openPhone({ from: alex });
  await openChat(page, 'Mara Lindqvist');
  await page.evaluate(() => {
    window.phone.links.openWebLink = () => Promise.reject(new Error('No app handles the URL.'));
  });
  await page.getByRole('link').click();
  await captureToast(page, 'link-failed', /^No app on this phone/);
});

test('a key check that outlasts its account', async ({ chat: { alex }, openPhone }) => {
  await alex.queryDatabase('UPDATE contacts SET has_key_mismatch = 1');
  const page = await openPhone({ from: alex });
  await openChat(page, 'Mara Lindqvist');
  await page.route('**/keys/*', async (route) => {
    const response = await route.fetch();
    await page.getByText('Account removed').waitFor();
    await route.fulfill({ response });
  });
  await pressButton(page, 'Check again');
  await pressButton(page, 'Back');
  await chooseInSwitcher(page, /^Settings/);
  await pressButton(page, 'Remove account');
  await pressInDialog(page, 'Remove account');
  await captureToast(page, 'account-closed', /no longer on this phone/);
});
