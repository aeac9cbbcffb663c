import { encodeBase64, signPrekey, type PublicPrekey } from '@waxwing/protocol';
import type { AccountInfo, ApiSchemas } from '../api/schemas';
import { IS_NOT_BLOCKED } from '../contacts/contact';
import type { ClientContext } from '../context';
import { DAY_MS } from '../durations';
import type { Queries, Transaction } from '../storage/database';
import {
  createSignedPrekey,
  findCurrentSignedPrekey,
  ONE_TIME_PREKEY_BATCH_SIZE,
  prepareOneTimePrekeys,
  recordPrekeyUpload,
} from './prekey-table';

const MIN_ONE_TIME_PREKEY_COUNT = 20;
const SIGNED_PREKEY_ROTATION_MS = 7 * DAY_MS;
const MIN_REPLACEMENT_INTERVAL_MS = DAY_MS;

function formatPrekey({ id, publicKey }: PublicPrekey): ApiSchemas['OneTimePrekey'] {
  return { id, publicKey: encodeBase64(publicKey) };
}

function formatSignedPrekey(
  { platform, identity }: ClientContext,
  prekey: PublicPrekey,
): ApiSchemas['SignedPrekey'] {
  const { signature } = signPrekey(platform.crypto, identity.seed, prekey);
  return { ...formatPrekey(prekey), signature: encodeBase64(signature) };
}

/** Returns the signed prekey to publish. A higher `serverId` means this database was rolled back. */
async function prepareSignedPrekey(
  { platform }: ClientContext,
  transaction: Transaction,
  serverId: number,
): Promise<PublicPrekey> {
  const now = platform.clock.getTime();
  const current = await findCurrentSignedPrekey(transaction);
  const isUsable =
    current !== null &&
    current.id >= serverId &&
    Math.abs(now - current.createdAt) < SIGNED_PREKEY_ROTATION_MS;
  if (isUsable) return current;
  const id = Math.max(current?.id ?? 0, serverId) + 1;
  return createSignedPrekey(platform.crypto, transaction, id, now);
}

/**
 * Whether the server has handed out a one-time prekey that this phone does not have. Only an
 * accepted contact counts: anyone can see a replacement, and would learn that the phone is on.
 */
async function isReplacementDue(queries: Queries, now: number): Promise<boolean> {
  const row = await queries.findRow(
    `SELECT 1 FROM account, contacts
     WHERE abs(? - prekeys_replaced_at) >= ${MIN_REPLACEMENT_INTERVAL_MS}
       AND has_used_unknown_prekey AND contacts.status = 'accepted' AND ${IS_NOT_BLOCKED}
     LIMIT 1`,
    now,
  );
  return row !== null;
}

/** Registers the account's key with its server. Private halves are stored before the upload. */
export async function registerKeys(
  context: ClientContext,
  inviteCode: string | null,
): Promise<AccountInfo> {
  const { api, database, identity, platform } = context;
  const prekeys = await database.runTransaction(async (transaction) => ({
    signedPrekey: formatSignedPrekey(context, await prepareSignedPrekey(context, transaction, 0)),
    oneTimePrekeys: (await prepareOneTimePrekeys(platform.crypto, transaction, 0)).map(
      formatPrekey,
    ),
  }));
  const account = await api.registerAccount({
    ...prekeys,
    address: identity.address,
    identityKey: encodeBase64(identity.identityKey),
    inviteCode: inviteCode ?? undefined,
  });
  await database.runTransaction((transaction) =>
    recordPrekeyUpload(transaction, ONE_TIME_PREKEY_BATCH_SIZE, platform.clock.getTime()),
  );
  return account;
}

/** Rotates, replenishes or replaces the prekeys on the server, as far as `account` calls for it. */
export async function maintainPrekeys(context: ClientContext, account: AccountInfo): Promise<void> {
  const { api, database, platform } = context;
  const now = platform.clock.getTime();
  const { signedPrekey, oneTimePrekeys, isReplacement } = await database.runTransaction(
    async (transaction) => {
      const isReplacement = await isReplacementDue(transaction, now);
      const needsMore = isReplacement || account.oneTimePrekeyCount < MIN_ONE_TIME_PREKEY_COUNT;
      return {
        isReplacement,
        signedPrekey: await prepareSignedPrekey(context, transaction, account.signedPrekeyId),
        oneTimePrekeys: needsMore
          ? await prepareOneTimePrekeys(
              platform.crypto,
              transaction,
              account.highestOneTimePrekeyId,
            )
          : [],
      };
    },
  );
  if (oneTimePrekeys.length === 0 && signedPrekey.id === account.signedPrekeyId) return;

  await api.uploadPrekeys({
    signedPrekey: formatSignedPrekey(context, signedPrekey),
    oneTimePrekeys: oneTimePrekeys.map(formatPrekey),
    replaceOneTimePrekeys: isReplacement,
  });
  await database.runTransaction(async (transaction) => {
    const remainingCount = isReplacement ? 0 : account.oneTimePrekeyCount;
    await recordPrekeyUpload(transaction, remainingCount + oneTimePrekeys.length, now);
    if (!isReplacement) return;
    await transaction.runStatement('UPDATE account SET prekeys_replaced_at = ?', now);
    await transaction.runStatement(
      'UPDATE contacts SET has_used_unknown_prekey = 0 WHERE has_used_unknown_prekey',
    );
  });
}
