import type { Units } from '@/domain/profile/profile';
import { energySteps, type BodyFigures } from '@/domain/targets/dailyTargets';

import { t } from '.';
import { formatBodyHeight, formatBodyWeight, formatCalories } from './format';

/** How the calorie target was worked out, a sentence a step. */
export function explainCalorieTarget(body: BodyFigures, units: Units): string[] {
  const { resting, activityFactor, spent, deficit, floor } = energySteps(body);
  return [
    t('onboarding.targets.resting', {
      resting: formatCalories(resting),
      age: body.age,
      height: formatBodyHeight(body.height_cm, units),
      weight: formatBodyWeight(body.weight_kg, units),
    }),
    t('onboarding.targets.spent', { factor: activityFactor, spent: formatCalories(spent) }),
    deficit > 0
      ? t('onboarding.targets.deficit', { deficit: formatCalories(deficit) })
      : t('onboarding.targets.noDeficit'),
    ...(spent - deficit < floor ? [t('onboarding.targets.floor', { floor: formatCalories(floor) })] : []),
  ];
}
