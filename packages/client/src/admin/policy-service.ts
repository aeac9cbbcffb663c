import { Mutex } from 'async-mutex';
import { ClientError, hasErrorCode } from '../errors';
import type { AdminRequester } from './admin-requester';
import {
  federationRulesSchema,
  federationTestSchema,
  policySchema,
  type FederationMode,
  type FederationRules,
  type FederationTest,
  type RegistrationPolicy,
} from './schemas';

/** Splits pasted text at spaces, commas and semicolons. The server normalizes each entry. */
function splitEntries(text: string): string[] {
  return text.match(/[^\s,;]+/g) ?? [];
}

/** Converts a refusal to `invalid_host` only if it names one of `typedEntries`. */
function convertEntryError(error: unknown, typedEntries: readonly string[]): never {
  const isTypedEntry =
    hasErrorCode(error, 'invalid_request') &&
    typedEntries.some((entry) => entry === error.details.invalidEntry);
  throw isTypedEntry ? new ClientError('invalid_host', error.details) : error;
}

/** Who may register, and which other servers may exchange messages with this one. */
export class PolicyService {
  /** The server replaces the whole list, so overlapping edits would undo each other. */
  private readonly mutex = new Mutex();

  constructor(private readonly requester: AdminRequester) {}

  async getRegistrationPolicy(): Promise<RegistrationPolicy> {
    const request = { method: 'GET', path: '/policy' } as const;
    return (await this.requester.sendRequest(request, policySchema)).registrationPolicy;
  }

  async setRegistrationPolicy(registrationPolicy: RegistrationPolicy): Promise<void> {
    const request = { method: 'PUT', path: '/policy', body: { registrationPolicy } } as const;
    await this.requester.sendRequest(request, policySchema);
  }

  getFederationRules(): Promise<FederationRules> {
    return this.requester.sendRequest(
      { method: 'GET', path: '/federation' },
      federationRulesSchema,
    );
  }

  /** Replaces the list with `typedDomains`, because the old one would mean something else. */
  switchFederationMode(
    expectedMode: FederationMode,
    mode: FederationMode,
    typedDomains: string,
  ): Promise<void> {
    const entries = mode === 'open' ? [] : splitEntries(typedDomains);
    return this.updateRules(expectedMode, () => ({ mode, domains: entries }), entries);
  }

  /** `typedDomains` may hold several hosts, URLs or addresses. One bad entry adds none. */
  async addDomains(mode: FederationMode, typedDomains: string): Promise<void> {
    const entries = splitEntries(typedDomains);
    if (entries.length === 0) throw new ClientError('text_empty');
    await this.updateRules(
      mode,
      (domains) => ({ mode, domains: [...domains, ...entries] }),
      entries,
    );
  }

  removeDomain(mode: FederationMode, domain: string): Promise<void> {
    return this.updateRules(mode, (domains) => ({
      mode,
      domains: domains.filter((other) => other !== domain),
    }));
  }

  /** Asks the server to try federation with `typedHost`, which can take 10 seconds. */
  async testFederation(typedHost: string): Promise<FederationTest> {
    const [host, ...otherEntries] = splitEntries(typedHost);
    if (host === undefined || otherEntries.length > 0) throw new ClientError('invalid_host');
    const request = { method: 'POST', path: '/federation/test', body: { host } } as const;
    return this.requester
      .sendRequest(request, federationTestSchema)
      .catch((error: unknown) => convertEntryError(error, [host]));
  }

  /** Edits the server's current rules, so that another admin's earlier edits are kept. */
  private updateRules(
    expectedMode: FederationMode,
    buildRules: (domains: string[]) => FederationRules,
    typedEntries: readonly string[] = [],
  ): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const { mode, domains } = await this.getFederationRules();
      if (mode !== expectedMode) throw new ClientError('federation_mode_changed');
      const request = { method: 'PUT', path: '/federation', body: buildRules(domains) } as const;
      await this.requester
        .sendRequest(request, federationRulesSchema)
        .catch((error: unknown) => convertEntryError(error, typedEntries));
    });
  }
}
