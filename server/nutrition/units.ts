import { convertUnit } from 'parse-ingredient';

function factorTo(base: string, units: Record<string, string>): [string, number][] {
  return Object.entries(units).map(([unit, libraryName]) => [unit, convertUnit(1, libraryName, base) ?? NaN]);
}

export const GRAMS_IN: ReadonlyMap<string, number> = new Map(
  factorTo('gram', { gram: 'gram', kilogram: 'kilogram', milligram: 'milligram', ounce: 'ounce', pound: 'pound' }),
);

/** US measures. A food's own portion of the same name, such as a pint of beer, comes first. */
export const MILLILITERS_IN: ReadonlyMap<string, number> = new Map([
  ...factorTo('milliliter', {
    milliliter: 'milliliter',
    liter: 'liter',
    'fluid ounce': 'fluid ounce',
    teaspoon: 'teaspoon',
    tablespoon: 'tablespoon',
    cup: 'cup',
    pint: 'pint',
    quart: 'quart',
    gallon: 'gallon',
  }),
  ...Object.entries({ centiliter: 10, deciliter: 100, dessertspoon: 10, spoon: 15, glass: 240, mug: 280, bowl: 300 }),
  ...Object.entries({ ladle: 120, scoop: 100, handful: 90, dollop: 25, knob: 13, splash: 25, shot: 40, sip: 20 }),
  ...Object.entries({ drizzle: 8, squeeze: 8, smear: 8, sprinkle: 8, dash: 1, pinch: 0.4, drop: 0.1, bite: 20 }),
]);

/** Units that state an amount exactly, whatever the food. */
export function isExact(unit: string | undefined): boolean {
  return unit !== undefined && (GRAMS_IN.has(unit) || /liter$|^fluid/.test(unit));
}

/** Units that depend on the food, each with the portions that stand in when the food has none of that name. */
export const STAND_INS: ReadonlyMap<string, string[]> = new Map(
  Object.entries({
    serving: [],
    plate: ['bowl'],
    piece: ['slice', 'fillet'],
    slice: ['piece', 'wedge'],
    can: ['bottle', 'jar'],
    bottle: ['can'],
    jar: ['can', 'pot'],
    package: ['packet', 'bag', 'box', 'block', 'can'],
    packet: ['bag', 'package', 'pouch'],
    bag: ['packet', 'package'],
    box: ['package', 'bag', 'carton'],
    pouch: ['packet'],
    pot: ['container', 'tub'],
    tub: ['pot', 'container'],
    container: ['pot', 'tub', 'package'],
    carton: ['pot', 'box'],
    stalk: ['spear', 'stick'],
    stick: ['stalk', 'bar'],
    rasher: ['slice'],
    strip: ['slice'],
    chunk: ['cube', 'piece'],
    cube: ['chunk', 'square'],
    wedge: ['slice'],
    head: ['bulb', 'whole'],
    fillet: ['breast'],
    whole: ['head', 'loaf'],
    ...Object.fromEntries(
      (
        'bar block bulb bunch clove cob cone ear finger floret footlong leaf link loaf lump nest pat patty pod punnet ' +
        'rack rib ring roll row segment sheet skewer spear sprig square stack steak ball egg biscuit'
      )
        .split(' ')
        .map((unit) => [unit, []]),
    ),
  }),
);

export const CONTAINERS: ReadonlySet<string | undefined> = new Set(
  'can bottle jar package packet bag box pouch pot tub container carton'.split(' '),
);

const SPELLINGS: Record<string, string> = {
  gram: 'g gr gm gms gramme grm',
  kilogram: 'kg kilo',
  milligram: 'mg',
  ounce: 'oz',
  pound: 'lb',
  milliliter: 'ml millilitre cc',
  centiliter: 'cl',
  deciliter: 'dl',
  liter: 'l litre ltr',
  'fluid ounce': 'floz',
  teaspoon: 'tsp teaspoonful',
  tablespoon: 'tbsp tbs tb tbl tblsp tablespoonful',
  dessertspoon: 'dsp',
  cup: 'c cupful teacup',
  pint: 'pt',
  quart: 'qt',
  spoon: 'spoonful',
  glass: 'glassful tumbler flute',
  bowl: 'bowlful dish',
  handful: 'fistful',
  shot: 'measure nip dram jigger tot',
  squeeze: 'squirt',
  smear: 'scrape scraping',
  sprinkle: 'sprinkling dusting',
  bite: 'mouthful forkful taste',
  serving: 'portion helping side',
  plate: 'plateful',
  piece: 'pc pce',
  slice: 'round sliver',
  can: 'tin',
  package: 'pkg',
  packet: 'pack sachet envelope pkt',
};

const UNITS = new Map([
  ...[...GRAMS_IN.keys(), ...MILLILITERS_IN.keys(), ...STAND_INS.keys()].map((unit) => [unit, unit] as const),
  ...Object.entries(SPELLINGS).flatMap(([unit, words]) => words.split(' ').map((word) => [word, unit] as const)),
]);

export function unitNamed(key: string): string | undefined {
  return UNITS.get(key);
}

export interface Size {
  name: string;
  factor: number;
}

const SIZE_WORDS: [Size, string][] = [
  [{ name: 'mini', factor: 0.4 }, 'mini miniature tiny petite'],
  [{ name: 'small', factor: 0.7 }, 'small sm little wee kid child'],
  [{ name: 'thin', factor: 0.7 }, 'thin'],
  [{ name: 'medium', factor: 1 }, 'medium med average'],
  [{ name: 'large', factor: 1.35 }, 'large lg big generous'],
  [{ name: 'thick', factor: 1.4 }, 'thick'],
  [{ name: 'heaped', factor: 1.4 }, 'heaped heaping rounded'],
  [{ name: 'jumbo', factor: 1.6 }, 'jumbo huge giant massive xl'],
  [{ name: 'double', factor: 2 }, 'double'],
  [{ name: 'single', factor: 1 }, 'single'],
  [{ name: 'tall', factor: 1.2 }, 'tall'],
  [{ name: 'grande', factor: 1.35 }, 'grande'],
  [{ name: 'venti', factor: 1.7 }, 'venti'],
  [{ name: 'personal', factor: 0.5 }, 'personal individual'],
];
export const SIZES: ReadonlyMap<string, Size> = new Map(
  SIZE_WORDS.flatMap(([size, words]) => words.split(' ').map((word) => [word, size])),
);

export const MEASURE_WORDS: readonly string[] = [...UNITS.keys(), ...SIZES.keys()];
