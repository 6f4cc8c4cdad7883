import { parseIngredient } from 'parse-ingredient';

import rewordings from './data/rewordings.json';
import { singularOf, withoutAccents } from './words';

export interface Token {
  /** In lower case, without accents, and reworded: "Tinned" is "canned". */
  word: string;
  /** The singular of `word`. */
  key: string;
  /** Set on a number. */
  value?: number;
  /** Where it stands in its line. */
  start: number;
  end: number;
}

const FRACTION = String.raw`(?:\d+ ?[/⁄] ?\d+|[¼-¾⅐-⅞])`;
const NUMBER = String.raw`(?:\d+(?:[ -]\d+[/⁄]\d+| ?[¼-¾⅐-⅞])|${FRACTION}|\d+(?:[.,]\d+){0,3}|(?<![\p{L}.])\.\d+)`;
const PIECES = new RegExp(
  [
    // Numbers that are no amount: a list's numbering, times, lengths, calories and shares of fat.
    String.raw`(?<skipped>^\s*\d+[.)]\s|\d+:\d\d|(?<=\bat )\d+(?:\.\d\d)?(?= *(?:$|,|i\b))|[789]\d/[12]?\d\b|` +
      String.raw`${NUMBER}[ -]?(?:"|”|(?:inch(?:es)?|cm|[ap]\.?m|o.?clock|k?cals?|calories?)\b))`,
    String.raw`(?<named>\d+(?:\.\d+)?%|7up\b|v8\b|j2o\b)`,
    // "2-15 oz cans" is two cans, and no range.
    String.raw`(?<number>[1-4](?= ?- ?\d\d(?:\.\d+)?[ -]?(?:oz|ounce))|${NUMBER}(?: ?(?:-|–|to|or) ?${NUMBER})?)`,
    String.raw`\p{L}[\p{L}\p{M}'’‘]*`,
    String.raw`[,;:!?&+/()[\]×]|(?<!\b(?:oz|lbs?|tbsp?|tsp|fl|c|pkg|approx|dr|med|lg|sm))\.`,
  ].join('|'),
  'giu',
);
const MARKS = new Map(Object.entries({ '[': '(', ']': ')', '×': 'x' }));
const REWORDINGS = new Map(Object.entries(rewordings));
const LONGEST_REWORDING = 4;
const FIRST_WORDS = new Set([...REWORDINGS.keys()].map((phrase) => phrase.split(' ')[0]));

/** A range counts as its middle. */
function valueOf(typed: string): number | undefined {
  if (/^\d+$/.test(typed)) return Number(typed);
  const text = typed
    .replace(/(?<=^[1-9]\d{0,2}(?:,\d{3})*),(?=\d{3}(?!\d))/g, '')
    .replaceAll(',', '.')
    .replace(/^(\d+)-(?=\d+\/)/, '$1 ');
  const [{ quantity, quantity2 }] = parseIngredient(`${text} g`);
  return quantity === null ? undefined : (quantity + (quantity2 ?? quantity)) / 2;
}

export function respelled({ start, end }: Pick<Token, 'start' | 'end'>, word: string): Token {
  return { word, key: singularOf(word), start, end };
}

export function isPlural({ word, key }: Token): boolean {
  return word !== key;
}

function rewordingAt(tokens: Token[], at: number): { length: number; words: string[] } | undefined {
  if (!FIRST_WORDS.has(tokens[at].word) && !FIRST_WORDS.has(tokens[at].key)) return undefined;
  for (let length = Math.min(LONGEST_REWORDING, tokens.length - at); length > 0; length--) {
    const run = tokens.slice(at, at + length);
    const exact = REWORDINGS.get(run.map(({ word }) => word).join(' '));
    const ofSingular = REWORDINGS.get(run.map(({ key }) => key).join(' '));
    const phrase = exact ?? (ofSingular && `${ofSingular}s`);
    if (phrase !== undefined) return { length, words: phrase.split(' ').filter(Boolean) };
  }
  return undefined;
}

export function reworded(tokens: Token[]): Token[] {
  const result: Token[] = [];
  for (let at = 0; at < tokens.length;) {
    const rewording = rewordingAt(tokens, at);
    const length = rewording?.length ?? 1;
    const place = { start: tokens[at].start, end: tokens[at + length - 1].end };
    result.push(...(rewording?.words.map((word) => respelled(place, word)) ?? [tokens[at]]));
    at += length;
  }
  return result;
}

/** Splits a line into words, numbers and punctuation. Food names go through it too, so both agree. */
export function tokensOf(line: string): Token[] {
  const tokens: Token[] = [];
  for (const { 0: text, index: start, groups } of line.matchAll(PIECES)) {
    if (groups?.skipped) continue;
    const token = respelled({ start, end: start + text.length }, MARKS.get(text) ?? withoutAccents(text));
    tokens.push(groups?.number ? { ...token, value: valueOf(text) } : token);
  }
  return reworded(tokens);
}

/** Full-width and styled letters become plain ones. Fractions stay, or "1½" would read as eleven halves. */
export function linesOf(text: string): string[] {
  return text
    .replace(/[^¼-¾⅐-⅞]+/g, (run) => run.normalize('NFKC'))
    .replace(/\p{Cf}/gu, '')
    .split(/[\r\n]+/)
    .map((line) => line.replace(/\s+/g, ' ').trim())
    .filter(Boolean);
}
