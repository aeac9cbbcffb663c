// Sends `--messages` messages among `--accounts` accounts on two real servers, under `--faults`.
import assert from 'node:assert/strict';
import { parseArgs } from 'node:util';

import { execaNode } from 'execa';

import { waitUntil } from '../../dev/node/wait-until';
import type { ServerProcess } from '../../dev/servers/server-process';
import { addCounts, type EventCounts } from '../simulation/journal';
import { MINUTE } from '../support/fake-clock';
import { parseCount } from '../support/parse-count';
import { FaultInjector } from './fault-injector';
import { checkDeliveryBetweenWorkers } from './listen-check';
import type { GroupCommand, GroupOptions, GroupReport } from './phone-group';
import { startPostgresCluster } from './postgres-cluster';
import { countStoredEnvelopes, createServer } from './servers';

/** One process could not keep the servers busy. */
const GROUP_COUNT = 4;
/** Each account writes to four others in its group. */
const MIN_GROUP_SIZE = 5;
const STAGE_TIMEOUT_MS = 10 * MINUTE;

const { values: options } = parseArgs({
  options: {
    messages: { type: 'string', default: '100000' },
    accounts: { type: 'string', default: '200' },
    faults: { type: 'string', default: '24' },
  },
});
const messageCount = parseCount('messages', options.messages);
const accountCount = parseCount('accounts', options.accounts, GROUP_COUNT * MIN_GROUP_SIZE);
const faultCount = parseCount('faults', options.faults, 0);

const cluster = await startPostgresCluster();
const servers: ServerProcess[] = [];
const groups: ReturnType<typeof startGroup>[] = [];
const reports = new Map<number, GroupReport>();

function logProgress(text: string) {
  console.log(`${process.uptime().toFixed(0).padStart(5)} s  ${text}`);
}

function startGroup(index: number) {
  const subprocess = execaNode(new URL('phone-group.ts', import.meta.url), {
    stderr: 'inherit',
    ipcInput: {
      hosts: servers.map(({ host }) => host),
      accountCount: Math.ceil(accountCount / GROUP_COUNT),
      messageCount: Math.ceil(messageCount / GROUP_COUNT),
    } satisfies GroupOptions,
  });
  async function collectReports() {
    for await (const report of subprocess.getEachMessage()) {
      reports.set(index, report as GroupReport);
    }
  }
  return { subprocess, completion: collectReports() };
}

async function sendCommand(command: GroupCommand) {
  for (const { subprocess } of groups) {
    if (subprocess.connected) await subprocess.sendMessage(command);
  }
}

function countWrittenMessages() {
  return [...reports.values()].reduce((sum, { writtenCount }) => sum + writtenCount, 0);
}

/** Starts the groups together, and spreads the faults evenly over their messages. */
async function injectFaults(injector: FaultInjector) {
  await waitUntil('all accounts exist', () => reports.size === GROUP_COUNT, STAGE_TIMEOUT_MS);
  logProgress('the accounts are connected');
  await sendCommand('start');
  for (let index = 1; index <= faultCount; index++) {
    const dueCount = Math.floor((messageCount * index) / (faultCount + 1));
    const isDue = () => countWrittenMessages() >= dueCount;
    await waitUntil(`${dueCount} messages are written`, isDue, STAGE_TIMEOUT_MS);
    const writtenCount = countWrittenMessages();
    logProgress(`${await injector.injectNextFault()} at message ${writtenCount}`);
  }
}

async function runSoak() {
  servers.push(
    ...(await Promise.all(['home', 'remote'].map((name) => createServer(cluster, name)))),
  );
  await Promise.all(servers.map((server) => server.start()));
  const injector = new FaultInjector(cluster, servers, () => sendCommand('cut sockets'));
  groups.push(...Array.from({ length: GROUP_COUNT }, (_, index) => startGroup(index)));
  await Promise.all([injectFaults(injector), ...groups.map(({ completion }) => completion)]);
  logProgress(`${countWrittenMessages()} messages are shown once and in order, and are delivered`);

  for (const server of servers) {
    assert.equal(await countStoredEnvelopes(server), 0);
    await checkDeliveryBetweenWorkers(server);
  }
  logProgress('the mailboxes are empty, and every worker delivers what another one accepted');
  const totals: EventCounts = { ...injector.counts };
  for (const { responseCounts } of reports.values()) addCounts(totals, responseCounts);
  console.table(totals);
}

// pg_ctl detaches PostgreSQL, so a signal must lead to the clean-up below instead of an exit.
const interruption = new Promise<never>((_, reject) => {
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => reject(new Error(`Interrupted by ${signal}.`)));
  }
});

try {
  await Promise.race([runSoak(), interruption]);
} catch (error) {
  for (const { host, log } of servers) console.error(`Log of ${host}:\n${log.slice(-4000)}`);
  throw error;
} finally {
  for (const { subprocess } of groups) subprocess.kill();
  await Promise.all(servers.map((server) => server.stop()));
  await cluster.dispose();
}
