import { expect, test } from 'vitest';

import { createHold, dropRequest } from '../stand-in';
import { MINUTE, SECOND, flushMicrotasks } from '../support/fake-clock';
import { createTexts, sendTexts } from './support/actions';
import { createChat } from './support/chats';

async function createConnectedChat() {
  const { env, alice, bob } = await createChat();
  const listOpenSockets = () => alice.connection.sockets.filter(({ isOpen }) => isOpen);
  return { env, alice, bob, socket: alice.connection.sockets[0]!, listOpenSockets };
}

test('a message arrives by the socket with no fetch', async () => {
  const { alice, bob } = await createConnectedChat();
  await bob.sendText(alice, 'Hi');

  expect(await alice.listBodies(bob)).toEqual(['Hi']);
  expect(alice.connection.findRequests('GET /messages')).toEqual([]);
});

test('a half-open socket is replaced, and what it missed is fetched', async () => {
  const { env, alice, bob, socket, listOpenSockets } = await createConnectedChat();
  socket.isHalfOpen = true;
  await bob.sendText(alice, 'Hi');
  await env.clock.advance(41 * SECOND);

  expect(await alice.listBodies(bob)).toEqual(['Hi']);
  expect(listOpenSockets()).toEqual([alice.connection.sockets[1]]);
});

test('an envelope on a new socket waits for an earlier one from another session', async () => {
  const { env, alice, bob, socket } = await createConnectedChat();
  socket.isHalfOpen = true;
  await bob.sendText(alice, 'first');
  const hold = createHold('response');
  alice.connection.intercept('GET /account', hold.interceptor);
  await env.clock.advance(41 * SECOND);
  await bob.queryDatabase('DELETE FROM sessions');
  await bob.sendText(alice, 'second');
  hold.release();
  await flushMicrotasks();

  expect(await alice.listBodies(bob)).toEqual(['first', 'second']);
});

test('an envelope lost in a half-open socket stays unacknowledged, so the server pushes', async () => {
  const { env, alice, bob, socket } = await createConnectedChat();
  const endpoint = 'https://push.example.org/alice';
  env.home.getAccount(alice.address).pushSubscription = { endpoint, p256dh: '', auth: '' };
  await bob.sendText(alice, 'acknowledged');
  await env.clock.advance(5 * SECOND);
  socket.isHalfOpen = true;
  await bob.sendText(alice, 'missed');
  await env.clock.advance(5 * SECOND);

  expect(env.home.push.sentEndpoints).toEqual([endpoint]);
});

test('a replaced socket that closes late does not affect its successor', async () => {
  const { env, alice, socket, listOpenSockets } = await createConnectedChat();
  socket.isHalfOpen = true;
  await env.clock.advance(MINUTE);
  socket.emitClose();
  await env.clock.advance(5 * MINUTE);

  expect(alice.connection.sockets).toHaveLength(2);
  expect(listOpenSockets()).toHaveLength(1);
});

test('repeated foreground and network events keep one socket', async () => {
  const { alice, socket } = await createConnectedChat();
  for (const isInForeground of [false, true, false, true]) {
    alice.client.setForeground(isInForeground);
    await alice.goOnline();
  }

  expect(alice.connection.sockets).toEqual([socket]);
});

test('a heartbeat every 25 s keeps an idle socket open', async () => {
  const { env, socket } = await createConnectedChat();
  const countHeartbeats = () => socket.sentFrames.filter(({ type }) => type === 'ping').length;
  for (const expectedCount of [1, 2, 3, 4]) {
    await env.clock.advance(25 * SECOND);
    expect(countHeartbeats()).toBe(expectedCount);
  }
  expect(socket.isOpen).toBe(true);
});

test('polling takes over when the upgrade is refused', async () => {
  const { env, alice, bob } = await createConnectedChat();
  env.home.faults.refusesUpgrade = true;
  await alice.restart();
  await bob.sendText(alice, 'Hi');
  await env.clock.advance(10 * SECOND);

  expect(await alice.listBodies(bob)).toEqual(['Hi']);
  expect(alice.client.connectionState).toBe('connected');
});

test('a server that accepts and then closes every socket causes no tight loop', async () => {
  const { env, alice } = await createConnectedChat();
  for (let elapsedSeconds = 0; elapsedSeconds < 120; elapsedSeconds++) {
    env.home.sockets.closeSockets(alice.address);
    await env.clock.advance(SECOND);
  }

  expect(alice.connection.sockets.length).toBeLessThanOrEqual(13);
});

test('a socket that never becomes ready is closed and replaced', async () => {
  const { env, alice, listOpenSockets } = await createConnectedChat();
  alice.connection.scriptsSockets = true;
  await alice.restart();
  alice.connection.sockets.at(-1)!.emitOpen();
  alice.connection.scriptsSockets = false;
  await env.clock.advance(16 * SECOND);

  expect(listOpenSockets()).toEqual([alice.connection.sockets[2]]);
});

test('the connection state follows the server, and reports each change once', async () => {
  const { env, alice } = await createConnectedChat();
  const states: string[] = [];
  alice.client.addListener('connection', (state) => states.push(state));
  env.home.stop();
  await env.clock.advance(MINUTE);
  env.home.start();
  await env.clock.advance(MINUTE);

  expect(states).toEqual(['unreachable', 'connected']);
});

test('a failed acknowledgement is repeated', async () => {
  const { env, alice, bob } = await createConnectedChat();
  alice.connection.intercept('POST /messages/ack', dropRequest, 1);
  await bob.sendText(alice, 'Hi');
  await env.clock.advance(10 * SECOND);

  expect(env.home.getMailbox(alice.address)).toEqual([]);
  expect(alice.announcedContactIds).toHaveLength(1);
});

test('the app does not poll in the background', async () => {
  const { env, alice } = await createConnectedChat();
  alice.client.setForeground(false);
  await env.clock.advance(5 * MINUTE);

  expect(alice.connection.requests).toEqual([]);
});

test('messages whose wakes were all lost arrive on opening', async () => {
  const { alice, bob } = await createConnectedChat();
  await alice.stop();
  await sendTexts(bob, alice, createTexts(10));
  await alice.start();

  expect(await alice.listBodies(bob)).toEqual(createTexts(10));
});

test('closing the clients leaves no timer or socket', async () => {
  const { env, alice, bob, listOpenSockets } = await createConnectedChat();
  alice.connection.intercept('POST /messages', dropRequest);
  await alice.sendText(bob, 'queued');
  await Promise.all([alice.manager.close(), bob.manager.close()]);
  await flushMicrotasks();

  expect(env.clock.countTimers()).toBe(0);
  expect(listOpenSockets()).toEqual([]);
});
