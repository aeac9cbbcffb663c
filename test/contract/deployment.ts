import { afterAll, beforeAll, describe, expect } from 'vitest';

import type { Transports } from '../../dev/node/headless-phone';
import type { FederationRules, RegistrationPolicy, Role } from '../stand-in';
import { RawAccount } from '../support/raw-account';

export const MAILBOX_ENVELOPES_PER_SENDER = 120;

/** What an operator or an admin can do to a server under test. */
export interface ContractServer {
  host: string;
  setRegistrationPolicy(policy: RegistrationPolicy): Promise<void>;
  setFederationRules(rules: FederationRules): Promise<void>;
  /** Returns the code of a single-use invite. */
  createInvite(role: Role): Promise<string>;
  suspendAccount(address: string): Promise<void>;
}

/** Two servers with open registration that federate with each other. */
export interface Deployment {
  transports: Transports;
  home: ContractServer;
  remote: ContractServer;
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
