import { buildServerUrl } from '@waxwing/protocol';
import { parseJson } from '../api/http';
import { socketEventSchema, type ApiSchemas, type MailboxEntry } from '../api/schemas';
import type { ClientContext } from '../context';
import { SECOND_MS } from '../durations';
import type { Socket } from '../platform/interfaces';
import type { Timer } from '../scheduler';

const HEARTBEAT_INTERVAL_MS = 25 * SECOND_MS;
/** The longest wait for `ready` or for the answer to a heartbeat. */
const RESPONSE_TIMEOUT_MS = 15 * SECOND_MS;
const FIRST_RECONNECT_DELAY_MS = SECOND_MS;
const MAX_RECONNECT_DELAY_MS = 30 * SECOND_MS;

export interface ServerSocketListener {
  /** The socket is authenticated. What arrived earlier is only in the mailbox. */
  onReady(): void;
  /** A socket that was ready has closed. */
  onDisconnect(): void;
  onEnvelope(entry: MailboxEntry): void;
  /** The account's role, status, reports or prekeys changed. */
  onAccountChange(): void;
}

/** Keeps at most one authenticated socket open to the account's own server. */
export class ServerSocket {
  isReady = false;
  private socket: Socket | null = null;
  private reconnectDelayMs = FIRST_RECONNECT_DELAY_MS;
  /** The next heartbeat, response timeout or reconnection. Only one is pending at a time. */
  private readonly timer: Timer;

  constructor(
    private readonly context: ClientContext,
    private readonly listener: ServerSocketListener,
  ) {
    this.timer = context.scheduler.createTimer();
  }

  /** Connects now if there is no socket, and otherwise sends a heartbeat. */
  ensureConnected(): void {
    if (this.socket === null) this.openSocket();
    else if (this.isReady) this.sendHeartbeat();
  }

  /** Closes the socket, and does not reconnect. */
  close(): void {
    const { socket } = this;
    this.socket = null;
    this.isReady = false;
    this.timer.cancel();
    socket?.close();
  }

  private openSocket(): void {
    const { api, platform } = this.context;
    const url = `${buildServerUrl(api.requester.ownHost, 'ws')}/ws`;
    // A replaced socket can still report events, which must not affect its successor.
    const isCurrent = (): boolean => this.socket === socket;
    const socket = platform.sockets.openSocket(url, {
      onOpen: () => isCurrent() && this.sendAuthentication(),
      onText: (text) => isCurrent() && this.handleText(text),
      onClose: () => isCurrent() && this.scheduleReconnection(),
    });
    this.socket = socket;
    this.timer.start(RESPONSE_TIMEOUT_MS, () => this.scheduleReconnection());
  }

  private sendFrame(frame: ApiSchemas['SocketFrame']): void {
    this.socket?.sendText(JSON.stringify(frame));
  }

  private sendAuthentication(): void {
    const { requester } = this.context.api;
    const request = { method: 'GET', host: requester.ownHost, target: '/ws', body: '' };
    this.sendFrame({ type: 'authenticate', ...requester.createSignature(request) });
  }

  private sendHeartbeat(): void {
    this.timer.start(RESPONSE_TIMEOUT_MS, () => this.scheduleReconnection());
    this.sendFrame({ type: 'ping' });
  }

  private scheduleHeartbeat(): void {
    this.timer.start(HEARTBEAT_INTERVAL_MS, () => this.sendHeartbeat());
  }

  private handleText(text: string): void {
    const event = socketEventSchema.safeParse(parseJson(text)).data;
    switch (event?.type) {
      case 'ready':
        this.isReady = true;
        this.scheduleHeartbeat();
        return this.listener.onReady();
      case 'pong':
        // Not reset at `ready`, so a server that accepts and then closes causes no tight loop.
        this.reconnectDelayMs = FIRST_RECONNECT_DELAY_MS;
        return this.scheduleHeartbeat();
      case 'message':
      case 'delivered':
        return this.listener.onEnvelope(event);
      case 'prekeys-low':
      case 'account-changed':
        return this.listener.onAccountChange();
      case 'error':
        if (typeof event.serverTime === 'number') {
          const { requester } = this.context.api;
          requester.recordServerTime(requester.ownHost, event.serverTime);
        }
        return this.scheduleReconnection();
    }
  }

  private scheduleReconnection(): void {
    const wasReady = this.isReady;
    this.close();
    // Between half and all of the delay, so that a restarted server's clients return spread out.
    const [randomByte = 0] = this.context.platform.crypto.generateRandomBytes(1);
    this.timer.start(this.reconnectDelayMs * (0.5 + randomByte / 512), () => this.openSocket());
    this.reconnectDelayMs = Math.min(2 * this.reconnectDelayMs, MAX_RECONNECT_DELAY_MS);
    if (wasReady) this.listener.onDisconnect();
  }
}
