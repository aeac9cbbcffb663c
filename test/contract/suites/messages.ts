import { beforeEach, expect, it } from 'vitest';

import { createRandomEnvelope, type RawAccount } from '../../support/raw-account';
import { type ContractFixture, expectProblem, MAILBOX_ENVELOPES_PER_SENDER } from '../deployment';

const BATCH_SIZE = 20;

function createEnvelopes(count: number) {
  return Array.from({ length: count }, () => createRandomEnvelope());
}

export function declareMessageTests(fixture: ContractFixture) {
  let sender: RawAccount;
  let recipient: RawAccount;

  beforeEach(async () => {
    [sender, recipient] = [await fixture.registerAccount(), await fixture.registerAccount()];
  });

  async function fetchMailbox() {
    return (await recipient.callRoute('GET /messages')).body;
  }

  async function fillSenderQuota() {
    const envelopes = createEnvelopes(MAILBOX_ENVELOPES_PER_SENDER);
    for (let index = 0; index < envelopes.length; index += BATCH_SIZE) {
      await sender.sendEnvelopes(recipient, envelopes.slice(index, index + BATCH_SIZE));
    }
    return envelopes;
  }

  it('stores an envelope with its sender', async () => {
    const envelope = createRandomEnvelope();
    const { serverMsgIds } = (await sender.sendEnvelopes(recipient, [envelope])).body;
    const receivedAt = expect.stringMatching(/^\d{4}-\d\d-\d\dT[\d:.]+Z$/);
    expect(await fetchMailbox()).toEqual({
      envelopes: [
        { ...envelope, sender: sender.address, serverMsgId: serverMsgIds[0], receivedAt },
      ],
      hasMore: false,
    });
  });

  it('stores a repeated envelope once, under the same serverMsgId', async () => {
    const envelopes = createEnvelopes(1);
    const first = await sender.sendEnvelopes(recipient, envelopes);
    expect((await sender.sendEnvelopes(recipient, envelopes)).body).toEqual(first.body);
    expect((await fetchMailbox()).envelopes).toHaveLength(1);
  });

  it('answers a repeated envelope alike before and after its acknowledgement', async () => {
    const envelopes = createEnvelopes(1);
    const { body } = await sender.sendEnvelopes(recipient, envelopes);
    await recipient.callRoute('POST /messages/ack', { body });
    expect((await sender.sendEnvelopes(recipient, envelopes)).body).toEqual(body);
  });

  it('deletes only the acknowledged envelopes', async () => {
    const { serverMsgIds } = (await sender.sendEnvelopes(recipient, createEnvelopes(2))).body;
    const body = { serverMsgIds: [serverMsgIds[0], 'unknown'] };
    expect((await recipient.callRoute('POST /messages/ack', { body })).status).toBe(204);
    expect((await fetchMailbox()).envelopes).toMatchObject([{ serverMsgId: serverMsgIds[1] }]);
  });

  it('ignores an acknowledgement from another account', async () => {
    const { body } = await sender.sendEnvelopes(recipient, createEnvelopes(1));
    await sender.callRoute('POST /messages/ack', { body });
    expect((await fetchMailbox()).envelopes).toHaveLength(1);
  });

  it('returns the oldest 100 envelopes in order', async () => {
    const envelopes = await fillSenderQuota();
    expect(await fetchMailbox()).toMatchObject({
      envelopes: envelopes.slice(0, 100),
      hasMore: true,
    });
  });

  it('asks a sender who has filled their quota to retry later', async () => {
    await fillSenderQuota();
    const response = await sender.sendEnvelopes(recipient, createEnvelopes(1));
    expectProblem(response, 429, 'mailbox_full');
    expect(response.retryAfter).toMatch(/^\d+$/);
  });

  it('accepts another sender when one has filled their quota', async () => {
    await fillSenderQuota();
    const otherSender = await fixture.registerAccount();
    expect((await otherSender.sendEnvelopes(recipient, createEnvelopes(1))).status).toBe(200);
  });

  it('stores none of a batch with an oversized ciphertext', async () => {
    const envelopes = [createRandomEnvelope(), createRandomEnvelope('message', 32 * 1024 + 1)];
    expectProblem(await sender.sendEnvelopes(recipient, envelopes), 413, 'payload_too_large');
    expect((await fetchMailbox()).envelopes).toEqual([]);
  });

  it.each([
    ['no envelope', []],
    ['21 envelopes', createEnvelopes(BATCH_SIZE + 1)],
    ['one id twice', Array(2).fill(createRandomEnvelope())],
    ['an id that is no nanoid', [{ ...createRandomEnvelope(), id: 'short' }]],
    ['an unknown kind', [{ ...createRandomEnvelope(), kind: 'typing' }]],
    ['a ciphertext that is not base64', [{ ...createRandomEnvelope(), ciphertext: '*' }]],
  ])('refuses a batch with %s', async (_description, envelopes) => {
    expectProblem(await sender.sendEnvelopes(recipient, envelopes), 422, 'invalid_request');
  });

  it('answers not_found for an unknown recipient', async () => {
    const response = await sender.sendEnvelopes(fixture.createKey(), createEnvelopes(1));
    expectProblem(response, 404, 'not_found');
  });
}
