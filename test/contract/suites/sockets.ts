import { expect, it, onTestFinished } from 'vitest';

import { waitUntil } from '../../../dev/node/wait-until';
import { createRandomEnvelope, type RawAccount } from '../../support/raw-account';
import type { ContractFixture } from '../deployment';

type RawSocket = ReturnType<RawAccount['openSocket']>;

function waitForFrame(socket: RawSocket, type: string) {
  return waitUntil(`a ${type} frame arrives`, () =>
    socket.frames.find((frame) => frame.type === type),
  );
}

function waitForClose(socket: RawSocket) {
  return waitUntil('the socket closes', () => socket.isClosed);
}

async function openReadySocket(account: RawAccount) {
  const socket = account.openSocket();
  onTestFinished(socket.close);
  await waitForFrame(socket, 'ready');
  return socket;
}

export function declareSocketTests(fixture: ContractFixture) {
  it('answers a ping with a pong', async () => {
    const socket = await openReadySocket(await fixture.registerAccount());
    socket.sendFrame({ type: 'ping' });
    await waitForFrame(socket, 'pong');
    expect(socket.frames).toEqual([{ type: 'ready' }, { type: 'pong' }]);
  });

  it.each([
    ['message', 'message'],
    ['control', 'message'],
    ['receipt', 'delivered'],
  ] as const)('announces a %s envelope as %s and keeps it stored', async (kind, type) => {
    const [sender, recipient] = [await fixture.registerAccount(), await fixture.registerAccount()];
    const socket = await openReadySocket(recipient);
    await sender.sendEnvelopes(recipient, [createRandomEnvelope(kind)]);
    const [stored] = (await recipient.callRoute('GET /messages')).body.envelopes;
    expect(await waitForFrame(socket, type)).toEqual({ type, ...stored });
  });

  it('announces that one-time prekeys are low', async () => {
    const account = await fixture.registerAccount();
    const socket = await openReadySocket(account);
    await account.callRoute(`GET /keys/${account.address}`);
    expect(await waitForFrame(socket, 'prekeys-low')).toEqual({ type: 'prekeys-low' });
  });

  it('announces a suspension and closes', async () => {
    const account = await fixture.registerAccount();
    const socket = await openReadySocket(account);
    await fixture.home.suspendAccount(account.address);
    await waitForClose(socket);
    expect(socket.frames).toContainEqual({ type: 'account-changed' });
  });

  it('closes an account’s previous socket when another opens', async () => {
    const account = await fixture.registerAccount();
    const previous = await openReadySocket(account);
    const current = await openReadySocket(account);
    await waitForClose(previous);
    expect(current.isClosed).toBe(false);
  });

  it('refuses an unregistered key and closes', async () => {
    const socket = fixture.createKey().openSocket();
    await waitForClose(socket);
    expect(socket.frames).toEqual([{ type: 'error', code: 'account_unknown' }]);
  });

  it('reports its time to a skewed clock and closes', async () => {
    const socket = (await fixture.registerAccount()).openSocket({ clockOffsetSeconds: 1200 });
    await waitForClose(socket);
    expect(socket.frames).toEqual([
      { type: 'error', code: 'clock_skew', serverTime: expect.any(Number) },
    ]);
  });
}
