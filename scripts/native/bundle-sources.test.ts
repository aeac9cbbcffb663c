import { expect, test } from 'vitest';
import { findMissingNotices, findSourceProblems } from './bundle-sources';

const SHIPPED_SOURCES = [
  'apps/mobile/index.js',
  'packages/client/src/index.ts',
  'node_modules/react/index.js',
  'node_modules/react/jsx-runtime.js',
  'node_modules/react-native/index.js',
  'node_modules/some-library/dev/index.js',
];

test('accepts the app, its packages and their libraries', () => {
  expect(findSourceProblems(SHIPPED_SOURCES)).toEqual([]);
});

test.each([
  'dev/preview/main.tsx',
  'test/support/fake-clock.ts',
  'apps/mobile/test/render.tsx',
  'packages/client/src/outbox.test.ts',
  'node_modules/react-native-web/dist/index.js',
  'node_modules/zod/v4/locales/de.js',
  'node_modules/css-tree/lib/index.js',
])('reports %s', (source) => {
  expect(findSourceProblems([...SHIPPED_SOURCES, source])).toEqual([
    expect.stringContaining(source),
  ]);
});

test('reports a second copy of React', () => {
  const sources = [...SHIPPED_SOURCES, 'apps/mobile/node_modules/react/index.js'];
  expect(findSourceProblems(sources)).toEqual([expect.stringContaining('one copy of React')]);
});

test('reports a source list without React, whose paths cannot be the expected ones', () => {
  expect(findSourceProblems([])).toHaveLength(1);
});

test('names a bundled package that the notices leave out', () => {
  const noticedLocations = ['node_modules/react', 'node_modules/react-native'];

  expect(findMissingNotices(SHIPPED_SOURCES, noticedLocations)).toEqual([
    expect.stringContaining('node_modules/some-library,'),
  ]);
});
