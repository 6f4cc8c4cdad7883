import { useId, useState, type ReactNode, type Ref } from 'react';
import { TextInput, type StyleProp, type TextInputProps, type TextStyle, type ViewStyle } from 'react-native';

import { stylesFrom, useLook } from '@/theme/look';
import { CORNER, SPACE } from '@/theme/tokens';

import { FieldError } from './FieldError';
import { Column } from './Layout';
import { Text, typeStyle } from './Text';

export interface FieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
  inputStyle?: StyleProp<TextStyle>;
  ref?: Ref<TextInput>;
}

export function Field({
  label,
  hint,
  error,
  style,
  inputStyle,
  multiline,
  onFocus,
  onBlur,
  ...rest
}: FieldProps): ReactNode {
  const { colors, dark } = useLook();
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  const noteId = useId();
  return (
    <Column gap="tiny" style={style}>
      <Text strong aria-hidden>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        accessibilityHint={error ?? hint}
        {...{ 'aria-invalid': Boolean(error), 'aria-describedby': error || hint ? noteId : undefined }}
        allowFontScaling={false}
        keyboardAppearance={dark ? 'dark' : 'light'}
        placeholderTextColor={colors.quiet}
        multiline={multiline}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          multiline && styles.multiline,
          focused && styles.focused,
          Boolean(error) && styles.invalid,
          inputStyle,
        ]}
        {...rest}
      />
      {error ? (
        <FieldError id={noteId} message={error} />
      ) : hint ? (
        <Text id={noteId} variant="small" color="quiet">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

const useStyles = stylesFrom(({ colors, textScale }) => ({
  input: {
    ...typeStyle('body', textScale),
    // A line height misplaces the text of a one-line input on iOS.
    lineHeight: undefined,
    width: '100%',
    minHeight: 56,
    padding: SPACE.medium,
    borderRadius: CORNER.control,
    borderWidth: 2,
    borderColor: colors.controlOutline,
    backgroundColor: colors.card,
    color: colors.text,
  },
  multiline: { minHeight: 110 * Math.min(textScale, 2), textAlignVertical: 'top' },
  focused: { borderColor: colors.spruce },
  invalid: { borderColor: colors.red },
}));
