import type { ReactNode } from 'react';

import { useLook } from '@/theme/look';

import { Row } from './Layout';
import { Text } from './Text';

// Room for one long word, such as "Cholesterol". A longer name wraps beside its amount.
const NAME_WIDTH = 115;

/** A name with its amount at the right, or under it where there is no room. Screen readers hear one line. */
export function FigureRow({ name, amount }: { name: string; amount: string }): ReactNode {
  const { textScale } = useLook();
  return (
    <Row accessible wrap spread style={{ rowGap: 0 }}>
      <Text style={{ flexGrow: 1, flexBasis: NAME_WIDTH * textScale }}>{name}</Text>
      <Text strong>{amount}</Text>
    </Row>
  );
}
