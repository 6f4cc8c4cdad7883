import type { ReactNode } from 'react';

import { stylesFrom, useLook } from '@/theme/look';
import { CORNER, SPACE } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { Tappable } from './Tappable';
import { spokenTitleAndDetail, TitleAndDetail } from './TitleAndDetail';

interface OptionRowProps {
  label: string;
  detail?: string;
  role?: 'checkbox' | 'radio';
  checked: boolean;
  onPress: () => void;
}

const MARKS: Record<'checkbox' | 'radio', [off: IconName, on: IconName]> = {
  checkbox: ['square-outline', 'checkbox'],
  radio: ['radio-button-off', 'radio-button-on'],
};

/** A whole-row checkbox or radio button. It also serves for on and off: a tick is plainer than a switch. */
export function OptionRow({ label, detail, role = 'checkbox', checked, onPress }: OptionRowProps): ReactNode {
  const { cramped } = useLook();
  const styles = useStyles();
  return (
    <Tappable
      label={spokenTitleAndDetail({ title: label, detail })}
      role={role}
      aria-checked={checked}
      onPress={onPress}
      style={[styles.row, checked && styles.checked]}
    >
      <Icon name={MARKS[role][Number(checked)]} size={cramped ? 18 : 28} />
      <TitleAndDetail title={label} detail={detail} />
    </Tappable>
  );
}

interface OptionListProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; detail?: string }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** One of several options, a row each. */
export function OptionList<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: OptionListProps<Value>): ReactNode {
  return (
    <Column gap="small" role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <OptionRow
          key={option.value}
          role="radio"
          label={option.label}
          detail={option.detail}
          checked={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Column>
  );
}

const useStyles = stylesFrom(({ colors, cramped }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: cramped ? SPACE.tiny + 2 : SPACE.medium,
    minHeight: 60,
    padding: cramped ? SPACE.small : SPACE.medium,
    borderRadius: CORNER.control,
    borderWidth: 1.5,
    borderColor: colors.controlOutline,
    backgroundColor: colors.card,
  },
  checked: { borderColor: colors.spruce, backgroundColor: colors.soft },
}));
