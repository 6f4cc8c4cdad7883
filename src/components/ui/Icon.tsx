import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import { useLook } from '@/theme/look';
import { PINNED_SCALE } from '@/theme/textSize';
import type { ColorName } from '@/theme/tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Decoration only: the word beside it carries the meaning. */
export function Icon({ name, color = 'spruce', size = 24 }: IconProps): ReactNode {
  const { colors, textScale } = useLook();
  const scaled = Math.round(size * Math.min(textScale, PINNED_SCALE));
  return <Ionicons aria-hidden name={name} color={colors[color]} size={scaled} />;
}
