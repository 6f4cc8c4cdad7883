import { useSyncExternalStore } from 'react';

import { subscribeToAccount } from '@/db/openAccount';

/** Renders again when `read` gives something else. It must give the same reference while nothing changed. */
export function useAccountState<State>(read: () => State): State {
  return useSyncExternalStore(subscribeToAccount, read, read);
}
