import { readdirSync } from 'node:fs';
import { join, posix } from 'node:path';

import { readText, ROOT_DIRECTORY } from '../project';
import type { AppComponent } from './component';
import { getStandardText, readLicenceFile } from './texts';

interface LockEntry {
  readonly version: string;
  readonly license?: string;
  readonly link?: boolean;
  readonly resolved: string;
  readonly dependencies?: Record<string, string>;
}

/** `buffer` is bundled because a library imports it without declaring it. */
const ROOT_LOCATIONS = ['apps/mobile', 'node_modules/buffer'];

/**
 * Dependencies that libraries declare for their build tools, their types, debug builds, Node or the
 * web. `npm run check:bundles` fails if a bundle contains a package that this leaves out.
 */
const UNSHIPPED_PACKAGE_PATTERNS = [
  /^@(babel\/(?!runtime$)|expo\/|jridgewell\/|types\/)/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^(@transistorsoft\/background-fetch-types|sf-symbols-typescript|type-fest)$/,
  /^(babel-plugin-syntax-hermes-parser|convert-source-map|hermes-compiler|metro-source-map)$/,
  /^(commander|fast-glob|loose-envify|picocolors|pngjs|semver|tinyglobby|yargs)$/,
  /^(detect-indent|node-html-parser|prettier|sharp|ts-dedent|xml-formatter)$/,
  /^(anser|ansi-regex|pretty-format|react-devtools-core|react-refresh|ws)$/,
  /^(follow-redirects|form-data|https-proxy-agent|idb)$/,
  /^(css-select|css-tree)$/,
];

const LICENCE_FILE_PATTERN = /^(licen[cs]e|copying|notice)(?!.*\.[cm]?js$)/i;

const lockEntries: Record<string, LockEntry> = JSON.parse(
  readText(ROOT_DIRECTORY, 'package-lock.json'),
).packages;

function getLockEntry(location: string): LockEntry {
  const entry = lockEntries[location];
  if (entry === undefined) throw new Error(`package-lock.json has no entry "${location}"`);
  return entry;
}

/** Node's resolution, on the lock file: the nearest node_modules directory that has the package. */
function resolvePackage(name: string, directory: string): string {
  const location = posix.join(directory, 'node_modules', name);
  if (!(location in lockEntries) && directory !== '.') {
    return resolvePackage(name, posix.dirname(directory));
  }
  const { link, resolved } = getLockEntry(location);
  return link ? resolved : location;
}

/** The directories, relative to the repository root, of the npm packages that ship in the app. */
export function listShippedLocations(): string[] {
  const locations = new Set(ROOT_LOCATIONS);
  // A Set's iterator also visits the elements that are added during the loop.
  for (const location of locations) {
    for (const name of Object.keys(getLockEntry(location).dependencies ?? {})) {
      const isShipped = !UNSHIPPED_PACKAGE_PATTERNS.some((pattern) => pattern.test(name));
      if (isShipped) locations.add(resolvePackage(name, location));
    }
  }
  return [...locations].filter((location) => location.includes('node_modules/'));
}

export function listNpmComponents(): AppComponent[] {
  return listShippedLocations().map((location) => {
    const name = location.replace(/^.*node_modules\//, '');
    const { version, license = '' } = getLockEntry(location);
    const texts = readdirSync(join(ROOT_DIRECTORY, location), { withFileTypes: true })
      .filter((entry) => entry.isFile() && LICENCE_FILE_PATTERN.test(entry.name))
      .map((entry) => `${location}/${entry.name}`)
      .sort()
      .map(readLicenceFile);
    const text = texts.join('\n\n') || getStandardText(license, `the authors of ${name}`);
    return { name, version, license, text };
  });
}
