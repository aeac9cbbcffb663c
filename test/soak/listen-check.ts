import assert from 'node:assert/strict';

import { realTransports } from '../../dev/node/real-transports';
import { waitUntil } from '../../dev/node/wait-until';
import type { ServerProcess } from '../../dev/servers/server-process';
import { MINUTE } from '../support/fake-clock';
import { createRandomEnvelope, RawAccount } from '../support/raw-account';
import { listWorkerIds, WORKER_COUNT } from './servers';

/** A worker that dies during uvicorn's health check is replaced only after that check's timeout. */
const RESTART_TIMEOUT_MS = 3 * MINUTE;

/** A stopped worker accepts no connection, so the other one gets those that `action` opens. */
async function runWithStoppedWorker<Result>(workerId: number, action: () => Promise<Result>) {
  process.kill(workerId, 'SIGSTOP');
  try {
    return await action();
  } finally {
    process.kill(workerId, 'SIGCONT');
  }
}

/** Sends an envelope on a connection of its own, which no earlier request has bound to a worker. */
async function sendEnvelope(sender: RawAccount, recipient: RawAccount) {
  const envelope = createRandomEnvelope();
  const body = { recipient: recipient.address, envelopes: [envelope] };
  const { url, headers, ...request } = sender.buildRequest('POST /messages', { body });
  const response = await fetch(url, { ...request, headers: { ...headers, Connection: 'close' } });
  assert.equal(response.status, 200);
  return envelope.id;
}

/** Proves that each worker listens: its socket gets an envelope that the other worker accepted. */
export async function checkDeliveryBetweenWorkers(server: ServerProcess) {
  const findAllWorkerIds = async () => {
    const ids = await listWorkerIds(server);
    return ids.length === WORKER_COUNT && ids;
  };
  const workerIds = await waitUntil(
    `${server.host} has all its workers`,
    findAllWorkerIds,
    RESTART_TIMEOUT_MS,
  );
  const sender = new RawAccount(realTransports, server.host);
  const recipient = new RawAccount(realTransports, server.host);
  for (const account of [sender, recipient]) assert.equal((await account.register()).status, 200);

  for (const socketWorkerId of workerIds) {
    const sendingWorkerId = workerIds.find((id) => id !== socketWorkerId)!;
    const socket = await runWithStoppedWorker(sendingWorkerId, async () => {
      const socket = recipient.openSocket();
      await waitUntil(`worker ${socketWorkerId} has the socket`, () =>
        socket.frames.some(({ type }) => type === 'ready'),
      );
      return socket;
    });
    const id = await runWithStoppedWorker(socketWorkerId, () => sendEnvelope(sender, recipient));
    await waitUntil(`worker ${socketWorkerId} delivers envelope ${id}`, () =>
      socket.frames.some((frame) => frame.id === id),
    );
    socket.close();
  }
}
