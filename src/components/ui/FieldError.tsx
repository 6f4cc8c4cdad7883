import { useEffect, type ReactNode } from 'react';

import { announce } from '@/services/screenReader';

import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

export function FieldError({ message, id }: { message: string; id?: string }): ReactNode {
  useEffect(() => announce(message), [message]);
  return (
    <Row style={{ alignItems: 'flex-start' }}>
      <Icon name="alert-circle" color="red" />
      <Text id={id} variant="small" color="red" strong>
        {message}
      </Text>
    </Row>
  );
}
