// What users and faulty networks do, in one call each. Every action settles before it resolves.
import type { Addressee } from '../../../dev/node/headless-phone';
import type { Interceptor, StandInServer } from '../../stand-in';
import { flushMicrotasks } from '../../support/fake-clock';
import type { TestPhone } from '../../support/test-phone';
import type { PostedEnvelope } from './inspection';

export function createTexts(count: number, prefix = 'message') {
  return Array.from({ length: count }, (_, index) => `${prefix} ${index + 1}`);
}

/** Queues all of `texts` before the first is sent, so that they are sent in batches. */
export async function sendTexts(phone: TestPhone, peer: Addressee, texts: string[]) {
  const contactId = await phone.client.peers.openChat(peer.address);
  const sequences = await Promise.all(
    texts.map((text) => phone.client.messages.sendMessage(contactId, text)),
  );
  await flushMicrotasks();
  return sequences;
}

export async function blockPeer(phone: TestPhone, peer: Addressee) {
  await phone.client.blocks.blockContact(await phone.getContactId(peer));
  await flushMicrotasks();
}

export async function unblockPeer(phone: TestPhone, peer: Addressee) {
  await phone.client.blocks.unblockContact(await phone.getContactId(peer));
  await flushMicrotasks();
}

export async function declinePeer(phone: TestPhone, peer: Addressee) {
  await phone.client.requests.declineRequest(await phone.getContactId(peer));
  await flushMicrotasks();
}

export async function retryMessage(phone: TestPhone, peer: Addressee, sequence: number) {
  await phone.client.messages.retryMessage(await phone.getContactId(peer), sequence);
  await flushMicrotasks();
}

export async function deleteMessage(phone: TestPhone, peer: Addressee, body: string) {
  const { contactId, sequence } = await findMessage(phone, peer, body);
  await phone.client.messages.deleteMessage(contactId, sequence);
}

export async function findMessage(phone: TestPhone, peer: Addressee, body: string) {
  return (await phone.listMessages(peer)).find((message) => message.body === body)!;
}

/** Runs `send` while `recipient` is offline, and removes the resulting envelopes from `server`. */
export async function withholdEnvelopes(
  server: StandInServer,
  recipient: TestPhone,
  send: () => Promise<unknown>,
) {
  await recipient.goOffline();
  await send();
  const envelopes = server.getMailbox(recipient.address).splice(0);
  await recipient.goOnline();
  return envelopes;
}

export async function deliverEnvelopes(
  server: StandInServer,
  recipient: Addressee,
  envelopes: (PostedEnvelope & { sender: string })[],
) {
  for (const envelope of envelopes) server.addEnvelope(recipient.address, envelope);
  await flushMicrotasks();
}

/** A copy of `envelope` with one bit of its tag inverted. */
export function corruptEnvelope<Envelope extends PostedEnvelope>(envelope: Envelope): Envelope {
  const bytes = Buffer.from(envelope.ciphertext, 'base64');
  bytes[bytes.length - 1]! ^= 1;
  return { ...envelope, ciphertext: bytes.toString('base64') };
}

/** Answers a `POST /messages` like a server that then loses the envelopes, or corrupts them. */
export function acceptEnvelopes(store: (envelope: PostedEnvelope) => unknown = () => null) {
  const interceptor: Interceptor = async ({ body }) => {
    const envelopes: PostedEnvelope[] = JSON.parse(body).envelopes;
    envelopes.forEach((envelope) => store(envelope));
    const serverMsgIds = envelopes.map(({ id }) => id);
    return { status: 200, retryAfter: null, body: JSON.stringify({ serverMsgIds }) };
  };
  return interceptor;
}

/** Makes the next `requestCount` batches from `sender` arrive corrupted. */
export function corruptPosts(
  sender: TestPhone,
  server: StandInServer,
  recipient: Addressee,
  requestCount = Infinity,
) {
  const storeCorrupted = (envelope: PostedEnvelope) =>
    server.addEnvelope(recipient.address, { ...corruptEnvelope(envelope), sender: sender.address });
  return sender.connection.intercept(
    'POST /messages',
    acceptEnvelopes(storeCorrupted),
    requestCount,
  );
}

/** A copy of `envelope` whose ciphertext has `replacement` at `offset`. */
export function overwriteBytes<Envelope extends PostedEnvelope>(
  envelope: Envelope,
  offset: number,
  replacement: Uint8Array,
): Envelope {
  const bytes = Buffer.from(envelope.ciphertext, 'base64');
  bytes.set(replacement, offset);
  return { ...envelope, ciphertext: bytes.toString('base64') };
}
