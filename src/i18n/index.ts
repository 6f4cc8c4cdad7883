import './pluralRules';

import { createInstance, type TFunction } from 'i18next';
import { createContext, useContext } from 'react';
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

const translateIn = remembering((language: string, request: unknown[]): unknown =>
  Reflect.apply(i18n.getFixedT(language), undefined, request),
);

/** Without a `language`, it follows the current one. */
export function wordingFor(language?: string): TFunction {
  return ((...request: unknown[]) => translateIn(language ?? i18n.language, request)) as unknown as TFunction;
}

/** For text made outside a component. */
export const t = wordingFor();

export const WordingContext = createContext(t);

/** A component's `t`. The whole app shares one `useTranslation`, which costs more than most components do. */
export function useWording(): TFunction {
  return useContext(WordingContext);
}
