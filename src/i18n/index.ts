import './pluralRules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { ENGLISH } from './english';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof ENGLISH };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: ENGLISH } },
  initAsync: false,
  // React shows text as text, and printed pages escape it themselves.
  interpolation: { escapeValue: false },
});

/** For text made outside a component. */
export const t = i18n.getFixedT(null, 'translation');
