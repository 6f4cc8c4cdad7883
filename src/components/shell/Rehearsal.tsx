import { Component, startTransition, Suspense, use, useEffect, useState, type ReactNode } from 'react';

const PAUSE_MS = 100;
const NEVER = new Promise<null>(() => {});

function NeverReady(): ReactNode {
  return use(NEVER);
}

/** A screen that fails says so when it is really opened. */
class Harmless extends Component<{ children: ReactNode }, { failed: boolean }> {
  state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  render(): ReactNode {
    return this.state.failed ? null : this.props.children;
  }
}

/**
 * Renders each screen once, between taps, so that its first opening finds its modules, styles and words ready. React
 * throws suspended work away, so nothing is shown and no effect runs.
 */
export function Rehearsal({ screens }: { screens: readonly (() => ReactNode)[] }): ReactNode {
  const [turn, setTurn] = useState(-1);
  useEffect(() => {
    if (turn >= screens.length) return undefined;
    const timer = setTimeout(() => startTransition(() => setTurn(turn + 1)), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [turn, screens.length]);
  const Rehearsed = screens[turn];
  if (!Rehearsed) return null;
  return (
    <Harmless key={turn}>
      <Suspense>
        <Rehearsed />
        <NeverReady />
      </Suspense>
    </Harmless>
  );
}
