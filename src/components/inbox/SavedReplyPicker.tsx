import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { LinkCard } from '@/components/ui/LinkCard';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { excerptOf } from '@/domain/support/messageText';
import { useSavedReplies } from '@/hooks/inbox/savedReplies';
import { useWording } from '@/i18n';
import { addToDraft } from '@/stores/support/drafts';

import { FetchNotice } from './FetchNotice';

/** A chosen reply goes into the draft, to be fitted to the member before it is sent. */
export function SavedReplyPicker({ threadId, onClose }: { threadId: string; onClose: () => void }): ReactNode {
  const t = useWording();
  const replies = useSavedReplies();
  const choose = (text: string): void => {
    addToDraft(threadId, text);
    onClose();
  };
  const manage = (): void => {
    onClose();
    router.push('/staff/inbox/saved-replies');
  };
  return (
    <Sheet
      title={t('inbox.saved.title')}
      onClose={onClose}
      footer={<Button grow label={t('inbox.saved.manage')} onPress={manage} />}
    >
      <FetchNotice {...replies} />
      {replies.data?.length === 0 && <Text color="quiet">{t('inbox.saved.none')}</Text>}
      {replies.data?.map(({ id, title, text }) => (
        <LinkCard key={id} title={title} detail={excerptOf(text)} onPress={() => choose(text)} />
      ))}
    </Sheet>
  );
}
