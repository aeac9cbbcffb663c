import { ClientError } from './errors';
import type { ClientPlatform, Unsubscribe } from './platform/interfaces';

/** Holds at most one pending call. */
export interface Timer {
  /** Replaces the pending call. */
  start(delayMs: number, callback: () => void): void;
  cancel(): void;
}

/** Owns the timers and the background work of one client, so that closing it ends them all. */
export class Scheduler {
  private readonly cancelByTimer = new Map<Timer, Unsubscribe>();
  private isClosed = false;

  constructor(private readonly platform: ClientPlatform) {}

  createTimer(): Timer {
    const timer: Timer = {
      start: (delayMs, callback) => {
        timer.cancel();
        if (this.isClosed) return;
        this.cancelByTimer.set(timer, this.platform.clock.setTimer(callback, delayMs));
      },
      cancel: () => {
        this.cancelByTimer.get(timer)?.();
        this.cancelByTimer.delete(timer);
      },
    };
    return timer;
  }

  /** Lets `work` finish with no caller. Its owner retries after a `ClientError`. */
  runInBackground(work: Promise<unknown>): void {
    work.catch((error: unknown) => {
      if (!(error instanceof ClientError) && !this.isClosed) this.platform.reportError(error);
    });
  }

  close(): void {
    this.isClosed = true;
    for (const cancel of this.cancelByTimer.values()) cancel();
    this.cancelByTimer.clear();
  }
}
