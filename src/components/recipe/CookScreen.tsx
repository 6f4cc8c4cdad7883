import { useKeepAwake } from 'expo-keep-awake';
import { useLocalSearchParams } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';
import { z } from 'zod';

import { ReadAloudButton } from '@/components/meals/ReadAloudButton';
import { goBack } from '@/components/ui/BackButton';
import { Bar } from '@/components/ui/Bar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Disclosure } from '@/components/ui/Disclosure';
import { Column, Pinned, Row } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { Recipe } from '@/domain/recipes/recipe';
import { useUnits } from '@/hooks/profile';
import { useWording } from '@/i18n';
import { formatServings } from '@/i18n/format';
import { formatIngredients } from '@/i18n/ingredientFormat';
import { announce } from '@/services/screenReader';
import { stylesFrom, useLook } from '@/theme/look';
import { fontSizeOf } from '@/theme/textSize';
import { SPACE } from '@/theme/tokens';

import { IngredientList } from './IngredientList';
import { RecipeGate } from './RecipeGate';

const servingsSchema = z.coerce.number().min(0.25).max(100);

export function CookScreen(): ReactNode {
  const asked = servingsSchema.safeParse(useLocalSearchParams().servings).data;
  return (
    <RecipeGate
      draw={(recipe, place) => (
        <CookingView
          recipe={recipe}
          servings={asked ?? (place ? place.meal.servings + place.meal.cookAhead : recipe.servings)}
        />
      )}
    />
  );
}

/** Page 0 lists the ingredients. Each page after it is one step. */
function CookingView({ recipe, servings }: { recipe: Recipe; servings: number }): ReactNode {
  const { title, steps } = recipe;
  const t = useWording();
  const styles = useStyles();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const scroller = useRef<ScrollView>(null);
  const [turnedTo, setTurnedTo] = useState(0);
  const page = Math.min(turnedTo, steps.length);
  const units = useUnits();
  const amounts = t('meals.recipe.amountsFor', { servings: formatServings(servings) });

  const headingOf = (number: number): string =>
    number === 0 ? t('meals.cook.ready') : t('meals.cook.stepOf', { number, total: steps.length });
  const linesOf = (number: number): string[] => [
    headingOf(number),
    ...(number === 0
      ? [amounts, ...formatIngredients(recipe, servings, units).map(({ text }) => text)]
      : [steps[number - 1]]),
  ];
  const turnTo = (number: number): void => {
    setTurnedTo(number);
    scroller.current?.scrollTo({ y: 0, animated: false });
    announce(number === 0 ? headingOf(0) : linesOf(number).join('. '));
  };

  const last = page === steps.length;
  const list = (
    <>
      <Text color="quiet">{amounts}</Text>
      <IngredientList recipe={recipe} servings={servings} />
    </>
  );
  // In very large text, a step needs the room that the dish's name would take.
  const named = !useLook().cramped || page === 0;
  return (
    <Screen
      scrollRef={scroller}
      actions={<ReadAloudButton subject={String(page)} lines={() => linesOf(page)} />}
      footer={
        <Row wrap>
          {page > 0 && (
            <Button
              grow
              kind="secondary"
              label={t('meals.cook.previous')}
              style={styles.turn}
              onPress={() => turnTo(page - 1)}
            />
          )}
          <Button
            grow
            label={t(last ? 'meals.cook.finish' : page === 0 ? 'meals.cook.first' : 'meals.cook.next')}
            style={styles.turn}
            onPress={last ? goBack : () => turnTo(page + 1)}
          />
        </Row>
      }
    >
      <Column gap="small">
        {named && (
          <Pinned>
            <Text strong level={1} color="quiet">
              {title}
            </Text>
          </Pinned>
        )}
        <Text variant="title" level={named ? 2 : 1} color="spruce">
          {headingOf(page)}
        </Text>
        {page > 0 && <Bar share={page / steps.length} />}
      </Column>
      {page === 0 ? (
        <Column gap="small">
          {list}
          <Text variant="small" color="quiet">
            {t('meals.cook.awake')}
          </Text>
        </Column>
      ) : (
        <>
          <Card>
            <Text style={styles.step}>{steps[page - 1]}</Text>
          </Card>
          <Disclosure label={t('meals.recipe.ingredients')}>{list}</Disclosure>
        </>
      )}
    </Screen>
  );
}

/** Points on top of a title's size: a step is read from across the counter. */
const STEP_EXTRA = 4;

const useStyles = stylesFrom(({ textScale, cramped }) => {
  const fontSize = cramped ? fontSizeOf('heading', textScale) : fontSizeOf('title', textScale) + STEP_EXTRA;
  return {
    step: { fontSize, lineHeight: Math.round(fontSize * 1.35) },
    turn: { minHeight: 64, paddingHorizontal: SPACE.small },
  };
});
