import type { ClientPlatform } from '@waxwing/client';
import { decodeBase64 } from '@waxwing/protocol';

/** Everything that a phone has stored, as JSON. It moves accounts from Node to the preview. */
export interface PhoneImage {
  /** Differs between images, so that a preview profile can be tied to one. */
  readonly id: string;
  readonly secureItems: Readonly<Record<string, string>>;
  readonly settingsItems: Readonly<Record<string, string>>;
  readonly databases: readonly {
    readonly name: string;
    /** Base64. */
    readonly key: string;
    readonly statements: readonly string[];
  }[];
}

/** Writes `image` into the storage of `platform`, where no account may be open. */
export async function importPhoneImage(platform: ClientPlatform, image: PhoneImage): Promise<void> {
  for (const { name, key, statements } of image.databases) {
    await platform.databaseFiles.deleteDatabase(name);
    const connection = await platform.databaseFiles.openDatabase(name, decodeBase64(key));
    for (const statement of statements) {
      await connection.execute(statement);
    }
    await connection.close();
  }
  for (const [key, value] of Object.entries(image.secureItems)) {
    await platform.secureStorage.setItem(key, value);
  }
  for (const [key, value] of Object.entries(image.settingsItems)) {
    await platform.settingsStorage.setItem(key, value);
  }
}
