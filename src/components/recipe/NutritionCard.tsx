import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { Disclosure } from '@/components/ui/Disclosure';
import { FigureRow } from '@/components/ui/FigureRow';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { netCarbs, type Nutrients } from '@/domain/nutrition/nutrients';
import type { Recipe } from '@/domain/recipes/recipe';
import { useWording } from '@/i18n';
import { formatGrams, formatNumber, formatNutrient, formatServings } from '@/i18n/format';
import { useLook } from '@/theme/look';
import { SPACE } from '@/theme/tokens';

interface NutritionCardProps {
  recipe: Recipe;
  servings: number;
  /** For `servings`. */
  nutrients: Nutrients;
}

const LISTED = ['kcal', 'carbs_g', 'fiber_g', 'sugar_g', 'protein_g', 'fat_g', 'cholesterol_mg'] as const;

export function NutritionCard({ recipe, servings, nutrients }: NutritionCardProps): ReactNode {
  const t = useWording();
  const perServing = t('meals.recipe.perServing');
  return (
    <Card title={servings === 1 ? perServing : t('meals.recipe.nutritionFor', { servings: formatServings(servings) })}>
      <Figures nutrients={nutrients} />
      {servings !== 1 && (
        <Disclosure label={perServing}>
          <Figures nutrients={recipe} />
        </Disclosure>
      )}
    </Card>
  );
}

function Figures({ nutrients }: { nutrients: Nutrients }): ReactNode {
  const t = useWording();
  return (
    <Column gap="tiny">
      {LISTED.map((key) => (
        <FigureRow
          key={key}
          name={t(`common.nutrient.${key}`)}
          amount={key === 'kcal' ? formatNumber(nutrients.kcal) : formatNutrient(key, nutrients[key])}
        />
      ))}
    </Column>
  );
}

export function HeadlineFigures({ nutrients }: { nutrients: Nutrients }): ReactNode {
  const t = useWording();
  return (
    <Row wrap>
      <Headline figure={formatNumber(nutrients.kcal)} name={t('meals.recipe.calories')} />
      <Headline figure={formatGrams(netCarbs(nutrients))} name={t('meals.recipe.netCarbs')} />
    </Row>
  );
}

function Headline({ figure, name }: { figure: string; name: string }): ReactNode {
  const { textScale } = useLook();
  return (
    <Card
      nested
      accessible
      style={{ flexGrow: 1, flexBasis: 120 * textScale, alignItems: 'center', gap: 0, paddingVertical: SPACE.small }}
    >
      <Text variant="figure" color="spruce">
        {figure}
      </Text>
      <Text variant="small" color="quiet">
        {name}
      </Text>
    </Card>
  );
}
