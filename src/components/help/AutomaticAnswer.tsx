import type { ReactNode } from 'react';

import { Text } from '@/components/ui/Text';

interface AutomaticAnswerProps {
  /** As the server stored it. */
  text: string;
  /** Null when the answer is unsure. It may be a topic that this version of the app doesn't know. */
  topic: string | null;
  nearest: string[];
}

/** The inside of an automatic answer's bubble in the member's chat. */
export function AutomaticAnswer({ text, topic }: AutomaticAnswerProps): ReactNode {
  return <Text strong={topic === 'urgent'}>{text}</Text>;
}
