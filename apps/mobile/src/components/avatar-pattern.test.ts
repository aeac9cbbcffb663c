import { createAvatarPattern } from './avatar-pattern';

const ACCOUNT_IDS = Array.from(
  { length: 200 },
  (_, index) => `k7m2q${String(index).padStart(21, 'a')}`,
);

describe('createAvatarPattern', () => {
  it('gives accounts with the same alias different patterns', () => {
    const patterns = ACCOUNT_IDS.map((accountId) => JSON.stringify(createAvatarPattern(accountId)));
    expect(new Set(patterns).size).toBe(ACCOUNT_IDS.length);
  });

  it('uses all eight palettes', () => {
    const backgrounds = ACCOUNT_IDS.map((accountId) => createAvatarPattern(accountId).background);
    expect(new Set(backgrounds).size).toBe(8);
  });
});
