import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { execa } from 'execa';
import getPort from 'get-port';
import { preview } from 'vite';

import { PREVIEW_CONFIG_FILE, resolveProjectPath } from '../paths';

/** They keep the libraries' warnings, some of which depend on the names of components. */
const DEVELOPMENT_OPTIONS = ['--mode', 'development', '--minify', 'false'];

export interface ServedPreview {
  readonly url: string;
  dispose(): Promise<void>;
}

/** Builds the preview into a temporary directory, and serves it on a free port. */
export async function servePreviewBuild(): Promise<ServedPreview> {
  const outDir = await mkdtemp(join(tmpdir(), 'waxwing-preview-'));
  const removeOutput = (): Promise<void> => rm(outDir, { recursive: true, force: true });
  try {
    await execa(
      resolveProjectPath('node_modules/.bin/vite'),
      ['build', '--config', PREVIEW_CONFIG_FILE, '--outDir', outDir, ...DEVELOPMENT_OPTIONS],
      { env: { NODE_ENV: 'development' } },
    );
  } catch (error) {
    await removeOutput();
    throw error;
  }
  const port = await getPort();
  const server = await preview({
    configFile: false,
    build: { outDir },
    preview: { port, strictPort: true },
  });
  return {
    url: `http://localhost:${port}`,
    async dispose() {
      await server.close();
      await removeOutput();
    },
  };
}
