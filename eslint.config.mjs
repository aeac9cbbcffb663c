import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import importX from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import reactNative from 'eslint-plugin-react-native';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'apps/mobile/test/**'];
const SHIPPED_FILES = ['apps/mobile/src/**/*.{ts,tsx}', 'packages/*/src/**/*.ts'];

/** Only the adapters in apps/mobile/src/platform/native import these. */
const NATIVE_MODULES = [
  'react-native-notify-kit',
  '@op-engineering/*',
  '@react-native-async-storage/*',
  '@react-native-clipboard/*',
  '@react-native-community/*',
  'react-native-background-fetch',
  'react-native-bootsplash',
  'react-native-keychain',
  'react-native-quick-crypto',
  'react-native-share',
  'react-native-vision-camera',
];

/** Hermes lacks these, or React Native's version of them is wrong for our input. */
const UNAVAILABLE_GLOBALS = ['Buffer', 'URL', 'URLSearchParams', 'structuredClone', 'process'];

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
        {
          zones: [
            { target: ['./apps', './packages'], from: ['./dev', './test', './bench'] },
            { target: './packages', from: './apps' },
            { target: './packages/protocol', from: './packages/client' },
            {
              target: './apps/mobile/src/store',
              from: ['./apps/mobile/src/screens', './apps/mobile/src/components'],
            },
            { target: './apps/mobile/src/components', from: './apps/mobile/src/screens' },
          ],
        },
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
    files: SHIPPED_FILES,
    ignores: [...TEST_FILES, 'apps/mobile/src/platform/native/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [{ group: [...NATIVE_MODULES, '**/platform/native/*'] }],
          paths: [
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
