import { createECDH, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

import { decrypt } from 'http_ece';

interface PushRequest {
  url: string;
  headers: IncomingHttpHeaders;
  body: Buffer;
}

/** A local Web Push endpoint that records each request, and holds the keys to decrypt it. */
export async function startPushEndpoint() {
  const privateKey = createECDH('prime256v1');
  const authSecret = randomBytes(16);
  const requests: PushRequest[] = [];
  const server = createServer(async (request, response) => {
    requests.push({ url: request.url!, headers: request.headers, body: await buffer(request) });
    response.writeHead(201).end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;

  return {
    requests,
    subscription: {
      endpoint: `http://localhost:${port}/wake`,
      p256dh: privateKey.generateKeys('base64'),
      auth: authSecret.toString('base64'),
    },
    decryptPayload: ({ body }: PushRequest): string =>
      decrypt(body, { version: 'aes128gcm', privateKey, authSecret }).toString(),
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
}
