import { useDeferredValue } from 'react';

/** False for a screen's first frame. Leaving out what lies below the window until then answers a tap sooner. */
export function usePastFirstFrame(): boolean {
  return useDeferredValue(true, false);
}
