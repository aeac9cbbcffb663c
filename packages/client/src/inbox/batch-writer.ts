import type { Envelope } from '../api/schemas';
import { insertMessages, insertPlaceholder, type NewMessage } from '../messages/message-table';
import type { Transaction } from '../storage/database';

type EnvelopeKey = Pick<Envelope, 'sender' | 'id'>;

function formatKey({ sender, id }: EnvelopeKey): string {
  return `${sender} ${id}`;
}

/**
 * Collects the messages and the processed ids of one batch of envelopes, because on a phone each
 * statement is a round trip to another thread. Call `flushWrites` before anything reads them.
 */
export class BatchWriter {
  private messages: NewMessage[] = [];
  private records: [contactId: number, id: string, receiptState: 'pending' | null][] = [];

  private constructor(
    private readonly transaction: Transaction,
    private readonly processedKeys: Set<string>,
  ) {}

  /** The writer's methods accept only `envelopes`. */
  static async open(
    transaction: Transaction,
    envelopes: readonly Envelope[],
  ): Promise<BatchWriter> {
    const processedEnvelopes = await transaction.getRows<EnvelopeKey>(
      `SELECT address AS sender, processed.id FROM json_each(?)
       CROSS JOIN contacts ON address = value->>0
       CROSS JOIN processed_envelopes AS processed
         ON contact_id = contacts.id AND processed.id = value->>1`,
      JSON.stringify(envelopes.map(({ sender, id }) => [sender, id])),
    );
    return new BatchWriter(transaction, new Set(processedEnvelopes.map(formatKey)));
  }

  isProcessed(envelope: Envelope): boolean {
    return this.processedKeys.has(formatKey(envelope));
  }

  /** An envelope that is already recorded keeps its record. */
  recordProcessed(contactId: number, envelope: Envelope, needsReceipt: boolean): void {
    if (this.isProcessed(envelope)) return;
    this.processedKeys.add(formatKey(envelope));
    this.records.push([contactId, envelope.id, needsReceipt ? 'pending' : null]);
  }

  addMessage(message: NewMessage): void {
    this.messages.push(message);
  }

  /** Stores a placeholder after the messages added so far. Returns false if it exists. */
  async addPlaceholder(contactId: number, id: string, time: number): Promise<boolean> {
    await this.flushWrites();
    return insertPlaceholder(this.transaction, contactId, id, time);
  }

  async flushWrites(): Promise<void> {
    const { transaction, messages, records } = this;
    this.messages = [];
    this.records = [];
    if (messages.length > 0) await insertMessages(transaction, messages);
    if (records.length === 0) return;
    await transaction.runStatement(
      `INSERT INTO processed_envelopes (contact_id, id, receipt_state)
       SELECT value->>0, value->>1, value->>2 FROM json_each(?) ORDER BY key`,
      JSON.stringify(records),
    );
  }
}
