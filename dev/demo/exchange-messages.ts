import type { Client, Message } from '@waxwing/client';

import { waitUntil } from '../node/wait-until';
import type { DemoMessage } from './conversations';

const MAX_CONVERSATION_LENGTH = 100;

/** Works for a request too, and contacts no server. */
export async function getContactId(client: Client, peer: Client): Promise<number> {
  const { contact } = await client.peers.lookUpPeer(peer.address);
  if (contact === null) throw new Error(`${peer.address} is not a contact of ${client.address}.`);
  return contact.id;
}

async function getMessage(client: Client, peer: Client, text: string): Promise<Message> {
  const contactId = await getContactId(client, peer);
  const range = { anchorSequence: 0, olderCount: 0, newerCount: MAX_CONVERSATION_LENGTH };
  const { entries } = await client.messages.readWindow(contactId, range);
  const message = entries.find(({ body }) => body === text);
  if (message === undefined) throw new Error(`${client.address} has no message "${text}".`);
  return message;
}

/** Resolves once the recipient's server has accepted or refused the message. */
export async function sendMessage(
  sender: Client,
  recipient: Client,
  { text, replyTo }: DemoMessage,
): Promise<void> {
  const contactId = await sender.peers.openChat(recipient.address);
  const original = replyTo === undefined ? null : await getMessage(sender, recipient, replyTo);
  await sender.messages.sendMessage(contactId, text, original?.sequence);
  await waitUntil(
    `"${text}" has left the outbox`,
    async () => (await getMessage(sender, recipient, text)).state !== 'queued',
  );
}

/** The recipient accepts the chat, reads and pins the message, and the sender gets the receipt. */
export async function receiveMessage(
  sender: Client,
  recipient: Client,
  { text, isPinned = false, isUnread = false }: DemoMessage,
): Promise<void> {
  await recipient.synchronizeOnce();
  const { contactId, sequence } = await getMessage(recipient, sender, text);
  await recipient.requests.acceptRequest(contactId);
  await recipient.messages.setPinned(contactId, sequence, isPinned);
  if (!isUnread) await recipient.chats.markRead(contactId, sequence);
  await waitUntil(`"${text}" is delivered`, async () => {
    await sender.synchronizeOnce();
    return (await getMessage(sender, recipient, text)).state === 'delivered';
  });
}
