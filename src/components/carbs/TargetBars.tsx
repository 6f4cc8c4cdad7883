import type { ReactNode } from 'react';

import { FigureBar } from '@/components/ui/FigureBar';
import type { NutrientKey, Nutrients } from '@/domain/nutrition/nutrients';
import { useTargets } from '@/hooks/profile';
import { useWording } from '@/i18n';
import { formatNumber, formatNutrient } from '@/i18n/format';

type Targeted = Exclude<NutrientKey, 'fiber_g'>;

// Protein and fat are aims. Passing them is nothing to point out.
const LIMITED: Targeted[] = ['carbs_g', 'sugar_g', 'cholesterol_mg'];

export function TargetBars({ eaten, nutrients }: { eaten: Nutrients; nutrients: readonly Targeted[] }): ReactNode {
  const t = useWording();
  const targets = useTargets();
  return nutrients.map((key) => (
    <FigureBar
      key={key}
      name={t(`common.nutrient.${key}`)}
      amount={t('today.barOf', { amount: formatNumber(eaten[key]), target: formatNutrient(key, targets[key]) })}
      share={eaten[key] / targets[key]}
      over={LIMITED.includes(key) && Math.round(eaten[key]) > targets[key]}
    />
  ));
}
