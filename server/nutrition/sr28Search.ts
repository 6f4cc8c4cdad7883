import MiniSearch from 'minisearch';

import { compositionOf, type Food } from '../foods/food';
import { sr28Food, type Sr28Food, sr28Foods } from '../foods/sr28';
import { unitNamed } from './units';
import { singularOf, withoutAccents } from './words';

const BABY_FOODS = '0300';
/** USDA files some foods under a heading: "Fish, turbot". What follows it is the food's name. */
const HEADING =
  /^(fish|cheese|spices|nuts|seeds|mollusks|crustaceans|game meat|candies|snacks|beverages|alcoholic beverage|cereals[^,]*|squash|melons|mushrooms|beans|sausage|cookies|crackers|bread|cake|pie|soup|sauce|oil|desserts|restaurant, [^,]*), /i;
const PLAIN_SERVING = { unit: 'serving', grams: 100 };

function keysOf(text: string): string[] {
  return (withoutAccents(text).match(/[a-z]+/g) ?? []).map(singularOf);
}

/** The words that say what the food is, as against how it was cut or cooked. */
function nameOf({ description }: Sr28Food): string {
  return description
    .replace(HEADING, '')
    .replace(/\(.*?\)/g, '')
    .split(',')[0];
}

function toFood(row: Sr28Food): Food {
  const measures = row.weights.map(({ unit, grams }) => {
    const [first] = keysOf(unit);
    return { unit: unitNamed(first) ?? first ?? 'piece', grams };
  });
  const portions = measures.filter(({ unit }, at) => at === measures.findIndex((other) => other.unit === unit));
  const household = portions.filter(({ unit }) => !/^(ounce|pound|gram|fl)$/.test(unit));
  return { name: row.description, group: 'other', ...compositionOf(row), portions: [...household, PLAIN_SERVING] };
}

/** Finds the rarer foods, which the everyday table leaves to SR28's own descriptions. */
export class Sr28Search {
  private readonly words = new Set<string>();
  private readonly index = new MiniSearch<Sr28Food>({
    idField: 'ndb',
    fields: ['name'],
    extractField: (row, field) => (field === 'name' ? nameOf(row) : row.ndb),
    tokenize: keysOf,
  });

  constructor() {
    const rows = [...sr28Foods().values()].filter(({ group }) => group !== BABY_FOODS);
    this.index.addAll(rows);
    for (const row of rows) for (const key of keysOf(nameOf(row))) this.words.add(key);
  }

  has(key: string): boolean {
    return this.words.has(key);
  }

  /** Rows that hold every one of `keys`, and whose name holds nothing else. `rarest` must be in the name. */
  find(rarest: string, keys: readonly string[], most: number): Food[] {
    if (!this.has(rarest)) return [];
    return this.index
      .search(rarest)
      .map(({ id }) => sr28Food(id))
      .filter((row) => keysOf(nameOf(row)).every((key) => keys.includes(key)))
      .filter((row) => keys.every((key) => keysOf(row.description).includes(key)))
      .sort((a, b) => a.description.length - b.description.length)
      .slice(0, most)
      .map(toFood);
  }
}
