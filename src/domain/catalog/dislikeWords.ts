import type { FoodTag } from '@/domain/recipes/tags';

import { type TagWords, tagFinder } from './dietWords';

/** The tags that no diet rules out, and that a member may still dislike. */
const DISLIKE_WORDS: Partial<Record<FoodTag, TagWords>> = {
  avocado: { foods: 'avocado|guacamole', lookalikes: 'avocado oil' },
  banana: { foods: 'banana', lookalikes: 'banana (?:pepper|shallot)' },
  beans: {
    foods: 'bean|chickpea|chick pea|garbanzo|lentil|hummus|edamame|cannellini|split pea',
    lookalikes: '(?:green|string|runner|vanilla|coffee|cocoa) bean|bean (?:sprout|curd)',
  },
  beef: { foods: 'beef|veal|sirloin|brisket|oxtail|pastrami', lookalikes: 'beef tomato|(?:pork|lamb) sirloin' },
  beet: { foods: 'beet|beetroot' },
  bell_pepper: {
    foods: '(?:bell|sweet|red|green|yellow|orange) pepper|capsicum',
    lookalikes: 'red pepper flake|(?:crushed|ground) red pepper',
  },
  broccoli: { foods: 'broccoli|broccolini' },
  cabbage: { foods: 'cabbage|coleslaw|sauerkraut|kimchi|bok choy' },
  celery: { foods: 'celery|celeriac' },
  cilantro: { foods: 'cilantro|fresh coriander|coriander leave' },
  coconut: { foods: 'coconut' },
  eggplant: { foods: 'eggplant|aubergine' },
  garlic: { foods: 'garlic|aioli' },
  mushroom: { foods: 'mushroom|shiitake|portobello|portabella|cremini|porcini|chanterelle' },
  oats: { foods: 'oat|oatmeal|granola|muesli' },
  olive: { foods: 'olive|tapenade', lookalikes: 'olive oil' },
  onion: { foods: 'onion|shallot|scallion' },
  pork: {
    foods: 'pork|bacon|ham|prosciutto|pancetta|chorizo|lard',
    lookalikes: '(?:turkey|chicken|beef|soy|tofu|tempeh|vegan|vegetarian|veggie) (?:bacon|ham|chorizo)',
  },
  raisin: { foods: 'raisin|sultana' },
  sesame: { foods: 'sesame|tahini|hummus' },
  soy: { foods: 'soya?|soybean|tofu|tempeh|edamame|miso|tamari', lookalikes: 'soy free' },
  spicy: { foods: 'chill?i|chill?ie|chile|jalapeno|habanero|chipotle|cayenne|sriracha|harissa|hot sauce|pepper flake' },
  spinach: { foods: 'spinach' },
  squash: { foods: 'squash|zucchini|courgette|butternut|pumpkin', lookalikes: 'pumpkin (?:seed|pie spice)' },
  tomato: { foods: 'tomato|marinara|passata|ketchup|salsa', lookalikes: 'salsa verde' },
};

/** The dislikes that an ingredient's name shows. */
export const dislikeTagsIn = tagFinder(DISLIKE_WORDS);
