import type { HelpTopic } from '@/domain/help/topics';
import { EMERGENCY_GUIDANCE, soundsUrgent } from '@/domain/help/urgent';

export interface FirstAnswer {
  /** Null when no article is a sure match. */
  topic: HelpTopic | null;
  /** Stored in the thread, which agents read: it never holds the member's own figures. */
  text: string;
  nearest: HelpTopic[];
}

/** `text` is empty when the member sent only a photo. */
export function firstAnswer(text: string): FirstAnswer {
  if (soundsUrgent(text)) return { topic: 'urgent', text: EMERGENCY_GUIDANCE, nearest: [] };
  return {
    topic: null,
    text: 'No help article is a sure match for this. A person from our team will read your message and reply here.',
    nearest: [],
  };
}
