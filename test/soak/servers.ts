import { execa } from 'execa';
import getPort from 'get-port';

import { queryDatabase } from '../../dev/servers/postgres';
import { runServerCommand, ServerProcess } from '../../dev/servers/server-process';
import type { PostgresCluster } from './postgres-cluster';

export const WORKER_COUNT = 2;

/** Migrates a new database in `cluster`, and returns its server, which is not yet started. */
export async function createServer(cluster: PostgresCluster, databaseName: string) {
  const server = new ServerProcess({
    port: await getPort(),
    databaseName,
    workerCount: WORKER_COUNT,
    settings: { WAXWING_DATABASE_URL: cluster.getUrl(databaseName) },
  });
  await queryDatabase(cluster.getUrl('postgres'), `CREATE DATABASE ${databaseName}`);
  await runServerCommand(server, 'migrate');
  await runServerCommand(server, 'set-policy', 'open');
  return server;
}

/** The process ids of the workers, which are the children that the supervisor has spawned. */
export async function listWorkerIds({ processId }: ServerProcess) {
  const { stdout } = await execa('pgrep', ['-P', String(processId), '-f', 'spawn_main'], {
    reject: false,
  });
  return stdout.split('\n').filter(Boolean).map(Number);
}

export async function countStoredEnvelopes({ databaseUrl }: ServerProcess) {
  const sql = 'SELECT count(*)::int AS count FROM envelope';
  return (await queryDatabase<{ count: number }>(databaseUrl, sql))[0]!.count;
}
