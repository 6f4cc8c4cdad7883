import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import { useWording } from '@/i18n';
import { useLook } from '@/theme/look';

const STROKE = 10;

/** Repeats the figures beside it, so screen readers skip it. */
export function CalorieRing({ share }: { share: number }): ReactNode {
  const t = useWording();
  const { colors, textScale } = useLook();
  const size = 96 * textScale;
  const middle = size / 2;
  const circle = { cx: middle, cy: middle, r: middle - STROKE / 2, strokeWidth: STROKE, fill: 'none' };
  const round = 2 * Math.PI * circle.r;
  return (
    <View aria-hidden style={{ width: size, height: size, alignItems: 'center', justifyContent: 'center' }}>
      <Svg width={size} height={size} style={[StyleSheet.absoluteFill, { transform: [{ rotate: '-90deg' }] }]}>
        <Circle {...circle} stroke={colors.onSummary} strokeOpacity={0.25} />
        {share > 0 && (
          <Circle
            {...circle}
            stroke={colors.summaryAccent}
            strokeLinecap="round"
            strokeDasharray={[round * Math.min(share, 1), round]}
          />
        )}
      </Svg>
      <Text strong color="onSummary">
        {t('today.percent', { percent: Math.round(share * 100) })}
      </Text>
    </View>
  );
}
