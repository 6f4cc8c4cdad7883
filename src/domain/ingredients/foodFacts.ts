import type { FoodCategory } from '@/domain/recipes/recipe';

// These tables are model-written. Cup weights follow the household weights of USDA SR28, and dry goods are uncooked.

const alike = (grams: number, names: string): Record<string, number> =>
  Object.fromEntries(names.split(', ').map((name) => [name, grams]));

/** Grams in a US cup, for foods that are sold by weight. */
export const CUP_WEIGHTS: Record<string, number> = {
  ...alike(16, 'cilantro'),
  ...alike(20, 'arugula'),
  ...alike(30, 'spinach, salad greens, mixed greens'),
  ...alike(42, 'basil'),
  ...alike(47, 'lettuce, romaine, romaine lettuce'),
  ...alike(60, 'parsley'),
  ...alike(70, 'mushrooms'),
  ...alike(81, 'oats, shredded coconut'),
  ...alike(86, 'cocoa, cocoa powder'),
  ...alike(91, 'broccoli, cabbage, chickpea flour'),
  ...alike(99, 'ginger, pecans, parmesan, parmesan cheese'),
  ...alike(108, 'breadcrumbs, cauliflower'),
  ...alike(112, 'ground flaxseed, cheddar, cheddar cheese, mozzarella, mozzarella cheese'),
  ...alike(117, 'walnuts'),
  ...alike(123, 'raspberries, pistachios, cornmeal, flour, all-purpose flour, vital wheat gluten'),
  ...alike(129, 'cornstarch, pumpkin seeds'),
  ...alike(136, 'corn, peas, olives, capers, cashews'),
  ...alike(140, 'bulgur, sunflower seeds'),
  ...alike(144, 'almonds, sesame seeds, raisins, peanuts, blackberries'),
  ...alike(150, 'blueberries, strawberries, berries, grapes, cherry tomatoes, feta, feta cheese'),
  ...alike(158, 'edamame, hemp hearts, hemp seeds'),
  ...alike(171, 'quinoa, couscous'),
  ...alike(185, 'rice, basmati rice'),
  ...alike(192, 'lentils, dried lentils, popcorn kernels'),
  ...alike(200, 'barley, pearl barley, sugar, granulated sugar'),
  ...alike(220, 'brown sugar'),
  ...alike(227, 'butter, cottage cheese, sour cream, cream cheese, mayonnaise'),
  ...alike(245, 'yogurt, ricotta, ricotta cheese, egg whites, hummus, tahini, pumpkin puree, applesauce'),
  ...alike(257, 'peanut butter, almond butter, salsa, tomato paste'),
  ...alike(339, 'honey'),
};

/** Grams in a US cup, for foods that are sold by volume. */
export const LIQUID_CUP_WEIGHTS: Record<string, number> = {
  ...alike(217, 'oil, olive oil, sesame oil, vegetable oil, canola oil, sunflower oil'),
  ...alike(239, 'cream, heavy cream, coconut milk, vinegar, cider vinegar, wine vinegar, rice vinegar, wine'),
  ...alike(240, 'broth, stock, vegetable broth, vegetable stock, chicken broth, chicken stock, beef broth, beef stock'),
  ...alike(244, 'milk, buttermilk, kefir, soy milk, almond milk, oat milk, lemon juice, lime juice'),
  ...alike(248, 'orange juice, apple juice'),
  ...alike(255, 'soy sauce, balsamic vinegar'),
  ...alike(288, 'tamari'),
  ...alike(315, 'maple syrup'),
};

const BUNCH = { unit: 'bunch', grams: 50 };
const HEAD = { unit: 'head', grams: 400 };

/** The usable weight of a small one, so that the list never asks for too few. */
export const SOLD_WHOLE: Partial<Record<string, { unit: string; grams: number }>> = {
  basil: BUNCH,
  cilantro: BUNCH,
  parsley: BUNCH,
  lettuce: HEAD,
  romaine: HEAD,
  'romaine lettuce': HEAD,
};

/** For items that members type, where no recipe names the food. */
export const FOODS_BY_CATEGORY: readonly (readonly [FoodCategory, string])[] = [
  [
    'produce',
    `apple, apricot, artichoke, arugula, asparagus, aubergine, avocado, banana, basil, beet, beetroot, bell pepper,
    red pepper, green pepper, yellow pepper, berry, blackberry, blueberry, bok choy, broccoli, cabbage, cantaloupe, carrot,
    cauliflower, celery, chard, cherry, chili, chive, cilantro, clementine, corn, courgette, cranberry, cucumber, dill,
    eggplant, fennel, fig, fruit, garlic, ginger, grape, grapefruit, green bean, greens, herb, kale, kiwi, leek, lemon,
    lettuce, lime, mandarin, mango, melon, mint, mushroom, nectarine, okra, onion, orange, parsley, parsnip, pea, peach,
    pear, pineapple, plum, potato, pumpkin, radish, raspberry, rhubarb, salad, scallion, shallot, spinach, sprout, squash,
    strawberry, tangerine, tofu, tomato, turnip, vegetable, watermelon, yam, zucchini`,
  ],
  [
    'dairy',
    `brie, butter, buttermilk, cheddar, cheese, cream, creamer, egg, egg white, feta, half and half, kefir, margarine, milk,
    mozzarella, parmesan, ricotta, yogurt`,
  ],
  [
    'meat_fish',
    `bacon, beef, breast, burger, chicken, chop, cod, crab, drumstick, fillet, fish, haddock, ham, hot dog, lamb, meat,
    meatball, mince, mussel, pork, prawn, rib, salami, salmon, sausage, scallop, shrimp, steak, thigh, tilapia, trout,
    turkey, veal, wing`,
  ],
  [
    'grains',
    `bagel, baguette, barley, bread, breadcrumb, bulgur, bun, cereal, cornflake, couscous, cracker, flour, granola,
    macaroni, muesli, muffin, noodle, oatmeal, oats, pasta, penne, pita, quinoa, rice, bread roll, dinner roll, sourdough,
    spaghetti, tortilla`,
  ],
  [
    'pantry',
    `almond, almond butter, baking soda, bean, biscuit, broth, cashew, chickpea, chocolate, cinnamon, cocoa, coconut milk,
    coffee, cookie, cumin, extract, honey, jam, jelly, juice, ketchup, lentil, marmalade, mayo, mayonnaise, mustard, nut,
    oil, olive, oregano, paprika, paste, peanut, peanut butter, pepper, pickle, powder, prune, raisin, salt, sardine,
    sauce, seasoning, seed, soup, spice, stock, sugar, syrup, tea, tea bag, tuna, vinegar, walnut, yeast`,
  ],
  ['other', 'baby oil, baby powder, face cream, hand cream, ice cream, shaving cream, sun cream, washing powder'],
];
