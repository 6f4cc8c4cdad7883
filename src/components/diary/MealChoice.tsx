import type { ReactNode } from 'react';

import { ChipChoice } from '@/components/ui/Chip';
import { MEAL_TYPES, type MealType } from '@/domain/recipes/recipe';
import { useWording } from '@/i18n';

export function MealChoice({ value, onChange }: { value: MealType; onChange: (meal: MealType) => void }): ReactNode {
  const t = useWording();
  const options = MEAL_TYPES.map((meal) => ({ value: meal, label: t(`common.meal.${meal}`) }));
  return <ChipChoice paired label={t('diary.meal')} options={options} value={value} onChange={onChange} />;
}
