import type { ClientContext } from '../context';
import { registerKeys } from '../prekeys/prekey-uploads';
import { parseDisplayName, parseOptionalInviteCode } from '../text-input';
import {
  getAccountProfile,
  refreshAccount,
  saveAccountInfo,
  saveDisplayName,
  type AccountProfile,
} from './account-table';

/** The account's own profile, and its record on its server. */
export class AccountService {
  constructor(private readonly context: ClientContext) {}

  getProfile(): Promise<AccountProfile> {
    return this.context.database.runQueries(getAccountProfile);
  }

  /** Reads the role, the status and the report count from the server again. */
  async refreshProfile(): Promise<void> {
    await refreshAccount(this.context);
  }

  /** Contacts learn the name from the next message or receipt. No server sees it. */
  async setDisplayName(text: string): Promise<void> {
    const name = parseDisplayName(text);
    await this.context.database.runTransaction((transaction) => saveDisplayName(transaction, name));
  }

  /** Registers the key with its server. Also for a key that the server no longer knows. */
  async registerAccount(typedInviteCode: string): Promise<void> {
    const account = await registerKeys(this.context, parseOptionalInviteCode(typedInviteCode));
    await this.context.database.runTransaction((transaction) =>
      saveAccountInfo(transaction, account),
    );
  }
}
