import { AccessibilityInfo, type HostInstance } from 'react-native';

import { lastPressed } from './lastPressed';

export function announce(message: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
}

export function focusOn(view: HostInstance | null): void {
  if (view?.isConnected) AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
}

/** Call as an overlay opens. The result moves the focus back to the control that opened it. */
export function returnFocusLater(): () => void {
  const opener = lastPressed();
  return () => focusOn(opener);
}
