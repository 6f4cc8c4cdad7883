import { Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { splitAtNames, type Article } from '@/domain/help/article';
import { useWording } from '@/i18n';
import { useLook } from '@/theme/look';

import { EmergencyAnswer } from './EmergencyAnswer';

/** The names of buttons and screens stand out. */
export function MarkedText({ marked }: { marked: string }): ReactNode {
  return (
    <Text>
      {splitAtNames(marked).map(({ text, isName }, index) => (
        <Fragment key={index}>{isName ? <Text strong>{text}</Text> : text}</Fragment>
      ))}
    </Text>
  );
}

function Step({ number, marked }: { number: number; marked: string }): ReactNode {
  const t = useWording();
  const { cramped } = useLook();
  const label = t('help.step', { number });
  // In large type a long word needs the room that a hanging number would take.
  if (cramped) return <MarkedText marked={`**${label}** ${marked}`} />;
  return (
    <Row accessible style={styles.step}>
      <Text strong color="spruce" style={styles.number}>
        {label}
      </Text>
      <Column fill>
        <MarkedText marked={marked} />
      </Column>
    </Row>
  );
}

export function ShortAnswer({ article: { topic, summary, steps } }: { article: Article }): ReactNode {
  if (topic === 'urgent') return <EmergencyAnswer guidance={summary} />;
  return (
    <Column gap="small">
      <MarkedText marked={summary} />
      {steps.map((step, index) => (
        <Step key={step} number={index + 1} marked={step} />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  step: { alignItems: 'flex-start' },
  number: { flexShrink: 0, fontVariant: ['tabular-nums'] },
});
