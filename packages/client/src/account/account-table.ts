import type { AccountInfo, Role } from '../api/schemas';
import type { ClientContext } from '../context';
import { hasErrorCode } from '../errors';
import type { Queries, Transaction } from '../storage/database';

/** `unknown`: the server has no record of the account. Its key can be registered again. */
type AccountStatus = 'active' | 'suspended' | 'unknown';

export interface AccountProfile {
  readonly displayName: string;
  readonly status: AccountStatus;
  readonly role: Role;
  readonly openReportCount: number;
}

export function getAccountProfile(queries: Queries): Promise<AccountProfile> {
  return queries.getRow<AccountProfile>(
    `SELECT display_name AS displayName, status, role, open_report_count AS openReportCount
     FROM account`,
  );
}

export async function hasAccountRow(queries: Queries): Promise<boolean> {
  return (await queries.findRow('SELECT 1 FROM account')) !== null;
}

/** Also creates the row of a new account. */
export async function saveDisplayName(transaction: Transaction, name: string): Promise<void> {
  await transaction.runStatement(
    `INSERT INTO account (id, display_name) VALUES (1, ?)
     ON CONFLICT DO UPDATE SET display_name = excluded.display_name`,
    name,
  );
  transaction.hasAccountChange = true;
}

/** Stores what the server says about the account. Null means that it does not know the account. */
export async function saveAccountInfo(
  transaction: Transaction,
  account: AccountInfo | null,
): Promise<void> {
  const knownStatus = account?.suspended ? 'suspended' : 'active';
  const changedRow = await transaction.findRow(
    `UPDATE account SET (status, role, open_report_count) = (?1, ?2, ?3)
     WHERE (status, role, open_report_count) != (?1, ?2, ?3) RETURNING id`,
    account === null ? 'unknown' : knownStatus,
    account?.role ?? 'member',
    account?.openReportCount ?? 0,
  );
  transaction.hasAccountChange ||= changedRow !== null;
}

/** Reads the account from its server and stores it. Returns null if the server does not know it. */
export async function refreshAccount({
  api,
  database,
}: ClientContext): Promise<AccountInfo | null> {
  const account = await api.fetchAccount().catch((error: unknown) => {
    if (hasErrorCode(error, 'account_unknown')) return null;
    throw error;
  });
  await database.runTransaction((transaction) => saveAccountInfo(transaction, account));
  return account;
}
