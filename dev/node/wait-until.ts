import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 20;
const DEFAULT_TIMEOUT_MS = 60_000;

/** Polls `check` in real time and returns its first truthy result. */
export async function waitUntil<Result>(
  description: string,
  check: () => Promise<Result | false | null | undefined> | Result | false | null | undefined,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<Result> {
  const deadline = performance.now() + timeoutMs;
  while (performance.now() < deadline) {
    const result = await check();
    if (result) {
      return result;
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`Timed out after ${timeoutMs} ms waiting until ${description}.`);
}
