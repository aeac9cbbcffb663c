// The pictures of the README and the store listing. Copy them to
// fastlane/metadata/android/en-US/images/phoneScreenshots, reduced with pngquant.
import { seedDemo } from '../../dev/demo/seed';
import { chooseInSwitcher } from '../e2e/support/account-page';
import { expect, test } from '../e2e/support/fixtures';
import { captureScreen } from './support/capture-screen';

test('readme', async ({ openPhone, servers, startServer }) => {
  const freshPage = await openPhone();
  await expect(freshPage.getByRole('button', { name: 'Connect to a server' })).toBeVisible();
  await captureScreen(freshPage, 'welcome');

  const home = await startServer({ name: 'Harbour Street' });
  const images = await seedDemo({ home, remote: servers.remote });
  const page = await openPhone({ image: images.get('alex') });
  const chatRow = page.getByRole('button', { name: /Mara Lindqvist/ });
  await expect(chatRow).toBeVisible();
  await captureScreen(page, 'chats');

  await chatRow.click();
  await expect(page.getByRole('article').last()).toBeVisible();
  await captureScreen(page, 'conversation');

  await page.getByRole('button', { name: 'Back' }).click();
  await chooseInSwitcher(page, 'My identity');
  await expect(page.getByRole('button', { name: 'Share' })).toBeVisible();
  await captureScreen(page, 'identity');
});
