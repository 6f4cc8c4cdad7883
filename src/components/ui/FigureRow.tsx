import type { ReactNode } from 'react';

import { Row } from './Layout';
import { Text } from './Text';

/** A name with its amount at the right, or under it where there is no room. Screen readers hear one line. */
export function FigureRow({ name, amount }: { name: string; amount: string }): ReactNode {
  return (
    <Row accessible wrap spread style={{ rowGap: 0 }}>
      <Text>{name}</Text>
      <Text strong>{amount}</Text>
    </Row>
  );
}
