import { useRef, type ReactNode } from 'react';
import OTPTextView from 'react-native-otp-textinput';

import { Column } from '@/components/ui/Layout';
import { Text, typeStyle } from '@/components/ui/Text';
import { CODE_LENGTH } from '@/domain/accounts/account';
import { useWording } from '@/i18n';
import { stylesFrom, useLook } from '@/theme/look';
import { PINNED_SCALE } from '@/theme/textSize';
import { CORNER, SPACE } from '@/theme/tokens';

export function CodeCells({ onChange }: { onChange: (code: string) => void }): ReactNode {
  const t = useWording();
  const { colors } = useLook();
  const styles = useStyles();
  const cells = useRef<OTPTextView>(null);

  // The library keeps a pasted or autofilled code in one cell, and drops one with a space in it.
  const fill = (typed: string): void => {
    const digits = typed.replace(/\D/g, '');
    const whole = digits.length >= CODE_LENGTH;
    const index = cells.current?.state.focusedInput ?? 0;
    if (whole) cells.current?.setValue(digits.slice(-CODE_LENGTH), true);
    else cells.current?.onTextChange(digits.slice(-1), index);
  };
  return (
    <Column gap="tiny">
      <Text strong aria-hidden>
        {t('auth.code.label')}
      </Text>
      <OTPTextView
        ref={cells}
        autoFocus
        aria-label={t('auth.code.label')}
        inputCount={CODE_LENGTH}
        maxLength={CODE_LENGTH * 2}
        keyboardType="number-pad"
        autoComplete="one-time-code"
        allowFontScaling={false}
        selectTextOnFocus
        onChangeText={fill}
        handleTextChange={onChange}
        tintColor={colors.spruce}
        offTintColor={colors.controlOutline}
        containerStyle={styles.cells}
        textInputStyle={styles.cell}
      />
    </Column>
  );
}

const useStyles = stylesFrom(({ colors, textScale }) => ({
  cells: { gap: SPACE.tiny },
  cell: {
    ...typeStyle('heading', Math.min(textScale, PINNED_SCALE)),
    lineHeight: undefined,
    flex: 1,
    minWidth: 0,
    height: 64,
    margin: 0,
    borderWidth: 2,
    borderBottomWidth: 2,
    borderRadius: CORNER.control,
    backgroundColor: colors.card,
    color: colors.text,
  },
}));
