import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { EatenFood } from '@/domain/diary/eatenFood';
import { useUsualFoods } from '@/hooks/diary/entries';
import { useWording } from '@/i18n';

import { FoodRow } from './FoodRow';

const PAGE = 6;

export function UsualFoods({ onChoose }: { onChoose: (food: EatenFood) => void }): ReactNode {
  const t = useWording();
  const foods = useUsualFoods();
  const [shown, setShown] = useState(PAGE);
  if (foods.length === 0) return null;
  return (
    <Card title={t('diary.add.usual')}>
      <Text variant="small" color="quiet">
        {t('diary.add.usualHint')}
      </Text>
      {foods.slice(0, shown).map((food) => (
        <FoodRow
          key={food.id}
          food={food}
          action={t('diary.add.logAgain')}
          icon="add-circle-outline"
          onPress={() => onChoose(food)}
        />
      ))}
      {foods.length > shown && (
        <Button kind="secondary" label={t('diary.add.usualMore')} onPress={() => setShown(shown + PAGE * 2)} />
      )}
    </Card>
  );
}
