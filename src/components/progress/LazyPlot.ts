import { lazy, type ComponentType } from 'react';

import type { PlotProps } from './Plot';

/** Keeps the chart library out of the app's start. If a browser can't fetch it, each chart's sentence still stands. */
export const LazyPlot = lazy<ComponentType<PlotProps>>(() =>
  import('./Plot').then(
    ({ Plot }) => ({ default: Plot }),
    () => ({ default: () => null }),
  ),
);
