import { execa, type ResultPromise } from 'execa';

import { waitUntil } from '../node/wait-until';
import { resolveProjectPath } from '../paths';
import { getDatabaseUrl } from './postgres';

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

/** A real server on `localhost:port`. It can be stopped and started again on the same data. */
export class ServerProcess implements ServerDescription {
  readonly host: string;
  readonly url: string;
  readonly databaseUrl: string;
  readonly environment: Readonly<Record<string, string>>;
  /** Standard output and standard error of every run so far. */
  log = '';
  private subprocess?: ResultPromise;

  constructor(readonly options: ServerOptions) {
    this.host = `localhost:${options.port}`;
    this.url = `http://${this.host}`;
    this.databaseUrl = getDatabaseUrl(options.databaseName);
    this.environment = {
      WAXWING_DATABASE_URL: this.databaseUrl,
      WAXWING_HOST: this.host,
      WAXWING_SERVER_NAME: options.name ?? this.host,
      WAXWING_ALLOW_INSECURE_LOOPBACK: 'true',
      WAXWING_RATE_LIMITS_ENABLED: 'false',
      ...options.settings,
    };
  }

  /** The id of the process that supervises the workers. */
  get processId(): number | undefined {
    return this.subprocess?.pid;
  }

  /** Resolves once `/health` answers. */
  async start(): Promise<void> {
    const { port, workerCount = 1 } = this.options;
    const subprocess = execa(
      SERVER_COMMAND,
      ['serve', '--port', String(port), '--workers', String(workerCount)],
      { env: this.environment, all: true, buffer: false, reject: false, stdin: 'ignore' },
    );
    this.subprocess = subprocess;
    subprocess.all.setEncoding('utf8').on('data', (text: string) => (this.log += text));
    let hasExited = false;
    void subprocess.then(() => (hasExited = true));
    await waitUntil(`${this.url}/health answers`, () => {
      if (hasExited) {
        throw new Error(`The server ${this.host} exited while starting:\n${this.log}`);
      }
      return fetch(`${this.url}/health`).then(
        (response) => response.ok,
        () => false,
      );
    });
  }

  async waitForExit(): Promise<void> {
    await this.subprocess;
  }

  async stop(): Promise<void> {
    this.subprocess?.kill();
    await this.waitForExit();
  }
}
