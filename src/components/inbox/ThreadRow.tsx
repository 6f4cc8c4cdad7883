import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCardStyles } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import type { InboxThread } from '@/domain/support/inbox';
import { useOtherViewers } from '@/hooks/inbox/inbox';
import { useStanding } from '@/hooks/inbox/standing';
import { formatList } from '@/i18n/format';
import { stylesFrom } from '@/theme/look';
import { SPACE } from '@/theme/tokens';

interface ThreadRowProps {
  thread: InboxThread;
  selected: boolean;
  onPress: () => void;
}

export function ThreadRow({ thread, selected, onPress }: ThreadRowProps): ReactNode {
  const { t } = useTranslation();
  const { card } = useCardStyles();
  const styles = useStyles();
  const standing = useStanding(thread);
  const others = useOtherViewers(thread.id);
  const urgent = thread.urgent && thread.status === 'open' ? t('inbox.urgent.mark') : '';
  const latest = thread.latest_text || t('support.photo.name');
  const viewers = others.length > 0 ? t('inbox.viewers', { who: formatList(others) }) : '';
  return (
    <Tappable
      label={[urgent, thread.member_email, latest, standing, viewers].filter(Boolean).join('. ')}
      {...{ 'aria-current': selected }}
      onPress={onPress}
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

const useStyles = stylesFrom(({ colors }) => ({
  row: { gap: SPACE.tiny, borderWidth: 2 },
  urgent: { backgroundColor: colors.amberFill, borderColor: colors.amberFill },
  selected: { borderColor: colors.spruce },
}));
