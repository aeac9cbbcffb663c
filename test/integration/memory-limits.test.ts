import { once } from 'node:events';
import { readFileSync, writeFileSync } from 'node:fs';
import { connect, type Socket } from 'node:net';

import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { WebSocket } from 'ws';

import { realTransports } from '../../dev/node/real-transports';
import { waitUntil } from '../../dev/node/wait-until';
import { startTemporaryServer, type TemporaryServer } from '../../dev/servers/temporary-server';
import { createRandomEnvelope, RawAccount } from '../support/raw-account';

const MEBIBYTE = 1024 * 1024;
const STREAM_MEBIBYTES = 256;
const MAX_GROWTH_MEBIBYTES = 100;
const FILLER = 'x'.repeat(MEBIBYTE);
/** As JSON, just under the limit of a body. */
const MANY_EMPTY_OBJECTS = Array<object>(340_000).fill({});

// Only Linux reports, and can reset, the peak resident memory of a running process.
describe.runIf(process.platform === 'linux')('a server process', () => {
  let server: TemporaryServer;
  let account: RawAccount;

  beforeAll(async () => {
    server = await startTemporaryServer();
    account = new RawAccount(realTransports, server.host);
    await account.register();
  });
  afterAll(() => server.dispose());

  function readPeakMebibytes() {
    const status = readFileSync(`/proc/${server.processId}/status`, 'utf8');
    return Number(/VmHWM:\s*(\d+)/.exec(status)![1]) / 1024;
  }

  async function expectBoundedMemory(action: () => Promise<void>) {
    writeFileSync(`/proc/${server.processId}/clear_refs`, '5');
    const initialMebibytes = readPeakMebibytes();
    await action();
    expect((await account.callRoute('GET /account')).status).toBe(200);
    expect(readPeakMebibytes() - initialMebibytes).toBeLessThan(MAX_GROWTH_MEBIBYTES);
  }

  function openConnection(head: string) {
    const socket = connect(server.options.port, '127.0.0.1');
    const connection = { socket, response: '' };
    socket.on('data', (data) => (connection.response += data));
    socket.on('error', () => undefined);
    socket.write(head);
    onTestFinished(() => void socket.destroy());
    return connection;
  }

  function writeText(socket: Socket, text: string) {
    return new Promise((resolve) => socket.write(text, resolve));
  }

  const postHead = 'POST /messages HTTP/1.1\r\nHost: localhost\r\n';

  test.each([
    ['a request line', 'GET /', FILLER],
    ['a header', `${postHead}X: `, FILLER],
    ['a list of headers', postHead, 'X: x\r\n'.repeat(MEBIBYTE / 6)],
    ['a declared body', `${postHead}Content-Length: ${2 ** 30}\r\n\r\n`, FILLER],
    ['a chunked body', `${postHead}Transfer-Encoding: chunked\r\n\r\n`, `100000\r\n${FILLER}\r\n`],
  ])('refuses %s of 256 MiB without buffering it', (_, head, chunk) =>
    expectBoundedMemory(async () => {
      const connection = openConnection(head);
      const { socket } = connection;
      for (let index = 0; index < STREAM_MEBIBYTES && socket.writable; index++) {
        await writeText(socket, chunk);
      }
      await waitUntil('the request is refused', () =>
        socket.destroyed ? true : /^HTTP\/1.1 4/.test(connection.response),
      );
    }),
  );

  test('refuses most of 256 unfinished bodies of 1 MiB', () =>
    expectBoundedMemory(async () => {
      const head = `${postHead}Content-Length: ${MEBIBYTE}\r\n\r\n`;
      const connections: ReturnType<typeof openConnection>[] = [];
      for (let index = 0; index < STREAM_MEBIBYTES; index++) {
        const connection = openConnection(head);
        connections.push(connection);
        await writeText(connection.socket, FILLER.slice(1));
      }
      await waitUntil(
        'three quarters of the bodies are refused',
        () => connections.filter(({ response }) => response.includes(' 503 ')).length >= 190,
      );
    }));

  test('closes a socket that starts a frame of 128 MiB', () =>
    expectBoundedMemory(async () => {
      const socket = new WebSocket(`ws://${server.host}/ws`);
      socket.on('error', () => undefined);
      await once(socket, 'open');
      socket.send(new Uint8Array(128 * MEBIBYTE));
      await waitUntil('the socket is closed', () => socket.readyState >= WebSocket.CLOSING);
      socket.terminate();
    }));

  test.each([
    ['a ciphertext', 'POST /messages', { envelopes: [createRandomEnvelope('message', 700_000)] }],
    ['a list of envelopes', 'POST /messages', { envelopes: MANY_EMPTY_OBJECTS }],
    ['a list of acknowledgements', 'POST /messages/ack', { serverMsgIds: MANY_EMPTY_OBJECTS }],
    ['a list of prekeys', 'POST /prekeys', { oneTimePrekeys: MANY_EMPTY_OBJECTS }],
    ['a list of first prekeys', 'POST /register', { oneTimePrekeys: MANY_EMPTY_OBJECTS }],
    ['a note', 'POST /reports', { reason: 'spam', note: FILLER.slice(1000) }],
  ])('refuses %s that fills a whole body', (_, route, fields) =>
    expectBoundedMemory(async () => {
      const body = { recipient: account.address, reportedAddress: account.address, ...fields };
      expect((await account.callRoute(route, { body })).status).toBeOneOf([413, 422]);
    }),
  );
});
