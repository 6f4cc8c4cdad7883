import { useState, type ReactNode } from 'react';

import { ChipChoice } from '@/components/ui/Chip';
import { Disclosure } from '@/components/ui/Disclosure';
import { Field } from '@/components/ui/Field';
import { Column } from '@/components/ui/Layout';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import {
  inMeasure,
  quantityOf,
  quantityRange,
  steppedQuantity,
  withQuantity,
  type EatenFood,
} from '@/domain/diary/eatenFood';
import type { Portion } from '@/domain/lookup/lookupReply';
import { roundToPlaces } from '@/domain/numbers/rounding';
import { readTypedNumber } from '@/domain/numbers/typedNumber';
import { useWording } from '@/i18n';
import { formatEatenAmount, formatFoodFigures } from '@/i18n/diaryFormat';
import { formatNumberProblem } from '@/i18n/format';

interface AmountEditorProps<Food> {
  food: Food;
  portions: readonly Portion[];
  /** `readable` is false while the typed amount can't be read; `food` then keeps its last good amount. */
  onChange: (food: Food, readable: boolean) => void;
}

const GRAMS = '';

export function AmountEditor<Food extends EatenFood>({ food, portions, onChange }: AmountEditorProps<Food>): ReactNode {
  const t = useWording();
  const [typed, setTyped] = useState<string | null>(null);
  const range = quantityRange(food);
  const problem = typed === null ? undefined : readTypedNumber(typed, range).problem;

  const choose = (next: Food): void => {
    setTyped(null);
    onChange(next, true);
  };
  const stepper = (direction: 1 | -1): (() => void) | undefined => {
    const quantity = steppedQuantity(food, direction);
    return quantity === undefined ? undefined : () => choose(withQuantity(food, quantity));
  };
  const type = (text: string): void => {
    const { value } = readTypedNumber(text, range);
    setTyped(text);
    onChange(value === undefined ? food : withQuantity(food, value), value !== undefined);
  };
  const measures = [
    ...portions.map(({ unit }) => ({ value: unit, label: unit })),
    { value: GRAMS, label: t('diary.amount.grams') },
  ];
  const measure = food.portion?.unit ?? t(food.grams === null ? 'diary.amount.servings' : 'diary.amount.grams');

  return (
    <Column gap="small">
      <Stepper
        label={t('diary.amount.of', { food: food.name })}
        value={formatEatenAmount(food)}
        onLess={stepper(-1)}
        onMore={stepper(1)}
      />
      <Text centered>{formatFoodFigures(food)}</Text>
      <Disclosure label={t('diary.amount.other')} spokenLabel={t('diary.amount.otherSpoken', { food: food.name })}>
        {portions.length > 0 && (
          <ChipChoice
            label={t('diary.amount.measure')}
            options={measures}
            value={food.portion?.unit ?? GRAMS}
            onChange={(unit) =>
              choose(
                inMeasure(
                  food,
                  portions.find((portion) => portion.unit === unit),
                ),
              )
            }
          />
        )}
        <Field
          label={t('diary.amount.typed', { measure })}
          inputMode="decimal"
          value={typed ?? String(roundToPlaces(quantityOf(food), 2))}
          onChangeText={type}
          error={problem && formatNumberProblem(problem, range)}
        />
      </Disclosure>
    </Column>
  );
}
