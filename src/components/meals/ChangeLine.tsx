import type { ReactNode } from 'react';

import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';

/** One changed meal: which, and what became of it. */
export function ChangeLine({ meal, change }: { meal: string; change: string }): ReactNode {
  return (
    <Column accessible gap="none">
      <Text variant="small" strong color="spruce">
        {meal}
      </Text>
      <Text>{change}</Text>
    </Column>
  );
}
