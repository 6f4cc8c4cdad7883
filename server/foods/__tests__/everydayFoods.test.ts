import { describe, expect, it } from 'vitest';

import { everydayFoods } from '../everydayFoods';
import { everydayRows } from '../everydayRows';
import { compositionOf, type Food, portionOf } from '../food';
import { sr28Food, sr28Foods } from '../sr28';

const foods = everydayFoods().flatMap(({ food }) => (food.uncooked ? [food, food.uncooked] : [food]));
const namesOf = (found: Food[]): string[] => found.map(({ name }) => name);

/** The least and most grams that one of each unit can weigh. */
const PLAUSIBLE_GRAMS: Record<string, [number, number]> = {
  teaspoon: [0.5, 8],
  tablespoon: [1, 22],
  cup: [8, 345],
  handful: [5, 90],
  slice: [2, 290],
  glass: [50, 360],
  bowl: [25, 720],
  serving: [5, 400],
};
const BOUGHT_WHOLE = /^(whole|loaf|head|package|box|tub|can|jar|bottle|block|crust|large|small|medium|rack)$/;

describe('SR28', () => {
  it('has all of its foods, with their figures and weights', () => {
    expect(sr28Foods().size).toBe(8789);
    expect(sr28Food('09003')).toMatchObject({
      description: 'Apples, raw, with skin',
      per100g: { kcal: 52, carbs_g: 13.81, fiber_g: 2.4, sugar_g: 10.39, cholesterol_mg: 0 },
      weights: [{ unit: 'cup, quartered or chopped', grams: 125 }, expect.anything()],
    });
  });

  it('marks a blank as unknown', () => {
    expect(compositionOf(sr28Food('12006')).unknown).toEqual(['sugar_g']);
  });

  it('names a number that it lacks', () => {
    expect(() => sr28Food('00000')).toThrow('"00000"');
  });
});

describe('the everyday table', () => {
  it('resolves every row, to one source', () => {
    expect(everydayFoods().length).toBeGreaterThan(1200);
    expect(everydayRows().filter(({ sr28, mix }) => Boolean(sr28) === Boolean(mix))).toEqual([]);
  });

  it('has nutrients that fit in 100 g', () => {
    const impossible = foods.filter(
      ({ per100g: { kcal, carbs_g, protein_g, fat_g, fiber_g } }) =>
        !(kcal <= 902 && carbs_g + protein_g + fat_g <= 101 && fiber_g <= carbs_g + 0.5),
    );
    expect(namesOf(impossible)).toEqual([]);
  });

  it('counts and adds in portions that the food has', () => {
    const broken = foods.filter((food) => [food.counted, food.added].some((unit) => unit && !portionOf(food, unit)));
    expect(namesOf(broken)).toEqual([]);
  });

  it('has a plausible weight and energy in every portion', () => {
    const implausible = foods.flatMap(({ name, portions, per100g }) =>
      portions
        .filter(({ unit, grams }) => {
          const [least, most] = PLAUSIBLE_GRAMS[unit] ?? [0.1, BOUGHT_WHOLE.test(unit) ? 4500 : 750];
          const isEatenAtOnce = !BOUGHT_WHOLE.test(unit) && unit !== 'cup';
          return grams < least || grams > most || (isEatenAtOnce && (grams * per100g.kcal) / 100 > 1400);
        })
        .map(({ unit, grams }) => `${name}: ${unit} ${grams} g`),
    );
    expect(implausible).toEqual([]);
  });

  it('orders sizes by weight', () => {
    const disordered = foods.filter((food) => {
      const weights = ['mini', 'small', 'medium', 'large', 'jumbo'].flatMap(
        (size) => portionOf(food, size)?.grams ?? [],
      );
      return weights.some((grams, at) => grams <= weights[at - 1]);
    });
    expect(namesOf(disordered)).toEqual([]);
  });

  it("keeps each cup within a half of USDA's own cup of that row", () => {
    const far = everydayRows().filter(({ sr28, portions: { cup } }) => {
      const cups = sr28
        ? sr28Food(sr28).weights.filter(({ unit }) => /^cup\b(?!.*(yields|whipped|in shell|with hulls))/.test(unit))
        : [];
      return cup && cups.length > 0 && cups.every(({ grams }) => cup > grams * 1.5 || cup < grams / 1.5);
    });
    expect(far.map(({ names }) => names[0])).toEqual([]);
  });
});
