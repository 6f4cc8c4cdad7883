import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { announce } from '@/services/screenReader';
import { useLook } from '@/theme/look';

import { Button } from './Button';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface StepperProps {
  /** What is being changed, for screen readers. */
  label: string;
  value: string;
  /** Leave a handler out at the end of the range. */
  onLess?: () => void;
  onMore?: () => void;
}

const NOTHING = (): void => {};

export function Stepper({ label, value, onLess, onMore }: StepperProps): ReactNode {
  const { t } = useTranslation();
  const { windowWidth, textScale } = useLook();
  const spoken = useRef(value);
  useEffect(() => {
    if (spoken.current !== value) announce(value);
    spoken.current = value;
  }, [value]);

  const stacked = windowWidth / textScale < 480;
  const amount = (
    <Text variant="heading" centered style={!stacked && { flex: 1 }}>
      {value}
    </Text>
  );
  return (
    <Column gap="small">
      {stacked && amount}
      <Row wrap={stacked}>
        <Button
          kind="secondary"
          icon="remove"
          grow={stacked}
          label={t('common.less')}
          spokenLabel={t('common.lessOf', { what: label })}
          disabled={!onLess}
          onPress={onLess ?? NOTHING}
        />
        {!stacked && amount}
        <Button
          kind="secondary"
          icon="add"
          grow={stacked}
          label={t('common.more')}
          spokenLabel={t('common.moreOf', { what: label })}
          disabled={!onMore}
          onPress={onMore ?? NOTHING}
        />
      </Row>
    </Column>
  );
}
