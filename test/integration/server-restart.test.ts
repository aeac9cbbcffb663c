import type { SocketHandlers } from '@waxwing/client';
import { expect, it } from 'vitest';

import { realTransports } from '../../dev/node/real-transports';
import { waitUntil } from '../../dev/node/wait-until';
import { createChat, createPhone, setUpRealServers } from './real-servers';

const servers = setUpRealServers();

it('opens a new socket by itself after its server restarts, and receives on it', async () => {
  const frameTypes: string[] = [];
  const sockets = {
    openSocket: (url: string, handlers: SocketHandlers) =>
      realTransports.sockets.openSocket(url, {
        ...handlers,
        onText(text) {
          frameTypes.push(JSON.parse(text).type);
          handlers.onText(text);
        },
      }),
  };
  const alice = await createPhone('Alice', servers.remote);
  const bob = await createPhone('Bob', servers.home, { ...realTransports, sockets });
  await waitUntil('the first socket is ready', () => frameTypes.includes('ready'));

  await servers.home.stop();
  frameTypes.length = 0;
  await servers.home.start();
  await waitUntil('a new socket is ready', () => frameTypes.includes('ready'));
  await alice.sendText(bob, 'Back again');

  await waitUntil('the socket announces the message', () => frameTypes.includes('message'));
  expect(await bob.waitForMessage(alice, 'Back again')).toMatchObject({ direction: 'in' });
});

it('queues messages while the server is down, and delivers them in order afterwards', async () => {
  const { alice, bob } = await createChat(servers.home, servers.home);
  await servers.home.stop();

  await alice.sendText(bob, 'First');
  await alice.sendText(bob, 'Second');
  await waitUntil('the outage is noticed', () => alice.client.connectionState === 'unreachable');
  expect(await alice.client.chats.getCounts()).toMatchObject({ queuedCount: 2 });
  await servers.home.start();

  await alice.waitForMessage(bob, 'Second', 'delivered');
  expect(await bob.listBodies(alice)).toEqual(['Hello', 'First', 'Second']);
});
