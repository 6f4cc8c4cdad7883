import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FigureRow } from '@/components/ui/FigureRow';
import { Column } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { Units } from '@/domain/profile/profile';
import type { FoodLine } from '@/domain/shopping/shoppingList';
import { setStaples } from '@/hooks/shopping/staples';
import { useWording } from '@/i18n';
import { formatDate } from '@/i18n/format';
import { formatAmounts, formatExactAmount, formatExactTotal } from '@/i18n/shoppingFormat';

interface FoodSheetProps {
  line: FoodLine;
  units: Units;
  onClose: () => void;
}

/** How much of a line the meals use, and which meals. */
export function FoodSheet({ line, units, onClose }: FoodSheetProps): ReactNode {
  const t = useWording();
  const { name, buy, need, uses, staple } = line;
  const meals = [...new Set(uses.map(({ meal }) => meal))];
  const toggleStaple = (): void => {
    onClose();
    setStaples([line], !staple);
  };
  return (
    <Sheet title={name[0].toUpperCase() + name.slice(1)} onClose={onClose}>
      <Card>
        <FigureRow name={t('shopping.details.buy')} amount={formatAmounts(buy)} />
        <FigureRow name={t('shopping.details.exact')} amount={formatExactTotal(line, units)} />
      </Card>
      <Column gap="tiny">
        <Button
          kind="secondary"
          icon={staple ? 'cart-outline' : 'home-outline'}
          label={t(staple ? 'shopping.details.notStaple' : 'shopping.details.staple')}
          onPress={toggleStaple}
        />
        {!staple && (
          <Text variant="small" color="quiet">
            {t('shopping.details.stapleHint')}
          </Text>
        )}
      </Column>
      <Text strong level={3}>
        {t('shopping.details.neededFor')}
      </Text>
      {meals.map((meal) => {
        const when = { day: formatDate(meal.date, 'weekday'), meal: t(`common.meal.${meal.meal}`).toLowerCase() };
        const ownUses = uses.filter((use) => use.meal === meal);
        return (
          <Card nested accessible key={`${meal.date} ${meal.meal}`}>
            <Column gap="none">
              <Text variant="small" color="quiet">
                {t(meal.cookedOn ? 'shopping.details.leftover' : 'shopping.details.meal', when)}
              </Text>
              <Text>{meal.recipe.title}</Text>
              <Text strong>{formatExactAmount(need, ownUses, units)}</Text>
            </Column>
          </Card>
        );
      })}
    </Sheet>
  );
}
