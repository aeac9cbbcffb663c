import { beforeAll, describe, expect, test } from 'vitest';

import { createWorldTemplate } from './account-templates';
import { runSeed } from './run-seed';
import { runSeeds, type Summary } from './run-seeds';

const SEED_COUNT = 80;
const TIMEOUT_MS = 300_000;

describe(`the first ${SEED_COUNT} seeds`, () => {
  let summary: Summary;

  beforeAll(async () => {
    summary = await runSeeds(Array.from({ length: SEED_COUNT }, (_, seed) => seed));
  }, TIMEOUT_MS);

  test('violate no invariant', () => {
    expect(summary.failures).toEqual([]);
  });

  test('reach every kind of fault, user action and recovery', () => {
    expect(Object.keys(summary.counts)).toEqual(
      expect.arrayContaining([
        'fault.client_rollback',
        'fault.clock_skew',
        'fault.corrupted_envelope',
        'fault.disk_full',
        'fault.dropped_envelope',
        'fault.dropped_request',
        'fault.dropped_response',
        'fault.duplicated_request',
        'fault.kill_before_http',
        'fault.kill_before_sql',
        'fault.reordered_mailbox',
        'fault.reordered_request',
        'fault.replayed_envelope',
        'fault.server_restore',
        'fault.simultaneous_first_messages',
        'recovery.encrypted_again',
        'recovery.new_session',
        'recovery.placeholder_replaced',
        'recovery.retry',
        'user.block',
        'user.decline',
        'user.delete_chat',
        'user.delete_message',
        'user.unblock',
      ]),
    );
  });
});

test('a seed replays exactly, keys and envelope ids included', async () => {
  const first = await runSeed(4, await createWorldTemplate());
  const second = await runSeed(4, await createWorldTemplate());

  expect(second.trace).toEqual(first.trace);
});
