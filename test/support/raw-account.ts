import { randomBytes } from 'node:crypto';

import type { HttpRequest } from '@waxwing/client';
import {
  buildServerUrl,
  buildSignatureHeaders,
  deriveIdentity,
  encodeBase64,
  type Identity,
  signPrekey,
  signRequest,
} from '@waxwing/protocol';

import type { Transports } from '../../dev/node/headless-phone';
import { crypto } from '../../dev/node/platform';
import type { EnvelopeKind, SocketFrame } from '../stand-in';

export interface CallOptions {
  body?: unknown;
  /** Defaults to the account's own server. */
  host?: string;
  clockOffsetSeconds?: number;
}

export function createOneTimePrekeys(firstId: number, count: number) {
  return Array.from({ length: count }, (_, index) => ({
    id: firstId + index,
    publicKey: encodeBase64(crypto.generateX25519KeyPair().publicKey),
  }));
}

/** An envelope that a server accepts and that no client can decrypt. */
export function createRandomEnvelope(kind: EnvelopeKind = 'message', byteCount = 64) {
  return {
    id: randomBytes(16).toString('base64url').slice(0, 21),
    kind,
    ciphertext: randomBytes(byteCount).toString('base64'),
  };
}

/** A key that calls the API directly, without the client and its rules. */
export class RawAccount {
  readonly identity: Identity;
  readonly address: string;
  readonly identityKey: string;

  constructor(
    private readonly transports: Transports,
    readonly host: string,
    seed = crypto.generateRandomBytes(32),
  ) {
    this.identity = deriveIdentity(crypto, seed, host);
    this.address = this.identity.address;
    this.identityKey = encodeBase64(this.identity.identityKey);
  }

  createSignedPrekey(id: number) {
    const { publicKey } = crypto.generateX25519KeyPair();
    const { signature } = signPrekey(crypto, this.identity.seed, { id, publicKey });
    return { id, publicKey: encodeBase64(publicKey), signature: encodeBase64(signature) };
  }

  /** `route` is a method and a path, such as `GET /account`. */
  buildRequest(route: string, options: CallOptions = {}): HttpRequest {
    const [method, target] = route.split(' ') as [HttpRequest['method'], string];
    const body = options.body === undefined ? '' : JSON.stringify(options.body);
    const signature = this.signContent(method, target, body, options);
    return {
      method,
      url: buildServerUrl(options.host ?? this.host, 'http') + target,
      headers: { 'Content-Type': 'application/json', ...buildSignatureHeaders(signature) },
      body,
    };
  }

  async sendRequest(request: HttpRequest) {
    const response = await this.transports.http.sendRequest(request);
    return { ...response, body: response.body === '' ? undefined : JSON.parse(response.body) };
  }

  callRoute(route: string, options?: CallOptions) {
    return this.sendRequest(this.buildRequest(route, options));
  }

  /** `fields` override those of a valid registration with two one-time prekeys. */
  register(fields: Record<string, unknown> = {}) {
    const body = {
      address: this.address,
      identityKey: this.identityKey,
      signedPrekey: this.createSignedPrekey(1),
      oneTimePrekeys: createOneTimePrekeys(1, 2),
      ...fields,
    };
    return this.callRoute('POST /register', { body });
  }

  sendEnvelopes(recipient: { address: string; host: string }, envelopes: unknown[]) {
    const body = { recipient: recipient.address, envelopes };
    return this.callRoute('POST /messages', { body, host: recipient.host });
  }

  /** Opens `/ws` and sends the `authenticate` frame. `frames` and `isClosed` change over time. */
  openSocket(options: CallOptions = {}) {
    const socket = this.transports.sockets.openSocket(`${buildServerUrl(this.host, 'ws')}/ws`, {
      onOpen: () =>
        result.sendFrame({ type: 'authenticate', ...this.signContent('GET', '/ws', '', options) }),
      onText: (text) => result.frames.push(JSON.parse(text)),
      onClose: () => (result.isClosed = true),
    });
    const result = {
      frames: [] as SocketFrame[],
      isClosed: false,
      sendFrame: (frame: SocketFrame): void => socket.sendText(JSON.stringify(frame)),
      close: (): void => socket.close(),
    };
    return result;
  }

  private signContent(method: string, target: string, body: string, options: CallOptions) {
    const timestamp =
      Math.floor(this.transports.clock.getTime() / 1000) + (options.clockOffsetSeconds ?? 0);
    const host = options.host ?? this.host;
    return signRequest(crypto, this.identity, { method, host, target, body, timestamp });
  }
}
