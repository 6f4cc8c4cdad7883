import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { stylesFrom } from '@/theme/look';
import { SPACE } from '@/theme/tokens';

import { Icon } from './Icon';
import { Row } from './Layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface ChipProps {
  label: string;
  selected: boolean;
  onPress: () => void;
  /** Shown until the chip is selected, when a tick takes its place. */
  picture?: ReactNode;
  role?: 'checkbox' | 'radio';
  style?: StyleProp<ViewStyle>;
}

export function Chip({ label, selected, onPress, picture, role = 'checkbox', style }: ChipProps): ReactNode {
  const styles = useStyles();
  return (
    <Tappable
      label={label}
      role={role}
      aria-checked={selected}
      onPress={onPress}
      style={[styles.chip, selected && styles.selected, style]}
    >
      {selected ? <Icon name="checkmark" color="onSpruce" /> : picture}
      <Text variant="small" strong color={selected ? 'onSpruce' : 'text'}>
        {label}
      </Text>
    </Tappable>
  );
}

interface ChipChoiceProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** Two to a line where they fit. */
  paired?: boolean;
}

/** One of a few short options, side by side. */
export function ChipChoice<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  paired,
}: ChipChoiceProps<Value>): ReactNode {
  return (
    <Row wrap role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          style={paired && { flexGrow: 1, minWidth: '40%' }}
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}

const useStyles = stylesFrom(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.tiny + 2,
    paddingVertical: SPACE.tiny,
    paddingHorizontal: 14,
    borderRadius: 28,
    borderWidth: 1.5,
    borderColor: colors.controlOutline,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.spruce, borderColor: colors.spruce },
}));
