import type { HttpRequest } from '@waxwing/client';
import { afterAll, beforeAll, expect, onTestFinished } from 'vitest';

import type { Transports } from '../../dev/node/headless-phone';
import { OnlinePhone } from '../../dev/node/online-phone';
import { realTransports } from '../../dev/node/real-transports';
import { startTemporaryServer, type TemporaryServer } from '../../dev/servers/temporary-server';

/** Starts two real servers for the tests of one file. `home` has two workers. */
export function setUpRealServers() {
  const servers = {} as { home: TemporaryServer; remote: TemporaryServer };
  beforeAll(async () => {
    await Promise.all([
      startTemporaryServer({ workerCount: 2 }).then((server) => (servers.home = server)),
      startTemporaryServer().then((server) => (servers.remote = server)),
    ]);
  });
  afterAll(async () => {
    await Promise.all(Object.values(servers).map((server) => server.dispose()));
  });
  return servers;
}

/** A connected phone that is disposed when the test ends. */
export async function createPhone(
  displayName: string,
  { host }: TemporaryServer,
  transports?: Transports,
) {
  const phone = await OnlinePhone.create({ host, displayName }, transports);
  onTestFinished(async () => {
    await phone.dispose();
    expect(phone.errors).toEqual([]);
  });
  return phone;
}

/** Alice has written `Hello`, Bob has accepted it, and Alice has the receipt. */
export async function createChat(aliceServer: TemporaryServer, bobServer: TemporaryServer) {
  const alice = await createPhone('Alice', aliceServer);
  const bob = await createPhone('Bob', bobServer);
  await alice.sendText(bob, 'Hello');
  await bob.waitForMessage(alice, 'Hello');
  await bob.acceptRequest(alice);
  await alice.waitForMessage(bob, 'Hello', 'delivered');
  return { alice, bob };
}

/** The real transports, with a record of every HTTP request. */
export function createRecordingTransports() {
  const requests: HttpRequest[] = [];
  const http = {
    sendRequest(request: HttpRequest) {
      requests.push(request);
      return realTransports.http.sendRequest(request);
    },
  };
  return { transports: { ...realTransports, http }, requests };
}
