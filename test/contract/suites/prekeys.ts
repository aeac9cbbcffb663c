import { expect, it } from 'vitest';

import { createOneTimePrekeys, type RawAccount } from '../../support/raw-account';
import { type ContractFixture, expectProblem } from '../deployment';

async function fetchOwnBundle(account: RawAccount) {
  return (await account.callRoute(`GET /keys/${account.address}`)).body;
}

function uploadPrekeys(account: RawAccount, body: unknown) {
  return account.callRoute('POST /prekeys', { body });
}

export function declarePrekeyTests(fixture: ContractFixture) {
  it('hands out each one-time prekey once, oldest first, and then none', async () => {
    const oneTimePrekeys = createOneTimePrekeys(1, 2);
    const account = await fixture.registerAccount(fixture.home, { oneTimePrekeys });
    for (const expected of [...oneTimePrekeys, null]) {
      expect((await fetchOwnBundle(account)).oneTimePrekey).toEqual(expected);
    }
  });

  it('hands out 20 one-time prekeys in an hour', async () => {
    const oneTimePrekeys = createOneTimePrekeys(1, 30);
    const account = await fixture.registerAccount(fixture.home, { oneTimePrekeys });
    const bundles = await Promise.all(oneTimePrekeys.map(() => fetchOwnBundle(account)));
    expect(bundles.filter((bundle) => bundle.oneTimePrekey)).toHaveLength(20);
  });

  it('publishes a new signed prekey with the identity key', async () => {
    const account = await fixture.registerAccount();
    const signedPrekey = account.createSignedPrekey(2);
    expect((await uploadPrekeys(account, { signedPrekey })).status).toBe(204);
    expect(await fetchOwnBundle(account)).toMatchObject({
      identityKey: account.identityKey,
      signedPrekey,
    });
  });

  it('ignores one-time ids at or below the highest seen', async () => {
    const account = await fixture.registerAccount();
    await fetchOwnBundle(account);
    await uploadPrekeys(account, { oneTimePrekeys: createOneTimePrekeys(1, 3) });
    expect((await account.callRoute('GET /account')).body).toMatchObject({
      oneTimePrekeyCount: 2,
      highestOneTimePrekeyId: 3,
    });
  });

  it('deletes the stored one-time prekeys when asked to replace them', async () => {
    const account = await fixture.registerAccount();
    const oneTimePrekeys = createOneTimePrekeys(3, 1);
    await uploadPrekeys(account, { oneTimePrekeys, replaceOneTimePrekeys: true });
    expect((await fetchOwnBundle(account)).oneTimePrekey).toEqual(oneTimePrekeys[0]);
  });

  it('stores at most 500 one-time prekeys', async () => {
    const account = await fixture.registerAccount();
    const response = await uploadPrekeys(account, { oneTimePrekeys: createOneTimePrekeys(3, 499) });
    expectProblem(response, 422, 'invalid_request');
  });
}
