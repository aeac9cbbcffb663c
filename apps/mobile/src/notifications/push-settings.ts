import type { KeyValueStorage } from '@waxwing/client';

const DISTRIBUTOR_KEY = 'push.distributor';

const ACCOUNT_FLAGS = ['isDisabled', 'isSubscribed', 'isTestPending'] as const;

/**
 * `isSubscribed`: the server may hold an endpoint. `isTestPending`: the next push shows a test
 * notification.
 */
type AccountFlag = (typeof ACCOUNT_FLAGS)[number];

function getFlagKey(accountId: string, flag: AccountFlag): string {
  return `push.${accountId}.${flag}`;
}

/** What push stores between runs. It needs no key, so it can be deleted for any account. */
export class PushSettings {
  constructor(private readonly storage: KeyValueStorage) {}

  /** The user's choice. Android's connector has one distributor for all accounts. */
  getDistributorId(): Promise<string | null> {
    return this.storage.getItem(DISTRIBUTOR_KEY);
  }

  saveDistributorId(id: string): Promise<void> {
    return this.storage.setItem(DISTRIBUTOR_KEY, id);
  }

  async getFlag(accountId: string, flag: AccountFlag): Promise<boolean> {
    return (await this.storage.getItem(getFlagKey(accountId, flag))) !== null;
  }

  saveFlag(accountId: string, flag: AccountFlag, isSet: boolean): Promise<void> {
    const key = getFlagKey(accountId, flag);
    return isSet ? this.storage.setItem(key, 'true') : this.storage.removeItem(key);
  }

  async deleteAccountFlags(accountId: string): Promise<void> {
    for (const flag of ACCOUNT_FLAGS) await this.saveFlag(accountId, flag, false);
  }
}
