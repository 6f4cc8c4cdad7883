import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { stylesFrom, useLook } from '@/theme/look';
import { CORNER, SPACE, type ColorName } from '@/theme/tokens';

import { Box } from './host';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

export type ButtonKind = 'primary' | 'secondary' | 'quiet' | 'danger';

export interface ButtonProps extends Omit<TappableProps, 'children'> {
  kind?: ButtonKind;
  icon?: IconName;
  /** Says more than the label where several buttons share one: "Swap lunch". */
  spokenLabel?: string;
  /** A small round-ended button, for headers and rare actions. */
  pill?: boolean;
  /** Shares a row's spare room with its neighbors. */
  grow?: boolean;
  busy?: boolean;
}

const INK: Record<ButtonKind, ColorName> = { primary: 'onOlive', secondary: 'spruce', quiet: 'spruce', danger: 'red' };

function Caption({ label, kind = 'primary', icon, pill, busy, disabled }: Omit<ButtonProps, 'onPress'>): ReactNode {
  const { colors, cramped } = useLook();
  const styles = useStyles();
  const ink = disabled ? 'quiet' : INK[kind];
  // At the largest text sizes a word needs the whole width more than it needs its icon.
  const shownIcon = cramped && !pill ? undefined : icon;
  return (
    <>
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        shownIcon && <Icon name={shownIcon} color={ink} size={22} />
      )}
      <Text
        strong
        centered
        variant={pill ? 'small' : 'body'}
        color={ink}
        style={kind === 'quiet' && !icon && styles.underlined}
      >
        {label}
      </Text>
    </>
  );
}

export function Button({
  label,
  spokenLabel,
  kind = 'primary',
  icon,
  pill,
  grow,
  busy,
  disabled,
  style,
  ...rest
}: ButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Tappable
      label={spokenLabel ?? label}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.base, styles[kind], pill && styles.pill, grow && styles.grow, disabled && styles.disabled, style]}
      {...rest}
    >
      <Caption {...{ label, kind, icon, pill, busy, disabled }} />
    </Tappable>
  );
}

/** Looks like a button, inside a card that is tapped as a whole. */
export function ButtonFace(props: Pick<ButtonProps, 'label' | 'icon'>): ReactNode {
  const styles = useStyles();
  return (
    <Box style={[styles.base, styles.primary]}>
      <Caption {...props} />
    </Box>
  );
}

const useStyles = stylesFrom(({ colors }) => ({
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.small,
    minHeight: 56,
    paddingVertical: SPACE.small,
    paddingHorizontal: SPACE.medium,
    borderRadius: CORNER.control,
    borderWidth: 1.5,
  },
  primary: { backgroundColor: colors.olive, borderColor: colors.olive },
  secondary: { backgroundColor: colors.card, borderColor: colors.controlOutline },
  quiet: { borderColor: 'transparent', minHeight: 48 },
  danger: { backgroundColor: colors.card, borderColor: colors.red },
  disabled: { backgroundColor: colors.nested, borderColor: colors.controlOutline, borderStyle: 'dashed' },
  pill: { minHeight: 48, gap: SPACE.tiny + 2, paddingVertical: SPACE.tiny, paddingHorizontal: 14, borderRadius: 28 },
  grow: { flexGrow: 1 },
  underlined: { textDecorationLine: 'underline' },
}));
