import { portionOf } from '../foods/food';
import { isCount, isNumber, withNumbersJoined } from './amounts';
import meanings from './data/meanings.json';
import type { Mention } from './foodNames';
import { isPlainWord, lexicon } from './lexicon';
import { type Token, tokensOf } from './tokens';
import { SIZES, unitNamed } from './units';
import { DESCRIPTIONS, type Link, LINKS } from './words';

/** The words between two commas or linking words. */
export interface Clause {
  link: Link;
  mentions: Mention[];
  /** The tokens outside the mentions. */
  rest: Token[];
}

export function tokensIn({ mentions, rest }: Clause): Token[] {
  return [...mentions.flatMap(({ tokens }) => tokens), ...rest].sort((a, b) => a.start - b.start);
}

export function strangersIn({ rest }: Clause): Token[] {
  return rest.filter((token) => !isPlainWord(token));
}

/** "Cloves" in "2 cloves garlic" and "steak" in "salmon steak" measure a food instead of naming one. */
function isMeasure(mention: Mention, neighbors: (Mention | undefined)[], tokens: Token[]): boolean {
  const [token] = mention.tokens;
  const unit = mention.tokens.length === 1 ? unitNamed(token.key) : undefined;
  if (!unit) return false;
  const at = tokens.indexOf(token);
  if (tokens[at + 1]?.word === 'of') return true;
  const [before, after] = neighbors;
  const precedes = after?.tokens[0] === tokens[at + 1] && after && portionOf(after.food, unit);
  const follows = before?.tokens.at(-1) === tokens[at - 1] && before && portionOf(before.food, unit);
  return Boolean(unit === 'egg' ? precedes && at > 0 && isNumber(tokens[at - 1]) : precedes || follows);
}

/** Settles a name with two meanings by the rest of the line: chips with steak are fries. */
function inContext(mention: Mention, lineKeys: ReadonlySet<string>): Mention {
  if (mention.tokens.length > 1) return mention;
  const [{ word, key }] = mention.tokens;
  const meaning = meanings.find(
    ({ name, near }) => (name === word || name === key) && near.some((other) => lineKeys.has(other)),
  );
  return meaning ? { ...mention, food: lexicon().names.named(meaning.means) } : mention;
}

function mentionsOf(tokens: Token[]): Mention[] {
  const lineKeys = new Set(tokens.map(({ key }) => key));
  return lexicon()
    .names.mentionsIn(tokens)
    .filter((mention, at, all) => !isMeasure(mention, [all[at - 1], all[at + 1]], tokens))
    .filter(
      ({ tokens: [first, second] }, _, all) =>
        second || all.length === 1 || !DESCRIPTIONS.has(first.word) || isLastWord(first, tokens),
    )
    .map((mention) => inContext(mention, lineKeys));
}

/** "Wheat" is bread in "ham on wheat", and only a description in "wheat crackers". */
function isLastWord(token: Token, tokens: Token[]): boolean {
  const next = tokens[tokens.indexOf(token) + 1];
  return !next || LINKS.has(next.word) || next.word === '(';
}

/** Whether a food follows before the clause ends, as after the 1 of "2 eggs 1 banana" but not of "banana x 1". */
function leadsToFood(tokens: Token[], from: number, starts: ReadonlyMap<Token, Mention>): boolean {
  for (let at = from; at < tokens.length && !LINKS.has(tokens[at].word) && tokens[at].word !== '('; at++) {
    if (starts.has(tokens[at])) return true;
  }
  return false;
}

function startsAmount(token: Token, next: Token | undefined): boolean {
  const isUnit = unitNamed(token.key) !== undefined && next?.word === 'of';
  return isCount(token) || isUnit || SIZES.has(token.word) || token.word === 'some';
}

function split(tokens: Token[]): Clause[] {
  const starts = new Map(mentionsOf(tokens).map((mention) => [mention.tokens[0], mention]));
  const clauses: Clause[] = [];
  const open = (link: Link): Clause => clauses[clauses.push({ link, mentions: [], rest: [] }) - 1];
  let clause = open('start');
  // "Rice 100g chicken 150g" gives each amount after its food.
  const amountsTrail =
    starts.has(tokens[0]) &&
    tokens.slice(-2).some((token) => isNumber(token)) &&
    !starts.has(tokens[tokens.length - 1]);
  for (let at = 0; at < tokens.length; at++) {
    const token = tokens[at];
    const mention = starts.get(token);
    const link = LINKS.get(token.word);
    if (mention) {
      if (amountsTrail && clause.mentions.length > 0 && clause.rest.some(isNumber)) clause = open('comma');
      clause.mentions.push(mention);
      at += mention.tokens.length - 1;
    } else if (token.word === '(') {
      const close = tokens.findIndex(({ word }, index) => index > at && word === ')');
      const bracketed = tokens.slice(at + 1, close < 0 ? undefined : close);
      const leftOut = bracketed.findIndex(({ word }) => LINKS.get(word) === 'without');
      const inside = leftOut < 0 ? bracketed : bracketed.slice(0, leftOut);
      const mentions = inside.flatMap((word) => starts.get(word) ?? []);
      const rest = inside.filter((word) => !mentions.some((found) => found.tokens.includes(word)));
      if (clause.mentions.length === 0) clause.rest.push(...rest.filter(isPlainWord));
      else clauses.push({ link: 'bracket', mentions, rest });
      at += bracketed.length + 1;
    } else if (link) {
      clause = open(link);
    } else {
      const isNextAmount = clause.mentions.length > 0 && !amountsTrail && startsAmount(token, tokens[at + 1]);
      if (isNextAmount && leadsToFood(tokens, at, starts)) clause = open('comma');
      clause.rest.push(token);
    }
  }
  return clauses.filter(({ mentions, rest }) => mentions.length + rest.length > 0);
}

export function clausesOf(line: string): Clause[] {
  return split(withNumbersJoined(lexicon().speller.corrected(tokensOf(line))));
}
