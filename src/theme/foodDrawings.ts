// Fluent Emoji, by Microsoft, under the MIT license.
import avocado from '@iconify-icons/fluent-emoji-flat/avocado';
import bacon from '@iconify-icons/fluent-emoji-flat/bacon';
import banana from '@iconify-icons/fluent-emoji-flat/banana';
import beans from '@iconify-icons/fluent-emoji-flat/beans';
import bellPepper from '@iconify-icons/fluent-emoji-flat/bell-pepper';
import blueberries from '@iconify-icons/fluent-emoji-flat/blueberries';
import bowlWithSpoon from '@iconify-icons/fluent-emoji-flat/bowl-with-spoon';
import bread from '@iconify-icons/fluent-emoji-flat/bread';
import broccoli from '@iconify-icons/fluent-emoji-flat/broccoli';
import burrito from '@iconify-icons/fluent-emoji-flat/burrito';
import carrot from '@iconify-icons/fluent-emoji-flat/carrot';
import cheeseWedge from '@iconify-icons/fluent-emoji-flat/cheese-wedge';
import chestnut from '@iconify-icons/fluent-emoji-flat/chestnut';
import coconut from '@iconify-icons/fluent-emoji-flat/coconut';
import cookedRice from '@iconify-icons/fluent-emoji-flat/cooked-rice';
import cooking from '@iconify-icons/fluent-emoji-flat/cooking';
import cucumber from '@iconify-icons/fluent-emoji-flat/cucumber';
import cupWithStraw from '@iconify-icons/fluent-emoji-flat/cup-with-straw';
import curryRice from '@iconify-icons/fluent-emoji-flat/curry-rice';
import cutOfMeat from '@iconify-icons/fluent-emoji-flat/cut-of-meat';
import egg from '@iconify-icons/fluent-emoji-flat/egg';
import eggplant from '@iconify-icons/fluent-emoji-flat/eggplant';
import falafel from '@iconify-icons/fluent-emoji-flat/falafel';
import fish from '@iconify-icons/fluent-emoji-flat/fish';
import forkAndKnifeWithPlate from '@iconify-icons/fluent-emoji-flat/fork-and-knife-with-plate';
import garlic from '@iconify-icons/fluent-emoji-flat/garlic';
import glassOfMilk from '@iconify-icons/fluent-emoji-flat/glass-of-milk';
import grapes from '@iconify-icons/fluent-emoji-flat/grapes';
import greenSalad from '@iconify-icons/fluent-emoji-flat/green-salad';
import hamburger from '@iconify-icons/fluent-emoji-flat/hamburger';
import herb from '@iconify-icons/fluent-emoji-flat/herb';
import honeyPot from '@iconify-icons/fluent-emoji-flat/honey-pot';
import hotPepper from '@iconify-icons/fluent-emoji-flat/hot-pepper';
import leafyGreen from '@iconify-icons/fluent-emoji-flat/leafy-green';
import meatOnBone from '@iconify-icons/fluent-emoji-flat/meat-on-bone';
import mushroom from '@iconify-icons/fluent-emoji-flat/mushroom';
import olive from '@iconify-icons/fluent-emoji-flat/olive';
import onion from '@iconify-icons/fluent-emoji-flat/onion';
import pancakes from '@iconify-icons/fluent-emoji-flat/pancakes';
import peach from '@iconify-icons/fluent-emoji-flat/peach';
import peanuts from '@iconify-icons/fluent-emoji-flat/peanuts';
import pear from '@iconify-icons/fluent-emoji-flat/pear';
import pizza from '@iconify-icons/fluent-emoji-flat/pizza';
import popcorn from '@iconify-icons/fluent-emoji-flat/popcorn';
import potOfFood from '@iconify-icons/fluent-emoji-flat/pot-of-food';
import potato from '@iconify-icons/fluent-emoji-flat/potato';
import poultryLeg from '@iconify-icons/fluent-emoji-flat/poultry-leg';
import redApple from '@iconify-icons/fluent-emoji-flat/red-apple';
import roastedSweetPotato from '@iconify-icons/fluent-emoji-flat/roasted-sweet-potato';
import sandwich from '@iconify-icons/fluent-emoji-flat/sandwich';
import shallowPanOfFood from '@iconify-icons/fluent-emoji-flat/shallow-pan-of-food';
import sheafOfRice from '@iconify-icons/fluent-emoji-flat/sheaf-of-rice';
import shrimp from '@iconify-icons/fluent-emoji-flat/shrimp';
import spaghetti from '@iconify-icons/fluent-emoji-flat/spaghetti';
import steamingBowl from '@iconify-icons/fluent-emoji-flat/steaming-bowl';
import strawberry from '@iconify-icons/fluent-emoji-flat/strawberry';
import stuffedFlatbread from '@iconify-icons/fluent-emoji-flat/stuffed-flatbread';
import taco from '@iconify-icons/fluent-emoji-flat/taco';
import tangerine from '@iconify-icons/fluent-emoji-flat/tangerine';
import tomato from '@iconify-icons/fluent-emoji-flat/tomato';
import waffle from '@iconify-icons/fluent-emoji-flat/waffle';
import pluralize from 'pluralize';

type Drawing = typeof egg;

const repainted = (drawing: Drawing, from: RegExp, to: string): Drawing => ({
  ...drawing,
  body: drawing.body.replace(from, to),
});

// The set's only mushroom is a red toadstool.
const edibleMushroom = repainted(mushroom, /#F8312F/gi, '#A56953');

// Nor has it a cauliflower or any pale or green bean, and a member who dislikes broccoli should not be shown one.
const cauliflower = repainted(broccoli, /#008463/gi, '#E2C58E');
const greenBeans = repainted(repainted(beans, /#9D5044/gi, '#44911B'), /#E39D89/gi, '#C3EF3C');
const paleBeans = repainted(repainted(beans, /#9D5044/gi, '#D3A55F'), /#E39D89/gi, '#F3E3C3');

/** Turns the brown pieces of meat green, so that the drawing suits any filling. */
const meatless = (drawing: Drawing): Drawing => repainted(drawing, /#6D4534|#7D4533/gi, '#44911B');

const DISHES: [Drawing, string][] = [
  [cupWithStraw, 'smoothie shake'],
  [pancakes, 'pancake crepe'],
  [waffle, 'waffle'],
  [greenSalad, 'salad slaw tabbouleh'],
  [meatless(potOfFood), 'soup stew chili chowder casserole dal'],
  [curryRice, 'curry'],
  [steamingBowl, 'noodle ramen'],
  [meatless(spaghetti), 'pasta spaghetti penne lasagna bolognese'],
  [meatless(taco), 'taco fajita'],
  [meatless(burrito), 'wrap burrito quesadilla'],
  [meatless(stuffedFlatbread), 'pita'],
  [sandwich, 'sandwich melt'],
  [hamburger, 'burger'],
  [pizza, 'pizza'],
  [cooking, 'omelet omelette frittata scramble scrambled shakshuka'],
  [bowlWithSpoon, 'oat oatmeal porridge yogurt muesli granola pudding cereal parfait hummus dip tzatziki trail'],
  [shallowPanOfFood, 'stir skillet hash paella risotto'],
  [bread, 'toast bread muffin'],
  [popcorn, 'popcorn'],
  [falafel, 'falafel meatball bite'],
];

const FOODS: [Drawing, string][] = [
  [fish, 'fish salmon tuna cod tilapia sardine mackerel trout haddock'],
  [shrimp, 'shrimp prawn shellfish'],
  [poultryLeg, 'chicken turkey poultry'],
  [cutOfMeat, 'beef steak pork'],
  [meatOnBone, 'meat lamb'],
  [bacon, 'bacon ham'],
  [egg, 'egg'],
  [cheeseWedge, 'cheese feta mozzarella ricotta cheddar'],
  [glassOfMilk, 'dairy milk'],
  [bowlWithSpoon, 'cottage'],
  [beans, 'bean lentil'],
  [greenBeans, 'edamame pea soy'],
  [paleBeans, 'chickpea sesame'],
  [peanuts, 'peanut'],
  [chestnut, 'nut almond walnut cashew pistachio pecan'],
  [avocado, 'avocado guacamole'],
  [banana, 'banana'],
  [redApple, 'apple'],
  [pear, 'pear'],
  [peach, 'peach'],
  [tangerine, 'orange clementine'],
  [strawberry, 'strawberry raspberry'],
  [blueberries, 'blueberry berry'],
  [grapes, 'grape raisin'],
  [coconut, 'coconut'],
  [edibleMushroom, 'mushroom'],
  [broccoli, 'broccoli'],
  [cauliflower, 'cauliflower'],
  [leafyGreen, 'spinach cabbage kale celery lettuce'],
  [herb, 'cilantro'],
  [hotPepper, 'spicy'],
  [bellPepper, 'pepper'],
  [eggplant, 'eggplant'],
  [cucumber, 'cucumber zucchini squash'],
  [carrot, 'carrot'],
  [roastedSweetPotato, 'beet yam'],
  [potato, 'potato'],
  [tomato, 'tomato'],
  [onion, 'onion'],
  [garlic, 'garlic'],
  [olive, 'olive'],
  [honeyPot, 'honey'],
  [sheafOfRice, 'gluten'],
  [cookedRice, 'rice quinoa'],
];

const byWord = (table: [Drawing, string][]): Map<string, Drawing> =>
  new Map(table.flatMap(([drawing, words]) => words.split(' ').map((word) => [word, drawing] as const)));

const [DISH_BY_WORD, FOOD_BY_WORD] = [DISHES, FOODS].map(byWord);

const ANIMAL_FOODS = [fish, shrimp, poultryLeg, cutOfMeat, meatOnBone, bacon, egg, cheeseWedge, glassOfMilk];
const SHOWING_ANIMAL_FOOD = new Set([...ANIMAL_FOODS, cooking, sandwich, hamburger, pizza]);
const PLANT_PROTEIN = /\b(veggie|tofu|tempeh|seitan|bean|lentil|chickpea|hummus|falafel|peanut)/;

function wordsOf(name: string): string[] {
  return name
    .replace(/\w+-(crusted|glazed|free)|green beans?/g, '')
    .replace(/sweet potato(es)?/g, 'yam')
    .split(/[^a-z]+/)
    .map((word) => pluralize.singular(word));
}

const drawingsIn = (name: string, table: Map<string, Drawing>): Drawing[] =>
  wordsOf(name).flatMap((word) => table.get(word) ?? []);

function isPlantBased(name: string): boolean {
  if (/\b(vegan|plant-based)\b/.test(name)) return true;
  return PLANT_PROTEIN.test(name) && !drawingsIn(name, FOOD_BY_WORD).some((food) => ANIMAL_FOODS.includes(food));
}

/**
 * The kind of dish if the name gives one, else the first food that it names, else a plate. A side, after "with", comes
 * second to the dish itself. A plant-based dish never gets an egg, cheese or meat. As SVG, 32 by 32.
 */
export function foodDrawingFor(title: string): string {
  const name = title.toLowerCase();
  const plantBased = isPlantBased(name);
  const found = name
    .split(/ with | on /)
    // The last word names the dish: oat pancakes are pancakes.
    .flatMap((part) => [...drawingsIn(part, DISH_BY_WORD).reverse(), ...drawingsIn(part, FOOD_BY_WORD)])
    .find((drawing) => !(plantBased && SHOWING_ANIMAL_FOOD.has(drawing)));
  return `<svg viewBox="0 0 32 32">${(found ?? forkAndKnifeWithPlate).body}</svg>`;
}
