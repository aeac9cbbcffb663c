// Sends `--messages` messages among `--accounts` accounts on two real servers, under faults.
import { setImmediate } from 'node:timers/promises';
import { parseArgs } from 'node:util';

import type { HttpTransport } from '@waxwing/client';

import { realTransports } from '../../dev/node/real-transports';
import { waitUntil } from '../../dev/node/wait-until';
import type { ServerProcess } from '../../dev/servers/server-process';
import { MINUTE } from '../support/fake-clock';
import { FaultInjector } from './fault-injector';
import { checkDeliveryBetweenWorkers } from './listen-check';
import { startPostgresCluster } from './postgres-cluster';
import { countStoredEnvelopes, createServer } from './servers';
import { SoakPhone } from './soak-phone';
import { Workload } from './workload';

/** Bounds the backlog, so that faults hit messages in transit and not one long queue. */
const MAX_UNDELIVERED_COUNT = 3000;
const MESSAGES_PER_BACKLOG_CHECK = 500;
/** Covers the first three steps of a client's backoff. A longer stall fails the run. */
const PROGRESS_TIMEOUT_MS = 5 * MINUTE;

const { values: options } = parseArgs({
  options: {
    messages: { type: 'string', default: '100000' },
    accounts: { type: 'string', default: '200' },
    faults: { type: 'string', default: '24' },
  },
});
const messageCount = Number(options.messages);
const accountCount = Number(options.accounts);
const faultCount = Number(options.faults);
const responseCounts: Record<string, number> = {};

const countingHttp: HttpTransport = {
  async sendRequest(request) {
    let result = 'no response';
    try {
      const response = await realTransports.http.sendRequest(request);
      result = `HTTP ${response.status}`;
      return response;
    } finally {
      responseCounts[result] = (responseCounts[result] ?? 0) + 1;
    }
  },
};

function logProgress(text: string) {
  console.log(`${process.uptime().toFixed(0).padStart(5)} s  ${text}`);
}

function waitForBacklog(workload: Workload, maxCount: number) {
  return waitUntil(
    `at most ${maxCount} messages are undelivered`,
    async () => (await workload.countUndeliveredMessages()) <= maxCount,
    PROGRESS_TIMEOUT_MS,
  );
}

async function writeMessages(workload: Workload, totalCount: number) {
  while (workload.writtenCount < totalCount) {
    await waitForBacklog(workload, MAX_UNDELIVERED_COUNT);
    const endCount = Math.min(workload.writtenCount + MESSAGES_PER_BACKLOG_CHECK, totalCount);
    while (workload.writtenCount < endCount) {
      await workload.writeBurst(endCount - workload.writtenCount);
      await setImmediate();
    }
  }
}

async function sendUnderFaults(workload: Workload, injector: FaultInjector) {
  let injection = Promise.resolve();
  for (let index = 1; index <= faultCount; index++) {
    const totalCount = Math.floor((messageCount * index) / (faultCount + 1));
    await Promise.all([writeMessages(workload, totalCount), injection]);
    injection = injector
      .injectNextFault()
      .then((fault) => logProgress(`${fault} at message ${totalCount}`));
  }
  await Promise.all([writeMessages(workload, messageCount), injection]);
  await waitForBacklog(workload, 0);
}

const cluster = await startPostgresCluster();
const servers: ServerProcess[] = [];
const phones: SoakPhone[] = [];

async function releaseResources() {
  for (const phone of phones) await phone.dispose();
  await Promise.all(servers.map((server) => server.stop()));
  await cluster.dispose();
}

// pg_ctl detaches PostgreSQL, so a signal to this process group would not end it.
for (const signal of ['SIGINT', 'SIGTERM']) {
  process.once(signal, () => void releaseResources().finally(() => process.exit(1)));
}

try {
  servers.push(
    ...(await Promise.all(['home', 'remote'].map((name) => createServer(cluster, name)))),
  );
  await Promise.all(servers.map((server) => server.start()));
  const injector = new FaultInjector(cluster, servers);
  for (let index = 0; index < accountCount; index++) {
    const phone = new SoakPhone({
      ...realTransports,
      http: countingHttp,
      sockets: injector.sockets,
    });
    await phone.start();
    phones.push(phone);
    const { host } = servers[index % servers.length]!;
    await phone.createAccount({ host, displayName: `Account ${index}` });
  }
  const workload = new Workload(phones);
  await workload.openChats();
  logProgress(`${accountCount} accounts are connected`);

  await sendUnderFaults(workload, injector);
  await workload.checkConversations();
  logProgress(`${workload.writtenCount} messages are shown once and in order, and are delivered`);
  for (const server of servers) {
    await waitUntil(
      `the mailboxes of ${server.host} are empty`,
      async () => (await countStoredEnvelopes(server)) === 0,
      PROGRESS_TIMEOUT_MS,
    );
  }
  for (const phone of phones) await phone.stop();
  for (const server of servers) await checkDeliveryBetweenWorkers(server);
  logProgress('the mailboxes are empty, and every worker delivers what another one accepted');
  console.table({ ...injector.counts, ...responseCounts });
} catch (error) {
  for (const { host, log } of servers) console.error(`Log of ${host}:\n${log.slice(-4000)}`);
  throw error;
} finally {
  await releaseResources();
}
