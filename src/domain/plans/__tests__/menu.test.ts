import { describe, expect, it } from 'vitest';

import { idleDislikes, menuFor, NO_TASTES, type Tastes } from '../menu';
import { recipeOf } from './generated';

const withIngredient = (name: string, tag = '') =>
  recipeOf('dish', 'lunch', { ingredients: [{ name, qty: 1, unit: '', category: 'other', tag }] });
const excludes = (tastes: Partial<Tastes>) => menuFor([], { ...NO_TASTES, ...tastes }).excludes;

describe('a typed dislike', () => {
  it('is pointed out when it rules nothing out', () => {
    expect(idleDislikes([withIngredient('red lentils')], ['lentles', 'lentil'])).toEqual(['lentles']);
  });

  it.each([
    ['mushroom', 'Button Mushrooms'],
    ['  TOMATOES ', 'cherry tomato'],
    ['anchovy', 'anchovies in oil'],
    ['bay leaves', 'bay leaf'],
    ['chilies', 'red chili'],
    ['chili', 'green chilies'],
    ['cookies', 'oat cookie'],
    ['olive', 'olives'],
    ['jalapeno', 'jalapeños'],
    ['sun dried tomato', 'sun-dried tomatoes'],
    ['liver, leeks', 'leek'],
    ['goat’s cheese', "goat's cheese"],
    ['asparagus', 'asparagus'],
    ['chick peas', 'chickpeas'],
  ])('"%s" rules out "%s"', (typed, name) => {
    expect(excludes({ disliked_foods: [typed] })(withIngredient(name))).toBe(true);
  });

  it.each([
    ['egg', 'eggplant'],
    ['pea', 'peanut butter'],
    ['pea', 'pears'],
    ['ham', 'graham crackers'],
    ['green beans', 'black beans with green onion'],
    ['.*', 'rice'],
  ])('"%s" leaves "%s"', (typed, name) => {
    expect(excludes({ disliked_foods: [typed] })(withIngredient(name))).toBe(false);
  });

  it('is found in the title too', () => {
    expect(excludes({ disliked_foods: ['curry'] })(recipeOf('a', 'lunch', { title: 'Two Curries' }))).toBe(true);
  });
});

describe('the menu', () => {
  it("reads an ingredient's tag as the recipe's", () => {
    expect(excludes({ diet_flags: ['vegan'] })(withIngredient('feta', 'dairy'))).toBe(true);
    expect(excludes({ diet_flags: ['vegetarian'] })(withIngredient('feta', 'dairy'))).toBe(false);
    expect(excludes({ disliked_tags: ['meat'] })(withIngredient('bacon', 'pork'))).toBe(true);
  });

  it('holds only published recipes that are neither archived nor marked disliked', () => {
    const recipes = [
      recipeOf('draft', 'lunch', { published: false }),
      recipeOf('deleted', 'lunch', { archived: true }),
      recipeOf('marked', 'lunch'),
      recipeOf('fine', 'lunch'),
    ];
    expect(menuFor(recipes, { ...NO_TASTES, disliked_recipes: ['marked'] }).allowed.lunch).toEqual([recipes[3]]);
  });
});
