// Fonts and native libraries. No lock file lists them, because Gradle and CocoaPods have not run.
import { APP_DIRECTORY, listFiles, readText } from '../project';
import type { AppComponent } from './component';
import { getStandardText, readLicenceFile } from './texts';

const FONT_DIRECTORY = 'apps/mobile/assets/fonts';
const QUICK_CRYPTO_DIRECTORY = 'node_modules/react-native-quick-crypto/deps';

/** Each Gradle dependency that the app module declares with a version needs an entry. */
const GRADLE_LICENCES: Record<string, string> = {
  'androidx.work:work-runtime': 'Apache-2.0',
  'org.jetbrains.kotlinx:kotlinx-coroutines-android': 'Apache-2.0',
  'org.unifiedpush.android:connector': 'Apache-2.0',
  'org.unifiedpush.android:embedded-fcm-distributor': 'LGPL-2.1-only',
};

/** Source code inside npm packages that has a licence file of its own: name, licence, file. */
const VENDORED_LIBRARIES = [
  ['BLAKE3', 'CC0-1.0', `${QUICK_CRYPTO_DIRECTORY}/blake3/LICENSE_CC0`],
  ['ncrypto', 'MIT', `${QUICK_CRYPTO_DIRECTORY}/ncrypto/LICENSE`],
  ['simdutf', 'MIT', `${QUICK_CRYPTO_DIRECTORY}/simdutf/LICENSE-MIT`],
  ['SQLCipher', 'BSD-3-Clause', 'node_modules/@op-engineering/op-sqlite/cpp/sqlcipher/LICENSE.txt'],
] as const;

/** What the libraries bring in through Maven and CocoaPods: name, licence, copyright holder. */
const INDIRECT_LIBRARIES = [
  ['AndroidX', 'Apache-2.0', 'The Android Open Source Project'],
  ['Boost', 'BSL-1.0', 'the Boost authors'],
  ['double-conversion', 'BSD-3-Clause', 'the V8 project authors'],
  ['EventBus', 'Apache-2.0', 'greenrobot'],
  ['fast_float', 'MIT', 'the fast_float authors'],
  ['fbjni', 'Apache-2.0', 'Meta Platforms, Inc. and affiliates'],
  ['fmt', 'MIT', 'Victor Zverovich and {fmt} contributors'],
  ['Folly', 'Apache-2.0', 'Meta Platforms, Inc. and affiliates'],
  ['Fresco', 'MIT', 'Meta Platforms, Inc. and affiliates'],
  ['glog', 'BSD-3-Clause', 'Google Inc.'],
  ['Guava', 'Apache-2.0', 'the Guava authors'],
  ['Hermes', 'MIT', 'Meta Platforms, Inc. and affiliates'],
  ['Kotlin standard library', 'Apache-2.0', 'JetBrains s.r.o.'],
  ['Material Components for Android', 'Apache-2.0', 'The Android Open Source Project'],
  ['OkHttp', 'Apache-2.0', 'Square, Inc.'],
  ['Okio', 'Apache-2.0', 'Square, Inc.'],
  ['OpenSSL', 'Apache-2.0', 'The OpenSSL Project Authors'],
  ['SoLoader', 'Apache-2.0', 'Meta Platforms, Inc. and affiliates'],
  ['Tink', 'Apache-2.0', 'Google LLC'],
  ['TSBackgroundFetch', 'MIT', 'Transistor Software'],
] as const;

function listFonts(): AppComponent[] {
  const fontFiles = listFiles(`${APP_DIRECTORY}/assets/fonts`, /\.[ot]tf$/);
  return fontFiles.map((file) => {
    const family = file.replace(/-.*/, '');
    const name = family.replace(/(?<=.)(?=[A-Z][a-z])/g, ' ');
    const text = readLicenceFile(`${FONT_DIRECTORY}/${family}-OFL.txt`);
    return { name, version: '', license: 'OFL-1.1', text };
  });
}

function listGradleDependencies(): AppComponent[] {
  const buildFile = readText(APP_DIRECTORY, 'android/app/build.gradle');
  const declarations = buildFile.matchAll(
    /(?:implementation|runtimeOnly)\("([^:"]+:[^:"]+):([^"]+)"\)/g,
  );
  return [...declarations].map(([, name = '', version = '']) => {
    const license = GRADLE_LICENCES[name];
    if (license === undefined) throw new Error(`GRADLE_LICENCES has no entry for ${name}`);
    return { name, version, license, text: getStandardText(license, `the authors of ${name}`) };
  });
}

export function listNativeComponents(): AppComponent[] {
  return [
    ...listFonts(),
    ...listGradleDependencies(),
    ...VENDORED_LIBRARIES.map(([name, license, file]) => ({
      name,
      version: '',
      license,
      text: readLicenceFile(file),
    })),
    ...INDIRECT_LIBRARIES.map(([name, license, holder]) => ({
      name,
      version: '',
      license,
      text: getStandardText(license, holder),
    })),
  ];
}
