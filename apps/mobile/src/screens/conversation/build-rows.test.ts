import type { WindowEntry } from '@waxwing/client';

import { buildRows } from './build-rows';

function createEntries(...specifications: [time: string, direction?: 'in' | 'out'][]) {
  return specifications.map(
    ([time, direction = 'in'], sequence) =>
      ({ sequence, lastSequence: sequence, direction, time: Date.parse(time) }) as WindowEntry,
  );
}

test('starts a day at the first message and after midnight', () => {
  const entries = createEntries(['2026-03-01T23:58'], ['2026-03-01T23:59'], ['2026-03-02T00:01']);
  expect(buildRows(entries, false, null).map((row) => row.startsDay)).toEqual([true, false, true]);
});

test('does not start a day at the edge of the window', () => {
  expect(buildRows(createEntries(['2026-03-01T10:00']), true, null)[0]?.startsDay).toBe(false);
});

test('ends a run at another sender or after a pause', () => {
  const entries = createEntries(
    ['2026-03-01T10:00'],
    ['2026-03-01T10:01'],
    ['2026-03-01T10:02', 'out'],
    ['2026-03-01T10:30', 'out'],
  );
  const rows = buildRows(entries, false, null);
  expect(rows.map((row) => row.continuesRun)).toEqual([false, true, false, false]);
});

test('puts the unread divider above the first unread message', () => {
  const entries = createEntries(['2026-03-01T10:00'], ['2026-03-01T10:01'], ['2026-03-01T10:02']);
  const rows = buildRows(entries, false, { sequence: 1, count: 2 });
  expect(rows.map((row) => row.unreadCount)).toEqual([0, 2, 0]);
});
