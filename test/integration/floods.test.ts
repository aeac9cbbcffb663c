import { expect, onTestFinished, test } from 'vitest';

import { realTransports } from '../../dev/node/real-transports';
import { waitUntil } from '../../dev/node/wait-until';
import { startTemporaryServer, type TemporaryServer } from '../../dev/servers/temporary-server';
import { createRandomEnvelope, RawAccount } from '../support/raw-account';
import { createChat, createPhone } from './real-servers';

const SYBIL_COUNT = 10;
const REQUEST_COUNT_PER_SYBIL = 100;
const MAILBOX_CAPACITY = 200;

async function startLimitedServer() {
  const server = await startTemporaryServer({
    settings: {
      WAXWING_RATE_LIMITS_ENABLED: 'true',
      WAXWING_REQUESTS_PER_MINUTE_PER_ACCOUNT: '40',
      WAXWING_MAILBOX_MAX_ENVELOPES: String(MAILBOX_CAPACITY),
      WAXWING_MAILBOX_MAX_ENVELOPES_PER_SENDER: '50',
    },
  });
  onTestFinished(() => server.dispose());
  return server;
}

/** Registers new accounts that write to `address` at once. Returns the code of each response. */
async function floodMailbox({ host }: TemporaryServer, address: string) {
  const codes: string[] = [];
  await Promise.all(
    Array.from({ length: SYBIL_COUNT }, async () => {
      const sybil = new RawAccount(realTransports, host);
      await sybil.register();
      for (let index = 0; index < REQUEST_COUNT_PER_SYBIL; index++) {
        const { body } = await sybil.sendEnvelopes({ address, host }, [createRandomEnvelope()]);
        codes.push(body.code ?? 'accepted');
      }
    }),
  );
  return codes;
}

test('a flood of one mailbox stops at its quota, while other accounts keep chatting', async () => {
  const server = await startLimitedServer();
  const { alice, bob } = await createChat(server, server);
  const recipient = new RawAccount(realTransports, server.host);
  await recipient.register();

  const flood = floodMailbox(server, recipient.address);
  await waitUntil('the flood has begun', async () => {
    const { body } = await recipient.callRoute('GET /messages');
    return body.envelopes?.length > 0;
  });
  await alice.sendText(bob, 'Still there?');
  await alice.waitForMessage(bob, 'Still there?', 'delivered');
  const codes = await flood;

  expect(new Set(codes)).toEqual(new Set(['accepted', 'mailbox_full', 'rate_limited']));
  expect(codes.filter((code) => code === 'accepted')).toHaveLength(MAILBOX_CAPACITY);
  expect(await bob.listBodies(alice)).toEqual(['Hello', 'Still there?']);
});

test('a message to a flooded mailbox stays queued, and arrives once its owner is back', async () => {
  const server = await startLimitedServer();
  const alice = await createPhone('Alice', server);
  const bob = await createPhone('Bob', server);
  await alice.addMutualContact(bob);
  await bob.stop();
  await floodMailbox(server, bob.address);

  await alice.sendText(bob, 'Are you there?');
  await waitUntil('the server has refused the message', async () => {
    const rows = await alice.queryDatabase('SELECT 1 FROM outbox WHERE attempt_count > 0');
    return rows.length > 0;
  });
  expect(await alice.listMessages(bob)).toMatchObject([{ state: 'queued' }]);

  await bob.start();
  await bob.client.synchronizeOnce();
  alice.client.retryNow();
  await alice.waitForMessage(bob, 'Are you there?', 'delivered');
  expect(await bob.listBodies(alice)).toEqual(['Are you there?']);
  expect(await bob.client.chats.getCounts()).toMatchObject({ requestCount: 0 });
});
