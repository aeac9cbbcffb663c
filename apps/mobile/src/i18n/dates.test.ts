import { formatDay, formatListTime } from './dates';

const NOW = new Date(2027, 0, 10, 0, 5).getTime();

describe('formatDay', () => {
  it.each([
    ['Today', new Date(2027, 0, 10, 0, 0)],
    ['Yesterday', new Date(2027, 0, 9, 23, 59)],
    ['Monday', new Date(2027, 0, 4)],
    ['3 Jan', new Date(2027, 0, 3)],
    ['31 Dec 2026', new Date(2026, 11, 31)],
    ['12 Jan', new Date(2027, 0, 12)],
  ])('returns "%s" for %s', (expected, date) => {
    expect(formatDay(date.getTime(), NOW)).toBe(expected);
  });
});

describe('formatListTime', () => {
  it('returns the time of day for today', () => {
    expect(formatListTime(new Date(2027, 0, 10, 9, 38).getTime(), NOW)).toMatch(/9.38/);
  });
});
