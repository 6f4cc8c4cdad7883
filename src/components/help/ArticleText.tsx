import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { splitAtNames, type Article } from '@/domain/help/article';

/** The names of buttons and screens stand out. */
export function MarkedText({ marked, strong }: { marked: string; strong?: boolean }): ReactNode {
  return (
    <Text strong={strong}>
      {splitAtNames(marked).map(({ text, isName }, index) => (
        <Fragment key={index}>{isName ? <Text strong>{text}</Text> : text}</Fragment>
      ))}
    </Text>
  );
}

export function ShortAnswer({ article: { topic, summary, steps } }: { article: Article }): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="small">
      <MarkedText marked={summary} strong={topic === 'urgent'} />
      {steps.map((step, index) => (
        <Row key={step} accessible style={styles.step}>
          <Text strong color="spruce" style={styles.number}>
            {t('help.step', { number: index + 1 })}
          </Text>
          <Column fill>
            <MarkedText marked={step} />
          </Column>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  step: { alignItems: 'flex-start' },
  number: { flexShrink: 0, fontVariant: ['tabular-nums'] },
});
