import type { ReactNode } from 'react';

import { usePastFirstFrame } from '@/hooks/firstFrame';

/** Draws its children just after the screen's first frame. All that follows must wait too, or it would jump. */
export function BelowFold({ children }: { children: ReactNode }): ReactNode {
  return usePastFirstFrame() ? children : null;
}
