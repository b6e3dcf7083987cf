import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from '@/constants/locales/en';

declare module 'i18next' {
  // eslint-disable-next-line @typescript-eslint/consistent-type-definitions -- only an interface can be augmented
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

void i18next.use(initReactI18next).init({
  initAsync: false,
  // React escapes what it shows, and the report escapes its own text.
  interpolation: { escapeValue: false },
  lng: 'en',
  resources: { en: { translation: en } },
});
