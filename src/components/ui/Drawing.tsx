import type { ReactNode } from 'react';
import { parse, SvgAst } from 'react-native-svg';

import { remembering } from '@/domain/remembering';

import { Box } from './host';

const parsed = remembering((svg: string) => parse(svg));

/** A square decoration. `svg` is bundled artwork, never a user's text. */
export function Drawing({ svg, size }: { svg: string; size: number }): ReactNode {
  return (
    <Box aria-hidden>
      <SvgAst ast={parsed(svg)} override={{ width: size, height: size }} />
    </Box>
  );
}
