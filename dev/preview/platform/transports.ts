import {
  ClientError,
  createAxiosTransport,
  createWebSocketTransport,
  type ClientPlatform,
} from '@waxwing/client';

import type { StandInPlatform } from '../../stand-ins';

/**
 * The real transports, which fail while the network is disconnected, as they do on a phone. A
 * browser hides the cause of a failed request, so `trustsCertificates` simulates a TLS failure.
 */
export function createTransports(
  getNetwork: () => StandInPlatform['network'],
  trustsCertificates: () => boolean,
): Pick<ClientPlatform, 'http' | 'sockets'> {
  const http = createAxiosTransport();
  const sockets = createWebSocketTransport(WebSocket);
  return {
    http: {
      async sendRequest(request) {
        if (!getNetwork().isConnected) throw new Error('The network is disconnected.');
        if (!trustsCertificates()) throw new ClientError('untrusted_certificate');
        return http.sendRequest(request);
      },
    },
    sockets: {
      openSocket(url, handlers) {
        if (!getNetwork().isConnected) {
          const timer = setTimeout(() => handlers.onClose());
          return { sendText: () => {}, close: () => clearTimeout(timer) };
        }
        const socket = sockets.openSocket(url, {
          onOpen: () => handlers.onOpen(),
          onText: (text) => handlers.onText(text),
          onClose: () => {
            unsubscribe();
            handlers.onClose();
          },
        });
        const unsubscribe = getNetwork().onChange((isConnected) => {
          if (!isConnected) socket.close();
        });
        return socket;
      },
    },
  };
}
