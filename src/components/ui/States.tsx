import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { useWording } from '@/i18n';
import { useLook } from '@/theme/look';
import { SPACE } from '@/theme/tokens';

import { Card } from './Card';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Column } from './Layout';
import { Text } from './Text';

export function Loading({ message }: { message?: string }): ReactNode {
  const t = useWording();
  const { colors } = useLook();
  return (
    <Column role="status" style={{ alignItems: 'center', padding: SPACE.huge }}>
      <ActivityIndicator aria-hidden size="large" color={colors.spruce} />
      <Text centered color="quiet">
        {message ?? t('common.loading')}
      </Text>
    </Column>
  );
}

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

/** Stands where content would be: nothing yet, no connection, or locked. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <Card>
      <Column style={{ alignItems: 'center', paddingVertical: SPACE.small }}>
        <IconBadge name={icon} size={64} />
        <Text variant="heading" level={2} centered>
          {title}
        </Text>
        <Text color="quiet" centered>
          {message}
        </Text>
      </Column>
      {children}
    </Card>
  );
}
