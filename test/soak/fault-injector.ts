import { randomInt } from 'node:crypto';

import { waitUntil } from '../../dev/node/wait-until';
import type { ServerProcess } from '../../dev/servers/server-process';
import type { PostgresCluster } from './postgres-cluster';
import { listWorkerIds } from './servers';

const FAULTS = [
  'worker killed',
  'sockets cut',
  'worker killed',
  'PostgreSQL restarted',
  'worker killed',
  'sockets cut',
  'worker killed',
  'PostgreSQL crashed',
] as const;

type Fault = (typeof FAULTS)[number];

/** Causes faults in the processes and sockets that this run has started, in a fixed cycle. */
export class FaultInjector {
  readonly counts: Partial<Record<Fault, number>> = {};
  private faultCount = 0;

  constructor(
    private readonly cluster: PostgresCluster,
    private readonly servers: ServerProcess[],
    private readonly cutSockets: () => Promise<void>,
  ) {}

  async injectNextFault() {
    const fault = FAULTS[this.faultCount++ % FAULTS.length]!;
    const count = this.counts[fault] ?? 0;
    this.counts[fault] = count + 1;
    switch (fault) {
      case 'worker killed':
        await this.killWorker(this.servers[count % this.servers.length]!);
        break;
      case 'sockets cut':
        await this.cutSockets();
        break;
      case 'PostgreSQL restarted':
        await this.cluster.restart('fast');
        break;
      case 'PostgreSQL crashed':
        await this.cluster.restart('immediate');
    }
    return fault;
  }

  private async killWorker(server: ServerProcess) {
    const workerId = await waitUntil(`${server.host} has a worker`, async () => {
      const workerIds = await listWorkerIds(server);
      return workerIds.length > 0 && workerIds[randomInt(workerIds.length)];
    });
    process.kill(workerId, 'SIGKILL');
  }
}
