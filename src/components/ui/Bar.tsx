import type { ReactNode } from 'react';

import { useLook } from '@/theme/look';
import { CORNER, type ColorName } from '@/theme/tokens';

import { Box } from './host';

interface BarProps {
  /** From 0 to 1; more fills the bar. */
  share: number;
  color?: ColorName;
  height?: number;
}

/** Hidden from screen readers: the figures beside it say the same. */
export function Bar({ share, color = 'olive', height = 12 }: BarProps): ReactNode {
  const { colors } = useLook();
  const percent = Math.min(100, Math.max(0, share * 100)) || 0;
  return (
    <Box aria-hidden style={{ height, borderRadius: CORNER.round, backgroundColor: colors.soft, overflow: 'hidden' }}>
      <Box style={{ height, width: `${percent}%`, borderRadius: CORNER.round, backgroundColor: colors[color] }} />
    </Box>
  );
}
