// The work on mailbox entries that needs no database, and so delays no read.
import {
  checkIdentityKey,
  decodeBase64,
  encodeHex,
  parseCiphertext,
  type CryptoPrimitives,
  type ParsedCiphertext,
} from '@waxwing/protocol';
import { envelopeSchema, type Envelope, type MailboxEntry } from '../api/schemas';

/** A key agreement costs about ten decryptions, and reads wait for the running transaction. */
const MAX_KEY_AGREEMENTS_PER_BATCH = 10;

export interface ParsedEntry {
  readonly serverMsgId: string;
  /** Null if the entry is malformed. */
  readonly envelope: Envelope | null;
  /** Null if the ciphertext is malformed, or carries a key that is not the sender's. */
  readonly ciphertext: ParsedCiphertext | null;
}

function readCiphertext(crypto: CryptoPrimitives, envelope: Envelope): ParsedCiphertext | null {
  try {
    const ciphertext = parseCiphertext(crypto, decodeBase64(envelope.ciphertext));
    const { prekey } = ciphertext.header;
    if (prekey !== null) checkIdentityKey(crypto, envelope.sender, prekey.identityKey);
    return ciphertext;
  } catch {
    return null;
  }
}

export function parseEntry(crypto: CryptoPrimitives, entry: MailboxEntry): ParsedEntry {
  const envelope = envelopeSchema.safeParse(entry).data ?? null;
  const ciphertext = envelope && readCiphertext(crypto, envelope);
  return { serverMsgId: entry.serverMsgId, envelope, ciphertext };
}

/** Splits `entries`, in order, into batches for one transaction each. */
export function splitIntoBatches(entries: readonly ParsedEntry[]): ParsedEntry[][] {
  const batches: ParsedEntry[][] = [];
  const prekeySessionIds = new Set<string>();
  let batch: ParsedEntry[] = [];
  for (const entry of entries) {
    batch.push(entry);
    const header = entry.ciphertext?.header;
    if (header?.prekey) prekeySessionIds.add(encodeHex(header.sessionId));
    if (prekeySessionIds.size < MAX_KEY_AGREEMENTS_PER_BATCH) continue;
    batches.push(batch);
    batch = [];
    prekeySessionIds.clear();
  }
  return batch.length > 0 ? [...batches, batch] : batches;
}
