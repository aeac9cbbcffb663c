import { test } from '../e2e/support/fixtures';
import { captureScreen } from './support/capture-screen';
import { pressButton, pressInDialog } from './support/contact-steps';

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
  const page = await openPhone({ from: alex });

  await pressButton(page, /^Requests/);
  await page.getByText(/Same name/).waitFor();
  await captureScreen(page, 'list');

  await pressButton(page, /^Decline .Priya/);
  await captureScreen(page, 'decline');
  await pressInDialog(page, 'Cancel');

  await pressButton(page, /^Profile of .Mara/);
  await page.getByText('Safety number').waitFor();
  await captureScreen(page, 'profile');
  await pressButton(page, 'Back');

  await pressButton(page, /^Report .International/);
  await page.getByRole('radio', { name: 'Spam' }).waitFor();
  await captureScreen(page, 'report');
  await page.getByRole('radio', { name: 'Spam' }).click();
  await page.getByLabel('Note (optional)').fill('Sends the same offer every day.');
  await page.getByRole('checkbox', { name: /Also block/ }).click();
  await pressButton(page, 'Back');
  await captureScreen(page, 'report-discard');
  await pressInDialog(page, 'Keep editing');
  await page.route('**/reports', (route) => route.abort(), { times: 1 });
  await pressButton(page, 'Send report');
  await page.getByText(/report wasn’t sent/).waitFor();
  await captureScreen(page, 'report-failed');
  await pressButton(page, 'Send report');
  await page.getByText(/Report sent/).waitFor();
  await captureScreen(page, 'report-sent');

  await pressButton(page, /^Block .Mara/);
  await captureScreen(page, 'block');
  await pressInDialog(page, 'Block');
  await pressButton(page, 'More options');
  await captureScreen(page, 'menu');
  await pressInDialog(page, 'Decline all');
  await captureScreen(page, 'decline-all');
  await pressInDialog(page, 'Decline all');
  await page.getByText('No requests').waitFor();
  await captureScreen(page, 'empty');

  await pressButton(page, 'More options');
  await pressInDialog(page, /Blocked/);
  await page.evaluate(() => window.phone.changeSettings({ isInAirplaneMode: true }));
  await pressButton(page, /^Unblock .International/);
  await pressInDialog(page, 'Unblock');
  await page.getByText(/Unblock pending/).waitFor();
  await captureScreen(page, 'blocked');
  await page.evaluate(() => window.phone.changeSettings({ isInAirplaneMode: false }));
  await pressButton(page, /^Unblock .Mara/);
  await pressInDialog(page, 'Unblock');
  await page.getByText('Nobody is blocked').waitFor();
  await captureScreen(page, 'blocked-empty');
});
