import { getAlias } from '@waxwing/protocol';
import { afterEach, expect, it } from 'vitest';

import { createOneTimePrekeys, createRandomEnvelope } from '../../support/raw-account';
import { type ContractFixture, expectProblem } from '../deployment';

export function declareAccountTests(fixture: ContractFixture) {
  afterEach(() => fixture.home.setRegistrationPolicy('open'));

  it('describes the server', async () => {
    expect((await fixture.createKey().callRoute('GET /server-info')).body).toEqual({
      name: fixture.home.host,
      host: fixture.home.host,
      registrationPolicy: 'open',
      protocolVersions: [1],
      vapidPublicKey: expect.stringMatching(/^B[A-Za-z0-9+/]{86}=$/),
    });
  });

  it('registers a member on an open server', async () => {
    const account = fixture.createKey();
    expect((await account.register()).body).toEqual({
      address: account.address,
      role: 'member',
      suspended: false,
      signedPrekeyId: 1,
      oneTimePrekeyCount: 2,
      highestOneTimePrekeyId: 2,
    });
  });

  it('changes nothing when a key registers again', async () => {
    const account = await fixture.registerAccount();
    await fixture.home.setRegistrationPolicy('closed');
    const response = await account.register({ oneTimePrekeys: createOneTimePrekeys(3, 5) });
    expect(response).toMatchObject({ status: 200, body: { oneTimePrekeyCount: 2 } });
  });

  it('refuses a signed prekey that another key signed', async () => {
    const signedPrekey = fixture.createKey().createSignedPrekey(1);
    expectProblem(await fixture.createKey().register({ signedPrekey }), 422, 'invalid_request');
  });

  it.each([
    ['invite_only', undefined, 'invite_required'],
    ['invite_only', 'ZZZZ-ZZZZ-ZZZZ', 'invite_invalid'],
    ['open', 'ZZZZ-ZZZZ-ZZZZ', 'invite_invalid'],
    ['closed', undefined, 'registration_closed'],
  ] as const)('under policy %s answers code %s with %s', async (policy, inviteCode, code) => {
    await fixture.home.setRegistrationPolicy(policy);
    expectProblem(await fixture.createKey().register({ inviteCode }), 403, code);
  });

  it('accepts a single-use invite once, in any case and with spaces', async () => {
    await fixture.home.setRegistrationPolicy('invite_only');
    const inviteCode = await fixture.home.createInvite('member');
    await fixture.registerAccount(fixture.home, { inviteCode: ` ${inviteCode.toLowerCase()} ` });
    expectProblem(await fixture.createKey().register({ inviteCode }), 403, 'invite_exhausted');
  });

  it('accepts an admin invite on a closed server', async () => {
    await fixture.home.setRegistrationPolicy('closed');
    const inviteCode = await fixture.home.createInvite('admin');
    expect((await fixture.createKey().register({ inviteCode })).body).toMatchObject({
      role: 'admin',
      openReportCount: expect.any(Number),
    });
  });

  it('answers account_unknown to a deleted account', async () => {
    const account = await fixture.registerAccount();
    expect((await account.callRoute('DELETE /account')).status).toBe(204);
    expectProblem(await account.callRoute('GET /account'), 401, 'account_unknown');
  });

  it('resolves an alias to the address and identity key', async () => {
    const [caller, owner] = [await fixture.registerAccount(), await fixture.registerAccount()];
    const response = await caller.callRoute(`GET /resolve/${getAlias(owner.address)}`);
    expect(response.body).toEqual({ address: owner.address, identityKey: owner.identityKey });
  });

  it('answers not_found for an alias that no account has', async () => {
    const caller = await fixture.registerAccount();
    const alias = getAlias(fixture.createKey().address);
    expectProblem(await caller.callRoute(`GET /resolve/${alias}`), 404, 'not_found');
  });

  it('lets a suspended account read its state but not its mailbox', async () => {
    const account = await fixture.registerAccount();
    await fixture.home.suspendAccount(account.address);
    expect((await account.callRoute('GET /account')).body.suspended).toBe(true);
    expectProblem(await account.callRoute('GET /messages'), 403, 'account_suspended');
  });

  it('hides a suspended account from others', async () => {
    const [caller, owner] = [await fixture.registerAccount(), await fixture.registerAccount()];
    await fixture.home.suspendAccount(owner.address);
    const responses = [
      await caller.callRoute(`GET /keys/${owner.address}`),
      await caller.callRoute(`GET /resolve/${getAlias(owner.address)}`),
      await caller.sendEnvelopes(owner, [createRandomEnvelope()]),
    ];
    expect(responses.map(({ body }) => body.code)).toEqual(['not_found', 'not_found', 'not_found']);
  });
}
