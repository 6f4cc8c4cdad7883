export const FOOD_TAGS = [
  'avocado',
  'banana',
  'beans',
  'beef',
  'beet',
  'bell_pepper',
  'broccoli',
  'cabbage',
  'celery',
  'cilantro',
  'coconut',
  'dairy',
  'egg',
  'eggplant',
  'fish',
  'garlic',
  'gluten',
  'honey',
  'meat',
  'mushroom',
  'nuts',
  'oats',
  'olive',
  'onion',
  'peanut',
  'pork',
  'poultry',
  'raisin',
  'sesame',
  'shellfish',
  'soy',
  'spicy',
  'spinach',
  'squash',
  'tomato',
] as const;
export type FoodTag = (typeof FOOD_TAGS)[number];

export const DIET_FLAGS = ['vegetarian', 'vegan', 'pescatarian', 'gluten-free', 'dairy-free', 'nut-free'] as const;
export type DietFlag = (typeof DIET_FLAGS)[number];

// `meat` is red meat, pork and gelatin.
const LAND_ANIMALS: FoodTag[] = ['meat', 'beef', 'pork', 'poultry'];
const ANIMALS: FoodTag[] = [...LAND_ANIMALS, 'fish', 'shellfish'];

export const TAGS_RULED_OUT: Record<DietFlag, readonly FoodTag[]> = {
  vegetarian: ANIMALS,
  vegan: [...ANIMALS, 'egg', 'dairy', 'honey'],
  pescatarian: LAND_ANIMALS,
  'gluten-free': ['gluten'],
  'dairy-free': ['dairy'],
  'nut-free': ['nuts', 'peanut'],
};
