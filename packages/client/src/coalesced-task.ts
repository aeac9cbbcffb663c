/** Runs `work` one call at a time. Calls that arrive during a run share the next run. */
export class CoalescedTask {
  private previousRun: Promise<unknown> = Promise.resolve();
  private nextRun: Promise<void> | null = null;

  constructor(private readonly work: () => Promise<void>) {}

  /** Settles with the first run that starts after this call. */
  run(): Promise<void> {
    if (this.nextRun === null) {
      this.nextRun = this.previousRun.then(() => {
        this.nextRun = null;
        return this.work();
      });
      this.previousRun = this.nextRun.catch(() => undefined);
    }
    return this.nextRun;
  }
}
