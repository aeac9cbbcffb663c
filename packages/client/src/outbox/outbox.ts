import type { ClientContext } from '../context';
import { ConversationSender } from './conversation-sender';

/** Each conversation has its own sender, so an unreachable server delays no other. */
export class Outbox {
  private readonly senderByContactId = new Map<number, ConversationSender>();

  constructor(private readonly context: ClientContext) {}

  /** Makes an attempt for one contact at once, in the background. */
  startSending(contactId: number): void {
    this.context.scheduler.runInBackground(this.getSender(contactId).sendNow());
  }

  /** Makes an attempt for every contact at once, for when the network has returned. */
  async sendAllNow(): Promise<void> {
    await Promise.all((await this.listSendersWithWork()).map((sender) => sender.sendNow()));
  }

  /** Sends what is due, and schedules the rest by its stored backoff. */
  async sendAllWhenDue(): Promise<void> {
    await Promise.all((await this.listSendersWithWork()).map((sender) => sender.sendWhenDue()));
  }

  private async listSendersWithWork(): Promise<ConversationSender[]> {
    const rows = await this.context.database.runQueries((queries) =>
      queries.getRows<{ id: number }>(
        `SELECT id FROM contacts WHERE +status = 'accepted' AND id IN (
           SELECT contact_id FROM outbox
           UNION SELECT contact_id FROM messages WHERE type = 'placeholder'
         )`,
      ),
    );
    return rows.map(({ id }) => this.getSender(id));
  }

  private getSender(contactId: number): ConversationSender {
    const sender =
      this.senderByContactId.get(contactId) ?? new ConversationSender(this.context, contactId);
    this.senderByContactId.set(contactId, sender);
    return sender;
  }
}
