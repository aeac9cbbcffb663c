import { execa } from 'execa';
import { expect, it } from 'vitest';

import { waitUntil } from '../../dev/node/wait-until';
import { createDatabase, dropDatabase, queryDatabase } from '../../dev/servers/postgres';
import { runServerCommand, type ServerProcess } from '../../dev/servers/server-process';
import { setUpDeployment } from './support/deployment';
import { createTlsPhone, holdConversation } from './support/tls-phone';

const deployment = setUpDeployment('Caddy');

async function createBackup({ databaseUrl }: ServerProcess) {
  return (await execa({ encoding: 'buffer' })`pg_dump --format=custom ${databaseUrl}`).stdout;
}

async function restoreBackup(server: ServerProcess, backup: Uint8Array) {
  await server.stop();
  await dropDatabase(server.options.databaseName);
  await createDatabase(server.options.databaseName);
  await execa({ input: backup })`pg_restore --single-transaction --dbname ${server.databaseUrl}`;
  await runServerCommand(server, 'migrate');
  await runServerCommand(server, 'clear-prekeys');
  await server.start();
}

it('delivers a backed-up message, and opens new chats, after a restore', async () => {
  const { server } = deployment;
  const { alice, bob } = await holdConversation(deployment, deployment);
  await bob.stop();
  await alice.sendText(bob, 'In the backup');
  await alice.waitForMessage(bob, 'In the backup', 'sent');

  await restoreBackup(server, await createBackup(server));
  await bob.start();

  await alice.waitForMessage(bob, 'In the backup', 'delivered');
  await waitUntil('Bob has uploaded new one-time prekeys', async () => {
    const sql = 'SELECT 1 FROM one_time_prekey WHERE account_id = $1';
    return (await queryDatabase(server.databaseUrl, sql, [bob.address.split('@')[0]])).length > 0;
  });
  const carol = await createTlsPhone('Carol', deployment);
  await carol.sendText(bob, 'After the restore');
  expect(await bob.waitForMessage(carol, 'After the restore')).toMatchObject({ direction: 'in' });
});
