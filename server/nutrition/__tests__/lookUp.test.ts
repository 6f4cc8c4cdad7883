import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { type LookupItem, lookupReplySchema } from '@/domain/lookup/lookupReply';

import { everydayRows } from '../../foods/everydayRows';
import { COUNT_WORDS } from '../amounts';
import meanings from '../data/meanings.json';
import { lexicon } from '../lexicon';
import { lookUp } from '../lookUp';
import { MEASURE_WORDS } from '../units';
import { DESCRIPTIONS, LINKS } from '../words';
import diaryPhrases from './fixtures/diaryPhrases.json';

function only(text: string, as?: 'diary' | 'recipe'): LookupItem {
  const { items, unmatched } = lookUp(text, as);
  expect({ count: items.length, unmatched }).toEqual({ count: 1, unmatched: [] });
  return items[0];
}

const namesIn = (text: string): string[] => lookUp(text).items.map(({ name }) => name);
const gramsIn = (text: string): number[] => lookUp(text).items.map(({ grams }) => Math.round(grams));

describe('amounts', () => {
  it.each<[string, number]>([
    ['1 apple', 182],
    ['１ APPLE ', 182],
    ['12 almonds', 14],
    ['half a dozen eggs', 300],
    ['a couple of eggs', 100],
    ['two or three eggs', 125],
    ['2-3 eggs', 125],
    ['one and a half bananas', 177],
    ['banana x2', 236],
    ['two hundred and fifty grams of strawberries', 250],
    ['1½ cups rice', 237],
    ['1 1/2 cups rice', 237],
    ['1-1/2 cups rice', 237],
    ['a cup and a half of rice', 237],
    ['two thirds of a cup of oats', 54],
    ['68,4 g rice', 68],
    ['68.4g rice', 68],
    ['0,250 kg rice', 250],
    ['1,000 g rice', 1000],
    ['rice, 100 g', 100],
    ['1 lb 4 oz chicken', 567],
    ['2 6-oz salmon fillets', 340],
    ['2 chicken breasts (300 g)', 300],
    ['2 x 25g bags of crisps', 50],
    ['2 (15 oz) cans black beans', 510],
    ['2-15 oz cans black beans', 510],
    ['500 ml milk', 516],
    ['half a pint of bitter', 284],
    ['a large glass of red wine', 250],
    ['large fries', 154],
    ['3 cloves garlic', 9],
    ['4 lettuce leaves', 40],
    ['3 egg omelette', 183],
    ['a quarter of a pizza', 160],
    ['at 8:30 I had a banana', 118],
  ])('reads "%s" as %d g', (text, grams) => {
    expect(Math.round(only(text).grams)).toBe(grams);
  });

  it('gives the portion for a stepper, and says when it assumed one', () => {
    expect(only('2 slices of bread')).toMatchObject({
      quantity: 2,
      portion: { unit: 'slice', grams: 29 },
      assumed: false,
    });
    expect(only('80 g bread')).toMatchObject({ quantity: 80, portion: null, assumed: false });
    expect(only('bread')).toMatchObject({ quantity: 1, assumed: true });
  });

  it('takes less of what goes in or on another food', () => {
    expect(gramsIn('coffee with milk')).toEqual([250, 30]);
    expect(gramsIn('cornflakes with milk')).toEqual([35, 160]);
    expect(gramsIn('cookies and milk')).toEqual([32, 244]);
    expect(gramsIn('2 slices of toast with butter')).toEqual([54, 14]);
  });

  it.each(['900 eggs', '10 kg cheese', '99999999999999999999 apples'])('questions "%s"', (text) => {
    expect(only(text).doubtful).toBe(true);
  });

  it.each(['4 eggs', '2 liters of water', 'a whole pizza'])('accepts "%s"', (text) => {
    expect(only(text).doubtful).toBe(false);
  });
});

describe('foods', () => {
  it.each<[string, string[]]>([
    ['2 eggs and toast', ['Egg', 'Toast']],
    ['2 eggs 1 banana', ['Egg', 'Banana']],
    ['eggs bacon toast', ['Egg', 'Bacon', 'Toast']],
    ['fish and chips with peas', ['Fish and chips', 'Peas']],
    ['macaroni & cheese', ['Macaroni and cheese']],
    ['ham and cheese sandwich', ['Sandwich with ham and cheddar cheese']],
    ['sandwich with ham and cheese', ['Sandwich with ham and cheddar cheese']],
    ['coffee and a cheese sandwich', ['Black coffee', 'Sandwich with cheddar cheese']],
    ['chicken and vegetable curry', ['Chicken and vegetable curry (vegetable curry)']],
    ['latte with oat milk', ['Oat milk latte']],
    ['tea with milk, no sugar', ['Black tea', '2% milk']],
    ['tea (no milk)', ['Black tea']],
    ['coffee w/o sugar', ['Black coffee']],
    ['milk, skimmed', ['Skim milk']],
    ['milk chocolate and chocolate milk', ['Milk chocolate', 'Chocolate milk']],
    ['steak and chips', ['Sirloin steak', 'Chips (french fries)']],
    ['a bag of chips', ['Potato chips']],
    ['peach cobbler', ['Peach cobbler (apple crumble)']],
    ['fried mushrooms', ['Mushrooms, with oil']],
    ['For lunch I had an apple at work, then a banana.', ['Apple', 'Banana']],
    ['brocoli, chiken brest, peanutbutter', ['Broccoli', 'Chicken breast', 'Peanut butter']],
    ['quince', ['Quinces, raw']],
  ])('reads "%s"', (text, names) => {
    expect(namesIn(text)).toEqual(names);
  });

  it('reads "brie cheese" as brie', () => {
    expect(only('100 g brie cheese').kcal).toBe(only('100 g brie').kcal);
  });

  it('finds every food by each of its names', () => {
    const lost = everydayRows().flatMap(({ names }) => {
      const food = lexicon().names.named(names[0]);
      return names.filter((name) => lexicon().names.named(name) !== food || lookUp(name).items.length !== 1);
    });
    expect(lost).toEqual([]);
  });

  it('finds every name that ends in "ie" in the plural too', () => {
    const names = everydayRows().flatMap((row) => row.names.filter((name) => name.endsWith('ie')));
    const kcalOf = (text: string): number | undefined => lookUp(`100 g ${text}`).items[0]?.kcal;
    expect(names.filter((name) => kcalOf(`${name}s`) !== kcalOf(name))).toEqual([]);
  });

  it('has a food for every second meaning', () => {
    for (const { means } of meanings) expect(() => lexicon().names.named(means)).not.toThrow();
  });

  it('offers alternatives in the same amount, the dry form first', () => {
    const { alternatives } = only('100 g rice');
    expect(alternatives[0]).toMatchObject({ name: 'White rice, dry', kcal: 365 });
    expect(alternatives.map(({ grams }) => grams)).toEqual([100, 100, 100, 100]);
  });

  it('marks nutrients that the source leaves blank', () => {
    expect(only('chia seeds').unknown).toEqual(['sugar_g']);
    expect(only('apple').unknown).toEqual([]);
  });

  it.each(diaryPhrases)('gets "$text" right', ({ text, items: count, kcal: [least, most] }) => {
    const { items } = lookUp(text);
    const kcal = items.reduce((total, item) => total + item.kcal, 0);
    expect(items).toHaveLength(count);
    expect(kcal).toBeGreaterThanOrEqual(least);
    expect(kcal).toBeLessThanOrEqual(most);
  });
});

describe('plant foods', () => {
  it('never count the cholesterol of the animal food that they are named for', () => {
    const animalFoods = everydayRows().filter(({ group }) =>
      /^(meat|fish|cheese|eggs|dairy|dishes|sandwiches)$/.test(group),
    );
    const missed = animalFoods
      .map(({ names }) => `vegan ${names[0]}`)
      .filter((text) => lookUp(text).items[0]?.cholesterol_mg !== 0);
    expect(missed).toEqual([]);
  });

  it.each([
    ['vegan brie', 'Vegan brie (vegan cheese)'],
    ['dairy-free yogurt', 'Dairy-free yogurt (soy yogurt)'],
    ['plant-based sausage', 'Plant-based sausage (vegetarian sausage)'],
    ['tempeh bacon', 'Tempeh bacon (vegan bacon)'],
    ['oat milk mocha', 'Oat milk mocha'],
    ['vegan ham and cheese sandwich', 'Sandwich with vegan deli slices and vegan cheese'],
  ])('reads "%s" as one food', (text, name) => {
    expect(only(text)).toMatchObject({ name, cholesterol_mg: 0 });
  });

  it('count the starch of vegan cheese', () => {
    expect(only('100 g vegan gouda').carbs_g).toBeGreaterThan(15);
  });

  it('leave the animal foods beside them as they are', () => {
    expect(namesIn('tofu and bacon')).toEqual(['Tofu', 'Bacon']);
    expect(namesIn('sandwich with vegan cheese and ham')).toEqual(['Sandwich with vegan cheese and ham']);
    expect(only('dairy-free chicken curry').cholesterol_mg).toBe(only('chicken curry').cholesterol_mg);
  });
});

describe('what is not recognized', () => {
  it.each([
    'apple watch',
    'rubber duck',
    'water the plants',
    'half a brick',
    'glass of',
    '0 eggs',
    '🍎',
    'constructor',
  ])('gives back "%s"', (text) => {
    expect(lookUp(text)).toEqual({ items: [], unmatched: [text] });
  });

  it('includes a claim about carbs that the table has no food for', () => {
    expect(lookUp('a Sugar-free brownie')).toMatchObject({ items: [{ name: 'Brownie' }], unmatched: ['Sugar-free'] });
    expect(only('sugar-free jello').carbs_g).toBeLessThan(6);
  });

  it('comes back beside what is', () => {
    expect(lookUp('an apple and a Flurble\nxyzzy')).toMatchObject({
      items: [{ text: 'an apple' }],
      unmatched: ['a Flurble', 'xyzzy'],
    });
    expect(lookUp('szegedi chicken').unmatched).toEqual(['szegedi']);
    expect(lookUp('toast and two slices').unmatched).toEqual(['two slices']);
  });
});

describe('recipes', () => {
  it.each<[string, string, number]>([
    ['1 cup rice', 'White rice, dry', 185],
    ['1 cup cooked rice', 'White rice, cooked', 158],
    ['1 cup brown rice (cooked)', 'Brown rice, cooked', 195],
    ['200 g lentils, rinsed', 'Lentils, dry', 200],
    ['1 can (15 oz) chickpeas, drained', 'Chickpeas, cooked', 255],
    ['1 can peaches', 'Canned peaches', 425],
    ['1 lb boneless, skinless chicken breasts', 'Chicken breast, raw', 454],
    ['2 large bananas (peeled and cut into quarters)', 'Banana', 272],
    ['2 cups chicken or vegetable broth', 'Chicken broth', 490],
    ['1 tbsp butter (or 2 tbsp oil)', 'Butter', 14],
    ['2 cups tart apples', 'Apple', 240],
  ])('reads the ingredient "%s"', (text, name, grams) => {
    const item = only(text, 'recipe');
    expect([item.name, Math.round(item.grams)]).toEqual([name, grams]);
  });

  it('tells a recipe from a diary of several lines, unless told', () => {
    const recipe = 'For the pilaf:\n1 cup rice\n1 onion, chopped\n1 tsp cumin';
    expect(lookUp(recipe)).toMatchObject({ items: [{ name: 'White rice, dry' }, {}, {}], unmatched: [] });
    expect(lookUp(recipe, 'diary').items[0].name).toBe('White rice, cooked');
    expect(namesIn('1 cup rice\n1 chicken breast\n1 apple')[0]).toBe('White rice, cooked');
  });
});

describe('any text', () => {
  const pieces = fc.oneof(
    fc.constantFrom(...lexicon().names.words),
    fc.constantFrom('sandwich', 'toast', 'milk', 'egg', 'cheese', 'coffee', 'omelet', 'soup'),
    fc.constantFrom(...LINKS.keys(), '(', ')', '\n', '-', 'x', '%'),
    fc.constantFrom(...COUNT_WORDS, ...MEASURE_WORDS, ...DESCRIPTIONS),
    fc.stringMatching(/^[0-9.,/½ -]{1,8}$/),
    fc.constantFrom('0', '1/0', '0/0', '9'.repeat(400), '1e308', '0.000001'),
    fc.string({ unit: 'binary', maxLength: 5 }),
  );
  const texts = fc.array(pieces, { maxLength: 14, size: 'max' }).map((words) => words.join(' '));

  it.each(['diary', 'recipe'] as const)('gives a valid reply as a %s, and is never dropped in silence', (as) => {
    fc.assert(
      fc.property(texts, (text) => {
        const { items, unmatched } = lookupReplySchema.parse(lookUp(text, as));
        for (const { grams, quantity, portion, name } of items) {
          expect(grams).toBeGreaterThan(0);
          expect(grams).toBeCloseTo(quantity * (portion?.grams ?? 1), 1);
          expect(name.length).toBeLessThanOrEqual(200);
        }
        if (/[a-z0-9]/.test(text)) expect(items.length + unmatched.length).toBeGreaterThan(0);
      }),
      { numRuns: 1500 },
    );
  });
});
