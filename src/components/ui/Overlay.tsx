import { useEffect, useRef, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View, type Text as PlainText } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { focusOn, returnFocusLater } from '@/services/screenReader';
import { stylesFrom, useLook } from '@/theme/look';
import { CORNER, READING_WIDTH, SPACE } from '@/theme/tokens';

import { Column, Pinned } from './Layout';
import { Text } from './Text';

export interface OverlayProps {
  title: string;
  onClose: () => void;
  children?: ReactNode;
  /** Stays in sight while the rest scrolls. */
  footer?: ReactNode;
  position: 'bottom' | 'center';
}

/**
 * What sheets and dialogs share. It is open for as long as it is mounted, takes the focus, and gives it back. A stray
 * tap outside doesn't close it, since that would throw an edit away.
 */
export function Overlay({ title, onClose, children, footer, position }: OverlayProps): ReactNode {
  const { reducedMotion } = useLook();
  const { scrim, panel } = usePanelStyles();
  const insets = useSafeAreaInsets();
  const heading = useRef<PlainText>(null);
  useEffect(returnFocusLater, []);
  const centered = position === 'center';
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={reducedMotion ? 'none' : 'fade'}
      onRequestClose={onClose}
      onShow={() => focusOn(heading.current)}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.window, scrim, { paddingTop: insets.top + SPACE.wide }]}>
        <View
          accessibilityViewIsModal
          onAccessibilityEscape={onClose}
          style={[panel, styles.fitted, centered ? styles.dialog : { paddingBottom: insets.bottom }]}
        >
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            style={styles.scroll}
            contentContainerStyle={styles.content}
          >
            <Text ref={heading} variant="heading" level={2}>
              {title}
            </Text>
            {children}
          </ScrollView>
          <Pinned>
            <Column gap="small" style={styles.footer}>
              {footer}
            </Column>
          </Pinned>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

/** Also for the swap sheet, whose frame is a library's. */
export const usePanelStyles = stylesFrom(({ colors }) => ({
  scrim: { backgroundColor: colors.scrim },
  panel: {
    maxWidth: READING_WIDTH,
    borderTopLeftRadius: CORNER.card,
    borderTopRightRadius: CORNER.card,
    borderWidth: 1,
    borderColor: colors.cardOutline,
    backgroundColor: colors.page,
  },
}));

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  fitted: { flexShrink: 1, width: '100%' },
  dialog: { width: '92%', maxWidth: 480, marginVertical: 'auto', borderRadius: CORNER.card },
  scroll: { flexGrow: 0, outlineWidth: 0 },
  content: { gap: SPACE.medium, padding: SPACE.large, paddingTop: SPACE.wide },
  footer: { padding: SPACE.large, paddingTop: SPACE.small },
});
