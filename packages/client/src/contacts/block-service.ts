import type { Synchronizer } from '../connection/synchronizer';
import type { ClientContext } from '../context';
import { buildPage, FIRST_CURSOR, PAGE_SIZE, type Page } from '../page';
import { listContactIdsWithSameKey, markSameKeyContactsChanged } from './block-table';
import { CONTACT_COLUMNS, convertContactRow, type Contact, type ContactRow } from './contact';
import { discardPendingWork } from './transitions';

/** Blocks are local, and apply to a key on every host. No server learns of them. */
export class BlockService {
  constructor(
    private readonly context: ClientContext,
    private readonly synchronizer: Synchronizer,
  ) {}

  /** A blocked request leaves the list of requests, and returns to it after an unblock. */
  blockContact(contactId: number): Promise<void> {
    return this.context.database.runTransaction(async (transaction) => {
      await transaction.runStatement(
        'REPLACE INTO blocks (account_id, contact_id) SELECT account_id, id FROM contacts WHERE id = ?',
        contactId,
      );
      await discardPendingWork(
        transaction,
        await listContactIdsWithSameKey(transaction, contactId),
      );
    });
  }

  /**
   * The block state is `unblock_pending` until the mailbox has been emptied, so that nothing sent
   * during the block shows. This method does not wait for that.
   */
  async unblockContact(contactId: number): Promise<void> {
    await this.context.database.runTransaction(async (transaction) => {
      await transaction.runStatement(
        `UPDATE blocks SET is_unblock_pending = 1
         WHERE account_id = (SELECT account_id FROM contacts WHERE id = ?)`,
        contactId,
      );
      await markSameKeyContactsChanged(transaction, contactId);
    });
    this.synchronizer.startSynchronization();
  }

  /** Most recently blocked first. */
  async listBlockedContacts(cursor: number = FIRST_CURSOR): Promise<Page<Contact>> {
    const rows = await this.context.database.runQueries((queries) =>
      queries.getRows<ContactRow & { cursor: number }>(
        `SELECT ${CONTACT_COLUMNS}, block.id AS cursor
         FROM blocks AS block JOIN contacts ON contacts.id = block.contact_id
         WHERE block.id < ? ORDER BY block.id DESC LIMIT ${PAGE_SIZE}`,
        cursor,
      ),
    );
    return buildPage(rows, convertContactRow);
  }
}
