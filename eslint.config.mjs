import { readdirSync } from 'node:fs';

import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import importX from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import reactNative from 'eslint-plugin-react-native';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'apps/mobile/test/**'];
const APP_FILES = 'apps/mobile/src/**/*.{ts,tsx}';
const PACKAGE_FILES = 'packages/*/src/**/*.ts';
const SHIPPED_FILES = ['apps/mobile/index.js', APP_FILES, PACKAGE_FILES];
const NATIVE_ADAPTER_FILES = 'apps/mobile/src/platform/native/**';
const SCREENS = './apps/mobile/src/screens';

/** Files in a `target` may not import from `from`: screens → store → client → protocol. */
const LAYER_ZONES = [
  { target: ['./apps', './packages'], from: ['./dev', './test', './bench', './apps/mobile/test'] },
  { target: './packages', from: './apps' },
  { target: './packages/protocol', from: './packages/client' },
  { target: './apps', from: './packages/client/src', except: ['./index.ts'] },
  {
    target: ['./apps', './packages/client'],
    from: './packages/protocol/src',
    except: ['./index.ts'],
  },
  {
    target: './apps/mobile/src/{i18n,notifications,platform,store,theme}/**',
    from: [SCREENS, './apps/mobile/src/components'],
  },
  { target: './apps/mobile/src/components', from: SCREENS },
  {
    target: './apps/mobile/src/components',
    from: './apps/mobile/src/store',
    // For the type that `CardList` takes.
    except: ['./usePagedList.ts'],
  },
  {
    target: './apps/mobile/src/{*.ts,*.tsx,!(platform)/**}',
    from: './apps/mobile/src/platform/native',
  },
  ...readdirSync(new URL(SCREENS, import.meta.url)).map((feature) => ({
    target: `${SCREENS}/${feature}`,
    from: SCREENS,
    except: [...new Set([`./${feature}`, './common'])],
    message: 'Move what several features use to components/ or screens/common/.',
  })),
];

/** Only the adapters in apps/mobile/src/platform/native import these. */
const NATIVE_MODULES = [
  'react-native-notify-kit',
  '@op-engineering/*',
  '@react-native-async-storage/*',
  '@react-native-clipboard/*',
  '@react-native-community/*',
  '@zoontek/*',
  'react-native-background-fetch',
  'react-native-bootsplash',
  'react-native-keychain',
  'react-native-nitro-*',
  'react-native-quick-*',
  'react-native-share',
  'react-native-vision-camera',
];

/** Hermes lacks these, or React Native's version of them is wrong for our input. */
const UNAVAILABLE_GLOBALS = [
  'Buffer',
  'URL',
  'URLSearchParams',
  'structuredClone',
  'TextDecoder',
  'process',
];

/** The app reaches the network, the databases and the keys only through a `Client`. */
const CLIENT_ONLY_MODULES = ['@noble/*', 'axios'];
const CLIENT_ONLY_GLOBALS = ['crypto', 'fetch', 'WebSocket', 'XMLHttpRequest'];
const CLIENT_ONLY_MEMBERS = '/^(crypto|databaseFiles|http|secureStorage|sockets)$/';

export default defineConfig(
  globalIgnores(['**/.venv', '**/build', '**/dist', '**/*.generated.*', 'test-results']),
  js.configs.recommended,
  typescript.configs.strict,
  {
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      eqeqeq: 'error',
    },
  },
  {
    files: ['**/*.{js,cjs,mjs}'],
    languageOptions: { globals: { ...globals.node, ...globals.jest, __DEV__: 'readonly' } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['apps/mobile/**/*.{ts,tsx}', 'dev/**/*.tsx'],
    extends: [reactHooks.configs.flat.recommended],
    plugins: { 'react-native': reactNative },
    rules: { 'react-native/no-color-literals': 'error' },
  },
  {
    files: SHIPPED_FILES,
    ignores: TEST_FILES,
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-nodejs-modules': 'error',
      'import-x/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: LAYER_ZONES },
      ],
      'no-restricted-globals': ['error', ...UNAVAILABLE_GLOBALS],
      'no-restricted-properties': [
        'error',
        { object: 'Intl', property: 'Segmenter' },
        { object: 'Intl', property: 'RelativeTimeFormat' },
        { property: 'toSorted' },
        { property: 'groupBy' },
      ],
    },
  },
  {
    files: [PACKAGE_FILES],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react', 'react-*', ...NATIVE_MODULES] }],
    },
  },
  {
    files: [APP_FILES],
    ignores: [...TEST_FILES, NATIVE_ADAPTER_FILES],
    rules: {
      'no-restricted-globals': ['error', ...UNAVAILABLE_GLOBALS, ...CLIENT_ONLY_GLOBALS],
      'no-restricted-syntax': [
        'error',
        {
          selector: `MemberExpression[property.name=${CLIENT_ONLY_MEMBERS}], ObjectPattern > Property[key.name=${CLIENT_ONLY_MEMBERS}]`,
          message: 'Only the client uses this member of Platform. Call a method of Client.',
        },
      ],
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { group: [...NATIVE_MODULES, ...CLIENT_ONLY_MODULES] },
            {
              group: ['@waxwing/protocol'],
              importNamePattern: '^(encrypt|decrypt|derive|sign)|Session$|Crypto',
              message: 'Only the client performs cryptography. Call a method of Client.',
            },
          ],
          paths: [
            {
              name: 'react-native',
              importNames: ['AppState', 'Linking', 'NativeModules', 'Share'],
              message: 'Use the adapter in Platform.',
            },
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message: 'Import each icon from lucide-react-native/icons/<name>.',
            },
          ],
        },
      ],
    },
  },
  { files: TEST_FILES, rules: { '@typescript-eslint/no-non-null-assertion': 'off' } },
);
