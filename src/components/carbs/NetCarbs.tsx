import type { ReactNode } from 'react';

import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { countCarbs } from '@/domain/diary/carbCount';
import type { FoodLog } from '@/domain/diary/logRows';
import { useTargets } from '@/hooks/profile';
import { useWording } from '@/i18n';
import { formatGrams } from '@/i18n/format';

/** The headline figure, its subtraction, and what is left. The target is for total carbs, so that compares totals. */
export function NetCarbs({ logs }: { logs: readonly FoodLog[] }): ReactNode {
  const t = useWording();
  const target = useTargets().carbs_g;
  const count = countCarbs(logs);
  const words = { net: formatGrams(count.net), carbs: formatGrams(count.carbs), fiber: formatGrams(count.fiber) };
  const left = target - count.carbs;
  const uncounted = logs.filter(({ unknown }) => unknown?.includes('carbs_g')).length;
  return (
    <Column gap="tiny">
      <Column accessible role="group" aria-label={t('diary.carbs.spoken', words)} gap="none">
        <Row wrap style={{ alignItems: 'baseline', rowGap: 0 }}>
          <Text variant="figure" color="spruce" testID="net-carbs">
            {words.net}
          </Text>
          <Text strong>{t('diary.carbs.net')}</Text>
        </Row>
        <Text color="quiet">{t('diary.carbs.subtraction', words)}</Text>
      </Column>
      <Text strong color={left < 0 ? 'amber' : 'text'}>
        {t(left < 0 ? 'diary.carbs.over' : 'diary.carbs.left', {
          amount: formatGrams(Math.abs(left)),
          target: formatGrams(target),
        })}
      </Text>
      {uncounted > 0 && (
        <Text variant="small" color="quiet">
          {t('diary.carbs.uncounted', { count: uncounted })}
        </Text>
      )}
    </Column>
  );
}
