import { describe, expect, it, onTestFinished } from 'vitest';

import { waitUntil } from '../../dev/node/wait-until';
import { runCheck, setUpDeployment } from './support/deployment';
import { holdConversation } from './support/tls-phone';

const MAX_BODY_BYTES = 1024 * 1024;

const deployments = { Caddy: setUpDeployment('Caddy'), nginx: setUpDeployment('nginx') };

it('delivers in both directions between two servers that verify each other over TLS', async () => {
  const { alice, bob } = await holdConversation(deployments.Caddy, deployments.nginx);

  expect(await alice.listBodies(bob)).toEqual(['Hello', 'Hello back']);
  expect(await bob.listBodies(alice)).toEqual(['Hello', 'Hello back']);
});

it('has `check` name a certificate from an unknown authority', async () => {
  const result = await runCheck(deployments.Caddy, { SSL_CERT_FILE: '', SSL_CERT_DIR: '' });

  expect(result.exitCode).toBe(1);
  expect(result.stdout).toMatch(/FAILED {2}public URL: The certificate of .* is not trusted/);
});

describe.each(Object.entries(deployments))('behind %s', (_name, deployment) => {
  it('delivers messages and receipts over the WebSocket', async () => {
    const { alice } = await holdConversation(deployment, deployment);

    await waitUntil('the reply is announced', () => alice.frameTypes.includes('message'));
    expect(alice.frameTypes).toContain('delivered');
  });

  it('passes `check`', async () => {
    expect(await runCheck(deployment)).toMatchObject({ exitCode: 0 });
  });

  it("answers a body that is too large with the server's own error", async () => {
    const body = 'x'.repeat(MAX_BODY_BYTES + 1);
    const response = await fetch(`https://${deployment.host}/messages`, { method: 'POST', body });

    expect(await response.json()).toMatchObject({ code: 'payload_too_large' });
  });

  it('logs no address or IP address, also while the server is down', async () => {
    const { alice, bob } = await holdConversation(deployment, deployment);
    await deployment.server.stop();
    onTestFinished(() => deployment.server.start());
    const response = await fetch(`https://${deployment.host}/keys/${bob.address}`, {
      headers: { 'Waxwing-Address': alice.address },
    });

    expect(response.status).toBe(502);
    const logs = deployment.readProxyLogs() + deployment.server.log;
    for (const value of [alice.address, bob.address, '127.0.0.1']) {
      expect(logs).not.toContain(value);
    }
  });
});
