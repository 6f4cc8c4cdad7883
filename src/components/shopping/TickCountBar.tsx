import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Bar } from '@/components/ui/Bar';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { ShoppingList } from '@/domain/shopping/shoppingList';
import { hideTicked, showTicked, useHiddenIds } from '@/hooks/shopping/hiddenLines';
import { useTickCount } from '@/hooks/shopping/tickState';
import { useWording } from '@/i18n';
import { useLook } from '@/theme/look';

export function TickCountBar({ list }: { list: ShoppingList }): ReactNode {
  const t = useWording();
  const { cramped } = useLook();
  const { total, ticked, short } = useTickCount(list);
  const hidden = useHiddenIds(list).length;
  const done = ticked - short;
  const allHidden = hidden > 0 && hidden === done;
  return (
    <Row gap="medium">
      <Column fill gap="tiny" accessible>
        <Text strong>{t(cramped ? 'shopping.count.brief' : 'shopping.count.ticked', { ticked, total })}</Text>
        {short > 0 && !cramped && (
          <Text variant="small" strong color="amber">
            {t('shopping.count.short', { count: short })}
          </Text>
        )}
        <Bar share={ticked / total} height={8} />
      </Column>
      <Button
        pill
        kind="secondary"
        disabled={done === 0}
        label={t(allHidden ? 'shopping.count.show' : 'shopping.count.hide')}
        onPress={allHidden ? showTicked : () => hideTicked(list)}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { maxWidth: '55%' } });
