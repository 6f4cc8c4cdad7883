import type { ReactNode } from 'react';

export interface PagesProps {
  state: { index: number; routes: readonly { key: string }[] };
  descriptors: Record<string, { render: () => ReactNode }>;
  /** The navigator's own views. */
  children: ReactNode;
}

/** A navigator's pages. A phone draws them with its platform's views, gestures and transitions. */
export function Pages({ children }: PagesProps): ReactNode {
  return children;
}
