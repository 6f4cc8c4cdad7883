import { useRef, type KeyboardEvent, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

import { useLook } from '@/theme/look';
import { LEAST_TARGET } from '@/theme/tokens';
import { isSecondTap } from '@/services/doubleTap';
import { tapHaptic } from '@/services/haptics';
import { rememberPressed } from '@/services/screenReader';

export interface TappableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress' | 'aria-label'> {
  /** What a screen reader says. Start it with the words that are shown, for voice control. */
  label: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

let lastPressed: object | undefined;

function rememberTapped(control: object): void {
  lastPressed = control;
}

/** The base of every control: labelled, at least 48 by 48, and visibly pressed. */
export function Tappable({ label, role = 'button', onPress, style, disabled, ...rest }: TappableProps): ReactNode {
  const { reducedMotion } = useLook();
  const view = useRef<View>(null);
  const press = (): void => {
    rememberTapped(view);
    tapHaptic();
    rememberPressed(view.current);
    onPress();
  };
  // The second half of a double tap must not land on whatever the first half put under the finger.
  const tap = (event: GestureResponderEvent): void => {
    if (!isSecondTap(event) || lastPressed === view) press();
  };
  // Browsers press buttons with the space bar, but not checkboxes, radios and tabs of our own making.
  const onKeyDown = (event: KeyboardEvent): void => {
    if (event.key !== ' ' || role === 'button' || disabled) return;
    event.preventDefault();
    press();
  };
  return (
    <Pressable
      ref={view}
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={tap}
      {...{ onKeyDown }}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.dimmed,
        pressed && !reducedMotion && styles.shrunk,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: LEAST_TARGET, minWidth: LEAST_TARGET, maxWidth: '100%' },
  dimmed: { opacity: 0.8 },
  shrunk: { transform: [{ scale: 0.98 }] },
});
