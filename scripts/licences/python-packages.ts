import { execa } from 'execa';

import { readText, ROOT_DIRECTORY } from '../project';
import type { Component } from './component';

/** Packages whose metadata has no SPDX expression, or that are installed on Windows only. */
const LICENCE_OVERRIDES: Record<string, string> = {
  colorama: 'BSD-3-Clause',
  'markdown-it-py': 'MIT',
  mdurl: 'MIT',
  qrcode: 'BSD-3-Clause',
  shellingham: 'ISC',
  tzdata: 'Apache-2.0',
  uvloop: 'MIT OR Apache-2.0',
};

interface InstalledPackage {
  readonly name: string;
  readonly version: string;
  readonly license?: string;
  readonly license_expression?: string;
}

function normalizeName(name: string): string {
  return name.toLowerCase().replace(/[_.]/g, '-');
}

async function listInstalledPackages(): Promise<InstalledPackage[]> {
  // The pip of Python 3.11 omits License-Expression from `pip inspect`.
  const program = `import importlib.metadata, json
print(json.dumps([item.metadata.json for item in importlib.metadata.distributions()]))`;
  const run = execa({ cwd: ROOT_DIRECTORY });
  return JSON.parse((await run`apps/server/.venv/bin/python -c ${program}`).stdout);
}

/** The server's locked dependencies, with the licences that their installed metadata states. */
export async function listPythonComponents(): Promise<Component[]> {
  const installedPackages = await listInstalledPackages();
  const lockFile = readText(ROOT_DIRECTORY, 'apps/server/requirements.lock');
  return [...lockFile.matchAll(/^([\w.-]+)==(\S+)/gm)].map(([, name = '', version = '']) => {
    const metadata = installedPackages.find(
      (candidate) => normalizeName(candidate.name) === name && candidate.version === version,
    );
    const license = metadata?.license_expression ?? LICENCE_OVERRIDES[name] ?? metadata?.license;
    if (license === undefined) {
      throw new Error(
        `No licence found for ${name} ${version}. Run "npm run install:server", or add it to LICENCE_OVERRIDES.`,
      );
    }
    return { name, version, license };
  });
}
