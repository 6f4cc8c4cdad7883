import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';

import { useLook } from '@/theme/look';

import { useCardStyles } from './Card';

/** The dark green card. Text on it is `onSummary`, in both light and dark. */
export function SummaryCard({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useLook();
  const { card } = useCardStyles();
  return (
    <LinearGradient
      colors={[colors.summaryFrom, colors.summaryTo]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[card, { borderColor: colors.summaryFrom }]}
    >
      {children}
    </LinearGradient>
  );
}
