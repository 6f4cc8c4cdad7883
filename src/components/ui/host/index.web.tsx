// Plain elements, since react-native-web's own each imitate a phone's touch and layout events at several times the cost.
import './host.css';

import { createElement, type CSSProperties, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type * as Phone from './index';
import type { BoxProps, ControlProps, LettersProps } from './types';

// In a browser, StyleSheet is also the function that turns styles into classes.
const resolveStyle = StyleSheet as unknown as (styles: unknown[]) => [classes: string, inline: CSSProperties | null];

function element(tag: string, baseClass: string, props: LettersProps, extra?: object): ReactNode {
  const { style, testID, accessible, accessibilityHint, accessibilityLabel, selectable, ...attributes } = props;
  const [classes, inline] = resolveStyle([style]);
  return createElement(tag, {
    'aria-label': accessibilityLabel,
    ...attributes,
    ...extra,
    className: `${baseClass} ${classes}`,
    style: inline,
    'data-testid': testID,
  });
}

export const Box: typeof Phone.Box = (props: BoxProps) =>
  props.onLayout ? <View {...props} /> : element('div', 'box', props);

export const Letters: typeof Phone.Letters = (props: LettersProps) =>
  element(props['aria-level'] ? `h${props['aria-level']}` : 'div', 'letters', props);

export const Control: typeof Phone.Control = ({ onPress, ...rest }: ControlProps) =>
  element('button', 'box control', rest as BoxProps, { type: 'button', onClick: onPress });
