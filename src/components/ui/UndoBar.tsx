import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';

import { dismissNotice, takeUndo, useNotice } from '@/hooks/undo';
import { useWording } from '@/i18n';
import { stylesFrom } from '@/theme/look';
import { SPACE } from '@/theme/tokens';

import { Button } from './Button';
import { Row } from './Layout';
import { Text } from './Text';

/** Says what just changed. It takes its own room under the page, so it covers nothing, and it has no timer. */
export function UndoBar(): ReactNode {
  const t = useWording();
  const styles = useStyles();
  const notice = useNotice();
  const focused = useIsFocused();
  if (!notice || !focused) return null;
  return (
    <Row wrap testID="notice" style={styles.bar}>
      <Text variant="small" color="onSummary" style={styles.message}>
        {notice.message}
      </Text>
      <Row>
        {notice.undo && <Button pill kind="secondary" label={t('common.undo')} onPress={takeUndo} />}
        <Button pill kind="secondary" label={t('common.ok')} onPress={dismissNotice} />
      </Row>
    </Row>
  );
}

const useStyles = stylesFrom(({ colors, textScale }) => ({
  bar: {
    justifyContent: 'flex-end',
    paddingVertical: SPACE.small,
    paddingHorizontal: SPACE.large,
    // Parts it from Today's card, which is the same green.
    borderTopWidth: 3,
    borderColor: colors.page,
    backgroundColor: colors.summaryFrom,
  },
  message: { flexGrow: 1, flexBasis: 170 * textScale },
}));
