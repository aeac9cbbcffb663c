import { importPhoneImage, type PhoneImage } from '../demo/phone-image';
import type { PreviewPlatform } from './platform';

const IMPORTED_IMAGE_KEY = 'demo-image-id';

/**
 * Gives the phone the accounts of the demo `name`, unless it has them from an earlier visit.
 * Resolves to false if there is no such demo.
 */
export async function loadDemo(platform: PreviewPlatform, name: string): Promise<boolean> {
  const response = await fetch(`/demo/${encodeURIComponent(name)}.json`, {
    headers: { Accept: 'application/json' },
  });
  if (!response.ok) return false;
  const image = (await response.json()) as PhoneImage;
  if ((await platform.settingsStorage.getItem(IMPORTED_IMAGE_KEY)) === image.id) return true;

  // Accounts of an earlier image no longer exist on the servers.
  for (const key of await platform.secureStorage.listKeys()) {
    await platform.secureStorage.removeItem(key);
  }
  for (const databaseName of await platform.databaseFiles.listDatabases()) {
    await platform.databaseFiles.deleteDatabase(databaseName);
  }
  await importPhoneImage(platform, image);
  await platform.settingsStorage.setItem(IMPORTED_IMAGE_KEY, image.id);
  return true;
}
