import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

/** For code outside React. Components call `useTranslation(namespace)`. */
export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  resources: { en },
  initAsync: false,
  // React Native draws no markup, so values need no escaping. `skipOnVariables` stops i18next from
  // expanding `{{...}}` and `$t(...)` inside a value.
  interpolation: { escapeValue: false, skipOnVariables: true },
});
