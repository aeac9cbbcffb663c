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
  /** The files that are served. */
  readonly directory: string;
  dispose(): Promise<void>;
}

/** Builds the preview into a temporary directory, and serves it on a free port. */
export async function servePreviewBuild(
  mode: 'development' | 'production' = 'development',
): Promise<ServedPreview> {
  const outDir = await mkdtemp(join(tmpdir(), 'waxwing-preview-'));
  const removeOutput = (): Promise<void> => rm(outDir, { recursive: true, force: true });
  const modeOptions = mode === 'development' ? DEVELOPMENT_OPTIONS : [];
  try {
    await execa(
      resolveProjectPath('node_modules/.bin/vite'),
      ['build', '--config', PREVIEW_CONFIG_FILE, '--outDir', outDir, ...modeOptions],
      { env: { NODE_ENV: mode } },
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
    directory: outDir,
    async dispose() {
      await server.close();
      await removeOutput();
    },
  };
}
