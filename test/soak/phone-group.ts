// A subprocess with a share of the phones, which write to each other. main.ts directs it.
import { setImmediate } from 'node:timers/promises';

import { createWebSocketTransport, type HttpTransport } from '@waxwing/client';
import { getEachMessage, getOneMessage, sendMessage } from 'execa';
import { WebSocket } from 'ws';

import { realTransports } from '../../dev/node/real-transports';
import { waitUntil } from '../../dev/node/wait-until';
import { addCounts, type EventCounts } from '../simulation/journal';
import { MINUTE } from '../support/fake-clock';
import { SoakPhone } from './soak-phone';
import { Workload } from './workload';

/** Bounds the backlog, so that faults hit messages in transit and not one long queue. */
const MAX_UNDELIVERED_COUNT = 1500;
const MESSAGES_PER_REPORT = 250;
/** Covers the first three steps of a client's backoff. A longer stall fails the run. */
const PROGRESS_TIMEOUT_MS = 5 * MINUTE;

export interface GroupOptions {
  hosts: string[];
  accountCount: number;
  messageCount: number;
}

/** The first report says that the accounts are connected. */
export interface GroupReport {
  writtenCount: number;
  responseCounts: EventCounts;
}

export type GroupCommand = 'start' | 'cut sockets';

const responseCounts: EventCounts = {};
const openSockets = new Set<WebSocket>();

const http: HttpTransport = {
  async sendRequest(request) {
    let result = 'no response';
    try {
      const response = await realTransports.http.sendRequest(request);
      result = `HTTP ${response.status}`;
      return response;
    } finally {
      addCounts(responseCounts, { [result]: 1 });
    }
  },
};

class TrackedWebSocket extends WebSocket {
  constructor(url: string) {
    super(url);
    this.once('open', () => openSockets.add(this));
    this.once('close', () => openSockets.delete(this));
  }
}

function sendReport({ writtenCount }: Workload) {
  return sendMessage({ writtenCount, responseCounts } satisfies GroupReport);
}

function waitForBacklog(workload: Workload, maxCount: number) {
  return waitUntil(
    `at most ${maxCount} messages are undelivered`,
    async () => (await workload.countUndeliveredMessages()) <= maxCount,
    PROGRESS_TIMEOUT_MS,
  );
}

async function writeMessages(workload: Workload, messageCount: number) {
  while (workload.writtenCount < messageCount) {
    await waitForBacklog(workload, MAX_UNDELIVERED_COUNT);
    const endCount = Math.min(workload.writtenCount + MESSAGES_PER_REPORT, messageCount);
    while (workload.writtenCount < endCount) {
      await workload.writeBurst(endCount - workload.writtenCount);
      await setImmediate();
    }
    await sendReport(workload);
  }
}

async function cutSocketsOnCommand() {
  for await (const command of getEachMessage({ reference: false })) {
    if (command === 'cut sockets') for (const socket of openSockets) socket.terminate();
  }
}

const { hosts, accountCount, messageCount } = (await getOneMessage()) as GroupOptions;
const sockets = createWebSocketTransport(TrackedWebSocket);
const phones: SoakPhone[] = [];
try {
  for (let index = 0; index < accountCount; index++) {
    const phone = new SoakPhone({ ...realTransports, http, sockets });
    await phone.start();
    phones.push(phone);
    await phone.createAccount({ host: hosts[index % hosts.length]!, displayName: `${index}` });
  }
  const workload = new Workload(phones);
  await workload.openChats();
  await Promise.all([getOneMessage(), sendReport(workload)]);
  void cutSocketsOnCommand();

  await writeMessages(workload, messageCount);
  await waitForBacklog(workload, 0);
  await waitUntil('the mailboxes are empty', () => workload.finishExchange(), PROGRESS_TIMEOUT_MS);
  await workload.checkConversations();
  await sendReport(workload);
} finally {
  for (const phone of phones) await phone.dispose();
}
