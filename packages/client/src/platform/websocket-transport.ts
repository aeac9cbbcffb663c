import type { SocketTransport } from './interfaces';

/** The part of the standard WebSocket API that the transport uses. */
interface StandardWebSocket {
  addEventListener(type: 'open' | 'close' | 'error', listener: () => void): void;
  addEventListener(type: 'message', listener: (event: { data?: unknown }) => void): void;
  send(text: string): void;
  close(): void;
}

export function createWebSocketTransport(
  WebSocketClass: new (url: string) => StandardWebSocket,
): SocketTransport {
  return {
    openSocket(url, handlers) {
      const socket = new WebSocketClass(url);
      socket.addEventListener('open', () => handlers.onOpen());
      socket.addEventListener('message', ({ data }) => {
        if (typeof data === 'string') handlers.onText(data);
      });
      socket.addEventListener('close', () => handlers.onClose());
      socket.addEventListener('error', () => handlers.onClose());
      return { sendText: (text) => socket.send(text), close: () => socket.close() };
    },
  };
}
