export interface NumberRange {
  min: number;
  max: number;
  /** The amount is counted in whole units, so "1,200" is twelve hundred and not 1.2. */
  whole?: boolean;
}

export type NumberProblem = 'empty' | 'notANumber' | 'ambiguous' | 'outOfRange';
export type TypedNumber = { value: number; problem?: undefined } | { value?: undefined; problem: NumberProblem };

const DECIMAL = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED = /^([1-9]\d{0,2}(?:([., '])\d{3})(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;

const FRACTION = /^(?:(\d+)[ -]+)?(\d+) ?[/⁄] ?([1-9]\d*)$/;

function readings(text: string): number[] {
  const fraction = FRACTION.exec(text);
  if (fraction) return [Number(fraction[1] ?? 0) + Number(fraction[2]) / Number(fraction[3])];
  const grouped = GROUPED.exec(text);
  return [
    ...(grouped ? [Number(`${grouped[1].replace(/\D/g, '')}.${grouped[3] ?? 0}`)] : []),
    ...(DECIMAL.test(text) ? [Number(text.replace(',', '.'))] : []),
  ];
}

/**
 * Reads a number as people type it in any locale. The range settles "1,200" where only one reading is possible. `unit`
 * matches the spellings of the field's own unit, which may follow the number.
 */
export function readTypedNumber(typed: string, { min, max, whole }: NumberRange, unit?: RegExp): TypedNumber {
  const figure = unit ? typed.replace(new RegExp(`(?:${unit.source})\\.?\\s*$`, 'i'), '') : typed;
  // The space keeps "4½" from turning into "41⁄2".
  const text = figure
    .replace(/[¼-¾⅐-⅞]/, ' $&')
    .normalize('NFKC')
    .trim();
  if (text === '') return { problem: 'empty' };
  const all = readings(text);
  if (all.length === 0) return { problem: 'notANumber' };
  const possible = (whole ? all.slice(0, 1) : all).filter((value) => value >= min && value <= max);
  if (possible.length === 0) return { problem: 'outOfRange' };
  return possible.length === 1 ? { value: possible[0] } : { problem: 'ambiguous' };
}
