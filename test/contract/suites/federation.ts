import { afterEach, beforeEach, expect, it } from 'vitest';

import { createRandomEnvelope, type RawAccount } from '../../support/raw-account';
import { type ContractFixture, expectProblem } from '../deployment';

export function declareFederationTests(fixture: ContractFixture) {
  let recipient: RawAccount;
  let remoteSender: RawAccount;

  beforeEach(async () => {
    recipient = await fixture.registerAccount();
    remoteSender = await fixture.registerAccount(fixture.remote);
  });

  afterEach(async () => {
    await fixture.home.setFederationRules({ mode: 'open', domains: [] });
    await fixture.remote.setFederationRules({ mode: 'open', domains: [] });
  });

  function sendEnvelope(sender: RawAccount) {
    return sender.sendEnvelopes(recipient, [createRandomEnvelope()]);
  }

  it('stores an envelope from an account that its home server confirms', async () => {
    await sendEnvelope(remoteSender);
    const { envelopes } = (await recipient.callRoute('GET /messages')).body;
    expect(envelopes).toMatchObject([{ sender: remoteSender.address }]);
  });

  it('gives a remote account a key bundle', async () => {
    const route = `GET /keys/${recipient.address}`;
    const response = await remoteSender.callRoute(route, { host: recipient.host });
    expect(response.body.identityKey).toBe(recipient.identityKey);
  });

  it('gives a remote account no mailbox', async () => {
    const response = await remoteSender.callRoute('GET /messages', { host: recipient.host });
    expectProblem(response, 401, 'account_unknown');
  });

  it('refuses a key that claims a host where it is not registered', async () => {
    expectProblem(await sendEnvelope(fixture.createKey(fixture.remote)), 403, 'sender_unverified');
  });

  it('refuses a sender whom the home server has suspended', async () => {
    await fixture.remote.suspendAccount(remoteSender.address);
    expectProblem(await sendEnvelope(remoteSender), 403, 'sender_unverified');
  });

  it('refuses a host on the recipient’s blocklist', async () => {
    await fixture.home.setFederationRules({ mode: 'blocklist', domains: [fixture.remote.host] });
    const response = await sendEnvelope(remoteSender);
    expectProblem(response, 403, 'federation_refused', { refusedBy: 'recipient' });
  });

  it('refuses a sender whose own server blocks the recipient’s host', async () => {
    await fixture.remote.setFederationRules({ mode: 'blocklist', domains: [fixture.home.host] });
    const response = await sendEnvelope(remoteSender);
    expectProblem(response, 403, 'federation_refused', { refusedBy: 'sender' });
  });

  it('admits a host on the allowlist', async () => {
    await fixture.home.setFederationRules({ mode: 'allowlist', domains: [fixture.remote.host] });
    expect((await sendEnvelope(remoteSender)).status).toBe(200);
  });

  it('admits only local senders under an empty allowlist', async () => {
    await fixture.home.setFederationRules({ mode: 'allowlist', domains: [] });
    expectProblem(await sendEnvelope(remoteSender), 403, 'federation_refused');
    expect((await sendEnvelope(await fixture.registerAccount())).status).toBe(200);
  });
}
