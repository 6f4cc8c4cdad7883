import type { LookupItem, LookupReply } from '@/domain/lookup/lookupReply';

import { isNumber } from './amounts';
import { type Clause, clausesOf, tokensIn } from './clauses';
import { withDishesJoined } from './dishes';
import { entriesOf, type Entry } from './entries';
import { type Host, itemFor } from './items';
import { withStandIns } from './plantBased';
import { linesOf, type Token } from './tokens';
import { FILLERS } from './words';

const FEWEST_RECIPE_LINES = 3;
const CARB_CLAIMS = new Set(['diet', 'zero', 'keto', 'lowcarb', 'sugarfree']);
const FEW_CARBS_IN_100_G = 2;
const KITCHEN_WORDS = /^(chopped|diced|minced|peeled|drained|rinsed|divided|optional|uncooked|melted|softened|thawed)$/;

/** Several lines are a recipe when one holds what only a cook writes: flour, a spice, "chopped". */
function looksLikeRecipe(lines: Clause[][]): boolean {
  const isForCooks = (clause: Clause): boolean =>
    clause.rest.some(({ word }) => KITCHEN_WORDS.test(word)) ||
    (clause.link === 'start' &&
      clause.mentions.length === 1 &&
      /^(baking|seasonings)$/.test(clause.mentions[0].food.group));
  return lines.length >= FEWEST_RECIPE_LINES && lines.some((clauses) => clauses.some(isForCooks));
}

function textOf(line: string, tokens: readonly Token[]): string {
  const first = tokens.filter(({ word }) => !FILLERS.has(word));
  const start = Math.min(...(first.length > 0 ? first : tokens).map((token) => token.start));
  const text = line.slice(start, Math.max(...tokens.map(({ end }) => end)));
  return text.lastIndexOf('(') > text.lastIndexOf(')') ? `${text})` : text;
}

/** "Keto brownie" is counted as a plain one, which a carb counter must say. */
function unmetClaims(entries: readonly Entry[]): Token[][] {
  return entries
    .filter(({ head }) => head.food.per100g.carbs_g > FEW_CARBS_IN_100_G)
    .flatMap(({ rest }) => rest.filter(({ word }) => CARB_CLAIMS.has(word)).map((token) => [token]));
}

function itemsOf(line: string, entries: readonly Entry[], isRecipe: boolean): LookupItem[] {
  const itemOf = (entry: Entry, host?: Host): LookupItem => {
    const tokens = tokensIn({ link: entry.link, mentions: [entry.head, ...entry.parts], rest: entry.rest });
    const text = isRecipe && entries.length === 1 ? line : textOf(line, tokens);
    return { ...itemFor(entry, line, isRecipe, host), text };
  };
  let host: Host | undefined;
  let isListingToppings = false;
  return entries.map((entry, at) => {
    const { link, head } = entry;
    const next = entries[at + 1];
    const isOnNext = next?.link === 'on' || next?.link === 'aside';
    const goesWithoutSaying = link === 'and' && (head.food.group === 'condiments' || head.food.added === 'splash');
    isListingToppings = link === 'with' || (isListingToppings && (link === 'and' || link === 'comma'));
    if (isOnNext) return itemOf(entry, { food: next.head.food, quantity: itemOf(next).quantity });
    if (host && (isListingToppings || goesWithoutSaying)) return itemOf(entry, host);
    const item = itemOf(entry);
    host = { food: head.food, quantity: item.quantity };
    return item;
  });
}

/** Reads free text as foods and amounts. Every line but a heading gives an item, or comes back in `unmatched`. */
export function lookUp(text: string, as?: 'diary' | 'recipe'): LookupReply {
  const lines = linesOf(text);
  const clausesByLine = lines.map(clausesOf);
  const isRecipe = as ? as === 'recipe' : looksLikeRecipe(clausesByLine);
  const reply: LookupReply = { items: [], unmatched: [] };
  const headings: string[] = [];
  lines.forEach((line, at) => {
    const clauses = clausesByLine[at];
    const isHeading = line.endsWith(':') && !clauses.some(({ rest }) => rest.some(isNumber));
    if (isHeading) return headings.push(line);
    const { entries, unmatched } = entriesOf(clauses, isRecipe);
    const dishes = isRecipe ? entries : withDishesJoined(entries);
    const items = itemsOf(line, dishes.map(withStandIns), isRecipe).filter(({ grams }) => grams > 0);
    reply.items.push(...items);
    reply.unmatched.push(
      ...(items.length > 0 ? [...unmatched, ...unmetClaims(entries)].map((tokens) => textOf(line, tokens)) : [line]),
    );
  });
  return headings.length === lines.length ? { items: [], unmatched: headings } : reply;
}
