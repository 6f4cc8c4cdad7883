import type { ReactNode } from 'react';

import { Box } from '@/components/ui/host';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useWording } from '@/i18n';
import { stylesFrom } from '@/theme/look';
import { CORNER, SPACE } from '@/theme/tokens';

export function StepList({ steps }: { steps: readonly string[] }): ReactNode {
  const t = useWording();
  const styles = useStyles();
  if (steps.length === 0) return null;
  return (
    <Column>
      <Text variant="heading" level={2}>
        {t('meals.recipe.steps')}
      </Text>
      <Column role="list" gap="large">
        {steps.map((step, index) => (
          <Box key={index} accessible role="listitem" style={styles.step}>
            <Box style={styles.number}>
              <Text strong color="onSpruce">
                {index + 1}
              </Text>
            </Box>
            <Text style={styles.text}>{step}</Text>
          </Box>
        ))}
      </Column>
    </Column>
  );
}

const useStyles = stylesFrom(({ colors, cramped, textScale }) => ({
  step: { flexDirection: cramped ? 'column' : 'row', alignItems: 'flex-start', columnGap: SPACE.medium },
  number: {
    minWidth: 36 * textScale,
    minHeight: 36 * textScale,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.round,
    backgroundColor: colors.spruce,
  },
  text: { paddingTop: SPACE.tiny },
}));
