import MiniSearch from 'minisearch';

import { compositionOf, type Food } from '../foods/food';
import { sr28Food, type Sr28Food, sr28Foods } from '../foods/sr28';
import { unitNamed } from './units';
import { singularOf, withoutAccents } from './words';

const BABY_FOODS = '0300';
/** USDA files some foods under a heading: "Fish, turbot". What follows it is the food's name. */
const HEADING =
  /^(fish|spices|nuts|seeds|mollusks|crustaceans|game meat|candies|snacks|beverages|alcoholic beverage), /i;
/** After these, the name needs its heading: "brick cheese" is a food and "brick" is not. */
const PART_OF_NAME =
  /^(cheese|squash|melons|mushrooms|beans|sausage|cookies|crackers|bread|cake|pie|soup|sauce|oil), /i;
/** Branded rows begin with their maker, in capitals, which names no food. */
const MAKER = /[A-Z]{3}/;
const LARGEST_USUAL_GRAMS = 260;
const PLAIN_SERVING = { unit: 'serving', grams: 100 };

function keysOf(text: string): string[] {
  return (withoutAccents(text).match(/[a-z]+/g) ?? []).map(singularOf);
}

/** The words that say what the food is, as against how it was cut or cooked. */
function nameOf({ description }: Sr28Food): string {
  return description
    .replace(HEADING, '')
    .replace(PART_OF_NAME, '$1 ')
    .replace(/\(.*?\)/g, '')
    .split(',')[0];
}

/** The shortest description is the plainest form, but a mix or a dough is not the food as eaten. */
function plainnessRank({ description }: Sr28Food): number {
  return description.length + (/\b(mix|dough|unprepared|powder)\b/.test(description) ? 1000 : 0);
}

function toFood(row: Sr28Food): Food {
  const measures = row.weights.map(({ unit, grams }) => {
    const [first] = keysOf(unit);
    return { unit: unitNamed(first) ?? first ?? 'piece', grams };
  });
  const household = measures.filter(({ unit }) => !/^(ounce|pound|gram|fl)$/.test(unit));
  const all =
    household[0]?.grams <= LARGEST_USUAL_GRAMS ? [...household, PLAIN_SERVING] : [PLAIN_SERVING, ...household];
  const portions = all.filter(({ unit }, at) => at === all.findIndex((other) => other.unit === unit));
  return { name: row.description, group: 'other', ...compositionOf(row), portions };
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
    const rows = [...sr28Foods().values()].filter((row) => row.group !== BABY_FOODS && !MAKER.test(nameOf(row)));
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
      .sort((a, b) => plainnessRank(a) - plainnessRank(b))
      .slice(0, most)
      .map(toFood);
  }
}
