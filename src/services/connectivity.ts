import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

/** Reports the state now and at each change. It is only a hint: calls are tried whatever it says. */
export function watchConnection(listener: (online: boolean) => void): () => void {
  const report = ({ isConnected }: NetworkState): void => listener(isConnected !== false);
  const ask = (): void => void getNetworkStateAsync().then(report, () => listener(true));
  const changes = addNetworkStateListener(report);
  // A suspended app hears of no changes.
  const stopAsking = watchForeground((active) => active && ask());
  ask();
  return () => {
    changes.remove();
    stopAsking();
  };
}

export function watchForeground(listener: (active: boolean) => void): () => void {
  const changes = AppState.addEventListener('change', (state) => listener(state === 'active'));
  return () => changes.remove();
}
