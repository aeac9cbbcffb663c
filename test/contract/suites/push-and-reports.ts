import { createECDH, randomBytes } from 'node:crypto';

import { beforeAll, expect, it } from 'vitest';

import type { RawAccount } from '../../support/raw-account';
import { type ContractFixture, expectProblem } from '../deployment';

/** No test sends a push, so the endpoint is never contacted. */
function createSubscription() {
  return {
    endpoint: 'http://localhost:9/push',
    p256dh: createECDH('prime256v1').generateKeys('base64'),
    auth: randomBytes(16).toString('base64'),
  };
}

export function declarePushTests(fixture: ContractFixture) {
  it('stores and deletes a subscription', async () => {
    const account = await fixture.registerAccount();
    const stored = await account.callRoute('PUT /push-subscription', {
      body: createSubscription(),
    });
    const deleted = await account.callRoute('DELETE /push-subscription');
    expect([stored.status, deleted.status]).toEqual([204, 204]);
  });

  it('refuses a subscription whose key has the wrong length', async () => {
    const account = await fixture.registerAccount();
    const body = { ...createSubscription(), p256dh: 'AAAA' };
    const response = await account.callRoute('PUT /push-subscription', { body });
    expectProblem(response, 422, 'invalid_request');
  });

  it('answers not_found to a test without a subscription', async () => {
    const account = await fixture.registerAccount();
    expectProblem(await account.callRoute('POST /push-subscription/test'), 404, 'not_found');
  });

  it('lets a suspended account delete its subscription', async () => {
    const account = await fixture.registerAccount();
    await fixture.home.suspendAccount(account.address);
    expect((await account.callRoute('DELETE /push-subscription')).status).toBe(204);
  });
}

function submitReport(reporter: RawAccount, reported: RawAccount, note?: string) {
  const body = { reportedAddress: reported.address, reason: 'spam', note };
  return reporter.callRoute('POST /reports', { body, host: reported.host });
}

export function declareReportTests(fixture: ContractFixture) {
  let admin: RawAccount;

  beforeAll(async () => {
    const inviteCode = await fixture.home.createInvite('admin');
    admin = await fixture.registerAccount(fixture.home, { inviteCode });
  });

  async function countReports() {
    return (await admin.callRoute('GET /account')).body.openReportCount;
  }

  it('counts one open report per reporter and target', async () => {
    const reporter = await fixture.registerAccount(fixture.remote);
    const reported = await fixture.registerAccount();
    const initialCount = await countReports();

    const responses = [
      await submitReport(reporter, reported),
      await submitReport(reporter, reported),
    ];

    expect(responses.map(({ status }) => status)).toEqual([204, 204]);
    expect(await countReports()).toBe(initialCount + 1);
  });

  it('keeps a report open when the reported account deletes itself', async () => {
    const [reporter, reported] = [await fixture.registerAccount(), await fixture.registerAccount()];
    const initialCount = await countReports();
    await submitReport(reporter, reported);

    expect((await reported.callRoute('DELETE /account')).status).toBe(204);

    expect(await countReports()).toBe(initialCount + 1);
  });

  it('answers not_found for a report about an unknown account', async () => {
    const response = await submitReport(await fixture.registerAccount(), fixture.createKey());
    expectProblem(response, 404, 'not_found');
  });

  it('refuses a note of more than 500 characters', async () => {
    const [reporter, reported] = [await fixture.registerAccount(), await fixture.registerAccount()];
    expectProblem(await submitReport(reporter, reported, 'a'.repeat(501)), 422, 'invalid_request');
  });
}
