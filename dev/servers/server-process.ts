import { execa } from 'execa';

import { resolveProjectPath } from '../paths';
import { getDatabaseUrl } from './postgres';
import { Service } from './service';

export const SERVER_COMMAND = resolveProjectPath('apps/server/.venv/bin/waxwing-server');

export type RegistrationPolicy = 'open' | 'invite_only' | 'closed';

export interface ServerOptions {
  readonly port: number;
  readonly databaseName: string;
  readonly name?: string;
  readonly workerCount?: number;
  /** Further environment variables, such as `WAXWING_RATE_LIMITS_ENABLED`. */
  readonly settings?: Readonly<Record<string, string>>;
}

/** What the operator's commands need to know about a server. It is plain JSON. */
export interface ServerDescription {
  readonly host: string;
  readonly environment: Readonly<Record<string, string>>;
}

/** Runs `waxwing-server` with a server's settings, and returns its standard output. */
export async function runServerCommand(
  server: ServerDescription,
  ...commandArguments: string[]
): Promise<string> {
  return (await execa(SERVER_COMMAND, commandArguments, { env: server.environment })).stdout;
}

/** Issues a single-use invite from the command line. */
export async function createInvite(
  server: ServerDescription,
  role: 'member' | 'moderator' | 'admin',
): Promise<{ link: string; code: string }> {
  const output = await runServerCommand(server, 'create-invite', '--role', role, '--max-uses', '1');
  const link = output.slice(output.lastIndexOf('\n') + 1);
  return { link, code: new URL(link).searchParams.get('code') ?? '' };
}

/** A real server on `localhost:port`. `processId` is the process that supervises the workers. */
export class ServerProcess extends Service implements ServerDescription {
  readonly host: string;
  readonly url: string;
  readonly databaseUrl: string;
  readonly environment: Readonly<Record<string, string>>;
  readonly options: ServerOptions;

  constructor(options: ServerOptions) {
    const { port, databaseName, name, workerCount = 1, settings } = options;
    const host = `localhost:${port}`;
    const url = `http://${host}`;
    const environment = {
      WAXWING_DATABASE_URL: getDatabaseUrl(databaseName),
      WAXWING_HOST: host,
      WAXWING_SERVER_NAME: name ?? host,
      WAXWING_ALLOW_INSECURE_LOOPBACK: 'true',
      WAXWING_RATE_LIMITS_ENABLED: 'false',
      ...settings,
    };
    super({
      name: host,
      command: SERVER_COMMAND,
      commandArguments: ['serve', '--port', `${port}`, '--workers', `${workerCount}`],
      environment,
      readinessUrl: `${url}/health`,
    });
    this.host = host;
    this.url = url;
    this.databaseUrl = environment.WAXWING_DATABASE_URL;
    this.environment = environment;
    this.options = options;
  }
}
