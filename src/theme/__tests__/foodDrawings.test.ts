import { expect, it } from 'vitest';

import { foodDrawingFor } from '../foodDrawings';

it.each([
  ['Tofu scramble with spinach', 'spinach'],
  ['Black bean burgers', 'beans'],
  ['Vegan chicken and rice', 'rice'],
  ['Bean and beef burgers', 'burger'],
  ['Cottage cheese and oat pancakes', 'pancakes'],
  ['Hard-boiled egg with toast', 'egg'],
  ['Almond-crusted cod', 'fish'],
])('draws "%s" as %s', (title, food) => {
  expect(foodDrawingFor(food)).not.toBe(foodDrawingFor(''));
  expect(foodDrawingFor(title)).toBe(foodDrawingFor(food));
});

it('tells apart foods that the icon set has one picture for', () => {
  const foods = ['', 'broccoli', 'cauliflower', 'beans', 'edamame', 'chickpeas'];
  expect(new Set(foods.map(foodDrawingFor)).size).toBe(foods.length);
});
