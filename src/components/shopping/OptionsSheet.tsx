import type { ReactNode } from 'react';

import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TextSizeChoice } from '@/components/ui/TextSizeChoice';
import { useWording } from '@/i18n';

import { FirstWeekdayChoice } from './FirstWeekdayChoice';

export function OptionsSheet({ onClose }: { onClose: () => void }): ReactNode {
  const t = useWording();
  return (
    <Sheet title={t('shopping.options.title')} onClose={onClose}>
      <FirstWeekdayChoice />
      <Text strong>{t('common.textSize.title')}</Text>
      <TextSizeChoice />
    </Sheet>
  );
}
