import { createInitiatorSession, type KeyBundle } from '@waxwing/protocol';
import type { Contact } from '../contacts/contact';
import { setContactFlag } from '../contacts/contact-table';
import type { ClientContext } from '../context';
import { convertKeyErrors } from '../errors';
import type { Transaction } from '../storage/database';
import { addSession } from './session-store';

/** Starts a session from the contact's bundle, and makes it the current one. */
export async function startSession(
  { platform, identity }: ClientContext,
  transaction: Transaction,
  { id, address }: Contact,
  bundle: KeyBundle,
): Promise<void> {
  const session = convertKeyErrors(address, () =>
    createInitiatorSession(platform.crypto, identity, address, bundle),
  );
  await addSession(transaction, id, session);
  await setContactFlag(transaction, id, 'has_key_mismatch', false);
}
