import { useRef, useState } from 'react';

import { t } from '@/i18n';
import { failureOf } from '@/services/api';

/** A failed call as a sentence: the server's own where it refused. */
export function failureMessage(error: unknown): string {
  const { kind, message } = failureOf(error);
  return kind === 'refused' && message ? message : t(`common.failure.${kind === 'offline' ? kind : 'unavailable'}`);
}

interface ServerAction {
  busy: boolean;
  failure: string | undefined;
  /** Does nothing while an earlier run is under way. */
  run: (work: () => Promise<unknown>) => Promise<void>;
}

/** The state of something that the member waits for. */
export function useServerAction(): ServerAction {
  const [state, setState] = useState<Omit<ServerAction, 'run'>>({ busy: false, failure: undefined });
  const running = useRef(false);
  const run: ServerAction['run'] = async (work) => {
    if (running.current) return;
    running.current = true;
    setState({ busy: true, failure: undefined });
    const failure = await work().then(() => undefined, failureMessage);
    running.current = false;
    setState({ busy: false, failure });
  };
  return { ...state, run };
}
