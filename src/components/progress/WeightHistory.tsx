import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { LinkCard } from '@/components/ui/LinkCard';
import { Text } from '@/components/ui/Text';
import type { LocalDate } from '@/domain/dates/localDate';
import { useUnits } from '@/hooks/profile';
import { useRows } from '@/hooks/rows';
import { useWording } from '@/i18n';
import { formatBodyWeight, formatDate } from '@/i18n/format';

const AT_FIRST = 5;
const MORE = 30;

export function WeightHistory({ onChoose }: { onChoose: (date: LocalDate) => void }): ReactNode {
  const t = useWording();
  const units = useUnits();
  const weights = useRows('weight_log');
  const [shown, setShown] = useState(AT_FIRST);
  if (weights.length === 0) return null;
  const newestFirst = weights.slice(-shown).reverse();
  return (
    <Column gap="small">
      <Text variant="heading" level={2}>
        {t('progress.log.history')}
      </Text>
      <Text variant="small" color="quiet">
        {t('progress.log.historyHint')}
      </Text>
      {newestFirst.map(({ date, kg }) => (
        <LinkCard
          key={date}
          title={formatBodyWeight(kg, units)}
          detail={formatDate(date, 'full')}
          onPress={() => onChoose(date)}
        />
      ))}
      {weights.length > shown && (
        <Button kind="quiet" label={t('progress.log.older')} onPress={() => setShown(shown + MORE)} />
      )}
    </Column>
  );
}
