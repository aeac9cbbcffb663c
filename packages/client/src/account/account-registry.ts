import { z } from 'zod/v3';
import type { KeyValueStorage } from '../platform/interfaces';

const STORAGE_KEY = 'accounts';

const recordSchema = z.discriminatedUnion('phase', [
  // The server may hold this key, but has not confirmed it. The next attempt on `host` reuses it.
  z.object({ id: z.string(), phase: z.literal('registering'), host: z.string() }),
  z.object({ id: z.string(), phase: z.enum(['active', 'removing']) }),
]);

export type AccountRecord = z.infer<typeof recordSchema>;

/**
 * The accounts on this phone, in order of creation. The list is kept apart from the keychain and
 * the databases, so that the loss of either is noticed and an interrupted removal is completed.
 */
export class AccountRegistry {
  constructor(private readonly storage: KeyValueStorage) {}

  async listRecords(): Promise<AccountRecord[]> {
    const text = await this.storage.getItem(STORAGE_KEY);
    return text === null ? [] : z.array(recordSchema).parse(JSON.parse(text));
  }

  async saveRecord(record: AccountRecord): Promise<void> {
    await this.writeRecords([...(await this.listOtherRecords(record.id)), record]);
  }

  async deleteRecord(id: string): Promise<void> {
    await this.writeRecords(await this.listOtherRecords(id));
  }

  private async listOtherRecords(id: string): Promise<AccountRecord[]> {
    return (await this.listRecords()).filter((record) => record.id !== id);
  }

  private writeRecords(records: AccountRecord[]): Promise<void> {
    return this.storage.setItem(STORAGE_KEY, JSON.stringify(records));
  }
}
