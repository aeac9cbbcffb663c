import { fileURLToPath } from 'node:url';

/** Converts a path relative to the repository's root into an absolute one. */
export function resolveProjectPath(relativePath: string): string {
  return fileURLToPath(new URL(`../${relativePath}`, import.meta.url));
}

export const PREVIEW_CONFIG_FILE = resolveProjectPath('dev/preview/vite.config.ts');
