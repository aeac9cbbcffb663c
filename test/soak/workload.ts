import assert from 'node:assert/strict';
import { randomInt } from 'node:crypto';

import type { OnlinePhone } from '../../dev/node/online-phone';

const MAX_BURST_LENGTH = 20;

/** One direction of a chat. Its messages have the bodies `1`, `2` and so on. */
interface Channel {
  sender: OnlinePhone;
  recipient: OnlinePhone;
  contactId: number;
  messageCount: number;
}

/** The messages that the phones write to each other, and the checks on them. */
export class Workload {
  writtenCount = 0;
  private readonly channels: Channel[] = [];

  constructor(private readonly phones: OnlinePhone[]) {}

  /** Phones alternate between the servers, so each gets two remote and two local contacts. */
  async openChats() {
    for (const [index, sender] of this.phones.entries()) {
      await Promise.all(
        [-2, -1, 1, 2].map(async (offset) => {
          const recipient = this.phones.at((index + offset) % this.phones.length)!;
          const contactId = await sender.client.peers.openChat(recipient.address);
          this.channels.push({ sender, recipient, contactId, messageCount: 0 });
        }),
      );
    }
  }

  /** Writes between 1 and 20 messages, and at most `maxCount`, in a random chat. */
  async writeBurst(maxCount: number) {
    const channel = this.channels[randomInt(this.channels.length)]!;
    const length = Math.min(1 + randomInt(MAX_BURST_LENGTH), maxCount);
    const { messages } = channel.sender.client;
    this.writtenCount += length;
    await Promise.all(
      Array.from({ length }, () =>
        messages.sendMessage(channel.contactId, String(++channel.messageCount)),
      ),
    );
  }

  /** Counts the messages that are still on their way, or whose receipt is. */
  async countUndeliveredMessages() {
    let count = 0;
    for (const phone of this.phones) {
      const [row] = await phone.queryDatabase(
        `SELECT (SELECT count(*) FROM messages WHERE state = 'queued')
           + (SELECT count(*) FROM messages WHERE state = 'sent') AS count`,
      );
      count += Number(row!.count);
    }
    return count;
  }

  /** Whether every phone has sent its last receipt, and has then emptied its mailbox. */
  async finishExchange() {
    for (const phone of this.phones) {
      if ((await phone.queryDatabase('SELECT 1 FROM outbox LIMIT 1')).length > 0) return false;
    }
    const results = await Promise.allSettled(
      this.phones.map(({ client }) => client.synchronizeOnce()),
    );
    return results.every(({ status }) => status === 'fulfilled');
  }

  /** Every message must be shown once and in order, and be marked as delivered. */
  async checkConversations() {
    for (const { sender, recipient, messageCount } of this.channels) {
      const expectedBodies = Array.from({ length: messageCount }, (_, index) => String(index + 1));
      const shownBodies = (await recipient.listMessages(sender))
        .filter(({ direction }) => direction === 'in')
        .map(({ body }) => body);
      assert.deepEqual(shownBodies, expectedBodies);
      const deliveredBodies = (await sender.listMessages(recipient))
        .filter(({ state }) => state === 'delivered')
        .map(({ body }) => body);
      assert.deepEqual(deliveredBodies, expectedBodies);
    }
    assert.deepEqual(
      this.phones.flatMap(({ errors }) => errors),
      [],
    );
  }
}
