import { useEffect, useState } from 'react';

import { urgencyChecks } from '@/domain/help/urgent';

/** Lets the tap or the keystroke be drawn first. */
const HEAD_START_MS = 60;
const SLICE_MS = 8;

function* findUrgent(texts: string[]): Generator<void, string[]> {
  const urgent: string[] = [];
  for (const text of texts) {
    for (const seen of urgencyChecks(text)) {
      if (seen) {
        urgent.push(text);
        break;
      }
      yield;
    }
  }
  return urgent;
}

/** Those of `texts` that sound urgent, a moment after they change. The first check is slow, so it runs in slices. */
export function useUrgentAmong(texts: string[]): string[] {
  const [urgent, setUrgent] = useState<string[]>([]);
  const asked = JSON.stringify(texts);
  useEffect(() => {
    const search = findUrgent(JSON.parse(asked));
    const work = (): void => {
      const until = performance.now() + SLICE_MS;
      let step = search.next();
      while (!step.done && performance.now() < until) step = search.next();
      if (step.done) {
        const found = step.value;
        setUrgent((before) => (before.length + found.length > 0 ? found : before));
      } else timer = setTimeout(work);
    };
    let timer = setTimeout(work, HEAD_START_MS);
    return () => clearTimeout(timer);
  }, [asked]);
  return urgent;
}
