import type { SecureStorage } from '@waxwing/client';

/** Stands in for the keychain and for the settings storage. */
export class MemoryStorage implements SecureStorage {
  readonly items = new Map<string, string>();

  async getItem(key: string): Promise<string | null> {
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    this.items.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.items.delete(key);
  }

  async listKeys(): Promise<string[]> {
    return [...this.items.keys()];
  }
}
