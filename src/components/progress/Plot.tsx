import type { ReactNode } from 'react';
import { BarChart, LineChart } from 'react-native-gifted-charts';

import type { ChartScale } from '@/domain/progress/chartScale';
import type { DailyFigures } from '@/domain/progress/period';
import { useLook } from '@/theme/look';
import type { ColorName } from '@/theme/tokens';

export interface PlotProps {
  shape: 'bars' | 'line';
  figures: DailyFigures;
  scale: ChartScale;
  /** Where the dashed line goes. */
  aim?: number;
  color: ColorName;
  width: number;
  height: number;
}

const BAR_SHARE = 0.66;
// More bars than this are too thin to tell apart, and take a slow phone a second to draw.
const MOST_BARS = 31;

/** The marks of a chart. Its labels are `Chart`'s, since the library's own cut large text off. */
export function Plot({ shape, figures, scale, aim, color, width, height }: PlotProps): ReactNode {
  const { colors } = useLook();
  const slot = width / figures.length;
  const frame = {
    width,
    height,
    maxValue: scale.step * scale.sections,
    noOfSections: scale.sections,
    endSpacing: 0,
    disableScroll: true,
    hideYAxisText: true,
    yAxisLabelWidth: 0,
    yAxisThickness: 0,
    yAxisExtraHeight: 0,
    xAxisLabelsHeight: 0,
    xAxisColor: colors.controlOutline,
    rulesType: 'solid',
    rulesColor: colors.soft,
    showReferenceLine1: aim !== undefined,
    referenceLine1Position: (aim ?? 0) - scale.low,
    referenceLine1Config: { type: 'dashed', color: colors.text, thickness: 2, dashWidth: 6, dashGap: 5, width },
  };
  if (shape === 'bars' && figures.length > MOST_BARS) {
    // A step runs from its point to the next, so the last day needs one after it.
    const steps = [...figures, null].map((figure) => ({ value: figure ?? 0 }));
    const fill = { startFillColor: colors[color], endFillColor: colors[color], startOpacity: 0.7, endOpacity: 0.7 };
    return (
      <LineChart
        {...frame}
        {...fill}
        stepChart
        areaChart
        hideDataPoints
        data={steps}
        initialSpacing={0}
        spacing={slot}
        color="transparent"
      />
    );
  }
  if (shape === 'bars') {
    const [barWidth, spacing] = [slot * BAR_SHARE, slot * (1 - BAR_SHARE)];
    return (
      <BarChart
        {...frame}
        disablePress
        data={figures.map((figure) => ({ value: figure ?? 0, frontColor: figure ? colors[color] : 'transparent' }))}
        barWidth={barWidth}
        spacing={spacing}
        // The library applies it twice.
        initialSpacing={spacing / 4}
        barBorderTopLeftRadius={barWidth / 4}
        barBorderTopRightRadius={barWidth / 4}
      />
    );
  }
  const radius = Math.min(6, Math.max(4, slot / 2));
  const inset = Math.max(slot / 2, radius + 1);
  return (
    <LineChart
      {...frame}
      data={figures.map((figure) => ({ value: figure === null ? undefined : figure - scale.low }))}
      interpolateMissingValues={false}
      initialSpacing={inset}
      spacing={(width - 2 * inset) / (figures.length - 1)}
      color={colors[color]}
      thickness={3}
      dataPointsColor={colors[color]}
      dataPointsRadius={radius}
    />
  );
}
