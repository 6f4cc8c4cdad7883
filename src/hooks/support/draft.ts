import { useState } from 'react';

import { charactersOverLimit, LONGEST_MESSAGE } from '@/domain/support/messageText';
import { type Draft, EMPTY_DRAFT } from '@/domain/support/outgoing';
import { t } from '@/i18n';
import { formatNumber } from '@/i18n/format';
import { pickPhoto } from '@/services/photos';
import { holdSupportPhoto } from '@/stores/photoUploads';
import { draftKey, drafts, sendDraft, setDraftPhoto, setDraftText } from '@/stores/support/drafts';
import { heldThread } from '@/stores/support/state';

import { useUserValue } from '../rows';

interface DraftControls extends Draft {
  problem: string | undefined;
  setText: (text: string) => void;
  addPhoto: () => Promise<void>;
  removePhoto: () => void;
  /** Says whether the draft went to the outbox. */
  send: () => boolean;
}

async function attachPickedPhoto(threadId: string): Promise<void> {
  const photo = await pickPhoto();
  if (photo) setDraftPhoto(threadId, await holdSupportPhoto(photo.uri, heldThread(threadId)?.member_id));
}

export function useDraft(threadId: string): DraftControls {
  const draft = useUserValue(drafts)[draftKey(threadId)] ?? EMPTY_DRAFT;
  const [problem, setProblem] = useState<string>();
  const over = charactersOverLimit(draft.text);
  const tooLong = t('support.draft.tooLong', {
    count: over,
    over: formatNumber(over),
    most: formatNumber(LONGEST_MESSAGE),
  });
  return {
    ...draft,
    problem: over > 0 ? tooLong : problem,
    setText: (text) => {
      setProblem(undefined);
      setDraftText(threadId, text);
    },
    addPhoto: () => {
      setProblem(undefined);
      return attachPickedPhoto(threadId).catch(() => setProblem(t('support.photo.unreadable')));
    },
    removePhoto: () => setDraftPhoto(threadId, null),
    send: () => {
      const outcome = sendDraft(threadId);
      setProblem(outcome === 'empty' ? t('support.draft.empty') : undefined);
      return outcome === 'queued';
    },
  };
}
