import type { ReactNode } from 'react';

import { SignOutButton } from '@/components/auth/SignOutButton';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';

export function StaffHeader({ title }: { title: string }): ReactNode {
  return (
    <Row wrap spread>
      <Text variant="title" level={1}>
        {title}
      </Text>
      <SignOutButton pill />
    </Row>
  );
}
