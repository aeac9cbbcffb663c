import { createDatabase, dropDatabase } from '../servers/postgres';
import { runServerCommand, ServerProcess } from '../servers/server-process';

export const devServers = {
  home: new ServerProcess({ port: 8101, databaseName: 'waxwing_dev_8101', name: 'Harbour Street' }),
  remote: new ServerProcess({ port: 8102, databaseName: 'waxwing_dev_8102', name: 'Relay' }),
};

/** Creates each database that is missing, or all if `shouldReset`. Returns whether any is new. */
export async function createDevDatabases(shouldReset: boolean): Promise<boolean> {
  const results = await Promise.all(
    Object.values(devServers).map(async ({ options: { databaseName } }) => {
      if (shouldReset) await dropDatabase(databaseName);
      return createDatabase(databaseName);
    }),
  );
  return results.includes(true);
}

export async function startDevServers(): Promise<void> {
  await Promise.all(
    Object.values(devServers).map(async (server) => {
      await runServerCommand(server, 'migrate');
      await server.start();
    }),
  );
}
