import { isLossless } from './profiles';
import type { SimulatedPhone } from './simulated-phone';
import { findContact, type StoredMessage, type StoredState } from './stored-state';
import type { World } from './world';

/** What is known about a message that a sender has committed. */
interface MessageRecord {
  sender: SimulatedPhone;
  recipient: SimulatedPhone;
  body: string;
  isAccepted: boolean;
  wasShown: boolean;
  /** The recipient blocked the sender at some time after it was written. */
  overlapsBlock: boolean;
  wasAcceptedDuringBlock: boolean;
}

/** Checks every commit of every phone against what the users and the servers really did. */
export class Oracle {
  /** By message id, in the order of writing. */
  private readonly records = new Map<string, MessageRecord>();
  private readonly consents = new Set<string>();

  constructor(private readonly world: World) {}

  /** The user of `phone` has accepted `peer`, or has started a chat with them. */
  recordConsent(phone: SimulatedPhone, peer: SimulatedPhone) {
    this.consents.add(`${phone.name}>${peer.name}`);
  }

  hasConsent(phone: SimulatedPhone, peer: SimulatedPhone) {
    return this.consents.has(`${phone.name}>${peer.name}`);
  }

  /** A server has stored the envelope `id`. */
  recordAcceptance(id: string) {
    const record = this.records.get(id);
    if (!record) return;
    record.isAccepted = true;
    if (this.getBlockState(record) === 'blocked' && !record.wasAcceptedDuringBlock) {
      record.wasAcceptedDuringBlock = true;
      this.world.journal.recordEvent('outcome.sent_to_blocker', record.body);
    }
  }

  checkCommit(phone: SimulatedPhone, previousState: StoredState) {
    const previousMessages = new Map(previousState.messages.map((each) => [each.sequence, each]));
    for (const message of phone.state.messages) {
      const previous = previousMessages.get(message.sequence);
      const { address } = phone.state.contacts.find(({ id }) => id === message.contactId)!;
      const peer = this.world.getPhone(address);
      if (message.direction === 'out' && message.state !== previous?.state) {
        this.checkOutgoingMessage(phone, peer, message, previous);
      } else if (message.direction === 'in' && message.type !== previous?.type) {
        this.checkIncomingMessage(phone, peer, message, previous);
      }
    }
    for (const record of this.records.values()) {
      record.overlapsBlock ||= this.getBlockState(record) !== 'none';
    }
  }

  /** Every message that its sender still has was shown, unless a block stopped it. */
  checkNothingIsLost() {
    for (const { id, body, state } of this.listOutgoingMessages()) {
      const { wasShown, overlapsBlock } = this.records.get(id)!;
      const hasFailedByBlock = state === 'failed' && this.world.profile.hasContactActions;
      this.world.journal.checkInvariant(
        wasShown || overlapsBlock || hasFailedByBlock,
        `${body} is lost`,
      );
    }
  }

  /** Call it when every conversation has carried a new message, whose receipt reveals the gaps. */
  checkFinalState() {
    const { journal, profile } = this.world;
    const isRecoverable = !profile.hasRestores;
    if (isRecoverable) this.checkNothingIsLost();
    for (const { id, body, state } of this.listOutgoingMessages()) {
      const { wasShown } = this.records.get(id)!;
      journal.recordEvent(`outcome.${state}_and_${wasShown ? 'shown' : 'not_shown'}`, body);
      if (isRecoverable && !profile.hasContactActions) {
        journal.checkInvariant(state === 'delivered', `${body} ends as ${state}`);
      }
    }
  }

  private listOutgoingMessages() {
    return this.world.phones
      .flatMap(({ state }) => state.messages)
      .filter(({ direction }) => direction === 'out');
  }

  private getBlockState({ sender, recipient }: MessageRecord) {
    return findContact(recipient.state, sender.address)?.blockState ?? 'none';
  }

  private checkOutgoingMessage(
    sender: SimulatedPhone,
    recipient: SimulatedPhone,
    { id, body, state }: StoredMessage,
    previous: StoredMessage | undefined,
  ) {
    const { journal } = this.world;
    const record = this.records.get(id) ?? {
      sender,
      recipient,
      body,
      isAccepted: false,
      wasShown: false,
      overlapsBlock: false,
      wasAcceptedDuringBlock: false,
    };
    this.records.set(id, record);
    journal.addLine(`${body} (${id}) is ${state}`);
    journal.checkInvariant(previous?.state !== 'delivered', `${body} is no longer delivered`);
    journal.checkInvariant(
      state !== 'sent' || record.isAccepted,
      `${body} is marked as sent, but no server accepted it`,
    );
    journal.checkInvariant(
      state !== 'delivered' || record.wasShown,
      `${body} is marked as delivered, but was never shown`,
    );
  }

  private checkIncomingMessage(
    recipient: SimulatedPhone,
    sender: SimulatedPhone,
    { id, body, type }: StoredMessage,
    previous: StoredMessage | undefined,
  ) {
    const { journal, profile } = this.world;
    journal.checkInvariant(
      findContact(recipient.state, sender.address)!.blockState === 'none',
      `${recipient.name} shows ${id} from ${sender.name}, who is blocked`,
    );
    if (type !== 'text') {
      journal.recordEvent(`recovery.${type}_shown`, `${recipient.name} ${id}`);
      journal.checkInvariant(!isLossless(profile), `${recipient.name} cannot decrypt ${id}`);
      journal.checkInvariant(previous?.type !== 'text', `${id} changed from text to ${type}`);
      return;
    }
    if (previous) journal.recordEvent('recovery.placeholder_replaced', body);
    else journal.addLine(`${body} is shown`);

    const record = this.records.get(id);
    const isAuthentic =
      record?.body === body && record.sender === sender && record.recipient === recipient;
    journal.checkInvariant(isAuthentic, `${recipient.name} shows ${body}, which was not sent so`);
    if (!isAuthentic) return;
    journal.checkInvariant(!recipient.shownIds.has(id), `${body} is shown twice`);
    recipient.shownIds.add(id);
    if (isLossless(profile)) {
      journal.checkInvariant(!record.wasAcceptedDuringBlock, `${body} was sent during a block`);
      if (!profile.hasContactActions) this.checkOrder(record);
    }
    record.wasShown = true;
  }

  private checkOrder(record: MessageRecord) {
    const expected = [...this.records.values()].find(
      ({ sender, recipient, wasShown }) =>
        sender === record.sender && recipient === record.recipient && !wasShown,
    );
    this.world.journal.checkInvariant(
      expected === record,
      `${record.body} is shown before ${expected?.body}`,
    );
  }
}
