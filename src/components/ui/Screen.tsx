import type { ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SyncNotice } from '@/components/sync/SyncNotice';
import { stylesFrom } from '@/theme/look';
import { READING_WIDTH, SPACE } from '@/theme/tokens';

import { BackButton } from './BackButton';
import { Box } from './host';
import { Column, Pinned, Row } from './Layout';
import { Text } from './Text';
import { UndoBar } from './UndoBar';

export interface ScreenProps {
  /** The level 1 heading. Leave it out to place one among the children. */
  title?: string;
  /** Pill buttons at the right of Back. */
  actions?: ReactNode;
  /** Takes the place of Back and the title; null leaves them out. */
  header?: ReactNode;
  /** Pinned under the page, and above the keyboard. */
  footer?: ReactNode;
  /** False where the children bring their own list. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  /** Lets staff screens use a large display. */
  wide?: boolean;
  /** The tab bar below already clears the home bar. */
  inTabs?: boolean;
  children?: ReactNode;
}

/** A page: clear of the status bar, home bar and keyboard, at a readable width, with the undo bar. */
export function Screen({
  title,
  actions,
  header,
  footer,
  scroll = true,
  scrollRef,
  wide,
  inTabs,
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const column = [styles.column, wide && styles.wide];
  const top =
    header !== undefined ? (
      header
    ) : (
      <>
        <Pinned>
          <Row wrap spread>
            <BackButton />
            <Row wrap style={styles.actions}>
              {actions}
            </Row>
          </Row>
        </Pinned>
        {title ? (
          <Text variant="title" level={1}>
            {title}
          </Text>
        ) : null}
      </>
    );
  return (
    <Box style={[styles.page, { paddingTop: insets.top, paddingBottom: inTabs ? 0 : insets.bottom }]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {scroll ? (
          <ScrollView
            ref={scrollRef}
            role="main"
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[column, styles.scrolled]}
          >
            {top}
            {children}
          </ScrollView>
        ) : (
          <Box role="main" style={[column, styles.fill]}>
            <Pinned>{top}</Pinned>
            {children}
          </Box>
        )}
        <Pinned>
          <SyncNotice />
          <UndoBar />
          {footer ? (
            <Box style={styles.footerEdge}>
              <Column gap="small" style={[column, styles.footer]}>
                {footer}
              </Column>
            </Box>
          ) : null}
        </Pinned>
      </KeyboardAvoidingView>
    </Box>
  );
}

const useStyles = stylesFrom(({ colors, cramped }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: READING_WIDTH,
    gap: SPACE.large,
    paddingTop: SPACE.medium,
    paddingHorizontal: cramped ? SPACE.medium : SPACE.large,
  },
  wide: { maxWidth: 1200 },
  scrolled: { paddingBottom: SPACE.huge },
  actions: { flexShrink: 1 },
  footerEdge: { borderTopWidth: 1, borderColor: colors.cardOutline },
  footer: { gap: SPACE.small, paddingTop: SPACE.small, paddingBottom: SPACE.small },
}));
