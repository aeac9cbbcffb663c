import type { Document, Element } from '@xmldom/xmldom';
import { execa } from 'execa';
import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { listAndroidLibraryDirectories, type AutolinkingConfig } from './autolinking';
import { ANDROID_SOURCE_DIRECTORY, APP_ID, listFiles, readText, URL_SCHEME } from '../project';
import { parseXmlFile } from './xml';

const MANIFEST_FILE = 'AndroidManifest.xml';

function listElements(document: Document, ...tagNames: string[]): Element[] {
  return tagNames.flatMap((tagName) => [...document.getElementsByTagName(tagName)]);
}

function listNames(document: Document, ...tagNames: string[]): string[] {
  return listElements(document, ...tagNames).map((node) => node.getAttribute('android:name') ?? '');
}

export async function checkKotlin(): Promise<void> {
  const result = await execa({ cwd: ANDROID_SOURCE_DIRECTORY, reject: false })`ktlint`;
  assert.ok(result.code !== 'ENOENT', 'ktlint is not on PATH. See docs/building.md.');
  assert.ok(!result.failed, result.message);
}

export function checkManifest(): void {
  const manifest = parseXmlFile(ANDROID_SOURCE_DIRECTORY, MANIFEST_FILE);
  const [application] = listElements(manifest, 'application');
  assert.equal(application?.getAttribute('android:allowBackup'), 'false');
  assert.ok(application.hasAttribute('android:dataExtractionRules'), 'No dataExtractionRules');
  assert.equal(application.getAttribute('android:usesCleartextTraffic'), '${usesCleartextTraffic}');

  const schemes = listElements(manifest, 'data').map((data) => data.getAttribute('android:scheme'));
  assert.deepEqual(schemes, [URL_SCHEME]);

  const components = listNames(manifest, 'application', 'activity', 'service');
  for (const name of components.filter((component) => component.startsWith('.'))) {
    const file = path.join(ANDROID_SOURCE_DIRECTORY, 'java', ...(APP_ID + name).split('.')) + '.kt';
    assert.ok(existsSync(file), `The manifest names ${name}, but ${file} does not exist`);
  }
}

/** The manifest must keep or remove each permission explicitly, so none is merged in unnoticed. */
export function checkLibraryPermissions(config: AutolinkingConfig): void {
  const manifest = parseXmlFile(ANDROID_SOURCE_DIRECTORY, MANIFEST_FILE);
  const listedPermissions = listNames(manifest, 'uses-permission');

  for (const directory of listAndroidLibraryDirectories(config)) {
    for (const file of listFiles(directory, /^src\/main\/AndroidManifest\w*\.xml$/)) {
      for (const permission of listNames(parseXmlFile(directory, file), 'uses-permission')) {
        assert.ok(listedPermissions.includes(permission), `${directory} adds ${permission}`);
      }
    }
  }
}

/** Parses every XML file, and looks up each drawable, mipmap and xml resource that one names. */
export function checkResources(): void {
  const resources = listFiles(path.join(ANDROID_SOURCE_DIRECTORY, 'res'), /\.(xml|png)$/).map(
    (file) => `@${path.dirname(file).split('-')[0]}/${path.parse(file).name}`,
  );

  for (const file of listFiles(ANDROID_SOURCE_DIRECTORY, /\.xml$/)) {
    parseXmlFile(ANDROID_SOURCE_DIRECTORY, file);
    // AppCompat provides the resources whose names start with abc_.
    const pattern = /@(drawable|mipmap|xml)\/(?!abc_)\w+/g;
    for (const reference of readText(ANDROID_SOURCE_DIRECTORY, file).match(pattern) ?? []) {
      assert.ok(resources.includes(reference), `${file} names the missing resource ${reference}`);
    }
  }
}
