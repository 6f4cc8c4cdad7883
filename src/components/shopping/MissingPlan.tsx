import type { ReactNode } from 'react';

import { RecipesUnavailable } from '@/components/meals/PlanStates';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Pinned } from '@/components/ui/Layout';
import { EmptyState } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { useMealEdits } from '@/hooks/meals/mealEdits';
import type { WeekShopping } from '@/hooks/shopping/listOfWeek';
import { useWording } from '@/i18n';

interface MissingPlanProps extends WeekShopping {
  /** Keeps a gap in the plan to one line. */
  folded: boolean;
}

/** Says why the list is empty or incomplete, and what to do about it. */
export function MissingPlan({
  list: { week, lines },
  unplannedDays,
  status,
  reload,
  folded,
}: MissingPlanProps): ReactNode {
  const t = useWording();
  const { planWeek } = useMealEdits();
  if (status !== 'ready') return <RecipesUnavailable status={status} reload={reload} />;

  const planButton = <Button label={t('shopping.empty.plan')} onPress={() => planWeek(week.last)} />;
  if (lines.length > 0) {
    if (unplannedDays === 0) return null;
    return folded ? (
      <Pinned>
        <Text variant="small" strong color="amber">
          {t('shopping.empty.someDaysBrief', { count: unplannedDays })}
        </Text>
      </Pinned>
    ) : (
      <Banner message={t('shopping.empty.someDays', { count: unplannedDays })}>{planButton}</Banner>
    );
  }
  return unplannedDays > 0 ? (
    <EmptyState
      icon="calendar-outline"
      title={t('shopping.empty.unplannedTitle')}
      message={t('shopping.empty.unplanned')}
    >
      {planButton}
    </EmptyState>
  ) : (
    <EmptyState icon="cart-outline" title={t('shopping.empty.nothingTitle')} message={t('shopping.empty.nothing')} />
  );
}
