import type { ReactNode } from 'react';
import type { TextStyle } from 'react-native';

import { stylesFrom, useInks, useLook } from '@/theme/look';
import { fontSizeOf } from '@/theme/textSize';
import { TYPE_SIZE, TYPEFACE, type ColorName, type TypeVariant } from '@/theme/tokens';

import { Letters } from './host';
import type { LettersProps } from './host/types';

export interface TextProps extends LettersProps {
  variant?: TypeVariant;
  color?: ColorName;
  strong?: boolean;
  centered?: boolean;
  /** Makes it a heading for screen readers. The screen's title is level 1. */
  level?: 1 | 2 | 3;
}

export function typeStyle(
  variant: TypeVariant,
  scale: number,
): Pick<TextStyle, 'fontSize' | 'lineHeight' | 'fontFamily'> {
  const fontSize = fontSizeOf(variant, scale);
  const display = TYPE_SIZE[variant] > TYPE_SIZE.body;
  return {
    fontSize,
    lineHeight: Math.round(fontSize * (display ? 1.22 : 1.35)),
    fontFamily: display ? TYPEFACE.display : TYPEFACE.text,
  };
}

// On lines of two or three words, an amount would often be parted from its unit.
const BEFORE_UNIT = /([\d¼-¾]) (?=(?:m?g|kg|ml|lb|cm|oz|servings?)\b)/g;

/** The only way text is drawn. It applies the phone's text size itself, together with the app's own. */
export function Text({
  variant = 'body',
  color = 'text',
  strong,
  centered,
  level,
  style,
  children,
  ...rest
}: TextProps): ReactNode {
  const { cramped } = useLook();
  const inks = useInks();
  const styles = useStyles();
  return (
    <Letters
      {...(level && { role: 'heading', 'aria-level': level })}
      style={[styles.base, styles[variant], strong && styles.strong, centered && styles.centered, inks[color], style]}
      {...rest}
    >
      {cramped && typeof children === 'string' ? children.replace(BEFORE_UNIT, '$1\u00a0') : children}
    </Letters>
  );
}

const useStyles = stylesFrom(({ textScale }) => ({
  base: { flexShrink: 1, maxWidth: '100%', minWidth: 0 },
  figure: { ...typeStyle('figure', textScale), fontVariant: ['tabular-nums'] },
  title: typeStyle('title', textScale),
  heading: typeStyle('heading', textScale),
  body: typeStyle('body', textScale),
  small: typeStyle('small', textScale),
  strong: { fontFamily: TYPEFACE.strong },
  centered: { textAlign: 'center' },
}));
