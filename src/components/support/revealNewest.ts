import { useEffect, useState } from 'react';
import type { ScrollView } from 'react-native';

const SLACK = 2;

export interface Reveal {
  attach: (view: ScrollView | null) => void;
  onListHeight: (height: number) => void;
  /** Of what follows the last message. */
  onAfterHeight: (height: number) => void;
  onRowHeight: (id: string, height: number) => void;
  onScroll: (offset: number) => void;
}

function createReveal(): Reveal & { show: (id: string) => void } {
  const rows = new Map<string, number>();
  let view: ScrollView | null = null;
  let [list, after] = [0, 0];
  /** The message that is kept in sight until the reader scrolls, and the offsets that did so. */
  let shown: { id: string; offsets: number[] } | undefined;

  function scroll(): void {
    const row = shown && rows.get(shown.id);
    if (!shown || row === undefined || list === 0) return;
    // The list is upside down: an offset counts from its end.
    const y = Math.max(0, after + row - list);
    shown.offsets.push(y);
    view?.scrollTo({ y, animated: false });
  }
  // Heights are reported one by one, so wait until this layout's are all in.
  const scrollSoon = (): void => void requestAnimationFrame(scroll);

  return {
    attach: (scrollView) => void (view = scrollView),
    onAfterHeight(height) {
      after = height;
      scrollSoon();
    },
    onListHeight(height) {
      list = height;
      scrollSoon();
    },
    onRowHeight(id, height) {
      rows.set(id, height);
      if (id === shown?.id) scrollSoon();
    },
    onScroll(offset) {
      if (shown?.offsets.length && shown.offsets.every((ours) => Math.abs(ours - offset) > SLACK)) shown = undefined;
    },
    show(id) {
      shown = { id, offsets: [] };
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
