import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useDeferredValue, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, useColorScheme, useWindowDimensions, View } from 'react-native';

import { useTextSize } from '@/hooks/textSize';
import { LookContext, lookFor } from '@/theme/look';
import { usePhoneTextScale } from '@/theme/phoneTextScale';
import { textScaleFor } from '@/theme/textSize';

function useReducedMotion(): boolean {
  const [reduced, setReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setReduced);
    const changes = AccessibilityInfo.addEventListener('reduceMotionChanged', setReduced);
    return () => changes.remove();
  }, []);
  return reduced;
}

export function LookProvider({ children }: { children: ReactNode }): ReactNode {
  const dark = useColorScheme() === 'dark';
  const windowWidth = useWindowDimensions().width;
  // A new size redraws every page, so the choice shows as made first.
  const textScale = textScaleFor(useDeferredValue(useTextSize()), usePhoneTextScale());
  const look = lookFor({ dark, textScale, windowWidth, reducedMotion: useReducedMotion() });
  const base = dark ? DarkTheme : DefaultTheme;
  return (
    <LookContext value={look}>
      <ThemeProvider value={{ ...base, colors: { ...base.colors, background: look.colors.page } }}>
        <StatusBar style={dark ? 'light' : 'dark'} />
        <View
          testID={`look-${dark ? 'dark' : 'light'}-${windowWidth}`}
          style={{ flex: 1, backgroundColor: look.colors.page }}
        >
          {children}
        </View>
      </ThemeProvider>
    </LookContext>
  );
}
