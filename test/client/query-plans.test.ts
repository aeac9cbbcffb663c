import { expect, test } from 'vitest';

import { flushMicrotasks } from '../support/fake-clock';
import type { TestPhone } from '../support/test-phone';
import { createChat } from './support/chats';

/** The tables that grow with the history. A partial index holds only rows with pending work. */
const HISTORY_SCAN =
  /^SCAN (messages|message_tokens|chat_search|latest|quoted|candidate|previous|processed_envelopes|processed|sessions)\b(?!.* (queued_messages|placeholders)$)/;

/** Uses each of the client's local features once, and returns the statements that ran. */
async function recordStatements() {
  const { env, alice, bob, contactId } = await createChat();
  const statements = new Set<string>();
  alice.beforeOperation = ({ kind, description }) => {
    if (kind === 'sql') statements.add(description);
  };
  const { blocks, chats, contacts, messages, requests, search } = alice.client;

  const sequence = await alice.sendText(bob, 'Hello');
  await bob.sendText(alice, 'Hi');
  await alice.queryDatabase('DELETE FROM sessions');
  await bob.sendText(alice, 'Recovered');
  await bob.queryDatabase('DELETE FROM sessions');
  await alice.sendText(bob, 'Resent');
  await (await env.createPhone('Carol')).sendText(alice, 'A request');

  await messages.setPinned(contactId, sequence, true);
  await messages.retryMessage(contactId, sequence);
  await Promise.all([
    chats.listChats(),
    chats.getCounts(),
    chats.getConversation(contactId),
    chats.markRead(contactId, sequence + 1),
    chats.saveDraft(contactId, 'A draft'),
    contacts.getProfile(contactId),
    messages.readWindow(contactId, { anchorSequence: sequence, olderCount: 9, newerCount: 9 }),
    messages.listPinnedMessages(contactId),
    requests.listRequests(),
    requests.hasUnreadRequest(),
    search.searchChats('b'),
    search.searchMessages('h'),
    blocks.listBlockedContacts(),
  ]);
  await requests.declineAllRequests();
  await messages.deleteMessage(contactId, sequence);
  await blocks.blockContact(contactId);
  await blocks.unblockContact(contactId);
  await chats.deleteChat(contactId);
  await alice.client.synchronizeOnce();
  await flushMicrotasks();
  return { alice, statements: [...statements] };
}

async function explainStatement(phone: TestPhone, sql: string) {
  const parameterCount = new Set(sql.match(/\?\d+/g)).size || sql.split('?').length - 1;
  const parameters = Array(parameterCount).fill(null);
  const steps = await phone.queryDatabase(`EXPLAIN QUERY PLAN ${sql}`, ...parameters);
  return steps.map(({ detail }) => String(detail));
}

test('no statement scans a table that grows with the history', async () => {
  const { alice, statements } = await recordStatements();
  const scanningStatements = [];
  for (const sql of statements) {
    const steps = await explainStatement(alice, sql);
    if (steps.some((step) => HISTORY_SCAN.test(step))) scanningStatements.push(sql);
  }

  expect(statements.length).toBeGreaterThan(50);
  expect(scanningStatements).toEqual([]);
});
