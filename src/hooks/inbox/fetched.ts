import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { failureMessage } from '../serverAction';

export interface Fetched<Data> {
  /** It stays through a reload, even one that fails. */
  data: Data | undefined;
  failure: string | undefined;
  reload: () => void;
}

/** Loads what `key` names, and again whenever `revision` changes. One load runs at a time, and the last one counts. */
export function useFetched<Data>(key: string, load: () => Promise<Data>, revision: unknown): Fetched<Data> {
  const [result, setResult] = useState<{ key: string; data?: Data; failure?: string }>();
  const [reloads, setReloads] = useState(0);
  const turn = useRef({ key, done: Promise.resolve() });

  const loadNow = useEffectEvent(async () => {
    const outcome = await load().then(
      (data) => ({ data, failure: undefined }),
      (error: unknown) => ({ failure: failureMessage(error) }),
    );
    if (turn.current.key === key) setResult((last) => ({ ...(last?.key === key && last), key, ...outcome }));
  });

  useEffect(() => {
    let superseded = false;
    const earlier = turn.current.key === key ? turn.current.done : Promise.resolve();
    turn.current = { key, done: earlier.then(() => (superseded ? undefined : loadNow())) };
    return () => void (superseded = true);
  }, [key, revision, reloads]);

  const current = result?.key === key ? result : undefined;
  return { data: current?.data, failure: current?.failure, reload: () => setReloads((count) => count + 1) };
}
