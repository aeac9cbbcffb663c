import { formatShortAddress } from '@waxwing/protocol';
import { describe, expect, it } from 'vitest';

import { realTransports } from '../../dev/node/real-transports';
import { waitUntil } from '../../dev/node/wait-until';
import { queryDatabase } from '../../dev/servers/postgres';
import { MINUTE, OffsetClock } from '../support/fake-clock';
import {
  createChat,
  createPhone,
  createRecordingTransports,
  setUpRealServers,
} from './real-servers';

const servers = setUpRealServers();

describe.each([
  ['on one server', 'home'],
  ['across two servers', 'remote'],
] as const)('a conversation %s', (_description, bobServer) => {
  it('starts as a request, which the sender sees as sent', async () => {
    const alice = await createPhone('Alice', servers.home);
    const bob = await createPhone('Bob', servers[bobServer]);

    await alice.sendText(bob, 'Hello');
    await bob.waitForMessage(alice, 'Hello');
    await alice.waitForMessage(bob, 'Hello', 'sent');

    const requests = await bob.client.requests.listRequests();
    expect(requests.items).toMatchObject([{ contact: { name: 'Alice', address: alice.address } }]);
    expect((await bob.client.chats.listChats()).items).toEqual([]);
  });

  it('finds the peer by alias, with the safety number that the peer sees', async () => {
    const { alice, bob } = await createChat(servers.home, servers[bobServer]);

    const peer = await alice.client.peers.lookUpPeer(formatShortAddress(bob.address));

    const { safetyNumber } = await bob.client.contacts.getProfile(await bob.getContactId(alice));
    expect(peer).toMatchObject({ address: bob.address, safetyNumber });
  });

  it('delivers simultaneous bursts once and in order, with a receipt for each', async () => {
    const { alice, bob } = await createChat(servers.home, servers[bobServer]);
    const texts = Array.from({ length: 50 }, (_, index) => `Message ${index}`);

    for (const text of texts) {
      await Promise.all([alice.sendText(bob, text), bob.sendText(alice, text)]);
    }

    for (const [sender, recipient] of [
      [alice, bob],
      [bob, alice],
    ] as const) {
      await waitUntil('every message is delivered', async () =>
        (await sender.listMessages(recipient)).every(
          ({ direction, state }) => direction === 'in' || state === 'delivered',
        ),
      );
      const received = (await recipient.listMessages(sender)).filter(
        ({ direction, body }) => direction === 'in' && body !== 'Hello',
      );
      expect(received.map(({ body }) => body)).toEqual(texts);
    }
  });

  it('delivers the longest message, in four-byte characters', async () => {
    const { alice, bob } = await createChat(servers.home, servers[bobServer]);
    const text = '🐦'.repeat(4000);

    await alice.sendText(bob, text);

    await alice.waitForMessage(bob, text, 'delivered');
    expect(await bob.listBodies(alice)).toEqual(['Hello', text]);
  });
});

it('sends a federated message to the recipient’s server only', async () => {
  const { transports, requests } = createRecordingTransports();
  const alice = await createPhone('Alice', servers.home, transports);
  const bob = await createPhone('Bob', servers.remote);

  await alice.sendText(bob, 'Hello');
  await bob.waitForMessage(alice, 'Hello');

  const aboutBob = requests.filter(({ url, body }) => (url + body).includes(bob.address));
  expect(aboutBob.map(({ url }) => url)).toEqual([
    `${servers.remote.url}/keys/${bob.address}`,
    `${servers.remote.url}/messages`,
  ]);
});

it('keeps messages for a stopped phone, and deletes them once it has stored them', async () => {
  const { alice, bob } = await createChat(servers.home, servers.remote);
  const countEnvelopes = async () =>
    (
      await queryDatabase(servers.remote.databaseUrl, 'SELECT FROM envelope WHERE sender = $1', [
        alice.address,
      ])
    ).length;
  await bob.client.synchronizeOnce();
  await bob.stop();
  await alice.sendText(bob, 'Are you there?');
  await alice.waitForMessage(bob, 'Are you there?', 'sent');
  expect(await countEnvelopes()).toBe(1);

  await bob.start();
  await bob.client.synchronizeOnce();

  expect(await bob.listBodies(alice)).toEqual(['Hello', 'Are you there?']);
  expect(await countEnvelopes()).toBe(0);
});

it.each([-20, 20])('registers and sends with a clock that is off by %i minutes', async (offset) => {
  const clock = new OffsetClock(realTransports.clock);
  clock.offsetMs = offset * MINUTE;
  const alice = await createPhone('Alice', servers.home, { ...realTransports, clock });
  const bob = await createPhone('Bob', servers.remote);
  await alice.addMutualContact(bob);

  await alice.sendText(bob, 'Hello');

  await alice.waitForMessage(bob, 'Hello', 'delivered');
  expect(await bob.listBodies(alice)).toEqual(['Hello']);
});
