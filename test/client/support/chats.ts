// The starting points that many tests share. Each is disposed when its test ends.
import { createTestEnvironment } from '../../support/vitest';
import { ScriptedPeer } from './scripted-peer';

/** Alice on `home` and Bob on `bobServer`, who have not written to each other. */
export async function createTwoAccounts(bobServer: 'home' | 'remote') {
  const env = createTestEnvironment();
  const alice = await env.createPhone('Alice');
  const bob = await env.createPhone('Bob', env[bobServer]);
  return { env, alice, bob };
}

/** Alice on `home`, and a scripted peer who has not written to her and is not registered. */
export async function createUnknownSender() {
  const env = createTestEnvironment();
  const alice = await env.createPhone('Alice');
  return { env, alice, unknownSender: new ScriptedPeer(env, alice) };
}

/** Alice on `home` and Bob on `remote`, with an empty accepted chat. `contactId` is Alice's. */
export async function createChat() {
  const env = createTestEnvironment();
  const { alice, bob } = await env.createChat();
  return { env, alice, bob, contactId: await alice.getContactId(bob) };
}

/** Alice on `home`, who has accepted the message "Hello" from a scripted peer. */
export async function createScriptedChat() {
  const env = createTestEnvironment();
  const alice = await env.createPhone('Alice');
  const peer = await ScriptedPeer.createAccepted(env, alice);
  return { env, alice, peer, contactId: await alice.getContactId(peer) };
}
