import { CoalescedTask } from '../coalesced-task';
import { canSendTo, type Contact } from '../contacts/contact';
import { getContact, setContactFlag } from '../contacts/contact-table';
import type { ClientContext } from '../context';
import { SECOND_MS } from '../durations';
import { ClientError } from '../errors';
import {
  computeRecoveryDelay,
  queueResendRequests,
  restartRequestInterval,
} from '../inbox/recovery';
import type { Timer } from '../scheduler';
import type { Transaction } from '../storage/database';
import {
  encryptItems,
  needsNewSession,
  startRecoverySession,
  type EncryptedItem,
} from './encryption';
import {
  failItemsCreatedBefore,
  finishBatch,
  listNextItems,
  type OutboxItem,
} from './outbox-table';
import {
  computeAttemptDelay,
  computeRetrySchedule,
  getFailureReason,
  ITEM_LIFETIME_MS,
} from './retry-policy';

const STORAGE_RETRY_DELAY_MS = 5 * SECOND_MS;

/** A null `delayMs` means that nothing is left to do. */
type WaitStep = { action: 'wait'; delayMs: number | null };
type RequestStep =
  | { action: 'fetch_keys'; contact: Contact; items: readonly OutboxItem[] }
  | { action: 'send'; contact: Contact; items: readonly EncryptedItem[] };

/** Sends one contact's outbox items in order, one request at a time. */
export class ConversationSender {
  private readonly task = new CoalescedTask(() => this.sendDueItems());
  private readonly timer: Timer;
  private isAttemptForced = false;

  constructor(
    private readonly context: ClientContext,
    private readonly contactId: number,
  ) {
    this.timer = context.scheduler.createTimer();
  }

  /** Makes an attempt at once, whatever the backoff. Resolves when nothing more can be sent now. */
  sendNow(): Promise<void> {
    this.isAttemptForced = true;
    return this.task.run();
  }

  /** Makes an attempt if the backoff has passed, and otherwise schedules one. */
  sendWhenDue(): Promise<void> {
    return this.task.run();
  }

  private async sendDueItems(): Promise<void> {
    let isForced = this.isAttemptForced;
    this.isAttemptForced = false;
    try {
      for (;;) {
        const step = await this.context.database.runBackgroundTransaction((transaction) =>
          this.prepareStep(transaction, isForced),
        );
        if (step.action === 'wait') return this.scheduleRun(step.delayMs);
        isForced = await this.performRequest(step);
      }
    } catch (error) {
      this.scheduleRun(STORAGE_RETRY_DELAY_MS);
      throw error;
    }
  }

  private scheduleRun(delayMs: number | null): void {
    if (delayMs === null) this.timer.cancel();
    else this.timer.start(delayMs, () => this.context.scheduler.runInBackground(this.task.run()));
  }

  /** Every request to a contact's server that the user did not ask for is decided here. */
  private async prepareStep(
    transaction: Transaction,
    isForced: boolean,
  ): Promise<WaitStep | RequestStep> {
    const { context, contactId } = this;
    const now = context.platform.clock.getTime();
    const contact = await getContact(transaction, contactId);
    if (!canSendTo(contact)) return { action: 'wait', delayMs: null };

    await queueResendRequests(context, transaction, contactId);
    const items = await listNextItems(transaction, contactId);
    if (items[0] === undefined) {
      return { action: 'wait', delayMs: await computeRecoveryDelay(transaction, contactId, now) };
    }
    const delayMs = computeAttemptDelay(items[0], now);
    if (delayMs > 0 && !isForced) return { action: 'wait', delayMs };
    if (await needsNewSession(transaction, contactId, items, now)) {
      return { action: 'fetch_keys', contact, items };
    }
    const encryptedItems = await encryptItems(context, transaction, contact, items);
    return { action: 'send', contact, items: encryptedItems };
  }

  /** Performs the step and stores its result. Returns whether it succeeded. */
  private async performRequest({ action, contact, items }: RequestStep): Promise<boolean> {
    const { api, database, platform } = this.context;
    try {
      if (action === 'fetch_keys') {
        const bundle = await api.fetchKeyBundle(contact.address);
        await database.runBackgroundTransaction((transaction) =>
          startRecoverySession(this.context, transaction, contact, bundle),
        );
      } else {
        const envelopes = items.map(({ envelopeId: id, kind, ciphertext }) => ({
          id,
          kind,
          ciphertext,
        }));
        await api.sendEnvelopes({ recipient: contact.address, envelopes });
        await database.runBackgroundTransaction(async (transaction) => {
          await finishBatch(transaction, contact.id, items, null);
          await restartRequestInterval(transaction, contact.id, items, platform.clock.getTime());
        });
      }
      return true;
    } catch (error) {
      if (!(error instanceof ClientError) || error.code === 'closed') throw error;
      await database.runBackgroundTransaction((transaction) =>
        this.recordFailure(transaction, items, error),
      );
      return false;
    }
  }

  private async recordFailure(
    transaction: Transaction,
    items: readonly OutboxItem[],
    error: ClientError,
  ): Promise<void> {
    const { contactId } = this;
    const reason = getFailureReason(error);
    if (reason === 'key_mismatch') {
      await setContactFlag(transaction, contactId, 'has_key_mismatch', true);
    }
    if (!error.isRetryable) return finishBatch(transaction, contactId, items, reason);

    const now = this.context.platform.clock.getTime();
    await failItemsCreatedBefore(transaction, contactId, now - ITEM_LIFETIME_MS, reason);
    const [firstItem] = await listNextItems(transaction, contactId);
    if (firstItem === undefined) return;
    const { attemptCount, nextAttemptAt } = computeRetrySchedule(firstItem, error, now);
    await transaction.runStatement(
      'UPDATE outbox SET attempt_count = ?, next_attempt_at = ? WHERE sequence = ?',
      attemptCount,
      nextAttemptAt,
      firstItem.sequence,
    );
  }
}
