import { getHost } from '@waxwing/protocol';

import { DAY, MINUTE, SECOND } from '../support/fake-clock';
import { Problem } from './problems';
import type { StandInServer } from './server';
import type { FederationRules } from './state';

const CONFIRMATION_LIFETIME_MS = 5 * MINUTE;
const REFUSAL_LIFETIME_MS = 30 * SECOND;
const STALE_CONFIRMATION_LIFETIME_MS = DAY;

function isHostAllowed({ mode, domains }: FederationRules, host: string) {
  const [hostname = '', port = '443'] = host.split(':');
  const isListed = domains.some((entry) => {
    const [domain, entryPort = port] = entry.split(':');
    const isSubdomain = mode === 'blocklist' && hostname.endsWith(`.${domain}`);
    return entryPort === port && (hostname === domain || isSubdomain);
  });
  return mode === 'open' || isListed === (mode === 'allowlist');
}

/** Asks a remote caller's home server about the caller, and caches the answer. */
export class FederationVerifier {
  private readonly answers = new Map<string, { time: number; refusal: Problem | null }>();

  constructor(
    private readonly server: StandInServer,
    private readonly findReachableServer: (host: string) => StandInServer | undefined,
  ) {}

  verifyCaller(address: string) {
    if (!isHostAllowed(this.server.state.federation, getHost(address))) {
      throw new Problem('federation_refused', { refusedBy: 'recipient' });
    }
    const { refusal } = this.getAnswer(address);
    if (refusal) {
      throw refusal;
    }
  }

  clearCache() {
    this.answers.clear();
  }

  private getAnswer(address: string) {
    const time = this.server.clock.getTime();
    const cached = this.answers.get(address);
    const lifetimeMs = cached?.refusal ? REFUSAL_LIFETIME_MS : CONFIRMATION_LIFETIME_MS;
    if (cached && time - cached.time < lifetimeMs) {
      return cached;
    }
    const homeServer = this.findReachableServer(getHost(address));
    if (homeServer) {
      const answer = { time, refusal: this.findRefusal(homeServer, address) };
      this.answers.set(address, answer);
      return answer;
    }
    if (cached && !cached.refusal && time - cached.time < STALE_CONFIRMATION_LIFETIME_MS) {
      return cached;
    }
    throw new Problem('sender_server_unreachable');
  }

  private findRefusal(homeServer: StandInServer, address: string) {
    if (!isHostAllowed(homeServer.state.federation, this.server.host)) {
      return new Problem('federation_refused', { refusedBy: 'sender' });
    }
    const account = homeServer.state.accounts[address];
    return account && !account.suspended ? null : new Problem('sender_unverified');
  }
}
