import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import { createServer as createTlsServer } from 'node:https';
import type { AddressInfo } from 'node:net';
import { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { setInterval } from 'node:timers/promises';
import { gzipSync } from 'node:zlib';

import { AccountManager, createAxiosTransport, type HttpTransport } from '@waxwing/client';
import { expect, onTestFinished, test } from 'vitest';

import { createTestEnvironment } from '../support/vitest';
import { NO_STORED_ACCOUNTS, readStoredAccounts } from './support/inspection';

const MEBIBYTE = 1024 * 1024;

/** Returns the server's host. The server closes when the test ends. */
async function listenOnLoopback(server: Server) {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    server.closeAllConnections();
    server.close();
  });
  return `127.0.0.1:${(server.address() as AddressInfo).port}`;
}

async function requestFrom(listener: RequestListener, transport = createAxiosTransport()) {
  const url = `http://${await listenOnLoopback(createServer(listener))}/`;
  return transport.sendRequest({ method: 'GET', url, headers: {}, body: '' });
}

/** A new key and its self-signed certificate, in one PEM text. */
function createSelfSignedPem() {
  const command =
    'req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -subj /CN=localhost -keyout -';
  return execFileSync('openssl', command.split(' '), { stdio: 'pipe' });
}

async function expectNoAccount(host: string, http: HttpTransport, code: string) {
  const phone = await createTestEnvironment().createEmptyPhone();
  const manager = new AccountManager({ ...phone.platform, http });

  await expect(manager.createAccount({ host, displayName: 'Alice' })).rejects.toMatchObject({
    code,
  });
  expect(readStoredAccounts(phone)).toEqual(NO_STORED_ACCOUNTS);
}

test('the body is sent byte for byte', async () => {
  const server = createServer(async (request, response) => {
    response.end(await text(request));
  });
  const url = `http://${await listenOnLoopback(server)}/`;
  const body = ' {"text" : "é🙂"} ';
  const headers = { 'Content-Type': 'application/json' };

  const response = await createAxiosTransport().sendRequest({ method: 'POST', url, headers, body });
  expect(response).toEqual({ status: 200, retryAfter: null, body });
});

test('an error status resolves with its body and its Retry-After', async () => {
  const result = await requestFrom((_request, response) =>
    response.writeHead(503, { 'Retry-After': '7' }).end('busy'),
  );

  expect(result).toEqual({ status: 503, retryAfter: '7', body: 'busy' });
});

test('a redirect is not followed', async () => {
  const paths: unknown[] = [];
  const { status } = await requestFrom((request, response) => {
    paths.push(request.url);
    response.writeHead(307, { Location: '/elsewhere' }).end();
  });

  expect({ status, paths }).toEqual({ status: 307, paths: ['/'] });
});

test('a response as large as a full mailbox page is read', async () => {
  const { body } = await requestFrom((_request, response) =>
    response.end(Buffer.alloc(5 * MEBIBYTE, 'a')),
  );

  expect(body).toHaveLength(5 * MEBIBYTE);
});

function* generateEndlessBody() {
  for (;;) yield Buffer.alloc(MEBIBYTE);
}

test.each<[string, RequestListener]>([
  ['is too large', (_request, response) => response.end(Buffer.alloc(7 * MEBIBYTE))],
  ['never ends', (_request, response) => Readable.from(generateEndlessBody()).pipe(response)],
  [
    'is too large once decompressed',
    (_request, response) =>
      response
        .writeHead(200, { 'Content-Encoding': 'gzip' })
        .end(gzipSync(Buffer.alloc(32 * MEBIBYTE))),
  ],
  ['is not HTTP', (request) => request.socket.end('SSH-2.0\r\n')],
  [
    'is cut short',
    (request) => request.socket.end('HTTP/1.1 200 OK\r\nContent-Length: 99\r\n\r\n{}'),
  ],
])('a response that %s is rejected', async (_name, listener) => {
  await expect(requestFrom(listener)).rejects.toThrow();
});

test.each<[string, RequestListener]>([
  ['never starts', () => undefined],
  ['stalls', (_request, response) => response.write('{')],
])('a response that %s reaches the idle timeout', async (_name, listener) => {
  const transport = createAxiosTransport({ idleTimeoutMs: 100 });

  await expect(requestFrom(listener, transport)).rejects.toThrow('canceled');
});

test('a response that sends a byte at a time reaches the total timeout', async () => {
  const transport = createAxiosTransport({ totalTimeoutMs: 200 });
  const sendSlowly: RequestListener = (_request, response) =>
    Readable.from(setInterval(10, ' ', { ref: false })).pipe(response);

  await expect(requestFrom(sendSlowly, transport)).rejects.toThrow('canceled');
});

test('an untrusted certificate is named as the cause, and no account is stored', async () => {
  const pem = createSelfSignedPem();
  const host = await listenOnLoopback(createTlsServer({ key: pem, cert: pem }));
  const transport = createAxiosTransport();
  // The client uses plain HTTP for a loopback host.
  const http: HttpTransport = {
    sendRequest: (request) =>
      transport.sendRequest({ ...request, url: request.url.replace('http:', 'https:') }),
  };

  await expectNoAccount(host, http, 'untrusted_certificate');
});

test('a website that is no Waxwing server is named as the cause, and no account is stored', async () => {
  const server = createServer((_request, response) => response.end('<!doctype html>'));

  await expectNoAccount(await listenOnLoopback(server), createAxiosTransport(), 'invalid_response');
});
