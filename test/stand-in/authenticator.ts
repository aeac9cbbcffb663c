import { getHost } from '@waxwing/protocol';

import { SECOND } from '../support/fake-clock';
import { Problem } from './problems';
import type { Access } from './route';
import type { StandInServer } from './server';
import { parseCredentials, type SignedContent, verifyCredentials } from './signatures';

const MAX_CLOCK_SKEW_SECONDS = 300;

/** Runs the checks of a signed request in the protocol's order. */
export class Authenticator {
  /** The simulation turns this off, because its signatures are all valid and verifying is slow. */
  verifiesSignatures = true;
  private readonly usedNonces = new Set<string>();

  constructor(private readonly server: StandInServer) {}

  /** Returns the caller's address. */
  authenticate(credentials: unknown, content: Omit<SignedContent, 'host'>, access: Access) {
    const parsedCredentials = parseCredentials(credentials);
    if (this.verifiesSignatures) {
      verifyCredentials(parsedCredentials, { ...content, host: this.server.host });
    }
    const { address, timestamp, nonce } = parsedCredentials;
    const serverTime = Math.floor(this.server.clock.getTime() / SECOND);
    if (Math.abs(timestamp - serverTime) > MAX_CLOCK_SKEW_SECONDS) {
      throw new Problem('clock_skew', { serverTime });
    }
    this.authorize(address, access);
    if (this.usedNonces.has(address + nonce)) {
      throw new Problem('nonce_reused');
    }
    this.usedNonces.add(address + nonce);
    return address;
  }

  private authorize(address: string, access: Access) {
    if (access === 'signed') {
      return;
    }
    if (access === 'federated' && getHost(address) !== this.server.host) {
      this.server.federationVerifier.verifyCaller(address);
      return;
    }
    const account = this.server.state.accounts[address];
    if (!account) {
      throw new Problem('account_unknown');
    }
    if (account.suspended && access !== 'any-account') {
      throw new Problem('account_suspended');
    }
    const lacksRole =
      (access === 'admin' && account.role !== 'admin') ||
      (access === 'moderator' && account.role === 'member');
    if (lacksRole) {
      throw new Problem('role_required');
    }
  }
}
