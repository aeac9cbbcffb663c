import {
  computeSafetyNumber,
  getAccountId,
  parsePeerInput,
  type KeyBundle,
} from '@waxwing/protocol';
import type { ClientContext } from '../context';
import { ClientError } from '../errors';
import type { Outbox } from '../outbox/outbox';
import { startSession } from '../sessions/initiation';
import { hasSession } from '../sessions/session-store';
import type { Queries } from '../storage/database';
import { findBlockedContactId } from './block-table';
import { IS_LISTED, type Contact } from './contact';
import { findContact, findIdentityKey, getOrCreateContact, recordActivity } from './contact-table';
import { acceptContact } from './transitions';

/** A person whose identity key has passed the key check. */
export interface Peer {
  readonly address: string;
  readonly safetyNumber: string;
  readonly wasFoundByAlias: boolean;
  /** Null if the address is new to this account. */
  readonly contact: Contact | null;
}

/** Finds people and starts chats with them. */
export class PeerService {
  /** The bundle from the last lookup. Each fetch uses up one of the peer's one-time prekeys. */
  private unusedBundle: { address: string; bundle: KeyBundle } | null = null;

  constructor(
    private readonly context: ClientContext,
    private readonly outbox: Outbox,
  ) {}

  /**
   * Finds the person that `text` names, and stores nothing. A known address causes no request.
   * Rejects with `invalid_address`, `own_address`, `blocked`, `key_mismatch` or a server's error.
   */
  async lookUpPeer(text: string): Promise<Peer> {
    const { api, database, identity, platform } = this.context;
    const input = parsePeerInput(text);
    if (input === null) throw new ClientError('invalid_address');
    const found =
      input.kind === 'alias'
        ? await this.resolveAlias(input.alias, input.host ?? api.requester.ownHost)
        : { address: input.address, identityKey: null };
    const { address } = found;

    const { contact, storedKey } = await database.runQueries(async (queries) => {
      await this.checkAddress(queries, address);
      const contact = await findContact(queries, address);
      return { contact, storedKey: contact && (await findIdentityKey(queries, contact.id)) };
    });
    const identityKey =
      found.identityKey ?? storedKey ?? (await this.getKeyBundle(address)).identityKey;
    const safetyNumber = computeSafetyNumber(platform.crypto, identity.identityKey, identityKey);
    return { address, safetyNumber, wasFoundByAlias: input.kind === 'alias', contact };
  }

  /**
   * Makes `address` an accepted contact with a session, and returns the contact's id. If the key
   * check fails, it rejects with `key_mismatch` and stores nothing.
   */
  async openChat(address: string): Promise<number> {
    const { database, platform } = this.context;
    const needsSession = await database.runQueries(async (queries) => {
      await this.checkAddress(queries, address);
      const contact = await findContact(queries, address);
      return contact === null || contact.hasKeyMismatch || !(await hasSession(queries, contact.id));
    });
    const bundle = needsSession ? await this.getKeyBundle(address) : null;
    this.unusedBundle = null;

    const contactId = await database.runTransaction(async (transaction) => {
      await this.checkAddress(transaction, address);
      const contact = await getOrCreateContact(transaction, address);
      if (bundle !== null) await startSession(this.context, transaction, contact, bundle);
      await acceptContact(this.context, transaction, contact.id);
      const listedContact = await transaction.findRow(
        `SELECT 1 FROM contacts WHERE id = ? AND ${IS_LISTED}`,
        contact.id,
      );
      if (listedContact === null) {
        await recordActivity(transaction, [contact.id], platform.clock.getTime());
      }
      return contact.id;
    });
    this.outbox.startSending(contactId);
    return contactId;
  }

  private async checkAddress(queries: Queries, address: string): Promise<void> {
    const accountId = getAccountId(address);
    if (accountId === getAccountId(this.context.identity.address)) {
      throw new ClientError('own_address');
    }
    const contactId = await findBlockedContactId(queries, accountId);
    if (contactId !== null) throw new ClientError('blocked', { address, contactId });
  }

  /** The alias of a blocked contact is refused here, so that their server gets no request. */
  private async resolveAlias(
    alias: string,
    host: string,
  ): Promise<{ address: string; identityKey: Uint8Array }> {
    const blockedContact = await this.context.database.runQueries((queries) =>
      queries.findRow<{ address: string; contactId: number }>(
        `SELECT address, contacts.id AS contactId FROM blocks JOIN contacts USING (account_id)
         WHERE address GLOB ?`,
        `${alias}*@${host}`,
      ),
    );
    if (blockedContact !== null) throw new ClientError('blocked', blockedContact);
    return this.context.api.resolveAlias(alias, host);
  }

  private async getKeyBundle(address: string): Promise<KeyBundle> {
    if (this.unusedBundle?.address === address) return this.unusedBundle.bundle;
    const bundle = await this.context.api.fetchKeyBundle(address);
    this.unusedBundle = { address, bundle };
    return bundle;
  }
}
