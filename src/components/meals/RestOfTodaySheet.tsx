import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { MealChange, RestOfToday } from '@/domain/plans/planViews';
import { useMealEdits } from '@/hooks/meals/mealEdits';
import { useRestOfToday } from '@/hooks/plans/planChoices';
import { t as translate, useWording } from '@/i18n';
import { formatCalories, formatList, formatServings } from '@/i18n/format';
import { formatMisses, mealName, mealWord } from '@/i18n/mealsFormat';

function outcomeOf(preview: RestOfToday): string {
  if (!('changes' in preview)) return translate(`meals.rest.${preview.outcome}`);
  if (preview.outcome === 'fits')
    return translate('meals.rest.fits', { calories: formatCalories(preview.totals.kcal) });
  if (preview.changes.length === 0) return translate('meals.rest.unchanged');
  return translate('meals.rest.closest', { misses: formatMisses(preview.misses) });
}

/** Shows the meals that would fit around what was really eaten. Nothing changes until the member agrees. */
export function RestOfTodaySheet({ onClose }: { onClose: () => void }): ReactNode {
  const t = useWording();
  const { fitRest } = useMealEdits();
  const preview = useRestOfToday();
  const { changes, takenAsEaten } = 'changes' in preview ? preview : { changes: [], takenAsEaten: [] };
  const apply = (): void => {
    fitRest(preview);
    onClose();
  };
  return (
    <Sheet
      title={t('meals.rest.title')}
      onClose={onClose}
      footer={changes.length > 0 && <Button grow label={t('meals.rest.apply')} onPress={apply} />}
    >
      <Text>{outcomeOf(preview)}</Text>
      {changes.map((change) => (
        <ChangeCard key={change.meal} change={change} />
      ))}
      {takenAsEaten.length > 0 && (
        <Text color="quiet">{t('meals.rest.takenAsEaten', { meals: formatList(takenAsEaten.map(mealWord)) })}</Text>
      )}
    </Sheet>
  );
}

function ChangeCard({ change: { meal, from, to } }: { change: MealChange }): ReactNode {
  const t = useWording();
  const before = from && (from.recipe.id === to?.recipe.id ? formatServings(from.servings) : from.recipe.title);
  return (
    <Card accessible style={{ gap: 0 }}>
      <Text variant="small" strong color="spruce">
        {mealName(meal)}
      </Text>
      <Text variant="heading">{to?.recipe.title ?? t('meals.empty.none')}</Text>
      {to && (
        <Text strong>
          {t('meals.rest.portion', {
            servings: formatServings(to.servings),
            calories: formatCalories(to.recipe.kcal * to.servings),
          })}
        </Text>
      )}
      {before && (
        <Text variant="small" color="quiet">
          {t('meals.rest.inPlaceOf', { before })}
        </Text>
      )}
    </Card>
  );
}
