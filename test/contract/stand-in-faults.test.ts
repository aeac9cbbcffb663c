/** The switches that only the stand-in server has. */
import { getAlias } from '@waxwing/protocol';
import { beforeEach, expect, it, vi } from 'vitest';

import { InMemoryNetwork, Problem, type StandInServer } from '../stand-in';
import { FakeClock, SECOND } from '../support/fake-clock';
import { createRandomEnvelope, RawAccount } from '../support/raw-account';
import { expectProblem } from './deployment';

let clock: FakeClock;
let server: StandInServer;
let account: RawAccount;

beforeEach(async () => {
  clock = new FakeClock();
  const network = new InMemoryNetwork(clock);
  const connection = network.createConnection();
  server = network.addServer('chat.example.org');
  account = new RawAccount({ http: connection, sockets: connection, clock }, server.host);
  await account.register();
});

it('answers only once the delay has passed on the fake clock', async () => {
  server.faults.delayMs = 2 * SECOND;
  const handleResponse = vi.fn();
  void account.callRoute('GET /account').then(handleResponse);

  await clock.advance(2 * SECOND - 1);
  expect(handleResponse).not.toHaveBeenCalled();
  await clock.advance(1);
  expect(handleResponse).toHaveBeenCalledOnce();
});

it('refuses with the chosen error and stores nothing', async () => {
  server.faults.refusal = new Problem('unavailable');

  expectProblem(await account.sendEnvelopes(account, [createRandomEnvelope()]), 503, 'unavailable');
  expect(server.getMailbox(account.address)).toEqual([]);
});

it('substitutes the identity key in bundles and alias lookups', async () => {
  const identityKey = btoa('k'.repeat(32));
  server.faults.substitutedIdentityKey = identityKey;

  const responses = [
    await account.callRoute(`GET /keys/${account.address}`),
    await account.callRoute(`GET /resolve/${getAlias(account.address)}`),
  ];

  expect(responses).toMatchObject([{ body: { identityKey } }, { body: { identityKey } }]);
});

it('hands out a one-time prekey again after a restore', async () => {
  const snapshot = server.takeSnapshot();
  const first = await account.callRoute(`GET /keys/${account.address}`);

  server.restoreSnapshot(snapshot);

  expect((await account.callRoute(`GET /keys/${account.address}`)).body).toEqual(first.body);
});
