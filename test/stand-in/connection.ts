import { URL } from 'node:url';

import type {
  HttpRequest,
  HttpResponse,
  HttpTransport,
  SocketHandlers,
  SocketTransport,
} from '@waxwing/client';

import { FakeSocket } from './fake-socket';
import type { Interceptor } from './interceptors';
import type { InMemoryNetwork } from './network';

export interface RecordedRequest extends HttpRequest {
  host: string;
  /** The method and the decoded path, such as `POST /messages`. */
  route: string;
  /** Null while the request is pending, and if it failed. */
  response: HttpResponse | null;
}

/** A string or a pattern is compared with `route`; a string must equal it. */
export type RequestMatcher = string | RegExp | ((request: RecordedRequest) => boolean);

interface InterceptionRule {
  matcher: RequestMatcher;
  interceptor: Interceptor;
  remainingCount: number;
}

function isMatch(matcher: RequestMatcher, request: RecordedRequest) {
  if (typeof matcher === 'function') {
    return matcher(request);
  }
  return typeof matcher === 'string' ? matcher === request.route : matcher.test(request.route);
}

/** One phone's access to the in-memory network, as both of its transports. */
export class NetworkConnection implements HttpTransport, SocketTransport {
  /** Every request that the phone attempted, offline ones included. */
  readonly requests: RecordedRequest[] = [];
  /** Every socket that the phone tried to open. */
  readonly sockets: FakeSocket[] = [];
  /** While true, a new socket reaches no server and waits for the test's `emitOpen`. */
  scriptsSockets = false;
  isOnline = true;
  private readonly rules = new Set<InterceptionRule>();

  constructor(private readonly network: InMemoryNetwork) {}

  goOffline() {
    this.isOnline = false;
    for (const socket of this.sockets.filter(({ isOpen }) => isOpen)) {
      socket.emitClose();
    }
  }

  goOnline() {
    this.isOnline = true;
  }

  /**
   * Passes the next `count` matching requests through `interceptor`. The oldest matching rule
   * wins. Returns a function that removes the rule.
   */
  intercept(matcher: RequestMatcher, interceptor: Interceptor, count = Infinity) {
    const rule = { matcher, interceptor, remainingCount: count };
    this.rules.add(rule);
    return () => void this.rules.delete(rule);
  }

  findRequests(matcher: RequestMatcher) {
    return this.requests.filter((request) => isMatch(matcher, request));
  }

  /** The distinct hosts of all recorded requests and sockets. */
  listContactedHosts() {
    return [...new Set([...this.requests, ...this.sockets].map(({ url }) => new URL(url).host))];
  }

  async sendRequest(request: HttpRequest) {
    const { host, pathname } = new URL(request.url);
    const route = `${request.method} ${decodeURIComponent(pathname)}`;
    const record: RecordedRequest = { ...request, host, route, response: null };
    this.requests.push(record);
    this.checkOnline();
    const rule = [...this.rules].find(
      ({ matcher, remainingCount }) => remainingCount > 0 && isMatch(matcher, record),
    );
    if (rule) {
      rule.remainingCount -= 1;
    }
    const forward = (forwarded: HttpRequest) => this.network.deliverRequest(forwarded);
    const response = await (rule ? rule.interceptor(request, forward) : forward(request));
    this.checkOnline();
    record.response = response;
    return response;
  }

  openSocket(url: string, handlers: SocketHandlers) {
    const socket = new FakeSocket(url, handlers);
    this.sockets.push(socket);
    if (!this.scriptsSockets) {
      const server = this.network.findReachableServer(new URL(url).host);
      if (this.isOnline && server && !server.faults.refusesUpgrade) {
        server.sockets.acceptSocket(socket);
      } else {
        socket.emitClose();
      }
    }
    return socket;
  }

  private checkOnline() {
    if (!this.isOnline) {
      throw new Error('The phone is offline.');
    }
  }
}
