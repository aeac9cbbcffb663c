import { afterEach, beforeAll, expect, it } from 'vitest';

import { connectAdmin, type ServerAdmin } from '../support/server-admin';
import { createPhone, setUpRealServers } from './real-servers';

const servers = setUpRealServers();
const admins = {} as Record<'home' | 'remote', ServerAdmin>;

beforeAll(async () => {
  [admins.home, admins.remote] = await Promise.all([
    connectAdmin(servers.home),
    connectAdmin(servers.remote),
  ]);
});

afterEach(async () => {
  for (const admin of Object.values(admins)) {
    await admin.setFederationRules({ mode: 'open', domains: [] });
  }
});

/** Alice has a request from Bob. She has sent nothing, so his server has no cached answer on her. */
async function createIncomingChat() {
  const alice = await createPhone('Alice', servers.remote);
  const bob = await createPhone('Bob', servers.home);
  await bob.sendText(alice, 'Hello');
  await alice.waitForMessage(bob, 'Hello');
  return { alice, bob };
}

it.each([
  ['the recipient’s', 'home', 'remote', 'refused_by_recipient_server'],
  ['the sender’s own', 'remote', 'home', 'refused_by_own_server'],
] as const)('fails a message that %s server refuses', async (_whose, blocking, blocked, reason) => {
  const { alice, bob } = await createIncomingChat();
  await admins[blocking].setFederationRules({
    mode: 'blocklist',
    domains: [servers[blocked].host],
  });

  await alice.acceptRequest(bob);
  await alice.sendText(bob, 'Refused');

  const message = await alice.waitForMessage(bob, 'Refused', 'failed');
  expect(message.failureReason).toBe(reason);
  await bob.client.synchronizeOnce();
  expect(await bob.listBodies(alice)).toEqual(['Hello']);
});

it('delivers a refused message when it is retried after the rule is lifted', async () => {
  const { alice, bob } = await createIncomingChat();
  await alice.acceptRequest(bob);
  await bob.waitForMessage(alice, 'Hello', 'delivered');
  await admins.remote.setFederationRules({ mode: 'allowlist', domains: [] });
  await bob.sendText(alice, 'Second try');
  const { contactId, sequence } = await bob.waitForMessage(alice, 'Second try', 'failed');

  await admins.remote.setFederationRules({ mode: 'allowlist', domains: [servers.home.host] });
  await bob.client.messages.retryMessage(contactId, sequence);

  await bob.waitForMessage(alice, 'Second try', 'delivered');
  expect(await alice.listBodies(bob)).toEqual(['Hello', 'Second try']);
});

it('refuses a new chat with an account on a server that does not federate', async () => {
  const alice = await createPhone('Alice', servers.home);
  const bob = await createPhone('Bob', servers.remote);
  await admins.remote.setFederationRules({ mode: 'allowlist', domains: [] });

  await expect(alice.client.peers.openChat(bob.address)).rejects.toMatchObject({
    code: 'federation_refused',
    details: { refusedBy: 'recipient' },
  });
});
