import pluralize from 'pluralize';

// Kitchen words that pluralize gets wrong, as singular and plural.
const IRREGULAR: readonly (readonly [string, string])[] = [
  ['chili', 'chilies'],
  ['chilli', 'chillies'],
  ['mango', 'mangoes'],
  ...'cookie brownie smoothie veggie hoagie quiche brioche'.split(' ').map((word) => [word, `${word}s`] as const),
  ...'zucchini broccoli celery lettuce garlic squash molasses'.split(' ').map((word) => [word, word] as const),
];
const PLURALS = new Map(IRREGULAR.flatMap(([one, many]) => [[one, many] as const, [many, many] as const]));
const SINGULARS = new Map(IRREGULAR.flatMap(([one, many]) => [[one, one] as const, [many, one] as const]));

/** The noun is the last word before any of these: "eggs, beaten", "cans (15 oz)", "ears of corn". */
const AFTER_THE_NOUN = /\s*[,(]|\s+(?:of|in|with|for|from)\s|$/i;

function inflect(word: string, many: boolean): string {
  const irregular = (many ? PLURALS : SINGULARS).get(word.toLowerCase());
  if (irregular) return word[0] + irregular.slice(1);
  return many ? pluralize.plural(word) : pluralize.singular(word);
}

export function tidyName(name: string): string {
  return name.trim().replace(/\s+/g, ' ');
}

/** The name as it reads after `count`: "½ pear", "1 pear", "1½ pears". */
export function nameForCount(name: string, count: number): string {
  const end = name.search(AFTER_THE_NOUN);
  return name.slice(0, end).replace(/[a-zà-ÿ]+$/i, (noun) => inflect(noun, count > 1)) + name.slice(end);
}

const PREPARED =
  '(?:(?:finely|thinly|roughly|coarsely|lightly) )?(?:chopped|diced|sliced|minced|grated|peeled|crushed|cubed|halved|' +
  'beaten|melted|softened|rinsed|drained|trimmed|divided|optional|to taste|to serve|for (?:serving|garnish))';
const KITCHEN_NOTE = new RegExp(`\\s*[,(]\\s*${PREPARED}(?:(?:,| and) ${PREPARED})*\\)?$`, 'i');

/** "onion, finely chopped" is bought as "onion". "tomatoes, canned" stays as it is. */
export function nameAsBought(name: string): string {
  const tidy = tidyName(name);
  return tidy.replace(KITCHEN_NOTE, '') || tidy;
}

/** After "2 cans", "canned tuna" is just "tuna". */
export function nameInUnit(name: string, unit: string): string {
  return unit === 'can' ? name.replace(/^(canned|tinned) /i, '') : name;
}

const SPELLINGS = new Map([
  ['yoghurt', 'yogurt'],
  ['chilli', 'chili'],
  ['chile', 'chili'],
  ['tinned', 'canned'],
]);

/** The words of a name without case, accents, punctuation or plurals. */
export function foodWords(name: string): string[] {
  return name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’]/g, '')
    .split(/[\s\0-\x1f,.;:()/_\-–—]+/)
    .filter((word) => word !== '')
    .map((word) => (word.endsWith('s') ? inflect(word, false) : word))
    .map((word) => SPELLINGS.get(word) ?? word);
}

/** Equal for two spellings of one food: "Bread crumbs " and "breadcrumb". */
export function foodKey(name: string): string {
  return foodWords(name).join('');
}
