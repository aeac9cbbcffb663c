import { createAxiosTransport, createWebSocketTransport, systemClock } from '@waxwing/client';
import { WebSocket } from 'ws';

/** The transports and the clock that the app ships, for talking to real servers. */
export const realTransports = {
  http: createAxiosTransport(),
  sockets: createWebSocketTransport(WebSocket),
  clock: systemClock,
};
