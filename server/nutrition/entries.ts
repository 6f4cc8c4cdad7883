import type { Food } from '../foods/food';
import { isCount, isNumber, NOTE_MARK } from './amounts';
import { type Clause, strangersIn, tokensIn } from './clauses';
import { canFill, canFlavor } from './dishes';
import type { Mention } from './foodNames';
import { isPlainWord, lexicon } from './lexicon';
import { isDietWord } from './plantBased';
import { isPlural, respelled, type Token } from './tokens';
import { unitNamed } from './units';
import { FILLERS, type Link, NOT_FOODS } from './words';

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
/** After a food of the same group, these only repeat its kind: "brie cheese", "penne pasta". */
const KINDS = new Set(
  (
    'bean beer biscuit bread candy cereal cheese chip cocktail coffee cookie cracker dressing fish fruit lettuce ' +
    'liqueur meat noodle nut pasta sandwich sauce seed soda soup squash tea vegetable whiskey whisky wine'
  ).split(' '),
);

function sr28Entry(clause: Clause): Entry | undefined {
  const stranger = strangersIn(clause).at(-1);
  if (!stranger || NOT_FOODS.has(stranger.key)) return undefined;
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

/** Unknown words right before a food may change what it is, so they are reported: the "moo shu" of "moo shu tofu". */
function unknownPrefix({ mentions, rest }: Clause): Token[] {
  const before = rest.filter(({ start }) => start < mentions[0].tokens[0].start);
  return before.slice(before.findLastIndex((token) => isPlainWord(token) || lexicon().names.words.has(token.key)) + 1);
}

/** A food's word that means no food: "apple watch", "water the plants", "rubber duck". */
function isAboutSomethingElse(clause: Clause): boolean {
  const strangers = strangersIn(clause).filter(({ key }) => NOT_FOODS.has(key) || !lexicon().names.words.has(key));
  const { end } = clause.mentions[clause.mentions.length - 1].tokens[0];
  const [{ start: foodStart }] = clause.mentions[0].tokens;
  const before = clause.rest.findLast(({ start }) => start < foodStart);
  if (before && strangers.includes(before) && NOT_FOODS.has(before.key)) return true;
  return strangers.some(({ start }) => start >= end) || (strangers.length > 2 && !clause.rest.some(isCount));
}

function repeatsKind({ food, tokens }: Mention, before: Mention): boolean {
  const isList = isPlural(before.tokens[before.tokens.length - 1]) && isPlural(tokens[0]);
  return tokens.length === 1 && KINDS.has(tokens[0].key) && food.group === before.food.group && !isList;
}

/** Foods side by side are one dish in "ham sandwich", and a list in "eggs bacon toast". */
function entriesIn({ link, mentions, rest }: Clause): Entry[] {
  const entries: Entry[] = [];
  for (const mention of [...mentions].reverse()) {
    const next = entries[0];
    const describes = next && !isPlural(mention.tokens[mention.tokens.length - 1]);
    const narrowed = next && lexicon().names.narrowed(next.head, mention.tokens);
    if (describes && narrowed !== next.head) {
      next.head = narrowed;
      next.rest.push(...mention.tokens.filter(isDietWord));
    } else if (next && repeatsKind(next.head, mention))
      next.head = { ...mention, tokens: [...next.head.tokens, ...mention.tokens] };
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

function narrowedByRest(entry: Entry): Entry {
  if (entry.runnersUp) return entry;
  const words = entry.rest.flatMap((token) => {
    const unit = unitNamed(token.key);
    if (unit === 'can') return respelled(token, 'canned');
    return unit === undefined || unit === 'whole' ? token : [];
  });
  const head = lexicon().names.narrowed(
    entry.head,
    words.filter((token) => !isCount(token)),
  );
  return { ...entry, head, rest: entry.rest.filter((token) => !head.tokens.includes(token)) };
}

/** A note's words up to any second choice: nothing of "(or 2 cans)". */
function noteWords(clause: Clause): Token[] {
  const tokens = clause.link === 'aside' ? [] : tokensIn(clause);
  const choice = tokens.findIndex(({ word }) => word === 'or');
  const words = choice < 0 ? tokens : tokens.slice(0, choice);
  return words.length > 0 ? [respelled(words[0], NOTE_MARK), ...words] : [];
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
    if (previous && link === 'or' && !leftOut) takeFirstChoice(previous, clause);
    const isSecondChoice = link === 'or' && (previous !== undefined || leftOut || at === 0);
    leftOut = link === 'without' || isSecondChoice || (leftOut && isRecipe && link !== 'bracket');
    if (leftOut) return;

    // "Toast and two slices" leaves out a food, which must not pass unnoticed.
    const lacksFood = link === 'and' && previous !== undefined && clause.rest.some(isNumber) && !isRecipe;
    const isPlain = mentions.length === 0 && strangersIn(clause).length === 0 && !lacksFood;
    if (previous && isRecipe ? isNote(clause, clauses[at - 1]) : isPlain) {
      const trails = previous && (link === 'comma' || link === 'bracket' || isRecipe || at === clauses.length - 1);
      if (trails) previous.rest.push(...noteWords(clause));
      else waiting = link === 'start' ? clause.rest : [...waiting, ...(link === 'aside' ? [] : clause.rest)];
      return;
    }

    const whole = { ...clause, rest: [...waiting.filter(({ word }) => !FILLERS.has(word)), ...clause.rest] };
    waiting = [];
    const rare = link === 'aside' ? undefined : sr28Entry(whole);
    if (rare) entries.push(rare);
    else if (mentions.length > 0 && (isRecipe || !isAboutSomethingElse(whole))) {
      entries.push(...entriesIn(whole));
      if (!isRecipe) unmatched.push(unknownPrefix(whole));
    } else if (isRecipe && clauses.slice(at + 1).some((later) => later.mentions.length > 0)) waiting = whole.rest;
    else if (link !== 'aside') unmatched.push(tokensIn(clause));
  });

  return { entries: entries.map(narrowedByRest), unmatched: unmatched.filter((tokens) => tokens.length > 0) };
}
