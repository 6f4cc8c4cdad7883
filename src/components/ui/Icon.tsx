import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useInks, useLook } from '@/theme/look';
import { PINNED_SCALE } from '@/theme/textSize';
import type { ColorName } from '@/theme/tokens';

import { Letters } from './host';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Decoration only: the word beside it carries the meaning. It is a letter of a font that the start has loaded. */
export function Icon({ name, color = 'spruce', size = 24 }: IconProps): ReactNode {
  const fontSize = Math.round(size * Math.min(useLook().textScale, PINNED_SCALE));
  return (
    <Letters aria-hidden style={[styles.icon, useInks()[color], { fontSize }]}>
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Letters>
  );
}

const styles = StyleSheet.create({ icon: { fontFamily: Ionicons.getFontFamily(), userSelect: 'none' } });
