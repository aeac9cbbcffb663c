import { execa } from 'execa';
import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';
import {
  ANDROID_SOURCE_DIRECTORY,
  APP_DIRECTORY,
  APP_ID,
  listFiles,
  readText,
  ROOT_DIRECTORY,
  withTemporaryDirectory,
} from '../project';

const ANDROID_ONLY_PACKAGES = ['@zoontek/react-native-navigation-bar'];
const IOS_ONLY_PACKAGES = ['react-native-background-fetch'];
const PROPRIETARY_GRADLE_GROUPS =
  /com\.google\.(android\.gms|android\.play|firebase|mlkit)|com\.crashlytics/;

interface Library {
  readonly name: string;
  readonly root: string;
  readonly platforms: { android: { sourceDir: string | null } | null; ios: object | null };
}

export interface AutolinkingConfig {
  readonly project: { android: { packageName: string } | null; ios: object | null };
  readonly dependencies: Record<string, Library>;
}

/** Runs the command that Gradle and CocoaPods use to find the native libraries. */
export async function loadAutolinkingConfig(): Promise<AutolinkingConfig> {
  const { stdout } = await execa({ cwd: APP_DIRECTORY, preferLocal: true })`react-native config`;
  return JSON.parse(stdout);
}

/** Returns the android/ directory of each library that Gradle builds. */
export function listAndroidLibraryDirectories(config: AutolinkingConfig): string[] {
  return Object.values(config.dependencies).flatMap(
    ({ platforms }) => platforms.android?.sourceDir ?? [],
  );
}

export function checkAutolinking(config: AutolinkingConfig): void {
  assert.equal(config.project.android?.packageName, APP_ID);
  assert.ok(config.project.ios, 'The iOS project was not found');

  // Only direct dependencies are linked, so a native peer dependency must be one too.
  const lockFile = JSON.parse(readText(ROOT_DIRECTORY, 'package-lock.json'));
  const nativePackages = Object.keys(lockFile.packages)
    .filter((location) => /node_modules\/(?!@waxwing\/)/.test(location))
    .map((location) => path.join(ROOT_DIRECTORY, location))
    .filter((directory) => existsSync(path.join(directory, 'android')));
  const libraries = Object.values(config.dependencies);
  assert.deepEqual(libraries.map(({ root }) => root).sort(), nativePackages.sort());

  for (const { name, platforms } of libraries) {
    assert.deepEqual(
      { name, android: Boolean(platforms.android), ios: Boolean(platforms.ios) },
      {
        name,
        android: !IOS_ONLY_PACKAGES.includes(name),
        ios: !ANDROID_ONLY_PACKAGES.includes(name),
      },
    );
  }
}

export function checkAndroidLibrariesAreOpenSource(config: AutolinkingConfig): void {
  const appModule = path.join(APP_DIRECTORY, 'android/app');
  for (const directory of [appModule, ...listAndroidLibraryDirectories(config)]) {
    for (const file of listFiles(directory, /^[^/]+\.gradle(\.kts)?$/)) {
      const group = PROPRIETARY_GRADLE_GROUPS.exec(readText(directory, file))?.[0];
      assert.ok(!group, `${path.join(directory, file)} depends on the proprietary ${group}`);
    }
    const archives = listFiles(directory, /^(?!build\/).*\.aar$/);
    assert.ok(archives.length === 0, `${directory} ships prebuilt archives: ${archives}`);
  }
}

/** Returns `name/parameterCount` for each method that `pattern` matches. */
function listSignatures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(([, name, parameters = '']) => {
    const parameterCount = parameters.split(',').filter((part) => part.trim()).length;
    return `${name}/${parameterCount}`;
  });
}

/** Generates the push module's base class as Gradle does, and compares the Kotlin subclass. */
export async function checkCodegen(): Promise<void> {
  const { name, jsSrcsDir, android } = JSON.parse(
    readText(APP_DIRECTORY, 'package.json'),
  ).codegenConfig;
  const javaPackage: string = android.javaPackageName;
  const packagePath = path.join('java', ...javaPackage.split('.'));
  const combineScript = '@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js';
  const generateScript = 'react-native/scripts/generate-specs-cli.js';
  const run = execa({ cwd: path.join(ROOT_DIRECTORY, 'node_modules') });

  await withTemporaryDirectory(async (outputDirectory) => {
    const schemaPath = path.join(outputDirectory, 'schema.json');
    const specDirectory = path.join(APP_DIRECTORY, jsSrcsDir);
    await run`node ${combineScript} --platform android ${schemaPath} ${specDirectory}`;
    await run`node ${generateScript} --platform android --schemaPath ${schemaPath}
      --outputDir ${outputDirectory} --libraryName ${name} --javaPackageName ${javaPackage}`;

    const baseClass = readText(outputDirectory, packagePath, 'NativeUnifiedPushSpec.java');
    const subclass = readText(ANDROID_SOURCE_DIRECTORY, packagePath, 'UnifiedPushModule.kt');
    assert.deepEqual(
      listSignatures(subclass, /override fun (\w+)\(([^)]*)\)/g).sort(),
      listSignatures(baseClass, /public abstract \w+ (\w+)\(([^)]*)\)/g).sort(),
    );
  });
}
