import { useIsFocused } from 'expo-router';
import { useDeferredValue, type ReactNode } from 'react';

import { AccountChangesContext, useChangesInTurn } from '@/hooks/accountState';
import { LookContext, useLook } from '@/theme/look';

/** Lets the page in front redraw, for a change of data or of text size, before the hidden ones do. */
export function InTurn({ children }: { children: ReactNode }): ReactNode {
  const inFront = useIsFocused();
  const look = useLook();
  const laterLook = useDeferredValue(look);
  return (
    <AccountChangesContext value={useChangesInTurn(inFront)}>
      <LookContext value={inFront ? look : laterLook}>{children}</LookContext>
    </AccountChangesContext>
  );
}
