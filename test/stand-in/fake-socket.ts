import type { Socket, SocketHandlers } from '@waxwing/client';

export interface SocketFrame {
  type: string;
  [field: string]: unknown;
}

/** The server's end of a socket. */
export interface SocketPeer {
  receiveFrame(frame: SocketFrame): void;
  handleClose(): void;
}

/** A socket that a server or a test drives. The app's handlers run in a later microtask. */
export class FakeSocket implements Socket {
  /** What the app has sent. */
  readonly sentFrames: SocketFrame[] = [];
  /** What the app has received. */
  readonly receivedFrames: SocketFrame[] = [];
  /** While true, frames and closes are lost in both directions. */
  isHalfOpen = false;
  /** While true, the app's `close` raises no close event; `emitClose` raises it later. */
  defersCloseEvent = false;
  /** False before the handshake, and once either side has closed the socket. */
  isOpen = false;
  private peer?: SocketPeer;
  private isClosedByApp = false;
  private hasEmittedClose = false;

  constructor(
    readonly url: string,
    private readonly handlers: SocketHandlers,
  ) {}

  sendText(text: string) {
    const frame = JSON.parse(text);
    this.sentFrames.push(frame);
    if (this.isOpen && !this.isHalfOpen) {
      this.peer?.receiveFrame(frame);
    }
  }

  close() {
    this.isClosedByApp = true;
    this.isOpen = false;
    this.peer?.handleClose();
    if (!this.defersCloseEvent && !this.isHalfOpen) {
      this.emitClose();
    }
  }

  /** Completes the handshake. Without a `peer`, the test scripts every event. */
  emitOpen(peer?: SocketPeer) {
    if (!this.isClosedByApp && !this.hasEmittedClose) {
      this.peer = peer;
      this.isOpen = true;
      void Promise.resolve().then(() => this.handlers.onOpen());
    }
  }

  emitFrame(frame: SocketFrame) {
    if (this.emitText(JSON.stringify(frame))) {
      this.receivedFrames.push(frame);
    }
  }

  /** Delivers any text, malformed or not. Returns false if the text was lost. */
  emitText(text: string) {
    const isDelivered = this.isOpen && !this.isHalfOpen;
    if (isDelivered) {
      void Promise.resolve().then(() => this.handlers.onText(text));
    }
    return isDelivered;
  }

  /** Closes the socket and tells the app, once. */
  emitClose() {
    this.isOpen = false;
    this.peer?.handleClose();
    if (!this.hasEmittedClose) {
      this.hasEmittedClose = true;
      void Promise.resolve().then(() => this.handlers.onClose());
    }
  }
}
