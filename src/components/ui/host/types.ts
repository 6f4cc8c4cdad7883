import type { ReactNode, Ref } from 'react';
import type {
  AccessibilityProps,
  GestureResponderEvent,
  StyleProp,
  Text,
  TextStyle,
  View,
  ViewProps,
  ViewStyle,
} from 'react-native';

type Aria = `aria-${'label' | 'hidden' | 'checked' | 'selected' | 'expanded' | 'busy'}`;

interface HostProps<Style> extends Pick<AccessibilityProps, 'role' | 'accessible' | 'accessibilityHint' | Aria> {
  'aria-level'?: number;
  'aria-current'?: boolean;
  id?: string;
  testID?: string;
  style?: StyleProp<Style>;
  children?: ReactNode;
}

export type BoxProps = HostProps<ViewStyle> & Pick<ViewProps, 'onLayout'>;

export interface LettersProps extends HostProps<TextStyle> {
  selectable?: boolean;
  accessibilityLabel?: string;
  ref?: Ref<Text>;
}

export interface ControlProps extends HostProps<ViewStyle> {
  disabled?: boolean;
  onPress: (event: GestureResponderEvent) => void;
  ref?: Ref<View>;
}
