import { MAILBOX_PAGE_SIZE, type MailboxEntry } from '../api/schemas';
import { CoalescedTask } from '../coalesced-task';
import { deleteBlocks, listPendingUnblockIds } from '../contacts/block-table';
import { canSendTo } from '../contacts/contact';
import type { ClientContext } from '../context';
import { ClientError } from '../errors';
import type { Outbox } from '../outbox/outbox';
import { parseEntry, splitIntoBatches, type ParsedEntry } from './parse-entries';
import { processEntries, type EntrySource } from './process-entries';

/** Takes envelopes from the mailbox and the socket, one batch at a time, and acknowledges them. */
export class Inbox {
  private readonly task = new CoalescedTask(() => this.processWaitingWork());
  private socketEntries: MailboxEntry[] = [];
  /** Whether the mailbox may hold an envelope that the socket will not deliver. */
  private needsFetch = true;
  /** The senders of the current run's envelopes, for whom a receipt or a resend may be queued. */
  private readonly senderIds = new Set<number>();

  constructor(
    private readonly context: ClientContext,
    private readonly outbox: Outbox,
  ) {}

  /** Resolves once the mailbox has been emptied. */
  fetchMailbox(): Promise<void> {
    this.needsFetch = true;
    return this.task.run();
  }

  /** A new socket skips what is already in the mailbox, which must be processed first. */
  requireFetch(): void {
    this.needsFetch = true;
  }

  /** Envelopes past one page are not kept in memory, but left for a fetch. */
  receiveFromSocket(entry: MailboxEntry): Promise<void> {
    if (this.socketEntries.length < MAILBOX_PAGE_SIZE) this.socketEntries.push(entry);
    else this.needsFetch = true;
    return this.task.run();
  }

  private async processWaitingWork(): Promise<void> {
    const { socketEntries, needsFetch } = this;
    this.socketEntries = [];
    this.needsFetch = false;
    try {
      const isComplete = !needsFetch && (await this.receiveEntries(socketEntries, 'socket'));
      if (!isComplete) await this.emptyMailbox();
    } catch (error) {
      this.needsFetch = true;
      throw error;
    } finally {
      // After the acknowledgement, because a server drops a resend while it stores the original,
      // and after the last page, so that one request carries all of a contact's receipts.
      for (const contactId of this.senderIds) this.outbox.startSending(contactId);
      this.senderIds.clear();
    }
  }

  private async emptyMailbox(): Promise<void> {
    const { api, database } = this.context;
    // Read first: only a fetch that starts after an unblock has all that was sent during the block.
    const unblockIds = await database.runQueries(listPendingUnblockIds);
    let previousFirstId: string | undefined;
    for (;;) {
      const { envelopes, hasMore } = await api.fetchMailboxPage();
      const firstId = envelopes[0]?.serverMsgId;
      if (firstId === undefined) break;
      // A server that ignores acknowledgements would otherwise keep this loop running.
      if (firstId === previousFirstId) throw new ClientError('invalid_response');
      previousFirstId = firstId;
      await this.receiveEntries(envelopes, 'mailbox');
      if (!hasMore) break;
    }
    if (unblockIds.length > 0) {
      await database.runTransaction((transaction) => deleteBlocks(transaction, unblockIds));
    }
  }

  /** Commits, then acknowledges. Returns whether every entry was processed. */
  private async receiveEntries(entries: MailboxEntry[], source: EntrySource): Promise<boolean> {
    const { api, platform } = this.context;
    const parsedEntries = entries.map((entry) => parseEntry(platform.crypto, entry));
    const serverMsgIds: string[] = [];
    for (const batch of splitIntoBatches(parsedEntries)) {
      const processedCount = await this.commitBatch(batch, source);
      serverMsgIds.push(...batch.slice(0, processedCount).map(({ serverMsgId }) => serverMsgId));
      if (processedCount < batch.length) break;
    }
    if (serverMsgIds.length > 0) await api.acknowledgeEnvelopes({ serverMsgIds });
    return serverMsgIds.length === entries.length;
  }

  /** Returns how many leading entries of `batch` were processed. */
  private async commitBatch(batch: ParsedEntry[], source: EntrySource): Promise<number> {
    const { database, events } = this.context;
    const { processedCount, receivers } = await database.runTransaction((transaction) =>
      processEntries(this.context, transaction, batch, source),
    );
    for (const { contact, needsAnnouncement } of receivers) {
      if (needsAnnouncement) events.emit('incomingMessage', { contactId: contact.id });
      if (canSendTo(contact)) this.senderIds.add(contact.id);
    }
    return processedCount;
  }
}
