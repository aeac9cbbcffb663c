import { expect, it } from 'vitest';

import { waitUntil } from '../../dev/node/wait-until';
import { setUpDeployment } from './support/deployment';
import { createTlsPhone } from './support/tls-phone';

const TEST_TIMEOUT_MS = 100_000;

// The second heartbeat is due after 50 seconds, which is past this timeout.
const deployment = setUpDeployment('nginx', {
  replacements: { 'proxy_read_timeout 90s': 'proxy_read_timeout 40s' },
});

it("keeps one socket open past a proxy's idle timeout", async () => {
  const { frameTypes } = await createTlsPhone('Alice', deployment);

  await waitUntil('three frames have arrived', () => frameTypes.length >= 3, TEST_TIMEOUT_MS);
  expect(frameTypes).toEqual(['ready', 'pong', 'pong']);
});
