import type * as Phone from './doubleTap';

/** The browser counts clicks itself, by the member's own double-click speed. */
export const isSecondTap: typeof Phone.isSecondTap = ({ nativeEvent }) =>
  (nativeEvent as unknown as UIEvent).detail > 1;
