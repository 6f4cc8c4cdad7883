import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/Screen';
import { TextSizeChoice } from '@/components/ui/TextSizeChoice';

export function TextSizeScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.textSize.title')}>
      <TextSizeChoice />
    </Screen>
  );
}
