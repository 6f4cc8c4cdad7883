import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { InTurn } from './InTurn';
import { Pages } from './Pages';

/** Screens draw their own headers. The children say who may see which. */
export function PlainStack({ children }: { children?: ReactNode }): ReactNode {
  return (
    <Stack
      screenOptions={{ headerShown: false }}
      layout={(navigator) => <Pages {...navigator} />}
      screenLayout={(screen) => <InTurn>{screen.children}</InTurn>}
    >
      {children}
    </Stack>
  );
}
