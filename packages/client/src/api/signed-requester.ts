import {
  buildSignatureHeaders,
  getHost,
  replaceInvalidCharacters,
  signRequest,
  type Identity,
  type RequestSignature,
  type UnsignedRequest,
} from '@waxwing/protocol';
import { SECOND_MS } from '../durations';
import { ClientError } from '../errors';
import type { ClientPlatform, HttpRequest, HttpResponse } from '../platform/interfaces';
import { readProblem, readResponse, sendHttpRequest } from './http';
import { ignoredBodySchema, type Schema } from './schemas';

export interface ApiRequest {
  readonly method: HttpRequest['method'];
  /** Defaults to the account's own server. */
  readonly host?: string;
  /** Holds no character that needs percent-encoding. */
  readonly path: string;
  /** Null values are left out. */
  readonly query?: Readonly<Record<string, string | number | null>>;
  readonly body?: object;
}

function formatQuery(query: ApiRequest['query'] = {}): string {
  const pairs = Object.entries(query)
    .filter(([, value]) => value !== null)
    .map(([name, value]) => {
      // HTTP libraries escape the apostrophe, which would change the query after it is signed.
      const text = encodeURIComponent(replaceInvalidCharacters(String(value))).replace(/'/g, '%27');
      return `${name}=${text}`;
    });
  return pairs.length > 0 ? `?${pairs.join('&')}` : '';
}

/** Signs requests with an account's identity key, using each server's own time. */
export class SignedRequester {
  readonly ownHost: string;
  private readonly clockOffsetByHost = new Map<string, number>();
  private isClosed = false;

  constructor(
    private readonly platform: ClientPlatform,
    private readonly identity: Identity,
  ) {
    this.ownHost = getHost(identity.address);
  }

  createSignature(request: Omit<UnsignedRequest, 'timestamp'>): RequestSignature {
    const timestamp = this.getLocalSeconds() + (this.clockOffsetByHost.get(request.host) ?? 0);
    return signRequest(this.platform.crypto, this.identity, { ...request, timestamp });
  }

  recordServerTime(host: string, serverSeconds: number): void {
    this.clockOffsetByHost.set(host, serverSeconds - this.getLocalSeconds());
  }

  /** Returns the response's body, validated by `schema`. Rejects with a `ClientError`. */
  async sendRequest<Body>(request: ApiRequest, schema: Schema<Body>): Promise<Body> {
    const host = request.host ?? this.ownHost;
    let response = await this.sendOnce(host, request);
    const problem = readProblem(response);
    if (problem?.code === 'clock_skew' && typeof problem.serverTime === 'number') {
      this.recordServerTime(host, problem.serverTime);
      response = await this.sendOnce(host, request);
    }
    return readResponse(host, response, schema);
  }

  /** For a route whose response body is not used. */
  async sendCommand(request: ApiRequest): Promise<void> {
    await this.sendRequest(request, ignoredBodySchema);
  }

  close(): void {
    this.isClosed = true;
  }

  private getLocalSeconds(): number {
    return Math.floor(this.platform.clock.getTime() / SECOND_MS);
  }

  private async sendOnce(host: string, request: ApiRequest): Promise<HttpResponse> {
    if (this.isClosed) throw new ClientError('closed');
    const { method } = request;
    const target = request.path + formatQuery(request.query);
    const body = request.body === undefined ? '' : JSON.stringify(request.body);
    const headers = buildSignatureHeaders(this.createSignature({ method, host, target, body }));
    if (body !== '') headers['Content-Type'] = 'application/json';
    return sendHttpRequest(this.platform, host, target, { method, headers, body });
  }
}
