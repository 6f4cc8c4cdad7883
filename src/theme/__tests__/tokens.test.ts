import { describe, expect, test } from 'vitest';

import { fontSizeOf, textScaleFor } from '../textSize';
import { DARK_PALETTE, LIGHT_PALETTE } from '../tokens';

function luminance(hex: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05;
}

const GROUNDS = ['page', 'card', 'nested', 'soft'];
const pairs = (inks: string[], grounds: string[], least: number) =>
  inks.flatMap((ink) => grounds.map((ground) => [ink, ground, least] as const));
const PAIRS = [
  ...pairs(['text', 'quiet', 'spruce', 'amber', 'red'], GROUNDS, 7),
  ...pairs(['amber'], ['amberFill'], 7),
  ...pairs(['onOlive'], ['olive'], 7),
  ...pairs(['onSpruce'], ['spruce'], 7),
  ...pairs(['onSummary', 'summaryAccent'], ['summaryFrom', 'summaryTo', 'summaryInset'], 7),
  ...pairs(['controlOutline', 'olive'], GROUNDS, 3),
];

describe.each([
  ['light', LIGHT_PALETTE],
  ['dark', DARK_PALETTE],
])('the %s palette', (_, palette) => {
  test('has 7:1 for text and 3:1 for controls', () => {
    const tooFaint = PAIRS.filter(([ink, ground, least]) => {
      const ratio = luminance(palette[ink]) / luminance(palette[ground]);
      return Math.max(ratio, 1 / ratio) < least;
    });
    expect(tooFaint).toEqual([]);
  });
});

test("text follows the phone's setting upward only, to 60 points", () => {
  const body = (size, phoneScale) => fontSizeOf('body', textScaleFor(size, phoneScale));
  expect([body('large', 0.8), body('large', 1.5), body('largest', 1), body('largest', 3.6)]).toEqual([20, 30, 40, 60]);
});
