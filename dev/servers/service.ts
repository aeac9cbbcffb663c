import { createInterface } from 'node:readline';

import { execa, type ResultPromise } from 'execa';

import { waitUntil } from '../node/wait-until';

const STARTUP_TIMEOUT_MS = 120_000;

export interface ServiceDefinition {
  readonly name: string;
  readonly command: string;
  readonly commandArguments: readonly string[];
  readonly environment?: Readonly<Record<string, string>>;
  readonly workingDirectory?: string;
  /** Answers with a 2xx status once the service is ready. */
  readonly readinessUrl: string;
}

/** A long-running subprocess that serves HTTP. It can be stopped and started again. */
export class Service {
  /** Standard output and standard error of every run so far. */
  log = '';
  onLogLine?: (line: string) => void;
  private subprocess?: ResultPromise;

  constructor(readonly definition: ServiceDefinition) {}

  get processId(): number | undefined {
    return this.subprocess?.pid;
  }

  /** Resolves once the service is ready. Rejects with its log if it exits before that. */
  async start(): Promise<void> {
    const { name, command, commandArguments, environment, workingDirectory } = this.definition;
    const subprocess = execa(command, commandArguments, {
      env: environment,
      cwd: workingDirectory,
      stdin: 'ignore',
      all: true,
      buffer: false,
      reject: false,
    });
    this.subprocess = subprocess;
    createInterface(subprocess.all).on('line', (line) => {
      this.log += `${line}\n`;
      this.onLogLine?.(line);
    });
    let hasExited = false;
    void subprocess.then(() => (hasExited = true));

    const checkStartup = (): Promise<boolean> => {
      if (hasExited) throw new Error(`${name} exited while starting:\n${this.log}`);
      return this.checkReadiness();
    };
    await waitUntil(`${name} is ready`, checkStartup, STARTUP_TIMEOUT_MS);
  }

  protected async checkReadiness(): Promise<boolean> {
    const response = await fetch(this.definition.readinessUrl).catch(() => null);
    return response?.ok === true;
  }

  async waitForExit(): Promise<void> {
    await this.subprocess;
  }

  async stop(): Promise<void> {
    this.subprocess?.kill();
    await this.waitForExit();
  }
}
