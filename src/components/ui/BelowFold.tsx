import { useDeferredValue, type ReactNode } from 'react';

interface BelowFoldProps {
  /** What the children are about, such as a day. They follow a change of it a frame late, and any other at once. */
  subject?: unknown;
  children: ReactNode;
}

/** Draws its children just after the screen's first frame. Keep their room, or let all that follows wait too. */
export function BelowFold({ subject, children }: BelowFoldProps): ReactNode {
  const drawn = useDeferredValue<BelowFoldProps | null>({ subject, children }, null);
  if (!drawn) return null;
  return drawn.subject === subject ? children : drawn.children;
}
