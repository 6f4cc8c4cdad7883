import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { WordingContext, wordingFor } from '@/i18n';

/** Redraws all text when the language changes. */
export function WordingProvider({ children }: { children: ReactNode }): ReactNode {
  const { language } = useTranslation().i18n;
  return <WordingContext value={wordingFor(language)}>{children}</WordingContext>;
}
