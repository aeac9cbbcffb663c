import { createDatabase, dropDatabase } from '../servers/postgres';
import { runServerCommand, ServerProcess } from '../servers/server-process';

export const devServers = {
  home: new ServerProcess({ port: 8101, databaseName: 'waxwing_dev_8101', name: 'Harbour Street' }),
  remote: new ServerProcess({ port: 8102, databaseName: 'waxwing_dev_8102', name: 'Relay' }),
};

/** Creates the database if it is missing or `shouldReset` is set, and returns whether it did. */
export async function startDevServer(
  server: ServerProcess,
  shouldReset: boolean,
): Promise<boolean> {
  const { databaseName } = server.options;
  if (shouldReset) {
    await dropDatabase(databaseName);
  }
  const isNew = await createDatabase(databaseName);
  await runServerCommand(server, 'migrate');
  await server.start();
  return isNew;
}
