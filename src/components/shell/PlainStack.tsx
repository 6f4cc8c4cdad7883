import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

/** Screens draw their own headers. */
export function PlainStack(): ReactNode {
  return <Stack screenOptions={{ headerShown: false }} />;
}
