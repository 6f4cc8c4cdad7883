import type { Food } from '../foods/food';
import { isCount } from './amounts';
import { type Clause, strangersIn, tokensIn } from './clauses';
import { canFill, canFlavor } from './dishes';
import type { Mention } from './foodNames';
import { isPlainWord, lexicon } from './lexicon';
import { isPlural, type Token } from './tokens';
import { FILLERS, type Link } from './words';

/** One food of a line, with the words that belong to it. */
export interface Entry {
  link: Link;
  head: Mention;
  /** Foods named as its filling or flavor: the ham of "ham sandwich". */
  parts: Mention[];
  rest: Token[];
  /** Other SR28 rows that fit, when the food is not in the everyday table. */
  runnersUp?: Food[];
}

export interface LineReading {
  entries: Entry[];
  unmatched: Token[][];
}

const MOST_SR28_ROWS = 5;

function sr28Entry(clause: Clause): Entry | undefined {
  const stranger = strangersIn(clause).at(-1);
  if (!stranger) return undefined;
  const tokens = tokensIn(clause).filter((token) => !isPlainWord(token));
  const [food, ...runnersUp] = lexicon().sr28.find(
    stranger.key,
    tokens.map(({ key }) => key),
    MOST_SR28_ROWS,
  );
  return (
    food && { link: clause.link, head: { food, tokens }, parts: [], rest: clause.rest.filter(isPlainWord), runnersUp }
  );
}

/** A food followed by an unknown word only describes that word: "apple watch", "water the plants". */
function isAboutSomethingElse(clause: Clause): boolean {
  const strangers = strangersIn(clause).filter(({ key }) => !lexicon().names.words.has(key));
  const { end } = clause.mentions[clause.mentions.length - 1].tokens[0];
  return strangers.some(({ start }) => start >= end) || (strangers.length > 2 && !clause.rest.some(isCount));
}

/** Foods side by side are one dish in "ham sandwich", and a list in "eggs bacon toast". */
function entriesIn({ link, mentions, rest }: Clause): Entry[] {
  const entries: Entry[] = [];
  for (const mention of [...mentions].reverse()) {
    const next = entries[0];
    const describes = next && !isPlural(mention.tokens[mention.tokens.length - 1]);
    const narrowed = next && lexicon().names.narrowed(next.head, mention.tokens);
    if (describes && narrowed !== next.head) next.head = narrowed;
    else if (describes && (canFill(next.head.food, mention.food) || canFlavor(next.head.food, mention.food)))
      next.parts.unshift(mention);
    else entries.unshift({ link: 'comma', head: mention, parts: [], rest: [] });
  }
  entries[0].link = link;
  for (const token of rest) {
    (
      entries.find(({ head }) => head.tokens.some(({ start }) => start > token.start)) ?? entries[entries.length - 1]
    ).rest.push(token);
  }
  return entries;
}

/** "Chicken or vegetable broth" is chicken broth. Otherwise the first choice stands. */
function takeFirstChoice(previous: Entry, { mentions, rest }: Clause): void {
  const kind = mentions.at(-1)?.tokens;
  if (!kind || kind.length < 2 || rest.some(isCount)) return;
  const tokens = [...previous.head.tokens, kind[kind.length - 1]];
  const food = lexicon().names.exactly(tokens);
  if (food) previous.head = { food, tokens };
}

/** In a recipe, what follows the ingredient is a note on it, unless it is a second ingredient. */
function isNote(clause: Clause, previous: Clause | undefined): boolean {
  const followsFood = previous !== undefined && previous.mentions.length > 0 && previous.link !== 'bracket';
  const hasOwnAmount =
    clause.mentions.length > 0 &&
    clause.rest.some(({ start, value }) => value && start < clause.mentions[0].tokens[0].start);
  if (clause.link === 'bracket' || clause.link === 'aside') return true;
  return !hasOwnAmount && !(clause.link === 'and' && followsFood && clause.mentions.length > 0);
}

export function entriesOf(clauses: readonly Clause[], isRecipe: boolean): LineReading {
  const entries: Entry[] = [];
  const unmatched: Token[][] = [];
  /** Words before their food, cut off by a comma: "2 large, ripe bananas". */
  let waiting: Token[] = [];
  let leftOut = false;

  clauses.forEach((clause, at) => {
    const { link, mentions } = clause;
    const previous = entries.at(-1);
    leftOut = link === 'without' || (leftOut && link === 'or');
    if (leftOut) return;
    if (previous && link === 'or') return takeFirstChoice(previous, clause);

    const isPlain = mentions.length === 0 && strangersIn(clause).length === 0;
    if (previous && isRecipe ? isNote(clause, clauses[at - 1]) : isPlain) {
      const trails = previous && (link === 'comma' || link === 'bracket' || isRecipe || at === clauses.length - 1);
      const words = link === 'aside' ? [] : clause.rest.filter(isPlainWord);
      if (trails) previous.rest.push(...words);
      else waiting = link === 'start' ? words : [...waiting, ...words];
      return;
    }

    const whole = { ...clause, rest: [...waiting.filter(({ word }) => !FILLERS.has(word)), ...clause.rest] };
    waiting = [];
    const rare = link === 'aside' ? undefined : sr28Entry(whole);
    if (rare) entries.push(rare);
    else if (mentions.length > 0 && (isRecipe || !isAboutSomethingElse(whole))) entries.push(...entriesIn(whole));
    else if (isRecipe && clauses.slice(at + 1).some((later) => later.mentions.length > 0)) waiting = whole.rest;
    else if (link !== 'aside') unmatched.push(tokensIn(clause));
  });

  for (const entry of entries) {
    if (!entry.runnersUp)
      entry.head = lexicon().names.narrowed(
        entry.head,
        entry.rest.filter((token) => !isCount(token)),
      );
    entry.rest = entry.rest.filter((token) => !entry.head.tokens.includes(token));
  }
  return { entries, unmatched };
}
