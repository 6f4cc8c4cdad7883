import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';

import { AccountChangesContext, useChangesInTurn } from '@/hooks/accountState';

/** Lets the page in front redraw for a change before the hidden ones do. */
export function InTurn({ children }: { children: ReactNode }): ReactNode {
  return <AccountChangesContext value={useChangesInTurn(useIsFocused())}>{children}</AccountChangesContext>;
}
