import { once } from 'node:events';
import { get } from 'node:https';

import { describe, expect, it } from 'vitest';

import { type Deployment, setUpDeployment } from './support/deployment';

const REQUEST_LIMIT = 10;

async function requestStatus({ host }: Deployment, localAddress: string, forwardedFor: string) {
  const options = { localAddress, family: 4, headers: { 'X-Forwarded-For': forwardedFor } };
  const [response] = await once(get(`https://${host}/health`, options), 'response');
  response.resume();
  return response.statusCode;
}

describe.each(['Caddy', 'nginx'] as const)('behind %s', (proxyName) => {
  const deployment = setUpDeployment(proxyName, {
    settings: { WAXWING_REQUESTS_PER_MINUTE_PER_IP: `${REQUEST_LIMIT}` },
  });

  it('limits each client by its own IP address, whatever it puts in X-Forwarded-For', async () => {
    const statuses = await Promise.all(
      Array.from({ length: 2 * REQUEST_LIMIT }, (_, index) =>
        requestStatus(deployment, '127.0.0.2', `192.0.2.${index}`),
      ),
    );

    expect(statuses).toContain(429);
    expect(await requestStatus(deployment, '127.0.0.3', '127.0.0.2')).toBe(200);
  });
});
