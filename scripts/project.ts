import { readdirSync, readFileSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
export const APP_DIRECTORY = path.join(ROOT_DIRECTORY, 'apps/mobile');
export const ANDROID_SOURCE_DIRECTORY = path.join(APP_DIRECTORY, 'android/app/src/main');
export const IOS_DIRECTORY = path.join(APP_DIRECTORY, 'ios');
export const APP_ID = 'org.waxwing.messenger';
export const URL_SCHEME = 'waxwing';

export function readText(...segments: string[]): string {
  return readFileSync(path.join(...segments), 'utf8');
}

/** Returns the paths, relative to `directory`, of all files under it that match `pattern`. */
export function listFiles(directory: string, pattern: RegExp): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((file) => pattern.test(file))
    .sort();
}

export async function withTemporaryDirectory(
  callback: (directory: string) => Promise<void>,
): Promise<void> {
  const directory = await mkdtemp(path.join(tmpdir(), 'waxwing-check-'));
  try {
    await callback(directory);
  } finally {
    await rm(directory, { recursive: true });
  }
}

/** Runs every check, prints each result, and sets a non-zero exit code if any check throws. */
export async function runChecks(checks: Record<string, () => Promise<void> | void>): Promise<void> {
  for (const [name, check] of Object.entries(checks)) {
    try {
      await check();
      console.log(`ok      ${name}`);
    } catch (error) {
      console.error(`FAILED  ${name}\n${error instanceof Error ? error.message : error}\n`);
      process.exitCode = 1;
    }
  }
}
