import { distance } from 'fastest-levenshtein';

import { respelled, reworded, type Token } from './tokens';
import { NOT_FOODS } from './words';

const SHORTEST = 4;
const LONGEST = 24;
const KEYBOARD_ROWS = ['qwertyuiop', 'asdfghjkl', 'zxcvbnm'];

/** Alike for words that differ in doubled letters, inner vowels, or consonants that sound the same. */
function soundOf(word: string): string {
  return word
    .replace(/ph/g, 'f')
    .replace(/c(?=[eiy])|z/g, 's')
    .replace(/ck|[cq]/g, 'k')
    .replace(/(?<=.)[aeiouy]+/g, 'a')
    .replace(/(.)\1+/g, '$1');
}

/** Two letters swapped, one left out, one too many, or the key next door. */
function isSlip(typed: string, word: string): boolean {
  let at = 0;
  while (at < typed.length && typed[at] === word[at]) at++;
  if (typed.length < word.length) return typed.slice(at) === word.slice(at + 1);
  if (typed.length > word.length)
    return typed.slice(at + 1) === word.slice(at) && (word.length > 4 || typed[at] === typed[at - 1]);
  if (typed[at] === word[at + 1] && typed[at + 1] === word[at]) return typed.slice(at + 2) === word.slice(at + 2);
  const areNeighbors = KEYBOARD_ROWS.some(
    (row) => row.includes(typed[at] + word[at]) || row.includes(word[at] + typed[at]),
  );
  return typed.length > SHORTEST && areNeighbors && typed.slice(at + 1) === word.slice(at + 1);
}

/** Corrects toward the words that the lookup knows, and only by the mistakes that people make. */
export class Speller {
  private readonly byInitial = new Map<string, { word: string; sound: string }[]>();

  constructor(
    private readonly known: ReadonlySet<string>,
    private readonly isRealWord: (key: string) => boolean,
    private readonly isName: (text: string) => boolean,
  ) {
    for (const word of known) {
      const sound = soundOf(word);
      if (!this.byInitial.has(sound[0])) this.byInitial.set(sound[0], []);
      this.byInitial.get(sound[0])?.push({ word, sound });
    }
  }

  corrected(tokens: Token[]): Token[] {
    const corrected = tokens.flatMap((token) => this.wordsFor(token)?.map((word) => respelled(token, word)) ?? token);
    return corrected.every((token, at) => token === tokens[at]) ? tokens : reworded(corrected);
  }

  private wordsFor({ word, key }: Token): string[] | undefined {
    if (this.known.has(word) || this.known.has(key) || !/^[a-z]+$/.test(word) || word.length > LONGEST)
      return undefined;
    if (word.length < SHORTEST || NOT_FOODS.has(key) || this.isRealWord(key)) return undefined;
    if (word.endsWith('ed') && (this.known.has(word.slice(0, -1)) || this.known.has(word.slice(0, -2))))
      return undefined;
    const nearest = this.nearest(word) ?? (key === word ? undefined : this.nearest(key));
    return nearest ? [nearest] : this.split(word);
  }

  private nearest(typed: string): string | undefined {
    const typedSound = soundOf(typed);
    let best: { word: string; cost: number } | undefined;
    for (const { word, sound } of this.byInitial.get(typedSound[0]) ?? []) {
      if (Math.abs(word.length - typed.length) > 2) continue;
      const edits = distance(typed, word);
      if (edits > 3) continue;
      const soundsAlike = sound === typedSound && typed.length > SHORTEST && edits <= Math.floor(typed.length / 3);
      const isLongAndClose = typed.length >= 7 && edits <= (typed.length >= 9 ? 2 : 1);
      const slipped = edits <= 2 && isSlip(typed, word);
      if (!slipped && !soundsAlike && !isLongAndClose) continue;
      const cost = (slipped ? 1 : edits) - (soundsAlike ? 0.5 : 0) - (word.length >= typed.length ? 0.1 : 0);
      if (!best || cost < best.cost) best = { word, cost };
    }
    return best?.word;
  }

  /** Two words run together: "peanutbutter". */
  private split(typed: string): string[] | undefined {
    for (let at = 3; at <= typed.length - SHORTEST; at++) {
      const [first, second] = [typed.slice(0, at), typed.slice(at)];
      if (this.isName(`${first} ${second}`)) return [first, second];
    }
    return undefined;
  }
}
