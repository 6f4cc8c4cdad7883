import { useDeferredValue } from 'react';

/** False for a screen's first frame. Leaving out what lies below the window until then answers a tap sooner. */
export function usePastFirstFrame(): boolean {
  return useDeferredValue(true, false);
}

/** Cuts a grouped list short for the first frame. `rowsOf` gives a group's rows, and `count` of them fill a window. */
export function useFirstRows<Group, Row>(
  groups: readonly Group[],
  rowsOf: (group: Group) => readonly Row[],
  count: number,
): [Group, readonly Row[]][] {
  let room = usePastFirstFrame() ? Infinity : count;
  const drawn: [Group, readonly Row[]][] = [];
  for (const group of groups) {
    if (room <= 0) break;
    drawn.push([group, rowsOf(group).slice(0, room)]);
    room -= rowsOf(group).length;
  }
  return drawn;
}
