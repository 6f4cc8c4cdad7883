import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipChoice } from '@/components/ui/Chip';
import { MEAL_TYPES, type MealType } from '@/domain/recipes/recipe';

export function MealChoice({ value, onChange }: { value: MealType; onChange: (meal: MealType) => void }): ReactNode {
  const { t } = useTranslation();
  const options = MEAL_TYPES.map((meal) => ({ value: meal, label: t(`common.meal.${meal}`) }));
  return <ChipChoice paired label={t('diary.meal')} options={options} value={value} onChange={onChange} />;
}
