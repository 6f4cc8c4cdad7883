import { Chat, defaultTheme, type MessageType } from '@flyerhq/react-native-chat-ui';
import { createContext, use, useEffect, useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type LayoutChangeEvent,
  type ScrollViewProps,
  type ViewProps,
} from 'react-native';

import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { ChatLine } from '@/domain/support/conversation';
import type { Side } from '@/domain/support/thread';
import { usePastFirstFrame } from '@/hooks/firstFrame';
import { useToday } from '@/hooks/today';
import { useWording } from '@/i18n';
import { formatMoment, senderName } from '@/i18n/supportFormat';
import { announce } from '@/services/screenReader';
import { useLook } from '@/theme/look';
import { SPACE } from '@/theme/tokens';

import { Bubble } from './Bubble';
import { useRevealNewest, type Reveal } from './revealNewest';

const ROWS_IN_SIGHT = 6;

const ListContext = createContext<{ side: Side; reveal: Reveal } | null>(null);

function Moment({ words }: { words: string }): ReactNode {
  return (
    <Text variant="small" color="quiet" centered style={styles.date}>
      {words}
    </Text>
  );
}

/**
 * Stands in for the library's own row, which wraps a message in a button (hiding an answer's buttons from screen
 * readers) and gives it only 77% of the width, too little for large type.
 */
function MessageRow({
  item,
  style,
  onLayout,
}: Pick<ViewProps, 'style' | 'onLayout'> & { item: MessageType.DerivedAny }): ReactNode {
  const { side, reveal } = use(ListContext)!;
  const measure = (event: LayoutChangeEvent): void => {
    onLayout?.(event);
    reveal.onRowHeight(item.id, event.nativeEvent.layout.height);
  };
  return (
    <View style={style} onLayout={measure}>
      {item.type === 'dateHeader' ? (
        <Moment words={item.text} />
      ) : (
        <Bubble line={item.metadata as ChatLine} side={side} />
      )}
    </View>
  );
}

/** The library keeps its list's ref to itself, so this shares the scroll view inside it. */
function SharedScrollView({ ref, ...props }: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactNode {
  const { attach } = use(ListContext)!.reveal;
  const view = useRef<ScrollView>(null);
  useImperativeHandle(ref, () => view.current!, []);
  useEffect(() => attach(view.current), [attach]);
  return <ScrollView ref={view} {...props} />;
}

function useAnnounceArrivals(newest: ChatLine, side: Side): void {
  const t = useWording();
  const words =
    newest.sender === side
      ? undefined
      : t('support.arrived', { from: senderName(newest, side), text: newest.text || t('support.photo.name') });
  const announced = useRef(newest.id);
  useEffect(() => {
    if (words && announced.current !== newest.id) announce(words);
    announced.current = newest.id;
  }, [newest.id, words]);
}

interface MessageListProps {
  /** Oldest first, and at least one. */
  lines: ChatLine[];
  side: Side;
  /** Follows the last message. */
  children?: ReactNode;
}

function ScrollingMessages({ lines, side, children }: MessageListProps): ReactNode {
  const t = useWording();
  const { colors } = useLook();
  const today = useToday();
  const reveal = useRevealNewest(lines[lines.length - 1].id);
  const messages = lines
    .map((line): MessageType.Custom => ({
      type: 'custom',
      id: line.id,
      author: { id: line.sender },
      createdAt: line.at,
      metadata: line,
    }))
    .reverse();
  return (
    <ListContext value={{ side, reveal }}>
      <Chat
        messages={messages}
        user={{ id: side }}
        theme={{ ...defaultTheme, colors: { ...defaultTheme.colors, background: colors.page } }}
        customDateHeaderText={(instant) => formatMoment(instant, today)}
        usePreviewData={false}
        // The composer is drawn outside, where the screen keeps it above the keyboard on Android too.
        customBottomComponent={() => null}
        onSendPress={() => undefined}
        flatListProps={{
          'aria-label': t('support.messages'),
          role: 'region',
          tabIndex: 0,
          style: styles.list,
          contentContainerStyle: styles.content,
          showsVerticalScrollIndicator: true,
          keyboardShouldPersistTaps: 'handled',
          removeClippedSubviews: false,
          initialNumToRender: ROWS_IN_SIGHT,
          onLayout: ({ nativeEvent }) => reveal.onListHeight(nativeEvent.layout.height),
          onScroll: ({ nativeEvent }) => reveal.onScroll(nativeEvent.contentOffset.y),
          // The library types its list's items as arrays, which they are not.
          CellRendererComponent: MessageRow as never,
          renderScrollComponent: (props) => <SharedScrollView {...props} />,
          ListHeaderComponentStyle: {},
          ListHeaderComponent: (
            <Column
              style={styles.after}
              onLayout={({ nativeEvent }) => reveal.onAfterHeight(nativeEvent.layout.height)}
            >
              {children}
            </Column>
          ),
          ListFooterComponent: null,
        }}
      />
    </ListContext>
  );
}

/** The list is slow to set up, so it follows the tap's first frame. A first message shows at once, where the list will put it. */
export function MessageList(props: MessageListProps): ReactNode {
  const { lines, side } = props;
  const today = useToday();
  const [justBegun] = useState(lines.length === 1);
  useAnnounceArrivals(lines[lines.length - 1], side);
  if (usePastFirstFrame()) return <ScrollingMessages {...props} />;
  return (
    <View style={styles.standIn}>
      {justBegun && (
        <>
          <Moment words={formatMoment(lines[0].at, today)} />
          <Bubble line={lines[0]} side={side} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  standIn: { flex: 1, overflow: 'hidden' },
  // The list is upside down, so this puts a short conversation at the top.
  content: { flexGrow: 1, justifyContent: 'flex-end' },
  date: { marginTop: SPACE.medium },
  after: { paddingTop: SPACE.large, paddingBottom: SPACE.medium },
});
