import { expect, it, onTestFinished } from 'vitest';

import { realTransports } from '../../dev/node/real-transports';
import { waitUntil } from '../../dev/node/wait-until';
import { startTemporaryServer } from '../../dev/servers/temporary-server';
import { RawAccount } from '../support/raw-account';
import { createPhone } from './real-servers';

const INITIAL_PREKEY_COUNT = 100;

it('uploads more one-time prekeys when few remain, and decrypts with the new ones', async () => {
  const server = await startTemporaryServer({
    workerCount: 2,
    settings: { WAXWING_ONE_TIME_PREKEYS_PER_HOUR: '1000' },
  });
  onTestFinished(() => server.dispose());
  const [alice, bob] = [await createPhone('Alice', server), await createPhone('Bob', server)];
  const otherAccount = new RawAccount(realTransports, server.host);
  await otherAccount.register();

  const claimedIds: number[] = [];
  await waitUntil('the server hands out a prekey of the second upload', async () => {
    const { oneTimePrekey } = (await otherAccount.callRoute(`GET /keys/${bob.address}`)).body;
    if (oneTimePrekey) claimedIds.push(oneTimePrekey.id);
    return claimedIds.length > INITIAL_PREKEY_COUNT;
  });
  await alice.sendText(bob, 'Hello');

  expect(claimedIds).toEqual(claimedIds.map((_, index) => index + 1));
  expect(await bob.waitForMessage(alice, 'Hello')).toMatchObject({ type: 'text' });
});
