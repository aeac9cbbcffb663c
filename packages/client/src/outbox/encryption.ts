import {
  encodeBase64,
  encodeContent,
  encryptEnvelope,
  type Content,
  type KeyBundle,
} from '@waxwing/protocol';
import { getAccountProfile } from '../account/account-table';
import type { Contact } from '../contacts/contact';
import type { ClientContext } from '../context';
import { MINUTE_MS } from '../durations';
import { takeReceiptIds } from '../inbox/receipts';
import { startSession } from '../sessions/initiation';
import { getCurrentSession, hasSession, saveSessions } from '../sessions/session-store';
import type { Queries, Transaction } from '../storage/database';
import type { OutboxItem } from './outbox-table';

const MIN_RECOVERY_SESSION_INTERVAL_MS = 10 * MINUTE_MS;

export type EncryptedItem = OutboxItem & { readonly ciphertext: string };

function isEncrypted(item: OutboxItem): item is EncryptedItem {
  return item.ciphertext !== null;
}

/** A resend request needs a new session, because the current one may be what is broken. */
export async function needsNewSession(
  queries: Queries,
  contactId: number,
  items: readonly OutboxItem[],
  now: number,
): Promise<boolean> {
  if (!(await hasSession(queries, contactId))) return true;
  if (!items.some((item) => item.kind === 'control' && !isEncrypted(item))) return false;
  const { createdAt } = await queries.getRow<{ createdAt: number }>(
    'SELECT recovery_session_created_at AS createdAt FROM contacts WHERE id = ?',
    contactId,
  );
  return Math.abs(now - createdAt) >= MIN_RECOVERY_SESSION_INTERVAL_MS;
}

/** It uses no one-time prekey, because the peer may have lost the one that its server holds. */
export async function startRecoverySession(
  context: ClientContext,
  transaction: Transaction,
  contact: Contact,
  bundle: KeyBundle,
): Promise<void> {
  await startSession(context, transaction, contact, { ...bundle, oneTimePrekey: null });
  await transaction.runStatement(
    'UPDATE contacts SET recovery_session_created_at = ? WHERE id = ?',
    context.platform.clock.getTime(),
    contact.id,
  );
}

async function buildContent(
  context: ClientContext,
  transaction: Transaction,
  contactId: number,
  item: OutboxItem,
  displayName: string,
): Promise<Content> {
  if (item.kind === 'receipt') {
    const messageIds = await takeReceiptIds(context, transaction, contactId);
    return { type: 'receipt', messageIds, displayName };
  }
  if (item.requestedIds !== null) {
    return { type: 'resendRequest', messageIds: JSON.parse(item.requestedIds) as string[] };
  }
  const { body, time, replyToId } = await transaction.getRow<{
    body: string;
    time: number;
    replyToId: string | null;
  }>(
    'SELECT body, time, reply_to_id AS replyToId FROM messages WHERE sequence = ?',
    item.messageSequence,
  );
  const sentAt = new Date(time).toISOString();
  return { type: 'text', body, sentAt, displayName, replyToId: replyToId ?? undefined };
}

/** Encrypts the items that have no ciphertext yet. Ciphertexts and ratchet commit together. */
export async function encryptItems(
  context: ClientContext,
  transaction: Transaction,
  contact: Contact,
  items: readonly OutboxItem[],
): Promise<readonly EncryptedItem[]> {
  if (items.every(isEncrypted)) return items;
  const { platform, identity } = context;
  const { displayName } = await getAccountProfile(transaction);
  let session = await getCurrentSession(transaction, contact.id);
  const encryptedItems: EncryptedItem[] = [];

  for (const item of items) {
    if (isEncrypted(item)) {
      encryptedItems.push(item);
      continue;
    }
    const content = await buildContent(context, transaction, contact.id, item, displayName);
    const { envelopeId: id, kind } = item;
    const metadata = { sender: identity.address, recipient: contact.address, id, kind };
    const result = encryptEnvelope(platform.crypto, session, metadata, encodeContent(content));
    const ciphertext = encodeBase64(result.ciphertext);
    const sql = 'UPDATE outbox SET ciphertext = ? WHERE sequence = ?';
    await transaction.runStatement(sql, ciphertext, item.sequence);
    encryptedItems.push({ ...item, ciphertext });
    session = result.session;
  }
  await saveSessions(transaction, [[contact.id, session]]);
  return encryptedItems;
}
