// The router's own web views lay a page out afresh when it comes back, and paint every tab. These keep a hidden page ready.
import './pages.css';

import { useLayoutEffect, useState, type ReactNode } from 'react';

import type * as Phone from './Pages';

/** A tab is first drawn when it comes to the front. */
function Page({ inFront, children }: { inFront: boolean; children: ReactNode }): ReactNode {
  const [seen, setSeen] = useState(inFront);
  if (inFront && !seen) setSeen(true);
  // A caret left in a hidden page makes the browser search the whole document for a visible place, at every tap.
  useLayoutEffect(() => (inFront ? () => getSelection()?.removeAllRanges() : undefined), [inFront]);
  return (
    <div className="page" aria-hidden={!inFront}>
      {seen && children}
    </div>
  );
}

export const Pages: typeof Phone.Pages = ({ state, descriptors }) => (
  <div className="pages">
    {state.routes.map(({ key }, index) => (
      <Page key={key} inFront={index === state.index}>
        {descriptors[key].render()}
      </Page>
    ))}
  </div>
);
