import { randomBytes } from 'node:crypto';
import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { execa } from 'execa';
import getPort from 'get-port';
import { expect, it, onTestFinished } from 'vitest';

import { resolveProjectPath } from '../../dev/paths';
import { createDatabase, dropDatabase } from '../../dev/servers/postgres';
import { ServerProcess } from '../../dev/servers/server-process';
import { Service } from '../../dev/servers/service';

/** Installs what the Dockerfile does into a new virtual environment, and returns the command. */
async function installServer(directory: string) {
  for (const name of ['pyproject.toml', 'requirements.lock', 'src']) {
    cpSync(resolveProjectPath(`apps/server/${name}`), join(directory, 'source', name), {
      recursive: true,
      // An editable install leaves a file list there, which would hide missing package data.
      filter: (path) => !path.endsWith('.egg-info'),
    });
  }
  // With retries, an unreachable index delays every package, even if another index has it.
  const run = execa({ cwd: directory, env: { PIP_RETRIES: '0' } });
  await run`python3 -m venv venv`;
  await run`venv/bin/pip install --no-compile --requirement source/requirements.lock ./source`;
  rmSync(join(directory, 'source'), { recursive: true });
  return join(directory, 'venv/bin/waxwing-server');
}

it('migrates and serves from a wheel, with the locked dependencies only', async () => {
  const directory = mkdtempSync(join(tmpdir(), 'waxwing-wheel-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const command = await installServer(directory);
  const databaseName = `waxwing_test_${randomBytes(6).toString('hex')}`;
  await createDatabase(databaseName);
  onTestFinished(() => dropDatabase(databaseName));
  const { definition, environment } = new ServerProcess({ port: await getPort(), databaseName });
  const run = execa({ cwd: directory, env: environment });
  const server = new Service({ ...definition, command, workingDirectory: directory });
  onTestFinished(() => server.stop());

  await run`${command} migrate`;
  await server.start();

  expect((await run`${command} check`).stdout).toContain('ok      WebSocket');
});
