import { Buffer } from 'node:buffer';
import { URL } from 'node:url';

import type { Clock, HttpRequest, HttpResponse } from '@waxwing/client';

import { Authenticator } from './authenticator';
import { FederationVerifier } from './federation';
import { createProblemResponse, Problem } from './problems';
import { PushSender } from './push-sender';
import { matchPath, parseJson, type Route } from './route';
import { accountRoutes } from './routes/accounts';
import { messageRoutes } from './routes/messages';
import { prekeyRoutes } from './routes/prekeys';
import { pushRoutes } from './routes/push';
import { reportRoutes } from './routes/reports';
import { readCredentialHeaders } from './signatures';
import { SocketHub } from './socket-hub';
import type { Account, Invite, ServerState, StoredEnvelope } from './state';

const MEBIBYTE = 1024 * 1024;

export interface MailboxQuota {
  envelopeCount: number;
  byteCount: number;
}

export interface ServerFaults {
  /** Time on the fake clock between a request and its handling. */
  delayMs: number;
  /** Every HTTP request gets this error. */
  refusal: Problem | null;
  /** A base64 key that bundles and alias lookups carry in place of the account's own. */
  substitutedIdentityKey: string | null;
  /** The WebSocket upgrade fails while HTTP works. */
  refusesUpgrade: boolean;
}

export type ServerOptions = Partial<
  Pick<ServerState, 'name' | 'registrationPolicy' | 'federation'>
>;

/** A Waxwing server in memory. Tests may read and change `state`, `faults` and `limits`. */
export class StandInServer {
  state: ServerState;
  readonly faults: ServerFaults = {
    delayMs: 0,
    refusal: null,
    substitutedIdentityKey: null,
    refusesUpgrade: false,
  };
  readonly limits = {
    mailboxPerSender: { envelopeCount: 5000, byteCount: 16 * MEBIBYTE },
    mailboxTotal: { envelopeCount: 50_000, byteCount: 128 * MEBIBYTE },
    prekeyClaimsPerHour: 20,
  };
  readonly authenticator = new Authenticator(this);
  readonly sockets = new SocketHub(this);
  readonly push = new PushSender(this);
  readonly federationVerifier: FederationVerifier;
  isRunning = true;
  private readonly routes = [
    ...accountRoutes,
    ...prekeyRoutes,
    ...messageRoutes,
    ...pushRoutes,
    ...reportRoutes,
  ];
  /** Outside `state`, because a `serverMsgId` stays unique across a restore. */
  private envelopeCount = 0;

  constructor(
    readonly host: string,
    readonly clock: Clock,
    findReachableServer: (host: string) => StandInServer | undefined,
    options: ServerOptions = {},
  ) {
    this.federationVerifier = new FederationVerifier(this, findReachableServer);
    this.state = {
      name: host,
      registrationPolicy: 'open',
      federation: { mode: 'open', domains: [] },
      accounts: {},
      invites: {},
      reports: [],
      ...options,
    };
  }

  handleRequest(request: HttpRequest): HttpResponse {
    try {
      const result = this.dispatchRequest(request);
      return result === undefined
        ? { status: 204, retryAfter: null, body: '' }
        : { status: 200, retryAfter: null, body: JSON.stringify(result) };
    } catch (error) {
      if (error instanceof Problem) {
        return createProblemResponse(error.code, error.fields);
      }
      throw error;
    }
  }

  /** The route takes precedence over an existing one with the same method and path. */
  addRoute(route: Route) {
    this.routes.unshift(route);
  }

  /** Makes the server unreachable for phones and for other servers. */
  stop() {
    this.isRunning = false;
    this.sockets.closeSockets();
  }

  start() {
    this.isRunning = true;
  }

  takeSnapshot() {
    return JSON.stringify(this.state);
  }

  /** Restores the records as from a backup, which also restarts the server. */
  restoreSnapshot(snapshot: string) {
    this.state = JSON.parse(snapshot);
    this.federationVerifier.clearCache();
    this.sockets.closeSockets();
  }

  /** Returns the code. The default is a single-use member invite that does not expire. */
  createInvite(invite: Partial<Invite> = {}) {
    const code = String(Object.keys(this.state.invites).length + 1).padStart(12, 'K');
    this.state.invites[code] = {
      role: 'member',
      maxUses: 1,
      uses: 0,
      expiresAt: null,
      revoked: false,
      ...invite,
    };
    return code;
  }

  getAccount(address: string) {
    const account = this.state.accounts[address];
    if (!account) {
      throw new Problem('not_found');
    }
    return account;
  }

  /** The account as other callers see it: a suspended one is not found. */
  getActiveAccount(address: string) {
    const account = this.getAccount(address);
    if (account.suspended) {
      throw new Problem('not_found');
    }
    return account;
  }

  /** Changes the role or suspension as an admin would, with the socket event. */
  updateAccount(address: string, changes: Partial<Pick<Account, 'role' | 'suspended'>>) {
    Object.assign(this.getAccount(address), changes);
    this.sockets.sendEvent(address, { type: 'account-changed' });
    if (changes.suspended) {
      this.sockets.closeSockets(address);
    }
  }

  deleteAccount(address: string) {
    Reflect.deleteProperty(this.state.accounts, address);
    this.sockets.sendEvent(address, { type: 'account-changed' });
    this.sockets.closeSockets(address);
  }

  /** The stored array itself: a test may reorder, corrupt or remove its envelopes. */
  getMailbox(address: string) {
    return this.getAccount(address).mailbox;
  }

  /** Stores an envelope with no check, and announces it on the recipient's sockets. */
  addEnvelope(
    recipient: string,
    envelope: Omit<StoredEnvelope, 'serverMsgId' | 'receivedAt'>,
    serverMsgId = String(++this.envelopeCount),
  ) {
    const stored = {
      ...envelope,
      serverMsgId,
      receivedAt: new Date(this.clock.getTime()).toISOString(),
    };
    this.getMailbox(recipient).push(stored);
    const isReceipt = stored.kind === 'receipt';
    this.sockets.sendEvent(recipient, { type: isReceipt ? 'delivered' : 'message', ...stored });
    if (!isReceipt) {
      this.push.schedulePush(recipient);
    }
    return stored;
  }

  private dispatchRequest({ method, url, headers, body }: HttpRequest) {
    if (this.faults.refusal) {
      throw this.faults.refusal;
    }
    if (Buffer.byteLength(body) > MEBIBYTE) {
      throw new Problem('payload_too_large');
    }
    const { pathname, search, searchParams } = new URL(url);
    const path = decodeURIComponent(pathname);
    const route = this.routes.find((each) => each.method === method && matchPath(each.path, path));
    if (!route) {
      throw new Problem('not_found');
    }
    const content = { method, target: path + search, body };
    const caller =
      route.access === 'public'
        ? ''
        : this.authenticator.authenticate(readCredentialHeaders(headers), content, route.access);
    return route.handle({
      server: this,
      caller,
      parameters: { ...Object.fromEntries(searchParams), ...matchPath(route.path, path) },
      body: body === '' ? undefined : parseJson(body),
    });
  }
}
