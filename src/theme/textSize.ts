import { TYPE_SIZE, type TypeVariant } from './tokens';

export const TEXT_SIZES = ['large', 'larger', 'largest'] as const;
export type TextSize = (typeof TEXT_SIZES)[number];

const TEXT_SIZE_SCALE: Record<TextSize, number> = { large: 1, larger: 1.4, largest: 2 };

// Body text of 60 points, past the 53 of iOS's largest setting.
const MOST_SCALE = 3;

/** Pinned bars stop growing here, or they would leave no room for the page. */
export const PINNED_SCALE = 1.4;

/** A phone set to small text never takes ours under its least size. */
export function textScaleFor(size: TextSize, phoneScale: number): number {
  return Math.min(MOST_SCALE, TEXT_SIZE_SCALE[size] * Math.max(1, phoneScale));
}

/** Headings grow by as many points as the body does, so that their words still fit a narrow phone. */
export function fontSizeOf(variant: TypeVariant, scale: number): number {
  const size = TYPE_SIZE[variant];
  return Math.round(size + Math.min(size, TYPE_SIZE.body) * (scale - 1));
}
