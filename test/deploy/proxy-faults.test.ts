import { describe, expect, it } from 'vitest';

import { waitUntil } from '../../dev/node/wait-until';
import { runCheck, setUpDeployment } from './support/deployment';
import { createTlsPhone } from './support/tls-phone';

describe('a proxy that does not forward the WebSocket upgrade', () => {
  const deployment = setUpDeployment('nginx', {
    replacements: { 'proxy_set_header Upgrade $http_upgrade;': '' },
  });

  it('still delivers, by polling', async () => {
    const alice = await createTlsPhone('Alice', deployment);
    const bob = await createTlsPhone('Bob', deployment);
    await waitUntil('Bob has polled once', () => bob.client.connectionState === 'connected');
    await alice.sendText(bob, 'Hello');

    await bob.waitForMessage(alice, 'Hello');
    expect(bob.frameTypes).toEqual([]);
  });

  it('fails `check`, which says what to change', async () => {
    const { exitCode, stdout } = await runCheck(deployment);

    expect(exitCode).toBe(1);
    expect(stdout).toContain('ok      public URL');
    expect(stdout).toMatch(/FAILED {2}WebSocket: .* forward the Upgrade/);
  });
});
