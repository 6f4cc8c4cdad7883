import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';
import { TextSizeChoice } from '@/components/ui/TextSizeChoice';
import { useWording } from '@/i18n';

export function TextSizeScreen(): ReactNode {
  const t = useWording();
  return (
    <Screen title={t('common.textSize.title')}>
      <TextSizeChoice />
    </Screen>
  );
}
