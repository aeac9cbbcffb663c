import type { Client } from '@waxwing/client';

import type { SimulatedPhone } from './simulated-phone';
import { findContact, listMessages, type StoredContact } from './stored-state';
import type { World } from './world';

/** One step of a run. It returns false if it does not apply to this phone and peer now. */
export type Step = (phone: SimulatedPhone, peer: SimulatedPhone) => unknown;

/** Steps by name, each with its relative frequency. */
export type WeightedSteps = Record<string, [weight: number, step: Step]>;

/** Opens the chat if necessary, which also accepts a request, and sends `body`. */
export function sendText(world: World, phone: SimulatedPhone, peer: SimulatedPhone, body: string) {
  const { openingChats } = world.traffic;
  const contact = findContact(phone.state, peer.address);

  async function openChat(client: Client) {
    const chat = { phone, peer };
    world.oracle.recordConsent(phone, peer);
    openingChats.push(chat);
    try {
      return await client.peers.openChat(peer.address);
    } finally {
      openingChats.splice(openingChats.indexOf(chat), 1);
    }
  }

  phone.startAction(async (client) => {
    const contactId = contact?.status === 'accepted' ? contact.id : await openChat(client);
    await client.messages.sendMessage(contactId, `${phone.name}>${peer.name}#${body}`);
  });
}

function createContactStep(
  isApplicable: (contact: StoredContact) => boolean,
  action: (client: Client, contactId: number) => Promise<void>,
): Step {
  return (phone, peer) => {
    const contact = findContact(phone.state, peer.address);
    if (!phone.isReady || !contact || !isApplicable(contact)) return false;
    phone.startAction((client) => action(client, contact.id));
  };
}

function isRequest({ status, blockState }: StoredContact) {
  return status === 'request' && blockState === 'none';
}

export const unblockContact = createContactStep(
  ({ blockState }) => blockState === 'blocked',
  (client, contactId) => client.blocks.unblockContact(contactId),
);

export function createMessagingSteps(world: World): WeightedSteps {
  let messageCount = 0;
  const sendMessage: Step = (phone, peer) =>
    phone.isReady && sendText(world, phone, peer, String(++messageCount));
  const acceptRequest = createContactStep(isRequest, (client, contactId) =>
    client.requests.acceptRequest(contactId),
  );
  return {
    'user.send': [30, sendMessage],
    'user.send_both_ways': [
      5,
      (phone, peer) => sendMessage(phone, peer) !== false && sendMessage(peer, phone),
    ],
    'user.accept': [
      20,
      (phone, peer) =>
        acceptRequest(phone, peer) !== false && world.oracle.recordConsent(phone, peer),
    ],
  };
}

export function createContactSteps({ random }: World): WeightedSteps {
  const deleteMessage: Step = (phone, peer) => {
    const direction = random.drawBoolean(0.5) ? 'in' : 'out';
    const message = listMessages(phone.state, peer.address, direction).at(-1);
    if (!phone.isReady || !message) return false;
    phone.startAction(({ messages }) =>
      messages.deleteMessage(message.contactId, message.sequence),
    );
  };
  const retryMessage: Step = (phone) => {
    const message = phone.state.messages.find(({ state }) => state === 'failed');
    if (!phone.isReady || !message) return false;
    phone.startAction(({ messages }) => messages.retryMessage(message.contactId, message.sequence));
  };
  const blockContact = createContactStep(
    ({ blockState }) => blockState !== 'blocked',
    (client, contactId) => client.blocks.blockContact(contactId),
  );
  const declineRequest = createContactStep(isRequest, (client, contactId) =>
    client.requests.declineRequest(contactId),
  );
  const deleteChat = createContactStep(
    () => true,
    (client, contactId) => client.chats.deleteChat(contactId),
  );
  return {
    'user.block': [6, blockContact],
    'user.unblock': [20, unblockContact],
    'user.decline': [30, declineRequest],
    'user.delete_chat': [2, deleteChat],
    'user.delete_message': [6, deleteMessage],
    'user.retry': [20, retryMessage],
  };
}
