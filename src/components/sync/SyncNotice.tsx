import { useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { dismissTrouble, retrySave, useChangesHeldUp, useStorageTrouble } from '@/hooks/syncNotices';
import { useSyncStatus } from '@/hooks/syncStatus';
import { useWording } from '@/i18n';
import { announce } from '@/services/screenReader';
import { stylesFrom } from '@/theme/look';
import { SPACE } from '@/theme/tokens';

import { RejectedSheet } from './RejectedSheet';

interface ProblemBarProps {
  message: string;
  action: string;
  onPress: () => void;
}

function ProblemBar({ message, action, onPress }: ProblemBarProps): ReactNode {
  const styles = useStyles();
  useEffect(() => announce(message), [message]);
  return (
    <Row wrap testID="sync-problem" style={styles.problem}>
      <Text variant="small" color="amber" style={styles.message}>
        {message}
      </Text>
      <Button pill kind="secondary" label={action} onPress={onPress} />
    </Row>
  );
}

/** It holds no count, so that further taps change nothing on the screen. */
function WaitingLine(): ReactNode {
  const t = useWording();
  const styles = useStyles();
  return (
    <Row testID="sync-waiting" style={styles.waiting}>
      <Icon name="cloud-upload-outline" color="quiet" size={20} />
      <Text variant="small" color="quiet">
        {t('sync.waiting')}
      </Text>
    </Row>
  );
}

function MostUrgentNotice({ onReview }: { onReview: () => void }): ReactNode {
  const t = useWording();
  const trouble = useStorageTrouble();
  const { rejected } = useSyncStatus();
  const heldUp = useChangesHeldUp();

  if (trouble === 'saveFailed') {
    const message = t(heldUp ? 'sync.saveFailed.unsent' : 'sync.saveFailed.sent');
    return <ProblemBar message={message} action={t('common.retry')} onPress={retrySave} />;
  }
  if (trouble)
    return (
      <ProblemBar message={t(`sync.${trouble}`)} action={t('common.ok')} onPress={() => dismissTrouble(trouble)} />
    );
  if (rejected > 0) {
    const message = t('sync.rejected.notice', { count: rejected });
    return <ProblemBar message={message} action={t('sync.rejected.review')} onPress={onReview} />;
  }
  return heldUp ? <WaitingLine /> : null;
}

/** Says when changes are waiting or could not be saved. It sits under the page, so nothing moves under a finger. */
export function SyncNotice(): ReactNode {
  const focused = useIsFocused();
  const [reviewing, setReviewing] = useState(false);
  if (!focused) return null;
  return (
    <>
      <MostUrgentNotice onReview={() => setReviewing(true)} />
      {reviewing && <RejectedSheet onClose={() => setReviewing(false)} />}
    </>
  );
}

const useStyles = stylesFrom(({ colors, textScale }) => ({
  waiting: {
    justifyContent: 'center',
    paddingVertical: SPACE.tiny,
    paddingHorizontal: SPACE.medium,
    backgroundColor: colors.soft,
  },
  problem: {
    justifyContent: 'flex-end',
    paddingVertical: SPACE.small,
    paddingHorizontal: SPACE.large,
    backgroundColor: colors.amberFill,
  },
  message: { flexGrow: 1, flexBasis: 170 * textScale },
}));
