import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Disclosure } from '@/components/ui/Disclosure';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useTargetsChange } from '@/hooks/meals/targetsNotice';
import { usePlanNotice } from '@/hooks/plans/planUpkeep';
import { useWording } from '@/i18n';
import { formatDate } from '@/i18n/format';
import { formatReplacement, joinSentences, mealName } from '@/i18n/mealsFormat';

/** Tells of what changed without the member's asking: the targets, the meals, or both. It stays until dismissed. */
export function PlanNotices(): ReactNode {
  const t = useWording();
  const targets = useTargetsChange();
  const { notice, dismiss } = usePlanNotice();
  const targetsNews = targets.isNews ? targets.message : undefined;
  if (!notice && !targetsNews) return null;

  const count = notice?.meals.length;
  return (
    <Banner
      title={t(targetsNews ? 'meals.targets.title' : 'meals.changed.title')}
      message={joinSentences([targetsNews, notice && t(`meals.changed.${notice.cause}`, { count })])}
    >
      {notice && (
        <Disclosure label={t('meals.changed.see')}>
          {notice.meals.map(({ date, meal, from, to, servings }) => (
            <Column key={`${date} ${meal}`} accessible gap="none">
              <Text variant="small" strong>
                {t('meals.changed.when', { meal: mealName(meal), day: formatDate(date, 'long') })}
              </Text>
              <Text variant="small">{formatReplacement(from, to, servings)}</Text>
            </Column>
          ))}
        </Disclosure>
      )}
      <Button
        pill
        kind="secondary"
        label={t('meals.changed.dismiss')}
        onPress={() => {
          targets.dismiss();
          dismiss();
        }}
      />
    </Banner>
  );
}
