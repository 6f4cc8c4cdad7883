import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { EmptyState, Loading } from '@/components/ui/States';
import type { LocalDate } from '@/domain/dates/localDate';
import { useMealEdits } from '@/hooks/meals/mealEdits';
import type { PlanStatus } from '@/hooks/plans/planViews';
import { useToday } from '@/hooks/today';
import { useWording } from '@/i18n';

const ICONS = {
  offline: 'cloud-offline-outline',
  error: 'alert-circle-outline',
  locked: 'lock-closed-outline',
  empty_catalog: 'book-outline',
} satisfies Partial<Record<PlanStatus, IconName>>;

interface RecipesUnavailableProps {
  status: Exclude<PlanStatus, 'ready'>;
  reload: () => void;
}

export function RecipesUnavailable({ status, reload }: RecipesUnavailableProps): ReactNode {
  const t = useWording();
  if (status === 'loading') return <Loading message={t('meals.status.loading')} />;
  return (
    <EmptyState
      icon={ICONS[status]}
      title={t(`meals.status.${status}.title`)}
      message={t(`meals.status.${status}.message`)}
    >
      <Button label={t('common.retry')} onPress={reload} />
    </EmptyState>
  );
}

export function UnplannedDay({ date }: { date: LocalDate }): ReactNode {
  const t = useWording();
  const { planWeek } = useMealEdits();
  if (date < useToday()) {
    return (
      <EmptyState
        icon="calendar-outline"
        title={t('meals.unplanned.pastTitle')}
        message={t('meals.unplanned.pastMessage')}
      />
    );
  }
  return (
    <EmptyState icon="calendar-outline" title={t('meals.unplanned.title')} message={t('meals.unplanned.message')}>
      <Button label={t('meals.unplanned.plan')} onPress={() => planWeek(date)} />
    </EmptyState>
  );
}
