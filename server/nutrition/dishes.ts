import { type Food, portionOf } from '../foods/food';
import { amountIn, isStated } from './amounts';
import type { Entry } from './entries';
import { lexicon } from './lexicon';
import { standsInFor } from './plantBased';
import { isPlural, respelled } from './tokens';

type Group = Food['group'];

const SAVORY: Group[] = ['meat', 'fish', 'cheese', 'eggs', 'vegetables', 'pulses', 'condiments', 'seasonings'];
const SWEET: Group[] = ['fruit', 'nuts', 'sweets', 'condiments', 'seasonings'];
const SEASONING: Group[] = ['fruit', 'nuts', 'condiments', 'seasonings', 'alcohol'];

/** What may stand before a food of each group as its flavor or kind, and is no food of its own. */
const FLAVORS: Partial<Record<Group, Group[]>> = {
  soups: [...SAVORY, 'grains', 'fruit', 'baking'],
  dishes: [...SAVORY, 'fruit', 'nuts', 'grains', 'baking'],
  sandwiches: [...SAVORY, 'fruit', 'breads', 'dishes'],
  salads: [...SAVORY, 'fruit', 'nuts', 'grains'],
  snacks: [...SAVORY, ...SWEET, 'grains', 'cereals', 'dairy'],
  desserts: [...SWEET, 'drinks', 'alcohol', 'cookies', 'cereals', 'dairy', 'desserts', 'vegetables', 'cheese'],
  cookies: [...SWEET, 'cereals', 'cheese'],
  sweets: [...SWEET, 'dairy'],
  dairy: SWEET,
  drinks: [...SWEET, 'vegetables', 'cereals'],
  alcohol: [...SWEET, 'alcohol'],
  cereals: SWEET,
  breads: [...SWEET, 'cheese', 'vegetables', 'cereals', 'grains', 'breads', 'baking'],
  condiments: [...SAVORY, ...SEASONING, 'dairy'],
  seasonings: [...SEASONING, 'vegetables'],
  baking: [...SAVORY, ...SWEET, 'grains'],
  cheese: [...SEASONING, 'cheese'],
  meat: SEASONING,
  fish: SEASONING,
  grains: [...SEASONING, 'grains'],
  vegetables: ['condiments', 'seasonings'],
  nuts: ['condiments', 'seasonings', 'sweets'],
};
/** What may come before the "and" in the name of a food of each group: "apple and blackberry crumble". */
const MADE_OF_SEVERAL: Partial<Record<Group, Group[]>> = {
  soups: SAVORY,
  dishes: SAVORY,
  sandwiches: SAVORY,
  desserts: SWEET,
  cookies: SWEET,
  snacks: [...SWEET, 'cheese'],
};
const NAMED_FOR_PARTS = new Set('soup stew casserole curry pie pizza crumble tart cake muffin cookie'.split(' '));

export function canFill(holder: Food, filling: Food): boolean {
  if (!holder.filling) return false;
  if (holder.name === 'Toast') return /^(condiments|fruit|cheese)$/.test(filling.group);
  // A walnut roll or a blueberry bagel is flavored, not filled.
  if (holder.group === 'breads' && /^(fruit|nuts)$/.test(filling.group)) return filling.name === 'Avocado';
  return (
    [...SAVORY, 'fruit', 'salads', 'dishes', 'snacks', 'nuts'].includes(filling.group) && filling.group !== 'seasonings'
  );
}

export function canFlavor(dish: Food, flavor: Food): boolean {
  const isKindOfSausage = dish.group === 'meat' && flavor.group === 'meat' && portionOf(dish, 'link') !== undefined;
  return isKindOfSausage || standsInFor(flavor, dish) || (FLAVORS[dish.group]?.includes(flavor.group) ?? false);
}

function hasAmount({ rest, head }: Entry): boolean {
  return isStated(amountIn(rest, head.tokens[0].start));
}

/** Reads "egg sandwich" as a sandwich and its egg, so that bacon can join it. */
function opened(entry: Entry): Entry {
  const { names } = lexicon();
  const { food, tokens } = entry.head;
  if (tokens.length < 2 || (food.group !== 'sandwiches' && food.group !== 'eggs')) return entry;
  const [inside, outside] = [tokens.slice(0, -1), tokens.slice(-1)];
  const [filling, holder] = [names.exactly(inside), names.exactly(outside)];
  if (!filling || !holder?.filling) return entry;
  return {
    ...entry,
    head: { food: holder, tokens: outside },
    parts: [...entry.parts, { food: filling, tokens: inside }],
  };
}

/** "Ham" and "cheese sandwich" are one dish; "coffee" and "cheese sandwich" are two. */
function joinedToDish(first: Entry, second: Entry): Entry | undefined {
  const { food, tokens } = first.head;
  if ((second.link !== 'and' && second.link !== 'comma') || hasAmount(second)) return undefined;
  if (isPlural(tokens[tokens.length - 1]) || first.link === 'with') return undefined;
  const dish = opened(second);
  const holder = dish.head.food;
  const isFilled = dish.parts.length > 0 && canFill(holder, food) && SAVORY.includes(food.group);
  const [, ...kind] = dish.head.tokens;
  const isNamedForParts = dish.parts.length > 0 || kind.some(({ key }) => NAMED_FOR_PARTS.has(key));
  const isFlavored = isNamedForParts && second.link === 'and' && MADE_OF_SEVERAL[holder.group]?.includes(food.group);
  if (!isFilled && !isFlavored) return undefined;
  return {
    ...dish,
    link: first.link,
    parts: [...first.parts, first.head, ...dish.parts],
    rest: [...first.rest, ...dish.rest],
  };
}

/** What follows a dish and is already in it: "sandwich with ham", "BLT on rye", "latte with oat milk". */
function absorbed(dish: Entry, next: Entry, isListingFillings: boolean): Entry | undefined {
  if (hasAmount(next)) return undefined;
  const [food, other] = [dish.head.food, next.head.food];
  // A filler in the absorbed food's place keeps its words in the item's text.
  const rest = [...dish.rest, ...next.head.tokens.map((token) => respelled(token, 'of'))];
  if (next.link === 'on' && other.group === 'breads') {
    if (food.group === 'sandwiches') return { ...dish, rest };
    const isSliced = next.head.tokens.every(({ key }) => key !== 'toast') && other.portions[0].unit === 'slice';
    if (isSliced && /^(meat|fish|cheese|eggs|salads)$/.test(food.group)) {
      const head = { food: lexicon().names.named('sandwich'), tokens: next.head.tokens };
      return { ...dish, head, parts: [...dish.parts, dish.head] };
    }
  }
  if (
    next.link === 'with' &&
    food.name === 'Oatmeal' &&
    other.added === 'splash' &&
    dish.rest.some(({ word }) => word === 'made')
  ) {
    return { ...dish, head: { ...dish.head, food: lexicon().names.named('porridge made with milk') }, rest };
  }
  if (next.link === 'with' && other.name === 'Water') return { ...dish, rest };
  if (next.link === 'with' && food.group === 'drinks' && food.per100g.protein_g > 1 && /milk/i.test(other.name)) {
    return { ...dish, head: lexicon().names.narrowed(dish.head, next.head.tokens), rest };
  }
  const startsFillings =
    /^(with|bracket)$/.test(next.link) && dish.parts.length === 0 && food.filling?.usual !== undefined;
  const goesOn = isListingFillings && (next.link === 'and' || next.link === 'comma');
  if ((startsFillings || goesOn) && SAVORY.includes(other.group) && !/fries/.test(other.name))
    return { ...dish, parts: [...dish.parts, next.head] };
  return undefined;
}

/** Joins the entries that commas and linking words cut out of one dish. */
export function withDishesJoined(entries: readonly Entry[]): Entry[] {
  const result: Entry[] = [];
  let isListingFillings = false;
  for (let entry of entries) {
    const last = result.at(-1);
    const grown: Entry | undefined = last && absorbed(last, entry, isListingFillings);
    isListingFillings = grown !== undefined && grown.parts.at(-1) === entry.head;
    if (grown) {
      result[result.length - 1] = grown;
      continue;
    }
    while (result.length > 0) {
      const joined = joinedToDish(result[result.length - 1], entry);
      if (!joined) break;
      result.pop();
      entry = joined;
    }
    result.push(entry);
  }
  return result;
}
