import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { remembering } from '@/domain/remembering';

import { DARK_PALETTE, LIGHT_PALETTE, READING_WIDTH, type Palette } from './tokens';

export interface Look {
  colors: Palette;
  dark: boolean;
  /** 1 at the default text size. */
  textScale: number;
  windowWidth: number;
  /** A small phone, or larger text: pictures shrink and the week's tiles take two rows. */
  narrow: boolean;
  /** Too little room, at this text size, for a picture or a figure beside a line of text. */
  cramped: boolean;
  reducedMotion: boolean;
}

const NARROW_UNDER = 360;
const CRAMPED_UNDER = 300;

const sharedLook = remembering(
  (dark: boolean, textScale: number, windowWidth: number, reducedMotion: boolean): Look => {
    const room = Math.min(windowWidth, READING_WIDTH) / textScale;
    const [narrow, cramped] = [room < NARROW_UNDER, room < CRAMPED_UNDER];
    return {
      colors: dark ? DARK_PALETTE : LIGHT_PALETTE,
      dark,
      textScale,
      windowWidth,
      narrow,
      cramped,
      reducedMotion,
    };
  },
);

/** The same settings give the same object, since a new one redraws every page and rebuilds every style. */
export function lookFor({
  dark,
  textScale,
  windowWidth,
  reducedMotion,
}: Omit<Look, 'colors' | 'narrow' | 'cramped'>): Look {
  return sharedLook(dark, textScale, windowWidth, reducedMotion);
}

export const LookContext = createContext(
  lookFor({ dark: false, textScale: 1, windowWidth: 390, reducedMotion: false }),
);

export function useLook(): Look {
  return useContext(LookContext);
}

/** Makes a hook for styles that depend on the look. They are built once a look, not once a component. */
export function stylesFrom<Styles extends StyleSheet.NamedStyles<Styles>>(build: (look: Look) => Styles): () => Styles {
  const built = new WeakMap<Look, Styles>();
  const stylesOf = (look: Look): Styles => {
    if (!built.has(look)) built.set(look, StyleSheet.create(build(look)));
    return built.get(look)!;
  };
  return function useStyles(): Styles {
    return stylesOf(useLook());
  };
}

/** A text style for each color. Registered styles are resolved once, and in a browser an inline one for every use. */
export const useInks = stylesFrom(({ colors }) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);
