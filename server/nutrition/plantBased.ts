import type { Food } from '../foods/food';
import type { Entry } from './entries';
import type { Mention } from './foodNames';
import { lexicon } from './lexicon';
import { type Token, tokensOf } from './tokens';

type Group = Food['group'];

/** The groups whose foods each word replaces. "Vegan" replaces any. */
const REPLACED = new Map<string, readonly Group[] | 'any'>([
  ['vegan', 'any'],
  ['vegetarian', ['meat', 'fish', 'dishes', 'sandwiches', 'soups']],
  ['dairyfree', ['cheese', 'dairy', 'condiments', 'desserts', 'sweets']],
  ['eggfree', ['eggs', 'condiments']],
]);
/** Taken for an animal food that has no stand-in of its own. */
const USUAL_STAND_INS: Partial<Record<Group, string>> = {
  meat: 'vegan meat',
  fish: 'vegan fish',
  cheese: 'vegan cheese',
  eggs: 'vegan egg',
};

export const isDietWord = ({ word }: Token): boolean => REPLACED.has(word);

const isPlantProtein = ({ name }: Food): boolean => /^((\w+ )?tofu|tempeh|seitan|jackfruit)$/i.test(name);
const isPlantMilk = ({ name }: Food): boolean => /\b(soy|almond|oat|rice|hemp|coconut) milk\b/i.test(name);

/** Whether a food named before another takes the place of its meat or milk: "tempeh bacon", "oat milk mocha". */
export function standsInFor(plant: Food, { group, filling, per100g }: Food): boolean {
  if (filling || per100g.cholesterol_mg === 0) return false;
  if (isPlantMilk(plant)) return ['drinks', 'desserts', 'dairy', 'cheese', 'cereals'].includes(group);
  return isPlantProtein(plant) && ['meat', 'fish', 'dishes', 'sandwiches'].includes(group);
}

function inPortionsOf({ portions, counted, added, several }: Food, standIn: string): Food {
  return { ...lexicon().names.named(standIn), portions, counted, added, several };
}

function standInFor({ food, tokens }: Mention): Food | undefined {
  const named = (kind: string, words: Token[]): Food | undefined =>
    lexicon().names.exactly([...tokensOf(kind), ...words]);
  const own = named('vegan', tokens) ?? named('vegan', tokensOf(food.name));
  const usual = USUAL_STAND_INS[food.group];
  if (!usual && food.group !== 'dairy') return own ?? named('vegetarian', tokens) ?? named('vegetable', tokens);
  return own ?? named('vegan', tokens.slice(-1)) ?? (usual ? inPortionsOf(food, usual) : undefined);
}

function withoutCholesterol(food: Food): Food {
  const uncooked = food.uncooked && withoutCholesterol(food.uncooked);
  return { ...food, per100g: { ...food.per100g, cholesterol_mg: 0 }, uncooked };
}

/** A vegan dish that has no stand-in keeps the ordinary one's figures, less the cholesterol that only animals give. */
function replaced(mention: Mention, claim: string): Food {
  const { food } = mention;
  const groups = REPLACED.get(claim);
  if (food.per100g.cholesterol_mg === 0 || (groups !== 'any' && !groups?.includes(food.group))) return food;
  const standIn = standInFor(mention) ?? food;
  return claim === 'vegan' ? withoutCholesterol(standIn) : standIn;
}

/** Reads "vegan brie", "dairy-free yogurt" and "tofu bacon" as the plant foods that they are. */
export function withStandIns(entry: Entry): Entry {
  const { head, parts, rest } = entry;
  const [first] = [...parts, head].flatMap(({ tokens }) => tokens).sort((a, b) => a.start - b.start);
  const said = [...rest, first].find(isDietWord);
  const isImplied = parts.length > 0 && parts.every(({ food }) => standsInFor(food, head.food));
  const claim = said?.word ?? (isImplied ? 'vegan' : undefined);
  if (!claim) return entry;

  const { filling } = head.food;
  const usual = filling?.usual && { food: lexicon().names.named(filling.usual), tokens: tokensOf(filling.usual) };
  const food = replaced(head, claim);
  const isRenamed = said && said !== first && food !== head.food;
  return {
    ...entry,
    head: {
      food: usual ? { ...food, filling: { ...filling, usual: replaced(usual, claim).name } } : food,
      tokens: isRenamed ? [said, ...head.tokens] : head.tokens,
    },
    parts: parts.map((part) => ({ ...part, food: replaced(part, claim) })),
  };
}
