import { useSyncExternalStore } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';

const LEAST_ROOM = 440;

function watchKeyboard(listener: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', listener),
    Keyboard.addListener('keyboardDidHide', listener),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

// The web build has no keyboard metrics: there, the window itself shrinks.
const keyboardHeight = (): number => Keyboard.metrics?.()?.height ?? 0;

/** Whether the keyboard leaves so little of the screen that a header would push the field or Send out of reach. */
export function useShortOfRoom(): boolean {
  const covered = useSyncExternalStore(watchKeyboard, keyboardHeight, keyboardHeight);
  return useWindowDimensions().height - covered < LEAST_ROOM;
}
