import '@/i18n';

import { useFonts } from 'expo-font';
import { SplashScreen, Stack } from 'expo-router';
import { useEffect, type ReactNode } from 'react';

import { useReminderUpkeep } from '@/hooks/reminders/reminders';
import { useSession, useSessionLifecycle } from '@/hooks/session';
import { useSupportLifecycle } from '@/hooks/support';
import { useClockUpkeep } from '@/hooks/today';
import { useNoticeEndsWithScreen } from '@/hooks/undo';
import { FONT_FILES } from '@/theme/fonts';

import { LookProvider } from './LookProvider';
import { MemberUpkeep } from './MemberUpkeep';
import { PlainStack } from './PlainStack';
import { WordingProvider } from './WordingProvider';

void SplashScreen.preventAutoHideAsync();

/** Apart from the navigator, so that what these hooks watch doesn't redraw it. */
function AppUpkeep(): null {
  useSessionLifecycle();
  useClockUpkeep();
  useReminderUpkeep();
  useNoticeEndsWithScreen();
  return null;
}

/** Someone who may not see a screen lands on the first one that they may. */
function RoutesFor({ role }: { role: 'member' | 'staff' | 'nobody' }): ReactNode {
  useEffect(() => SplashScreen.hide(), []);
  useSupportLifecycle();
  return (
    <PlainStack>
      <Stack.Protected guard={role === 'member'}>
        <Stack.Screen name="(member)" />
        <Stack.Screen name="onboarding" />
        <Stack.Screen name="support" />
      </Stack.Protected>
      <Stack.Protected guard={role === 'staff'}>
        <Stack.Screen name="staff" />
      </Stack.Protected>
      <Stack.Protected guard={role === 'nobody'}>
        <Stack.Screen name="sign-in" />
        <Stack.Screen name="create-account" />
        <Stack.Screen name="code" />
      </Stack.Protected>
    </PlainStack>
  );
}

export function RootLayout(): ReactNode {
  // Without its fonts the app still works, in the phone's own.
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const { status, account } = useSession();
  const role = !account ? 'nobody' : account.role === 'member' ? 'member' : 'staff';
  return (
    <WordingProvider>
      <LookProvider>
        <AppUpkeep />
        {role === 'member' && <MemberUpkeep />}
        {(fontsLoaded || fontError) && status !== 'loading' && <RoutesFor role={role} />}
      </LookProvider>
    </WordingProvider>
  );
}
