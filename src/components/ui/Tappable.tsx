import { useRef, type ReactNode } from 'react';
import { StyleSheet, type GestureResponderEvent, type View } from 'react-native';

import { isSecondTap } from '@/services/doubleTap';
import { tapHaptic } from '@/services/haptics';
import { lastPressed, rememberPressed } from '@/services/lastPressed';
import { LEAST_TARGET } from '@/theme/tokens';

import { Control } from './host';
import type { ControlProps } from './host/types';

export interface TappableProps extends Omit<ControlProps, 'onPress' | 'aria-label' | 'ref'> {
  /** What a screen reader says. Start it with the words that are shown, for voice control. */
  label: string;
  onPress: () => void;
  children: ReactNode;
}

/** The base of every control: labelled, at least 48 by 48, and visibly pressed. */
export function Tappable({ label, role = 'button', onPress, style, ...rest }: TappableProps): ReactNode {
  const view = useRef<View>(null);
  const press = (event: GestureResponderEvent): void => {
    // The second half of a double tap must not land on whatever the first half put under the finger.
    if (isSecondTap(event) && lastPressed() !== view.current) return;
    rememberPressed(view.current);
    tapHaptic();
    onPress();
  };
  return <Control ref={view} role={role} aria-label={label} onPress={press} style={[styles.target, style]} {...rest} />;
}

const styles = StyleSheet.create({ target: { minHeight: LEAST_TARGET, minWidth: LEAST_TARGET, maxWidth: '100%' } });
