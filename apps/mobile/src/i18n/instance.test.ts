import { i18n } from './instance';

describe('interpolation', () => {
  it.each(['$t(cancel)', '{{time}}', '{{- time}}', '{{day}}', '<b>&"', "$& $' $$"])(
    'keeps the value %s as text',
    (value) => {
      expect(i18n.t('dayAndTime', { day: value, time: '9:38' })).toBe(`${value} at 9:38`);
    },
  );
});
