// Builds the Android and iOS release bundles, compiles them with hermesc and checks their sources.
import { execa } from 'execa';
import assert from 'node:assert/strict';
import { statSync } from 'node:fs';
import path from 'node:path';
import { listShippedLocations } from './licences/npm-packages';
import { findMissingNotices, findSourceProblems } from './native/bundle-sources';
import {
  APP_DIRECTORY,
  readText,
  ROOT_DIRECTORY,
  runChecks,
  withTemporaryDirectory,
} from './project';

const HERMESC_PATH = path.join(
  ROOT_DIRECTORY,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

function formatFileSize(file: string): string {
  return `${(statSync(file).size / 2 ** 20).toFixed(2)} MiB`;
}

async function checkBundle(platform: 'android' | 'ios', outputDirectory: string): Promise<void> {
  const bundlePath = path.join(outputDirectory, `${platform}.bundle`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;
  const run = execa({ cwd: APP_DIRECTORY, preferLocal: true });

  // As in the native release builds, hermesc takes the place of the minifier.
  await run`react-native bundle --platform ${platform} --entry-file index.js --dev false
    --minify false --max-workers 2 --bundle-output ${bundlePath}
    --sourcemap-output ${sourceMapPath}`;
  await run`${HERMESC_PATH} -O -w -emit-binary -output-source-map
    -out ${bytecodePath} ${bundlePath}`;

  const { sources }: { sources: string[] } = JSON.parse(readText(sourceMapPath));
  const relativeSources = sources.map((file) => path.relative(ROOT_DIRECTORY, file));
  const problems = [
    ...findSourceProblems(relativeSources),
    ...findMissingNotices(relativeSources, listShippedLocations()),
  ];
  assert.ok(problems.length === 0, problems.join('\n'));

  const sizes = `${formatFileSize(bundlePath)} of JavaScript, ${formatFileSize(bytecodePath)} of bytecode`;
  console.log(`${platform}: ${sources.length} modules, ${sizes}`);
}

await withTemporaryDirectory((outputDirectory) =>
  runChecks({
    'Android bundle': () => checkBundle('android', outputDirectory),
    'iOS bundle': () => checkBundle('ios', outputDirectory),
  }),
);
