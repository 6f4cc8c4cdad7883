import { isPlural, type Token } from './tokens';
import { CONTAINERS, GRAMS_IN, isExact, type Size, SIZES, unitNamed } from './units';

/** How much the words say, before any food is known. */
export interface Amount {
  count?: number;
  unit?: string;
  size?: Size;
  /** The amount is a can's labelled weight, liquid included. */
  canned?: boolean;
}

interface Measure {
  count?: number;
  unit?: string;
  start: number;
}

const SMALL_NUMBERS =
  'one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen';
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety';
const NUMBER_WORDS = new Map([
  ...SMALL_NUMBERS.split(' ').map((word, index) => [word, index + 1] as const),
  ...TENS.split(' ').map((word, index) => [word, (index + 2) * 10] as const),
  ...Object.entries({ couple: 2, pair: 2, few: 3, several: 4 }),
]);
const MULTIPLIERS = new Map(
  Object.entries({ half: 0.5, third: 1 / 3, quarter: 0.25, dozen: 12, hundred: 100, thousand: 1e3, million: 1e6 }),
);
/** Sets a later note apart from the amount before it: "2 bananas, cut in quarters" stays 2. */
export const NOTE_MARK = ',';
const OUNCES_IN_POUND = 16;
const ARTICLES = new Set(['a', 'an']);
export const COUNT_WORDS: readonly string[] = [...NUMBER_WORDS.keys(), ...MULTIPLIERS.keys(), ...ARTICLES, 'bit'];

export function isNumber({ value, word }: Token): boolean {
  return value !== undefined || NUMBER_WORDS.has(word);
}

export function isCount(token: Token): boolean {
  return isNumber(token) || MULTIPLIERS.has(token.key) || ARTICLES.has(token.word);
}

/** Joins the "and" and "or" inside numbers, so they don't split a line: "one and a half", "two or three". */
export function withNumbersJoined(tokens: Token[]): Token[] {
  const result: Token[] = [];
  const valueOf = (token: Token): number => token.value ?? NUMBER_WORDS.get(token.word) ?? 1;
  for (let at = 0; at < tokens.length; at++) {
    const [token, next, afterNext] = [tokens[at], tokens[at + 1], tokens[at + 2]];
    const last = result.at(-1);
    const fraction = next?.word === 'a' ? MULTIPLIERS.get(afterNext?.key) : next?.value;
    // "A cup and a half" and "an apple and a half" have their number one word further back.
    const isTrailing = last && (unitNamed(last.key) || at + 3 >= tokens.length) && next?.word === 'a';
    const whole = last && isNumber(last) ? result.length - 1 : isTrailing ? result.length - 2 : -1;
    if (token.word === 'and' && fraction !== undefined && fraction < 1 && whole >= 0 && isCount(result[whole])) {
      result[whole] = { ...result[whole], value: valueOf(result[whole]) + fraction };
      at += next.word === 'a' ? 2 : 1;
    } else if ((token.word === 'or' || token.word === 'to') && last && next && isNumber(last) && isNumber(next)) {
      result[result.length - 1] = { ...last, value: (valueOf(last) + valueOf(next)) / 2, end: next.end };
      at += 1;
    } else if (!(token.word === 'and' && last?.key === 'hundred')) {
      result.push(token);
    }
  }
  return result;
}

function measuresIn(tokens: readonly Token[]): Measure[] {
  const measures: Measure[] = [];
  let noteStart = 0;
  tokens.forEach((token, at) => {
    const last = measures.at(-1);
    const before = tokens[at - 1]?.word;
    const open = last && !last.unit && last.start >= noteStart ? last : undefined;
    const { start, key, word } = token;
    const number = token.value ?? NUMBER_WORDS.get(word);
    const multiplier = MULTIPLIERS.get(key);
    const unit = unitNamed(key);
    if (word === NOTE_MARK) {
      noteStart = start;
    } else if (number !== undefined) {
      const continues = token.value === undefined && (before === 'hundred' || (NUMBER_WORDS.get(before) ?? 0) >= 20);
      if (open && continues) open.count = (open.count ?? 0) + number;
      else if (open && ARTICLES.has(before)) open.count = (open.count ?? 1) * number;
      else measures.push({ count: number, start });
    } else if (multiplier !== undefined) {
      if (open) open.count = (open.count ?? 1) * multiplier;
      else if (!isPlural(token)) measures.push({ count: multiplier, start });
    } else if (ARTICLES.has(word)) {
      const isVague = ['little', 'bit'].includes(tokens[at + 1]?.word);
      if (!open && !isVague) measures.push({ count: 1, start });
    } else if (unit) {
      if (open) open.unit = unit;
      // "Apple slices" says how it was cut, not how much there was.
      else if (!isPlural(token) || isExact(unit) || CONTAINERS.has(unit)) measures.push({ unit, start });
    }
  });
  return measures;
}

/** A weight is of each in "2 6-oz steaks" and "2 cans (15 oz)", and of all in "2 steaks (12 oz)" and "2 cups (300 g)". */
function timesOf(exact: Measure, loose: Measure[], foodStart: number, tokens: readonly Token[]): number {
  const counted = loose.find(({ count }) => count !== undefined);
  if (!counted || /cup|spoon/.test(counted.unit ?? '')) return 1;
  const isOfEach =
    exact.start < foodStart || CONTAINERS.has(counted.unit) || tokens.some(({ word }) => word === 'each');
  const restates = counted.start > exact.start && !tokens.some(({ word }) => word === 'x');
  return isOfEach && !restates ? (counted.count ?? 1) : 1;
}

/** Reads the tokens of a clause that are no part of its food's name, which begins at `foodStart`. */
export function amountIn(tokens: readonly Token[], foodStart: number): Amount {
  const measures = measuresIn(tokens);
  const size = tokens.map(({ word }) => SIZES.get(word === 'bit' ? 'small' : word)).find(Boolean);
  const exact = measures.find(({ unit, count }) => isExact(unit) && count !== undefined);
  const loose = measures.filter(({ unit }) => !isExact(unit));
  const canned = loose.some(({ unit }) => unit === 'can') || tokens.some(({ word }) => word === 'canned');

  // In "5 cups hominy (2 15-oz cans)" the cups are what is used.
  const isOnlyBought = /cup|spoon/.test(measures[0]?.unit ?? '') && loose.some(({ unit }) => CONTAINERS.has(unit));
  if (exact && !isOnlyBought) {
    const times = timesOf(exact, loose, foodStart, tokens);
    const next = measures[measures.indexOf(exact) + 1];
    const ounces = exact.unit === 'pound' && next?.unit === 'ounce' && next.start < foodStart ? (next.count ?? 0) : 0;
    const count = ((exact.count ?? 1) + (ounces < OUNCES_IN_POUND ? ounces / OUNCES_IN_POUND : 0)) * times;
    return { count, unit: exact.unit, canned: canned && GRAMS_IN.has(exact.unit ?? '') };
  }

  const [first, second] = measures;
  if (!first) return { size };
  // "2 x 3 slices" multiplies; in "1 onion (1 cup)" the second measure only restates the first.
  const multiplies = second && !first.unit && second.start < foodStart && second.count !== undefined;
  if (multiplies) return { count: (first.count ?? 1) * (second.count ?? 1), unit: second.unit, size };
  return { count: first.count ?? (second?.unit ? undefined : second?.count), unit: first.unit, size };
}

export function isStated({ count, unit, size }: Amount): boolean {
  return count !== undefined || unit !== undefined || size !== undefined;
}
