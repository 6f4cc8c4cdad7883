import { useEffect, useRef, type ReactNode } from 'react';

import { useWording } from '@/i18n';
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
  /** In place of Less and More. */
  words?: { less: string; more: string };
}

const NOTHING = (): void => {};

export function Stepper({ label, value, onLess, onMore, words }: StepperProps): ReactNode {
  const t = useWording();
  const { windowWidth, textScale } = useLook();
  const spoken = useRef(value);
  useEffect(() => {
    if (spoken.current !== value) announce(value);
    spoken.current = value;
  }, [value]);

  const { less, more } = words ?? { less: t('common.less'), more: t('common.more') };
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
          label={less}
          spokenLabel={t('common.stepOf', { step: less, what: label })}
          disabled={!onLess}
          onPress={onLess ?? NOTHING}
        />
        {!stacked && amount}
        <Button
          kind="secondary"
          icon="add"
          grow={stacked}
          label={more}
          spokenLabel={t('common.stepOf', { step: more, what: label })}
          disabled={!onMore}
          onPress={onMore ?? NOTHING}
        />
      </Row>
    </Column>
  );
}
