import type { ReactNode } from 'react';

import { useLook } from '@/theme/look';
import { CORNER } from '@/theme/tokens';

import { Box } from './host';
import { Icon, type IconName } from './Icon';

export function IconBadge({ name, size = 48 }: { name: IconName; size?: number }): ReactNode {
  const { colors } = useLook();
  return (
    <Box
      style={{
        width: size,
        height: size,
        borderRadius: CORNER.round,
        backgroundColor: colors.soft,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon name={name} size={size / 2} />
    </Box>
  );
}
