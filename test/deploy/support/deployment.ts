import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { execa } from 'execa';
import getPort from 'get-port';
import { afterAll, beforeAll } from 'vitest';

import { SERVER_COMMAND } from '../../../dev/servers/server-process';
import { startTemporaryServer, type TemporaryServer } from '../../../dev/servers/temporary-server';
import { PROXY_FACTORIES, type Replacements } from './proxies';

interface DeploymentOptions {
  readonly settings?: Record<string, string>;
  readonly replacements?: Replacements;
}

export interface Deployment {
  /** The proxy's host, which is the one in addresses. */
  host: string;
  server: TemporaryServer;
  readProxyLogs(): string;
}

/** Runs a server with production settings behind a proxy, for the tests of the current suite. */
export function setUpDeployment(
  proxyName: keyof typeof PROXY_FACTORIES,
  { settings, replacements }: DeploymentOptions = {},
) {
  const deployment = {} as Deployment;
  const cleanUps: (() => Promise<void> | void)[] = [];

  beforeAll(async () => {
    const directory = mkdtempSync(join(tmpdir(), 'waxwing-proxy-'));
    cleanUps.unshift(() => rmSync(directory, { recursive: true }));
    const port = await getPort();
    const host = `localhost:${port}`;
    const server = await startTemporaryServer({
      settings: {
        WAXWING_HOST: host,
        WAXWING_ALLOW_INSECURE_LOOPBACK: 'false',
        WAXWING_ALLOWED_PRIVATE_NETWORKS: '127.0.0.1',
        WAXWING_RATE_LIMITS_ENABLED: 'true',
        WAXWING_TRUSTED_PROXIES: '127.0.0.1',
        SSL_CERT_FILE: process.env.NODE_EXTRA_CA_CERTS!,
        ...settings,
      },
    });
    cleanUps.unshift(() => server.dispose());
    const upstreamPort = server.options.port;
    const proxy = PROXY_FACTORIES[proxyName]({ directory, port, upstreamPort, replacements });
    cleanUps.unshift(() => proxy.stop());
    await proxy.start();
    const startupLogLength = proxy.log.length;

    function readProxyLogs() {
      const fileLogs = readdirSync(directory)
        .filter((name) => name.endsWith('.log'))
        .map((name) => readFileSync(join(directory, name), 'utf8'));
      return [proxy.log.slice(startupLogLength), ...fileLogs].join('');
    }
    Object.assign(deployment, { host, server, readProxyLogs });
  });

  afterAll(async () => {
    for (const cleanUp of cleanUps) await cleanUp();
  });
  return deployment;
}

/** Runs `waxwing-server check`, and resolves even if it fails. */
export function runCheck({ server }: Deployment, environment: Record<string, string> = {}) {
  const env = { ...server.environment, ...environment };
  return execa(SERVER_COMMAND, ['check'], { env, reject: false });
}
