import { chownSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { execa } from 'execa';
import getPort from 'get-port';

/** PostgreSQL refuses to run as root. */
async function findProcessOwner() {
  if (process.getuid?.() !== 0) return undefined;
  const [uid, gid] = await Promise.all([
    execa('id', ['-u', 'postgres']),
    execa('id', ['-g', 'postgres']),
  ]);
  return { uid: Number(uid.stdout), gid: Number(gid.stdout) };
}

/** Starts a PostgreSQL cluster on loopback in a temporary directory, so that it can be restarted. */
export async function startPostgresCluster() {
  const { stdout: binaryDirectory } = await execa('pg_config', ['--bindir']);
  const owner = await findProcessOwner();
  const port = await getPort();
  const directory = mkdtempSync(join(tmpdir(), 'waxwing-postgres-'));
  if (owner) chownSync(directory, owner.uid, owner.gid);

  const runProgram = (name: string, ...programArguments: string[]) =>
    execa(join(binaryDirectory, name), ['--pgdata', 'data', ...programArguments], {
      ...owner,
      cwd: directory,
    });
  const startArguments = [
    ...['--log', 'postgres.log', '--options'],
    `-p ${port} -c listen_addresses=127.0.0.1 -c unix_socket_directories=''`,
  ];
  try {
    await runProgram(
      'initdb',
      '--username=postgres',
      '--auth=trust',
      '--encoding=UTF8',
      '--no-sync',
    );
    await runProgram('pg_ctl', 'start', ...startArguments);
  } catch (error) {
    rmSync(directory, { recursive: true });
    throw error;
  }

  return {
    getUrl: (databaseName: string) => `postgresql://postgres@127.0.0.1:${port}/${databaseName}`,
    /** `immediate` is a crash: the next start recovers from the write-ahead log. */
    async restart(mode: 'fast' | 'immediate') {
      await runProgram('pg_ctl', 'restart', '--mode', mode, ...startArguments);
    },
    async dispose() {
      await runProgram('pg_ctl', 'stop', '--mode', 'immediate');
      rmSync(directory, { recursive: true });
    },
  };
}

export type PostgresCluster = Awaited<ReturnType<typeof startPostgresCluster>>;
