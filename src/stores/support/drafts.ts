import { z } from 'zod';

import { userValue } from '@/db/userValues';
import { charactersOverLimit, tidyMessage } from '@/domain/support/messageText';
import { type Draft, draftSchema, EMPTY_DRAFT, type OutgoingMessage } from '@/domain/support/outgoing';

import { discardPhoto } from '../photoUploads';
import { enqueue, outboxQueue, removeFromOutbox } from './outbox';
import { ownSide } from './state';

export const drafts = userValue('support-drafts', z.record(z.string(), draftSchema), {}, { keepAfterSignOut: true });

/** An agent has a draft for each thread. A member has one, so that it is in sight wherever Help opens. */
export function draftKey(threadId: string): string {
  return ownSide() === 'agent' ? threadId : 'member';
}

function readDraft(threadId: string): Draft {
  return drafts.read()[draftKey(threadId)] ?? EMPTY_DRAFT;
}

function writeDraft(threadId: string, draft: Draft): void {
  const { [draftKey(threadId)]: _replaced, ...others } = drafts.read();
  drafts.write(draft.text || draft.photo_id ? { ...others, [draftKey(threadId)]: draft } : others);
}

export function setDraftText(threadId: string, text: string): void {
  writeDraft(threadId, { ...readDraft(threadId), text });
}

export function addToDraft(threadId: string, text: string): void {
  setDraftText(threadId, [readDraft(threadId).text.trim(), text].filter(Boolean).join('\n\n'));
}

export function setDraftPhoto(threadId: string, photoId: string | null): void {
  const draft = readDraft(threadId);
  writeDraft(threadId, { ...draft, photo_id: photoId });
  if (draft.photo_id) discardPhoto(draft.photo_id);
}

/** Moves the draft to the outbox, or says why it stays. */
export function sendDraft(threadId: string): 'queued' | 'empty' | 'tooLong' {
  const { text, photo_id } = readDraft(threadId);
  if (charactersOverLimit(text) > 0) return 'tooLong';
  if (!tidyMessage(text) && !photo_id) return 'empty';
  enqueue(threadId, { kind: 'message', text: tidyMessage(text), photo_id, refusal: null });
  writeDraft(threadId, EMPTY_DRAFT);
  return 'queued';
}

/** Returns an unsent message to the draft, to be changed. */
export function takeBack({ id, thread_id, text, photo_id }: OutgoingMessage): void {
  addToDraft(thread_id, text);
  if (photo_id) setDraftPhoto(thread_id, photo_id);
  removeFromOutbox(id);
  void outboxQueue.run();
}
