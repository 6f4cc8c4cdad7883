import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';

import { BelowFold } from '@/components/ui/BelowFold';
import { Box } from '@/components/ui/host';
import { useLook } from '@/theme/look';
import { LEAST_TARGET } from '@/theme/tokens';

interface MeasureSliderProps {
  /** The usual range, which keeps the slider easy to set. The typed field takes the rest. */
  range: readonly [least: number, most: number];
  value: number | undefined;
  onChange: (value: number) => void;
}

/** A second way to fill a typed field. Screen readers and keyboards use the field. */
export function MeasureSlider({ range: [least, most], value, onChange }: MeasureSliderProps): ReactNode {
  const { colors } = useLook();
  return (
    <Box aria-hidden style={{ height: LEAST_TARGET }}>
      <BelowFold>
        <Slider
          tapToSeek
          step={1}
          minimumValue={least}
          maximumValue={most}
          value={Math.min(most, Math.max(least, value ?? least))}
          onValueChange={onChange}
          thumbSize={32}
          thumbTintColor={colors.olive}
          minimumTrackTintColor={colors.olive}
          maximumTrackTintColor={colors.controlOutline}
          style={{ height: LEAST_TARGET }}
        />
      </BelowFold>
    </Box>
  );
}
