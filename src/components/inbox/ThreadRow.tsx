import { memo, type ReactNode } from 'react';

import { useCardStyles } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import type { InboxThread } from '@/domain/support/inbox';
import { fetchAhead, useOtherViewers } from '@/hooks/inbox/inbox';
import { useStanding } from '@/hooks/inbox/standing';
import { useWording } from '@/i18n';
import { formatList } from '@/i18n/format';
import { stylesFrom } from '@/theme/look';
import { SPACE } from '@/theme/tokens';

interface ThreadRowProps {
  thread: InboxThread;
  selected: boolean;
  onOpen: (threadId: string) => void;
}

function ThreadCard({ thread, selected, onOpen }: ThreadRowProps): ReactNode {
  const t = useWording();
  const { card } = useCardStyles();
  const styles = useStyles();
  const standing = useStanding(thread);
  const others = useOtherViewers(thread.id);
  const urgent = thread.urgent && thread.status === 'open' ? t('inbox.urgent.mark') : '';
  const latest = thread.latest_text || t('support.photo.name');
  const viewers = others.length > 0 ? t('inbox.viewers', { who: formatList(others), count: others.length }) : '';
  return (
    <Tappable
      label={[urgent, thread.member_email, latest, standing, viewers].filter(Boolean).join('. ')}
      {...{ 'aria-current': selected }}
      onPress={() => {
        fetchAhead(thread.id);
        onOpen(thread.id);
      }}
      style={[card, styles.row, Boolean(urgent) && styles.urgent, selected && styles.selected]}
    >
      {urgent ? (
        <Row gap="tiny">
          <Icon name="alert-circle" color="amber" />
          <Text variant="small" strong color="amber">
            {urgent}
          </Text>
        </Row>
      ) : null}
      <Text variant="small" strong>
        {thread.member_email}
      </Text>
      <Text variant="small">{latest}</Text>
      <Text variant="small" strong color="spruce">
        {standing}
      </Text>
      {viewers ? (
        <Text variant="small" color="amber">
          {viewers}
        </Text>
      ) : null}
    </Tappable>
  );
}

/** A reload brings a new copy of every thread, and only those with a new version have changed. */
export const ThreadRow = memo(
  ThreadCard,
  (before, now) =>
    before.thread.version === now.thread.version && before.selected === now.selected && before.onOpen === now.onOpen,
);

const useStyles = stylesFrom(({ colors }) => ({
  row: { gap: SPACE.tiny, borderWidth: 2 },
  urgent: { backgroundColor: colors.amberFill, borderColor: colors.amberFill },
  selected: { borderColor: colors.spruce },
}));
