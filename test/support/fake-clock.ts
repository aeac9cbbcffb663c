import { setImmediate } from 'node:timers/promises';

import { createClock } from '@sinonjs/fake-timers';
import type { Clock } from '@waxwing/client';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

const DEFAULT_START_TIME = Date.UTC(2026, 0, 15, 12);

/**
 * Resolves once the microtask queue is empty. The in-memory network and SQLCipher use only
 * microtasks, so by then all work has either finished or is waiting for the fake clock.
 */
export async function flushMicrotasks() {
  await setImmediate();
}

/** Resolves when `clock` has moved on by `durationMs`. */
export function waitForDuration(clock: Clock, durationMs: number) {
  return new Promise<void>((resolve) => clock.setTimer(resolve, durationMs));
}

/** The time of a test. Only its methods advance it, and it replaces no global timer. */
export class FakeClock implements Clock {
  private readonly timers;

  constructor(startTime = DEFAULT_START_TIME) {
    this.timers = createClock(startTime);
  }

  getTime() {
    return this.timers.now;
  }

  setTimer(callback: () => void, delayMs: number) {
    const timer = this.timers.setTimeout(callback, delayMs);
    return () => this.timers.clearTimeout(timer);
  }

  countTimers() {
    return this.timers.countTimers();
  }

  /** Fires the timers due within `durationMs` in order, and flushes microtasks after each. */
  async advance(durationMs: number) {
    await this.timers.tickAsync(durationMs);
    await flushMicrotasks();
  }

  /** Skips `durationMs` as a suspended device does: each overdue timer fires once, at the end. */
  async jump(durationMs: number) {
    this.timers.jump(durationMs);
    await flushMicrotasks();
  }
}

/** A phone's clock: its time differs from `source` by `offsetMs`, and its timers do not. */
export class OffsetClock implements Clock {
  offsetMs = 0;

  constructor(private readonly source: Clock) {}

  getTime() {
    return this.source.getTime() + this.offsetMs;
  }

  setTimer(callback: () => void, delayMs: number) {
    return this.source.setTimer(callback, delayMs);
  }
}
