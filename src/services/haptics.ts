import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { Platform } from 'react-native';

export function tapHaptic(): void {
  // A phone with no motor refuses, and the tap must go on all the same.
  if (Platform.OS !== 'web') impactAsync(ImpactFeedbackStyle.Light).catch(() => {});
}
