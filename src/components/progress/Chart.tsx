import { Suspense, useDeferredValue, useState, type ReactNode } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';

import { Column, Pinned, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { barScale, lineScale } from '@/domain/progress/chartScale';
import { knownFigures, type Period } from '@/domain/progress/period';
import { useWording } from '@/i18n';
import { formatDate, formatNumber } from '@/i18n/format';
import { stylesFrom } from '@/theme/look';
import { SPACE } from '@/theme/tokens';

import { LazyPlot } from './LazyPlot';
import type { PlotProps } from './Plot';

interface ChartProps extends Pick<PlotProps, 'shape' | 'figures' | 'color'> {
  period: Period;
  /** A target or a goal, and the words that explain its dashed line. */
  aim?: { value: number; label: string };
}

const HEIGHT = 160;

/** The picture is hidden from screen readers: put a sentence that says the same beside it. */
export function Chart({ shape, figures, color, period, aim }: ChartProps): ReactNode {
  const t = useWording();
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const values = [...knownFigures(figures), ...(aim ? [aim.value] : [])];
  const scale = shape === 'bars' ? barScale(values) : lineScale(values);
  const { low, step, sections } = scale;
  const marks = Array.from({ length: sections + 1 }, (_, fromTop) => low + (sections - fromTop) * step);
  // The marks take longest to draw, so they never hold up the answer to a tap.
  const plot = useDeferredValue({ shape, figures, color, scale, width, aim: aim?.value });
  // In a browser, a screen behind another has no width. Its marks stay, or Back would draw them all again.
  const measure = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => setWidth(layout.width || width);
  const gap = HEIGHT / sections;
  return (
    <Column gap="small">
      <Pinned>
        <Row aria-hidden testID="chart" style={styles.chart}>
          <View style={{ marginVertical: -gap / 2 }}>
            {marks.map((mark) => (
              <View key={mark} style={[styles.mark, { height: gap }]}>
                <Text variant="small" color="quiet">
                  {formatNumber(mark)}
                </Text>
              </View>
            ))}
          </View>
          <Column fill gap="small">
            <View testID="plot" style={styles.plot} onLayout={measure}>
              <Suspense>{plot.width > 0 && <LazyPlot {...plot} height={HEIGHT} />}</Suspense>
            </View>
            <Row spread>
              <Text variant="small" color="quiet">
                {formatDate(period.first, 'short')}
              </Text>
              <Text variant="small" color="quiet">
                {t('common.day.today')}
              </Text>
            </Row>
          </Column>
        </Row>
      </Pinned>
      {aim && (
        <Row>
          <Row aria-hidden gap="tiny">
            <View style={styles.dash} />
            <View style={styles.dash} />
            <View style={styles.dash} />
          </Row>
          <Text variant="small">{aim.label}</Text>
        </Row>
      )}
    </Column>
  );
}

const useStyles = stylesFrom(({ colors }) => ({
  chart: { alignItems: 'flex-start', marginTop: SPACE.medium },
  mark: { alignItems: 'flex-end', justifyContent: 'center' },
  plot: { height: HEIGHT + 2, overflow: 'hidden', pointerEvents: 'none' },
  dash: { width: 6, height: 2, backgroundColor: colors.text },
}));
