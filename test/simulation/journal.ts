import type { Clock } from '@waxwing/client';

export type EventCounts = Record<string, number>;

/** What happened in one run: a trace, the number of each event, and the violated invariants. */
export class Journal {
  readonly trace: string[] = [];
  readonly counts: EventCounts = {};
  readonly violations: string[] = [];
  private readonly startTime: number;

  constructor(private readonly clock: Clock) {
    this.startTime = clock.getTime();
  }

  addLine(text: string) {
    this.trace.push(`${((this.clock.getTime() - this.startTime) / 1000).toFixed(3)} ${text}`);
  }

  recordEvent(name: string, details: string) {
    this.counts[name] = (this.counts[name] ?? 0) + 1;
    this.addLine(`${name}: ${details}`);
  }

  /** It does not throw, because the client would catch the error as a fault of its platform. */
  checkInvariant(isSatisfied: boolean, violation: string) {
    if (isSatisfied) return;
    this.violations.push(violation);
    this.addLine(`VIOLATION: ${violation}`);
  }
}

export function addCounts(totals: EventCounts, counts: EventCounts) {
  for (const [name, count] of Object.entries(counts)) totals[name] = (totals[name] ?? 0) + count;
}
