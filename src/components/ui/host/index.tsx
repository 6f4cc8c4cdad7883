// The three elements that the primitives are made of, on a phone.
import type { ComponentType, ReactNode } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import { useLook } from '@/theme/look';

import type { BoxProps, ControlProps, LettersProps } from './types';

export const Box: ComponentType<BoxProps> = View;

/** The look's text scale already holds the phone's own setting. */
export function Letters(props: LettersProps): ReactNode {
  return <Text allowFontScaling={false} {...props} />;
}

export function Control({ style, ...rest }: ControlProps): ReactNode {
  const { reducedMotion } = useLook();
  return (
    <Pressable
      style={({ pressed }) => [style, pressed && styles.dimmed, pressed && !reducedMotion && styles.shrunk]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ dimmed: { opacity: 0.8 }, shrunk: { transform: [{ scale: 0.98 }] } });
