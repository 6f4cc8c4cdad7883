import './pluralRules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { remembering } from '@/domain/remembering';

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

// Every `t`, the hook's too, ends here. The language is an argument, so that a change of it finds no old text.
const translate = i18n.t.bind(i18n) as unknown as (...request: unknown[]) => unknown;
const translateIn = remembering((_language: string, request: unknown[]) => translate(...request));
Object.assign(i18n, { t: (...request: unknown[]): unknown => translateIn(i18n.language, request) });

/** For text made outside a component. */
export const t = i18n.getFixedT(null, 'translation');
