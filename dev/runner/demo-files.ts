import { existsSync } from 'node:fs';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { seedDemo } from '../demo/seed';
import { resolveProjectPath } from '../paths';
import { runServerCommand } from '../servers/server-process';
import { devServers } from './dev-servers';

/** The preview serves this directory, and so finds `/demo/NAME.json`. */
export const PUBLIC_DIRECTORY = resolveProjectPath('dev/.data');
const DEMO_DIRECTORY = join(PUBLIC_DIRECTORY, 'demo');

export function hasDemoFiles(): boolean {
  return existsSync(DEMO_DIRECTORY);
}

export function deleteDemoFiles(): Promise<void> {
  return rm(PUBLIC_DIRECTORY, { recursive: true, force: true });
}

/** Seeds the running servers. The files appear all at once, so an interrupted run leaves none. */
export async function createDemoFiles(): Promise<void> {
  await Promise.all(
    Object.values(devServers).map((server) => runServerCommand(server, 'set-policy', 'open')),
  );
  const images = await seedDemo(devServers);
  const partialDirectory = `${DEMO_DIRECTORY}.partial`;
  await mkdir(partialDirectory, { recursive: true });
  for (const [name, image] of images) {
    await writeFile(join(partialDirectory, `${name}.json`), JSON.stringify(image));
  }
  await rename(partialDirectory, DEMO_DIRECTORY);
}
