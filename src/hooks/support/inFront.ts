import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { watchForeground } from '@/services/connectivity';

// iOS is "inactive" during a system prompt or a glance at the app switcher, which should not drop a connection.
const isInFront = (): boolean => AppState.currentState !== 'background';

export function useAppInFront(): boolean {
  return useSyncExternalStore(watchForeground, isInFront, isInFront);
}
