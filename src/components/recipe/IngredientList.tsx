import type { ReactNode } from 'react';

import { Box } from '@/components/ui/host';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { Recipe } from '@/domain/recipes/recipe';
import { useUnits } from '@/hooks/profile';
import { formatIngredients } from '@/i18n/ingredientFormat';
import { stylesFrom } from '@/theme/look';
import { CORNER, SPACE } from '@/theme/tokens';

const capitalized = (name: string): string => name.charAt(0).toUpperCase() + name.slice(1);

export function IngredientList({ recipe, servings }: { recipe: Recipe; servings: number }): ReactNode {
  const ingredients = formatIngredients(recipe, servings, useUnits());
  const styles = useStyles();
  return (
    <Column role="list" gap="small">
      {ingredients.map(({ name, amount, equivalent }, index) => (
        <Box key={index} accessible role="listitem" style={styles.row}>
          <Text style={styles.name}>{capitalized(name)}</Text>
          <Box style={styles.amount}>
            <Text strong style={styles.amountText}>
              {amount}
            </Text>
            {equivalent ? (
              <Text variant="small" color="quiet" style={styles.amountText}>
                {equivalent}
              </Text>
            ) : null}
          </Box>
        </Box>
      ))}
    </Column>
  );
}

const useStyles = stylesFrom(({ colors, cramped }) => ({
  row: {
    ...(!cramped && { flexDirection: 'row', alignItems: 'center', columnGap: SPACE.medium }),
    padding: SPACE.medium,
    borderRadius: CORNER.control,
    borderWidth: 1,
    borderColor: colors.cardOutline,
    backgroundColor: colors.card,
  },
  name: cramped ? {} : { flex: 1 },
  amount: cramped ? {} : { maxWidth: '55%' },
  amountText: { textAlign: cramped ? 'left' : 'right' },
}));
