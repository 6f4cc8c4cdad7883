import { everydayFoods } from '../foods/everydayFoods';
import { COUNT_WORDS } from './amounts';
import rewordings from './data/rewordings.json';
import { FoodNames } from './foodNames';
import { Speller } from './spelling';
import { Sr28Search } from './sr28Search';
import { type Token, tokensOf } from './tokens';
import { MEASURE_WORDS } from './units';
import { DESCRIPTIONS, FILLERS, LINKS } from './words';

/** Everything that the lookup knows. */
export interface Lexicon {
  names: FoodNames;
  sr28: Sr28Search;
  speller: Speller;
}

const PLAIN_WORDS = new Set([...DESCRIPTIONS, ...FILLERS, ...LINKS.keys(), ...MEASURE_WORDS, ...COUNT_WORDS, '(', ')']);

/** A word that names no food and is no reason to doubt the food beside it. */
export function isPlainWord({ word, key, value }: Token): boolean {
  return value !== undefined || PLAIN_WORDS.has(word) || PLAIN_WORDS.has(key) || /(...ed|...ly|%)$/.test(word);
}

let built: Lexicon | undefined;

/** Built at the first call, so that commands that look nothing up start quickly. */
export function lexicon(): Lexicon {
  if (built) return built;
  const names = new FoodNames(everydayFoods());
  const sr28 = new Sr28Search();
  const known = new Set([
    ...names.words,
    ...PLAIN_WORDS,
    ...Object.keys(rewordings).flatMap((phrase) => phrase.split(' ')),
  ]);
  built = {
    names,
    sr28,
    speller: new Speller(
      known,
      (key) => sr28.has(key),
      (text) => names.exactly(tokensOf(text)) !== undefined,
    ),
  };
  return built;
}
