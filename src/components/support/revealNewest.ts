import { useEffect, useState } from 'react';
import type { ScrollView } from 'react-native';

export interface Reveal {
  attach: (view: ScrollView | null) => void;
  onListHeight: (height: number) => void;
  /** Of what follows the last message. */
  onAfterHeight: (height: number) => void;
  onRowHeight: (id: string, height: number) => void;
}

function createReveal(): Reveal & { show: (id: string) => void } {
  const rows = new Map<string, number>();
  let view: ScrollView | null = null;
  let [list, after] = [0, 0];
  let awaited: string | undefined;

  function scroll(): void {
    const row = awaited === undefined ? undefined : rows.get(awaited);
    if (row === undefined || list === 0) return;
    awaited = undefined;
    view?.scrollTo({ y: Math.max(0, after + row - list), animated: false });
  }
  // Heights are reported one by one, so wait until this layout's are all in.
  const scrollSoon = (): void => void (awaited !== undefined && requestAnimationFrame(scroll));

  return {
    attach: (scrollView) => void (view = scrollView),
    onAfterHeight: (height) => void (after = height),
    onListHeight(height) {
      list = height;
      scrollSoon();
    },
    onRowHeight(id, height) {
      rows.set(id, height);
      scrollSoon();
    },
    show(id) {
      awaited = id;
      scrollSoon();
    },
  };
}

/** A chat rests at its end, where a long answer in large type shows only its last lines. This shows its first. */
export function useRevealNewest(newestId: string): Reveal {
  const [reveal] = useState(createReveal);
  useEffect(() => reveal.show(newestId), [reveal, newestId]);
  return reveal;
}
