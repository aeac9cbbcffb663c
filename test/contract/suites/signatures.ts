import { expect, it } from 'vitest';

import { type ContractFixture, expectProblem } from '../deployment';

export function declareSignatureTests(fixture: ContractFixture) {
  it('refuses a request without signature headers', async () => {
    const account = await fixture.registerAccount();
    const request = { ...account.buildRequest('GET /account'), headers: {} };
    expectProblem(await account.sendRequest(request), 401, 'invalid_signature');
  });

  it('refuses a body that differs from the signed one', async () => {
    const account = await fixture.registerAccount();
    const request = account.buildRequest('POST /messages/ack', { body: { serverMsgIds: [] } });
    const response = await account.sendRequest({ ...request, body: '{"serverMsgIds":["1"]}' });
    expectProblem(response, 401, 'invalid_signature');
  });

  it('refuses a request that was signed for another server', async () => {
    const account = await fixture.registerAccount();
    const { url } = account.buildRequest('GET /account');
    const request = account.buildRequest('GET /account', { host: fixture.remote.host });
    expectProblem(await account.sendRequest({ ...request, url }), 401, 'invalid_signature');
  });

  it('refuses a valid signature by a key that is not the address’s', async () => {
    const account = await fixture.registerAccount();
    const otherKey = fixture.createKey();
    Object.assign(otherKey.identity, { address: account.address });
    expectProblem(await otherKey.callRoute('GET /account'), 401, 'invalid_signature');
  });

  it('refuses a replayed request', async () => {
    const account = await fixture.registerAccount();
    const request = account.buildRequest('GET /account');
    expect((await account.sendRequest(request)).status).toBe(200);
    expectProblem(await account.sendRequest(request), 401, 'nonce_reused');
  });

  it.each([-1200, 1200])('reports its time to a clock that is off by %i s', async (offset) => {
    const account = await fixture.registerAccount();
    const response = await account.callRoute('GET /account', { clockOffsetSeconds: offset });
    expectProblem(response, 401, 'clock_skew', { serverTime: expect.any(Number) });
  });

  it('refuses a key that is not registered', async () => {
    expectProblem(await fixture.createKey().callRoute('GET /account'), 401, 'account_unknown');
  });

  it('answers not_found for an unknown route', async () => {
    expectProblem(await fixture.createKey().callRoute('GET /unknown'), 404, 'not_found');
  });
}
