import { afterAll, beforeAll, describe, expect } from 'vitest';

import type { Transports } from '../../dev/node/headless-phone';
import { RawAccount } from '../support/raw-account';
import type { ServerAdmin } from '../support/server-admin';

export const MAILBOX_ENVELOPES_PER_SENDER = 120;

/** Two servers with open registration that federate with each other. */
export interface Deployment {
  transports: Transports;
  home: ServerAdmin;
  remote: ServerAdmin;
  dispose(): Promise<void>;
}

export class ContractFixture {
  deployment!: Deployment;

  get home() {
    return this.deployment.home;
  }

  get remote() {
    return this.deployment.remote;
  }

  /** A key with an address on `server`, not yet registered. */
  createKey(server = this.home) {
    return new RawAccount(this.deployment.transports, server.host);
  }

  async registerAccount(server = this.home, fields: Record<string, unknown> = {}) {
    const account = this.createKey(server);
    expect(await account.register(fields)).toMatchObject({ status: 200 });
    return account;
  }
}

/** Declares `suites` once for each implementation, which starts once and serves all of them. */
export function describeImplementations(
  implementations: Record<string, () => Promise<Deployment>>,
  suites: Record<string, (fixture: ContractFixture) => void>,
) {
  describe.each(Object.entries(implementations))('%s', (_name, startDeployment) => {
    const fixture = new ContractFixture();
    beforeAll(async () => {
      fixture.deployment = await startDeployment();
    });
    afterAll(() => fixture.deployment.dispose());
    for (const [name, declareTests] of Object.entries(suites)) {
      describe(name, () => declareTests(fixture));
    }
  });
}

export function expectProblem(response: unknown, status: number, code: string, fields = {}) {
  expect(response).toMatchObject({ status, body: { status, code, ...fields } });
}
