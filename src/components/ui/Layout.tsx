import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { LookContext, lookFor, useLook } from '@/theme/look';
import { PINNED_SCALE } from '@/theme/textSize';
import { SPACE, type SpaceName } from '@/theme/tokens';

import { Box } from './host';
import type { BoxProps } from './host/types';

interface ColumnProps extends BoxProps {
  gap?: SpaceName | 'none';
  /** Takes the room that its neighbors leave. */
  fill?: boolean;
}

interface RowProps extends ColumnProps {
  /** Children that don't fit go to the next line. */
  wrap?: boolean;
  spread?: boolean;
}

export function Column({ gap = 'medium', fill, style, ...rest }: ColumnProps): ReactNode {
  return <Box style={[gaps[gap], fill && styles.fill, style]} {...rest} />;
}

export function Row({ gap = 'small', fill, wrap, spread, style, ...rest }: RowProps): ReactNode {
  const layout = [styles.row, gaps[gap], fill && styles.fill, wrap && styles.wrap, spread && styles.spread];
  return <Box style={[layout, style]} {...rest} />;
}

/** For bars that don't scroll away: text inside grows less, so that the page keeps its room. */
export function Pinned({ children }: { children: ReactNode }): ReactNode {
  const look = useLook();
  const capped = look.textScale > PINNED_SCALE ? lookFor({ ...look, textScale: PINNED_SCALE }) : look;
  return <LookContext value={capped}>{children}</LookContext>;
}

const gaps = StyleSheet.create(Object.fromEntries(Object.entries(SPACE).map(([name, gap]) => [name, { gap }])));

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1, minWidth: 0 },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
