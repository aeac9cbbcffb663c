import type { FakeSocket, SocketFrame } from './fake-socket';
import { Problem } from './problems';
import type { StandInServer } from './server';

const SIGNED_CONTENT = { method: 'GET', target: '/ws', body: '' };

/** A stand-in server's `/ws` endpoint. */
export class SocketHub {
  private readonly addressesBySocket = new Map<FakeSocket, string>();

  constructor(private readonly server: StandInServer) {}

  acceptSocket(socket: FakeSocket) {
    socket.emitOpen({
      receiveFrame: (frame) => {
        if (!this.addressesBySocket.has(socket)) {
          this.authenticateSocket(socket, frame);
        } else if (frame.type === 'ping') {
          socket.emitFrame({ type: 'pong' });
        }
      },
      handleClose: () => this.addressesBySocket.delete(socket),
    });
  }

  /** The authenticated sockets of `address`, or of every account. */
  listSockets(address?: string) {
    return [...this.addressesBySocket]
      .filter(([, owner]) => address === undefined || owner === address)
      .map(([socket]) => socket);
  }

  sendEvent(address: string, event: SocketFrame) {
    for (const socket of this.listSockets(address)) {
      socket.emitFrame(event);
    }
  }

  closeSockets(address?: string) {
    for (const socket of this.listSockets(address)) {
      this.addressesBySocket.delete(socket);
      if (!socket.isHalfOpen) {
        socket.emitClose();
      }
    }
  }

  private authenticateSocket(socket: FakeSocket, frame: SocketFrame) {
    try {
      if (frame.type !== 'authenticate') {
        throw new Problem('invalid_signature');
      }
      const address = this.server.authenticator.authenticate(frame, SIGNED_CONTENT, 'account');
      // An account has one live socket: a new one replaces the previous.
      this.closeSockets(address);
      this.addressesBySocket.set(socket, address);
      socket.emitFrame({ type: 'ready' });
    } catch (error) {
      if (!(error instanceof Problem)) {
        throw error;
      }
      socket.emitFrame({ type: 'error', code: error.code, ...error.fields });
      socket.emitClose();
    }
  }
}
