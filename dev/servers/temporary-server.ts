import { randomBytes } from 'node:crypto';

import getPort from 'get-port';

import { createDatabase, dropDatabase, queryDatabase } from './postgres';
import {
  type RegistrationPolicy,
  runServerCommand,
  type ServerOptions,
  ServerProcess,
} from './server-process';

export interface TemporaryServerOptions extends Partial<Omit<ServerOptions, 'databaseName'>> {
  /** Defaults to `open`. */
  readonly registrationPolicy?: RegistrationPolicy;
}

/** A real server whose database exists only until `dispose`. */
export class TemporaryServer extends ServerProcess {
  async dispose(): Promise<void> {
    await this.stop();
    await dropDatabase(this.options.databaseName);
  }
}

/** Starts a server on a new database and, unless `options.port` is set, on a free port. */
export async function startTemporaryServer(
  options: TemporaryServerOptions = {},
): Promise<TemporaryServer> {
  const databaseName = `waxwing_test_${randomBytes(6).toString('hex')}`;
  const port = options.port ?? (await getPort());
  const server = new TemporaryServer({ ...options, port, databaseName });
  await createDatabase(databaseName);
  try {
    await runServerCommand(server, 'migrate');
    // `set-policy` does the same, at the cost of starting another Python process.
    await queryDatabase(server.databaseUrl, 'UPDATE server_policy SET registration_policy = $1', [
      options.registrationPolicy ?? 'open',
    ]);
    await server.start();
    return server;
  } catch (error) {
    await server.dispose();
    throw error;
  }
}
