import { Children, isValidElement, type ReactNode } from 'react';

import { Box } from '@/components/ui/host';
import { Column } from '@/components/ui/Layout';
import { useLook } from '@/theme/look';
import { SPACE } from '@/theme/tokens';

const TWO_ACROSS_FROM = 900;

/** One under another on a phone, and two across on a wide screen. */
export function Tiles({ children }: { children: ReactNode }): ReactNode {
  const { windowWidth, textScale } = useLook();
  const paired = windowWidth / textScale >= TWO_ACROSS_FROM;
  return (
    <Box style={{ flexDirection: 'row', flexWrap: 'wrap', margin: -SPACE.medium / 2 }}>
      {Children.toArray(children).map((child, position) => (
        <Column
          key={isValidElement(child) ? child.key : position}
          style={{ width: paired ? '50%' : '100%', padding: SPACE.medium / 2 }}
        >
          {child}
        </Column>
      ))}
    </Box>
  );
}
