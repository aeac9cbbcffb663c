import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { parse as parseToml } from 'smol-toml';
import { listBuildSettingValues } from './ios';
import { readText, ROOT_DIRECTORY } from '../project';

function readPackageVersion(workspace: string): string {
  return JSON.parse(readText(ROOT_DIRECTORY, workspace, 'package.json')).version;
}

/** Android is not listed, because Gradle reads its version from apps/mobile/package.json. */
export function checkVersions(): void {
  const expectedVersion = readPackageVersion('.');
  assert.match(expectedVersion, /^\d+\.\d+\.\d+$/, 'Gradle needs a version of three numbers');

  const packages = readdirSync(path.join(ROOT_DIRECTORY, 'packages'));
  const workspaces = ['apps/mobile', ...packages.map((name) => `packages/${name}`)];
  const { project } = parseToml(readText(ROOT_DIRECTORY, 'apps/server/pyproject.toml'));
  const versions = [
    ...workspaces.map((workspace) => [workspace, readPackageVersion(workspace)]),
    ['apps/server', (project as { version: string }).version],
    ...listBuildSettingValues('MARKETING_VERSION').map((version) => ['Xcode project', version]),
  ];

  for (const [source, version] of versions) {
    assert.equal(version, expectedVersion, `${source} is ${version}, expected ${expectedVersion}`);
  }
}
