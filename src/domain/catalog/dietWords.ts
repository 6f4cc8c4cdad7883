import type { FoodTag } from '@/domain/recipes/tags';

export interface TagWords {
  /** Foods that need the tag, singular, as alternatives of a pattern. */
  foods: string;
  /** Phrases that hold such a word and are another food. They are struck out before the search. */
  lookalikes?: string;
}

const PLANT = '(?:almond|oat|soya?|rice|coconut|cashew|hemp|flax|pea|nut|macadamia)';
const LEAN_CUTS = '(?:bacon|ham|sausage|pepperoni|salami|hot dog|pastrami|meatball|steak|meat)';
const NOT_WHEAT =
  '(?:almond|coconut|rice|corn|chickpea|gram|oat|buckwheat|tapioca|potato|soy|lentil|quinoa|cassava|sorghum|peanut)';

/** Only the tags that a diet rules out: a missing "celery" spoils a meal, but a missing "nuts" can do harm. */
const DIET_WORDS = {
  poultry: {
    foods: 'chicken|turkey|duck|goose|hen|quail|pheasant',
    lookalikes: '(?:chicken|duck|goose|hen|quail) egg|(?:chicken|hen) of the woods|duck sauce',
  },
  meat: {
    foods:
      'beef|steak|veal|lamb|mutton|venison|bison|rabbit|oxtail|sirloin|brisket|chuck|hamburger|pork|bacon|ham|lard|' +
      'sausage|pepperoni|salami|prosciutto|pancetta|chorizo|kielbasa|bratwurst|pastrami|hot dog|gelatine?|meat|meatball|suet',
    lookalikes:
      `(?:turkey|chicken|soy|tofu|tempeh|seitan) ${LEAN_CUTS}|(?:tuna|salmon|swordfish|halibut|fish|cauliflower) steak|` +
      '(?:crab|clam|lobster|coconut) meat|hamburger (?:bun|roll)|hot dog (?:bun|roll)|steak (?:sauce|seasoning)|' +
      'lamb s lettuce|beef tomato',
  },
  fish: {
    foods:
      '\\w*fish|salmon|tuna|cod|tilapia|trout|sardine|anchovy|anchovie|halibut|haddock|mackerel|herring|pollock|bass|' +
      'snapper|sole|flounder|mahi|lox|bonito|worcestershire',
    lookalikes: 'shellfish|crayfish|crawfish|goldfish',
  },
  shellfish: {
    foods:
      'shellfish|shrimp|prawn|crab|crabmeat|lobster|scallop|clam|mussel|oyster|squid|calamari|octopus|crayfish|crawfish',
    lookalikes: 'oyster (?:mushroom|cracker)|crab apple|scallop squash',
  },
  egg: { foods: 'egg|yolk|mayonnaise|mayo|aioli|meringue|eggnog', lookalikes: '(?:flax|chia) egg|egg replacer' },
  dairy: {
    foods:
      'milk|buttermilk|butter|ghee|cheese|cream|creme|yogh?urt|kefir|whey|half and half|cheddar|mozzarella|parmesan|' +
      'feta|ricotta|brie|gouda|gruyere|provolone|paneer|halloumi|mascarpone|pecorino|queso',
    lookalikes:
      `${PLANT} (?:milk|cream|yogh?urt|cheese)|(?:${PLANT}|peanut|seed|sunflower|apple|cocoa) butter|` +
      'butter (?:bean|lettuce)|cream of tartar|cream style corn',
  },
  honey: { foods: 'honey' },
  gluten: {
    foods:
      'wheat|gluten|flour|bread|breadcrumb|panko|pasta|spaghetti|macaroni|penne|linguine|fettuccine|lasagna|orzo|noodle|' +
      'couscous|bulgur|barley|rye|spelt|farro|semolina|seitan|tortilla|pita|bagel|bun|muffin|cracker|crouton|soy sauce',
    lookalikes: `${NOT_WHEAT} (?:flour|pasta|noodle|tortilla|cracker)|spaghetti squash|(?:spaghetti|pasta) sauce|(?:zucchini|glass|shirataki) noodle|tortilla chip`,
  },
  nuts: {
    foods: 'nut|almond|walnut|pecan|cashew|pistachio|hazelnut|macadamia|chestnut|marzipan|praline',
    lookalikes: 'water chestnut|chestnut mushroom',
  },
  peanut: { foods: 'peanut|groundnut' },
} satisfies Partial<Record<FoodTag, TagWords>>;
type DietTag = keyof typeof DIET_WORDS;

const FROM_ANIMALS: readonly DietTag[] = ['poultry', 'meat', 'fish', 'shellfish', 'egg', 'dairy', 'honey'];

/** A label such as "vegan mayonnaise" or "gluten-free pasta" takes the whole name out of those tags. */
const LABELS: readonly [RegExp, readonly DietTag[]][] = [
  [/\b(?:vegan|plant based)\b/, FROM_ANIMALS],
  [/\b(?:vegetarian|veggie|meatless|meat free)\b/, ['poultry', 'meat', 'fish', 'shellfish']],
  [/\b(?:dairy free|non ?dairy)\b/, ['dairy']],
  [/\b(?:gluten|wheat) free\b/, ['gluten']],
  [/\begg free\b/, ['egg']],
  [/\b(?:pea)?nut free\b/, ['nuts', 'peanut']],
];

function wholeWords(alternatives: string, flags?: string): RegExp {
  return new RegExp(`\\b(?:${alternatives})(?:e?s)?\\b`, flags);
}

/** Lower case, without accents or punctuation, for comparing what people typed. */
export function plainWords(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[\s!-/:-@[-`{-~\u2010-\u201f]+/g, ' ')
    .trim();
}

/** Gives the function that finds a table's tags in a name. Its patterns are built at first use. */
export function tagFinder(table: Partial<Record<FoodTag, TagWords>>): (ingredientName: string) => FoodTag[] {
  let matchers: { tag: FoodTag; foods: RegExp; lookalikes?: RegExp }[] | undefined;
  return (ingredientName) => {
    const name = plainWords(ingredientName);
    matchers ??= (Object.entries(table) as [FoodTag, TagWords][]).map(([tag, { foods, lookalikes }]) => ({
      tag,
      foods: wholeWords(foods),
      lookalikes: lookalikes ? wholeWords(lookalikes, 'g') : undefined,
    }));
    return matchers
      .filter(({ foods, lookalikes }) => foods.test(name) && (!lookalikes || foods.test(name.replace(lookalikes, '|'))))
      .map(({ tag }) => tag);
  };
}

const dietTagsIn = tagFinder(DIET_WORDS);

/** The diet tags that an ingredient's name calls for. It knows common English foods, so it is a net and no guarantee. */
export function dietTagsNeededBy(ingredientName: string): FoodTag[] {
  const name = plainWords(ingredientName);
  const excused: FoodTag[] = LABELS.flatMap(([label, tags]) => (label.test(name) ? tags : []));
  return dietTagsIn(name).filter((tag) => !excused.includes(tag));
}
