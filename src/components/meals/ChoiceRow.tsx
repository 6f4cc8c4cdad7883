import type { ReactNode } from 'react';

import { useCardStyles } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import type { SwapOption } from '@/domain/plans/planViews';
import { useWording } from '@/i18n';
import { formatServings } from '@/i18n/format';
import { formatEffects, formatMisses, formatMoves, joinSentences, mealName } from '@/i18n/mealsFormat';
import { stylesFrom } from '@/theme/look';
import { SPACE } from '@/theme/tokens';

import { DishPicture } from './DishPicture';

export type ChoicePurpose = 'swap' | 'closer';

interface ChoiceRowProps {
  option: SwapOption;
  purpose: ChoicePurpose;
  onPress: () => void;
}

export function ChoiceRow({ option, purpose, onPress }: ChoiceRowProps): ReactNode {
  const t = useWording();
  const { card } = useCardStyles();
  const styles = useStyles();
  const { recipe, misses } = option;
  const meal = purpose === 'closer' ? mealName(option.meal) : undefined;
  const servings = formatServings(option.servings);
  const effects = formatEffects(option);
  const outcome =
    purpose === 'closer' &&
    (misses.length > 0 ? t('meals.swap.stillMisses', { misses: formatMisses(misses) }) : t('meals.swap.thenFits'));
  const consequences = joinSentences([...formatMoves(option), outcome]);
  const figures = [meal, recipe.title, servings, ...effects].filter(Boolean).join(', ');
  return (
    <Tappable
      testID="choice"
      label={joinSentences([`${figures}.`, consequences])}
      style={[card, styles.row]}
      onPress={onPress}
    >
      <Row gap="medium" style={styles.top}>
        <DishPicture recipe={recipe} />
        <Column fill gap="none">
          {meal && (
            <Text variant="small" strong color="spruce">
              {meal}
            </Text>
          )}
          <Text variant="heading" style={styles.name}>
            {recipe.title}
          </Text>
          <Text variant="small" strong>
            {servings}
          </Text>
          <Text variant="small" color="quiet">
            {effects.join('\n')}
          </Text>
        </Column>
      </Row>
      {consequences ? (
        <Text variant="small" strong color="spruce">
          {consequences}
        </Text>
      ) : null}
    </Tappable>
  );
}

const useStyles = stylesFrom(({ colors }) => ({
  row: { gap: SPACE.small, padding: SPACE.medium, borderWidth: 1.5, borderColor: colors.controlOutline },
  name: { marginBottom: SPACE.tiny },
  top: { alignItems: 'flex-start' },
}));
