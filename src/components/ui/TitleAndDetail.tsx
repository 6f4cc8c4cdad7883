import type { ReactNode } from 'react';

import { Column } from './Layout';
import { Text } from './Text';

export interface TitleAndDetailProps {
  title: string;
  detail?: string;
}

export function spokenTitleAndDetail({ title, detail }: TitleAndDetailProps): string {
  return detail ? `${title}. ${detail}` : title;
}

/** The words of a row, which take the room that its icons leave. */
export function TitleAndDetail({ title, detail }: TitleAndDetailProps): ReactNode {
  return (
    <Column fill gap="none">
      <Text strong>{title}</Text>
      {detail ? (
        <Text variant="small" color="quiet">
          {detail}
        </Text>
      ) : null}
    </Column>
  );
}
