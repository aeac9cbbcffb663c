import { expect, test } from 'vitest';

import { isCompatibleLicence, sortComponents } from './component';

test.each(['MIT', 'MIT AND PSF-2.0', '(GPL-2.0-only OR Apache-2.0)'])('accepts %s', (licence) => {
  expect(isCompatibleLicence(licence)).toBe(true);
});

test.each(['GPL-2.0-only', 'MIT AND SSPL-1.0', 'UNLICENSED', 'SEE LICENSE IN LICENSE', ''])(
  'refuses "%s"',
  (licence) => {
    expect(isCompatibleLicence(licence)).toBe(false);
  },
);

test('lists a package that is installed twice once, and ignores case in the order', () => {
  const components = ['zod', 'OkHttp', 'axios', 'zod'].map((name) => ({
    name,
    version: '1.0.0',
    license: 'MIT',
  }));

  expect(sortComponents(components).map(({ name }) => name)).toEqual(['axios', 'OkHttp', 'zod']);
});
