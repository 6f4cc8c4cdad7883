import { distance } from 'fastest-levenshtein';
import { stemmer } from 'stemmer';

import { isOneSlipFrom, plainWords } from './plainWords';

/** What is noticed in a message, each with its strength. */
export type Features = Map<string, number>;

export interface Lexicon {
  /** For the stems of each phrase, the groups of like words that it is in, with spaces between. */
  groups: Record<string, string>;
  /** For each first letter, the known words, commonest first, with spaces between. */
  words: Record<string, string>;
}

const STRENGTH = { word: 1, filler: 0.25, wordPair: 0.5, group: 1.15, groupPair: 0.6 };
const LONGEST_PHRASE = 4;
const SHORTEST_MENDED = 4;
const TWO_SLIPS_FROM = 8;

const FILLERS = new Set(
  plainWords(`a an the i im ive id me my we our you your it its is are am was were be been do does did have has had to of
    in on at for with and or but so if that this these those there here can could would will how what why where when which
    who as by from about just really very some any all get got want need like app now not dont cant no up out`),
);

const SHORT_FORMS: [RegExp, string][] = [
  [/\b(cannot|can not|couldnt|could not|unable to)\b/g, 'cant'],
  [/\b(do|does|did|is|was|are|have|has) not\b/g, '$1nt'],
  [/\bwill not\b/g, 'wont'],
  [/\bu\b/g, 'you'],
];

export function wordsOf(text: string): string[] {
  const spoken = SHORT_FORMS.reduce((line, [long, short]) => line.replace(long, short), plainWords(text).join(' '));
  return spoken.split(' ').filter(Boolean);
}

/** The stemmer would make one word of each pair: "helping" and "help", "tablets" and "tablet". */
const UNSTEMMED = new Set(
  plainWords(`helping helpings tablets weights scales charged charging logged billed active bars cups locked glasses
    writing living expecting fitness nursing marketing marked advertisers companies personal generated steps records training`),
);

export const stemOf = (word: string): string =>
  UNSTEMMED.has(word) ? word.replace('helpings', 'helping') : stemmer(word);

/** A member may type "constructor". */
export function entryOf<Value>(table: Record<string, Value>, name: string): Value | undefined {
  return Object.hasOwn(table, name) ? table[name] : undefined;
}

/** Turns text into features, reading through typing slips in the words that it knows. */
export class FeatureReader {
  private readonly byFirstLetter = new Map<string, { words: string[]; stems: Set<string> }>();

  constructor(private readonly lexicon: Lexicon) {}

  read(text: string): Features {
    const features: Features = new Map();
    const words = wordsOf(text).map((word) => this.mended(word));
    const stems = words.map(stemOf);
    const groups = new Set<string>();
    stems.forEach((stem, at) => {
      if (/\d/.test(stem)) groups.add('number');
      else features.set(stem, FILLERS.has(words[at]) ? STRENGTH.filler : STRENGTH.word);
      if (at > 0) {
        const idle = FILLERS.has(words[at - 1]) && FILLERS.has(words[at]);
        features.set(`${stems[at - 1]} ${stem}`, idle ? STRENGTH.filler : STRENGTH.wordPair);
      }
    });
    for (let at = 0; at < stems.length; at++) this.groupsFrom(stems, at).forEach((group) => groups.add(group));
    for (const group of groups) {
      features.set(`@${group}`, STRENGTH.group);
      for (const other of groups) if (group < other) features.set(`@${group}+${other}`, STRENGTH.groupPair);
    }
    return features;
  }

  private groupsFrom(stems: string[], at: number): string[] {
    const lengths = Array.from({ length: Math.min(LONGEST_PHRASE, stems.length - at) }, (_, index) => index + 1);
    return lengths.flatMap(
      (length) => entryOf(this.lexicon.groups, stems.slice(at, at + length).join(' '))?.split(' ') ?? [],
    );
  }

  /** Stemmed a letter at a time, so that a phone's first message doesn't wait for the whole lexicon. */
  private knownWords(firstLetter: string): { words: string[]; stems: Set<string> } {
    let known = this.byFirstLetter.get(firstLetter);
    if (!known) {
      const words = this.lexicon.words[firstLetter]?.split(' ') ?? [];
      this.byFirstLetter.set(firstLetter, (known = { words, stems: new Set(words.map(stemOf)) }));
    }
    return known;
  }

  /** The commonest known word that is a slip away. A short word may only have lost a letter, or swapped two. */
  private mended(word: string): string {
    if (word.length < SHORTEST_MENDED || /\d/.test(word)) return word;
    const { words: known, stems } = this.knownWords(word[0]);
    if (stems.has(stemOf(word))) return word;
    const sorted = (letters: string): string => [...letters].sort().join('');
    const likely = (other: string): boolean =>
      word.length > 5 || other.length > word.length || sorted(other) === sorted(word);
    return (
      known.find((other) => isOneSlipFrom(word, other) && likely(other)) ??
      (word.length >= TWO_SLIPS_FROM
        ? known.find((other) => other[1] === word[1] && distance(word, other) <= 2)
        : undefined) ??
      word
    );
  }
}
