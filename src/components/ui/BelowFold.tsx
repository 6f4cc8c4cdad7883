import type { ReactNode } from 'react';

import { usePastFirstFrame } from '@/hooks/firstFrame';

/** Draws its children just after the screen's first frame. Keep their room, or let all that follows wait too. */
export function BelowFold({ children }: { children: ReactNode }): ReactNode {
  return usePastFirstFrame() ? children : null;
}
