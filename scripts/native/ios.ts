import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';
import plist, { type PlistObject } from 'plist';
import xcode, { type Project } from 'xcode';
import { APP_DIRECTORY, APP_ID, IOS_DIRECTORY, listFiles, readText, URL_SCHEME } from '../project';
import { parseXmlFile } from './xml';

const TARGET_DIRECTORY = path.join(IOS_DIRECTORY, 'Waxwing');

function parseXcodeProject(): Project {
  return xcode.project(path.join(IOS_DIRECTORY, 'Waxwing.xcodeproj/project.pbxproj')).parseSync();
}

function removeQuotes(value: string): string {
  return value.replaceAll('"', '');
}

/** Returns the value of a build setting in each configuration that has it. */
export function listBuildSettingValues(name: string): string[] {
  return Object.values(parseXcodeProject().pbxXCBuildConfigurationSection())
    .filter((configuration) => typeof configuration === 'object')
    .flatMap(({ buildSettings }) => buildSettings[name] ?? [])
    .map(removeQuotes);
}

export function checkXcodeProject(): void {
  assert.deepEqual(listBuildSettingValues('PRODUCT_BUNDLE_IDENTIFIER'), [APP_ID, APP_ID]);

  const sourcePaths = Object.values(parseXcodeProject().pbxFileReferenceSection())
    .filter((reference) => typeof reference === 'object')
    .filter(({ sourceTree }) => sourceTree === '"<group>"')
    .map((reference) => removeQuotes(reference.path))
    // `pod install` generates these.
    .filter((file) => !file.startsWith('Target Support Files/'));
  for (const file of sourcePaths) {
    assert.ok(existsSync(path.join(IOS_DIRECTORY, file)), `The project names the missing ${file}`);
  }

  for (const file of listFiles(TARGET_DIRECTORY, /Contents\.json$/)) {
    const { images = [] } = JSON.parse(readText(TARGET_DIRECTORY, file));
    for (const { filename } of images) {
      const imagePath = path.join(TARGET_DIRECTORY, path.dirname(file), filename);
      assert.ok(existsSync(imagePath), `${file} names the missing ${filename}`);
    }
  }
}

export function checkPlists(): void {
  for (const file of listFiles(TARGET_DIRECTORY, /\.(plist|xcprivacy|storyboard)$/)) {
    parseXmlFile(TARGET_DIRECTORY, file);
  }

  const info = plist.parse(readText(TARGET_DIRECTORY, 'Info.plist')) as PlistObject;
  const fonts = listFiles(path.join(APP_DIRECTORY, 'assets'), /^fonts\/.*\.ttf$/);
  assert.deepEqual(info.UIAppFonts, fonts);
  // A build phase adds the exception for local cleartext to debug builds.
  assert.deepEqual(info.NSAppTransportSecurity, { NSAllowsArbitraryLoads: false });
  assert.ok(info.UIApplicationSceneManifest, 'iOS 27 requires UIApplicationSceneManifest');
  assert.deepEqual(info.UIBackgroundModes, ['fetch']);
  // react-native-background-fetch registers its task under this identifier.
  assert.deepEqual(info.BGTaskSchedulerPermittedIdentifiers, ['com.transistorsoft.fetch']);

  const urlSchemes = (info.CFBundleURLTypes as PlistObject[]).map(
    (type) => type.CFBundleURLSchemes,
  );
  assert.deepEqual(urlSchemes, [[URL_SCHEME]]);

  for (const key of ['NSCameraUsageDescription', 'NSLocalNetworkUsageDescription']) {
    assert.ok(info[key], `Info.plist has no ${key}`);
  }
  const storyboard = `${info.UILaunchStoryboardName}.storyboard`;
  assert.ok(existsSync(path.join(TARGET_DIRECTORY, storyboard)), `${storyboard} does not exist`);
}
