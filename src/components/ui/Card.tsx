import type { ReactNode } from 'react';

import { stylesFrom } from '@/theme/look';
import { CORNER, SPACE } from '@/theme/tokens';

import { Box } from './host';
import type { BoxProps } from './host/types';
import { Text } from './Text';

interface CardProps extends BoxProps {
  /** A level 2 heading at the top. */
  title?: string;
  nested?: boolean;
}

export function Card({ title, nested, style, children, ...rest }: CardProps): ReactNode {
  const styles = useCardStyles();
  return (
    <Box style={[styles.card, nested && styles.nested, style]} {...rest}>
      {title ? (
        <Text variant="heading" level={2}>
          {title}
        </Text>
      ) : null}
      {children}
    </Box>
  );
}

/** Also for a Tappable that looks like a card. */
export const useCardStyles = stylesFrom(({ colors, cramped }) => ({
  card: {
    // A browser reuses the painting of a positioned box that has not changed.
    position: 'relative',
    gap: SPACE.medium,
    padding: cramped ? SPACE.medium : SPACE.large,
    borderRadius: CORNER.card,
    borderWidth: 1,
    borderColor: colors.cardOutline,
    backgroundColor: colors.card,
  },
  nested: { padding: SPACE.medium, borderRadius: CORNER.control, borderWidth: 0, backgroundColor: colors.nested },
}));
