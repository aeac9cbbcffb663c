import { URL } from 'node:url';

import type { Clock, HttpRequest } from '@waxwing/client';

import { NetworkConnection } from './connection';
import { type ServerOptions, StandInServer } from './server';

/** Joins stand-in servers and phones. It uses only microtasks and `clock`. */
export class InMemoryNetwork {
  private readonly servers = new Map<string, StandInServer>();

  constructor(private readonly clock: Clock) {}

  /** By default the server has open registration and federates openly. */
  addServer(host: string, options?: ServerOptions) {
    const findServer = (peerHost: string) => this.findReachableServer(peerHost);
    const server = new StandInServer(host, this.clock, findServer, options);
    this.servers.set(host, server);
    return server;
  }

  createConnection() {
    return new NetworkConnection(this);
  }

  findReachableServer(host: string): StandInServer | undefined {
    const server = this.servers.get(host);
    return server?.isRunning ? server : undefined;
  }

  async deliverRequest(request: HttpRequest) {
    const { host } = new URL(request.url);
    const delayMs = this.findReachableServer(host)?.faults.delayMs;
    if (delayMs) {
      await new Promise<void>((resolve) => this.clock.setTimer(resolve, delayMs));
    }
    const server = this.findReachableServer(host);
    if (!server) {
      throw new Error(`No server is running at ${host}.`);
    }
    return server.handleRequest(request);
  }
}
