import { createContext, useContext, useLayoutEffect, useState, useSyncExternalStore } from 'react';

import { subscribeToAccount } from '@/db/openAccount';

type Subscribe = typeof subscribeToAccount;

// Long enough for the screen in front to be painted first, on a slow phone too.
const HIDDEN_WAITS_MS = 200;

/** How the components below hear of changes to the account. */
export const AccountChangesContext = createContext<Subscribe>(subscribeToAccount);

/** Renders again when `read` gives something else. It must give the same reference while nothing changed. */
export function useAccountState<State>(read: () => State): State {
  return useSyncExternalStore(useContext(AccountChangesContext), read, read);
}

/** Passes changes on at once while a screen is in front. A hidden one hears a moment later, so it holds up no tap. */
export function useChangesInTurn(inFront: boolean): Subscribe {
  const [listeners] = useState(() => new Set<() => void>());
  useLayoutEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const passOn = (): void => {
      clearTimeout(timer);
      timer = undefined;
      for (const listener of [...listeners]) listener();
    };
    const stop = subscribeToAccount(() => {
      if (inFront) passOn();
      else if (!timer) timer = setTimeout(passOn, HIDDEN_WAITS_MS);
    });
    return () => {
      stop();
      if (timer) passOn();
    };
  }, [inFront, listeners]);
  return (listener) => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  };
}
