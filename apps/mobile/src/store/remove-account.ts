import { ClientError, type LocalAccount } from '@waxwing/client';

import type { Services } from '../services';

/**
 * For an account that stays on its server because of `deletionError`: a server that refuses the
 * deletion still accepts the end of the push subscription. Never rejects, because unregistering at
 * the distributor also makes the endpoint useless.
 */
export async function revokeSubscription(
  account: LocalAccount,
  deletionError: unknown,
): Promise<void> {
  const isRefusal = deletionError instanceof ClientError && !deletionError.isRetryable;
  if (account.status !== 'ready' || !isRefusal) return;
  await account.client.push.deleteSubscription().catch(() => undefined);
}

/** Deletes everything that this phone holds for the account. It contacts no server. */
export async function wipeAccount(
  { accounts, notifier, push }: Services,
  accountId: string,
): Promise<void> {
  try {
    await accounts.manager.removeLocalAccount(accountId);
  } finally {
    // If the keychain is locked, the next start completes the removal, but not these steps.
    await Promise.all([notifier.clearAccount(accountId), push.unregisterAccount(accountId)]);
  }
}
