import type { WindowEntry } from '@waxwing/client';
import { isSameDay } from 'date-fns/isSameDay';

/** A longer pause between two messages from one sender starts a new run. */
const MAX_RUN_GAP_MS = 5 * 60 * 1000;

/** The unread messages at the time of opening the chat. It stays while they are being read. */
export interface UnreadMarker {
  readonly sequence: number;
  readonly count: number;
}

/** A message with what is drawn above it. Separators belong to a row, so row keys are stable. */
export interface Row {
  readonly entry: WindowEntry;
  readonly startsDay: boolean;
  /** The count on the unread divider above this row, or 0 for no divider. */
  readonly unreadCount: number;
  readonly continuesRun: boolean;
}

function isSameRun(previous: WindowEntry, entry: WindowEntry): boolean {
  return (
    previous.direction === entry.direction &&
    previous.type === entry.type &&
    Math.abs(entry.time - previous.time) <= MAX_RUN_GAP_MS
  );
}

/** `hasOlder` says that a message precedes `entries`, so the first of them starts nothing. */
export function buildRows(
  entries: readonly WindowEntry[],
  hasOlder: boolean,
  unreadMarker: UnreadMarker | null,
): Row[] {
  return entries.map((entry, index) => {
    const previous = entries[index - 1];
    const startsDay = previous ? !isSameDay(previous.time, entry.time) : !hasOlder;
    const startsUnread =
      unreadMarker !== null &&
      entry.sequence <= unreadMarker.sequence &&
      unreadMarker.sequence <= entry.lastSequence;
    return {
      entry,
      startsDay,
      unreadCount: startsUnread ? unreadMarker.count : 0,
      continuesRun: !!previous && !startsDay && !startsUnread && isSameRun(previous, entry),
    };
  });
}
