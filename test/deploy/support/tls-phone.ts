import { expect, onTestFinished } from 'vitest';

import type { Transports } from '../../../dev/node/headless-phone';
import { OnlinePhone } from '../../../dev/node/online-phone';
import { realTransports } from '../../../dev/node/real-transports';
import { waitUntil } from '../../../dev/node/wait-until';
import type { Deployment } from './deployment';

/** The client uses no TLS with a loopback host, and the proxies accept nothing else. */
function convertToTlsUrl(url: string) {
  return url.replace('://', 's://');
}

/** A phone that is disposed when the test ends. `frameTypes` records what its sockets receive. */
export async function createTlsPhone(displayName: string, { host }: Deployment) {
  const frameTypes: string[] = [];
  const { http, sockets, clock } = realTransports;
  const transports: Transports = {
    clock,
    http: {
      sendRequest: (request) => http.sendRequest({ ...request, url: convertToTlsUrl(request.url) }),
    },
    sockets: {
      openSocket: (url, handlers) =>
        sockets.openSocket(convertToTlsUrl(url), {
          ...handlers,
          onText(text) {
            frameTypes.push(JSON.parse(text).type);
            handlers.onText(text);
          },
        }),
    },
  };
  const phone = await OnlinePhone.create({ host, displayName }, transports);
  onTestFinished(async () => {
    await phone.dispose();
    expect(phone.errors).toEqual([]);
  });
  return Object.assign(phone, { frameTypes });
}

/** Alice writes to Bob once both sockets are open, and Bob accepts and replies. */
export async function holdConversation(aliceHome: Deployment, bobHome: Deployment) {
  const alice = await createTlsPhone('Alice', aliceHome);
  const bob = await createTlsPhone('Bob', bobHome);
  await waitUntil('both sockets are ready', () =>
    [alice, bob].every(({ frameTypes }) => frameTypes.includes('ready')),
  );
  await alice.sendText(bob, 'Hello');
  await bob.waitForMessage(alice, 'Hello');
  await bob.acceptRequest(alice);
  await bob.sendText(alice, 'Hello back');
  await alice.waitForMessage(bob, 'Hello', 'delivered');
  await bob.waitForMessage(alice, 'Hello back', 'delivered');
  return { alice, bob };
}
