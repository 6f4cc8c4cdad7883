import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { LookContext, lookFor, useLook } from '@/theme/look';
import { PINNED_SCALE } from '@/theme/textSize';
import { SPACE, type SpaceName } from '@/theme/tokens';

interface ColumnProps extends ViewProps {
  gap?: SpaceName | 'none';
  /** Takes the room that its neighbors leave. */
  fill?: boolean;
}

interface RowProps extends ColumnProps {
  /** Children that don't fit go to the next line. */
  wrap?: boolean;
  spread?: boolean;
}

const gapOf = (gap: SpaceName | 'none'): number => (gap === 'none' ? 0 : SPACE[gap]);

export function Column({ gap = 'medium', fill, style, ...rest }: ColumnProps): ReactNode {
  return <View style={[{ gap: gapOf(gap) }, fill && styles.fill, style]} {...rest} />;
}

export function Row({ gap = 'small', fill, wrap, spread, style, ...rest }: RowProps): ReactNode {
  const layout = [styles.row, { gap: gapOf(gap) }, fill && styles.fill, wrap && styles.wrap, spread && styles.spread];
  return <View style={[layout, style]} {...rest} />;
}

/** For bars that don't scroll away: text inside grows less, so that the page keeps its room. */
export function Pinned({ children }: { children: ReactNode }): ReactNode {
  const look = useLook();
  const capped = look.textScale > PINNED_SCALE ? lookFor({ ...look, textScale: PINNED_SCALE }) : look;
  return <LookContext value={capped}>{children}</LookContext>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1, minWidth: 0 },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
