import type { EverydayFood } from '../foods/everydayFoods';
import type { Food } from '../foods/food';
import { isPlural, type Token, tokensOf } from './tokens';
import { DESCRIPTIONS } from './words';

/** A food named in a line. */
export interface Mention {
  food: Food;
  tokens: Token[];
}

interface Name {
  food: Food;
  keys: string[];
  plural: boolean;
}

function phraseOf(tokens: readonly Token[]): string {
  return tokens.map(({ key }) => key).join(' ');
}

function append<Value>(map: Map<string, Value[]>, key: string, value: Value): void {
  const values = map.get(key);
  if (values) values.push(value);
  else map.set(key, [value]);
}

/** The everyday table, by the words of its names. */
export class FoodNames {
  private readonly byPhrase = new Map<string, Name[]>();
  private readonly byWord = new Map<string, Name[]>();
  private readonly beginnings = new Set<string>();
  /** Every word of every name, as written and in the singular. */
  readonly words = new Set<string>();

  constructor(table: readonly EverydayFood[]) {
    for (const { names, food } of table) {
      for (const text of names) {
        const tokens = tokensOf(text);
        const name = { food, keys: tokens.map(({ key }) => key), plural: isPlural(tokens[tokens.length - 1]) };
        append(this.byPhrase, phraseOf(tokens), name);
        for (const key of new Set(name.keys)) append(this.byWord, key, name);
        tokens.forEach(({ word, key }, at) => {
          this.words.add(word).add(key);
          this.beginnings.add(phraseOf(tokens.slice(0, at + 1)));
        });
      }
    }
  }

  /** The food with exactly this name. The plural tells "peppers" from "pepper", and "greens" from "green". */
  exactly(tokens: readonly Token[]): Food | undefined {
    const names = this.byPhrase.get(phraseOf(tokens));
    if (!names) return undefined;
    const last = tokens[tokens.length - 1];
    const sameNumber = names.find(({ plural }) => plural === isPlural(last));
    return (sameNumber ?? (tokens.length === 1 && DESCRIPTIONS.has(last.word) ? undefined : names[0]))?.food;
  }

  named(text: string): Food {
    const food = this.exactly(tokensOf(text));
    if (!food) throw new Error(`The food table has no "${text}".`);
    return food;
  }

  /** The reading of a line that favors the longest names, and among equals the later one, as English does. */
  mentionsIn(tokens: readonly Token[]): Mention[] {
    const best: { score: number; next: number; mention?: Mention }[] = [];
    best[tokens.length] = { score: 0, next: tokens.length };
    for (let from = tokens.length - 1; from >= 0; from--) {
      best[from] = { score: best[from + 1].score, next: from + 1 };
      for (let to = from + 1; to <= tokens.length; to++) {
        const run = tokens.slice(from, to);
        if (!this.beginnings.has(phraseOf(run))) break;
        const food = this.exactly(run);
        const score = best[to].score + run.length ** 2;
        if (food && score > best[from].score) best[from] = { score, next: to, mention: { food, tokens: run } };
      }
    }
    const mentions: Mention[] = [];
    for (let at = 0; at < tokens.length; at = best[at].next) {
      const { mention } = best[at];
      if (mention) mentions.push(mention);
    }
    return mentions;
  }

  /** The longest name made of the mention's words and some of `others`, in any order: "milk, skim". */
  narrowed(mention: Mention, others: readonly Token[]): Mention {
    if (others.length === 0) return mention;
    const own = mention.tokens.map(({ key }) => key);
    const available = new Set([...own, ...others.map(({ key }) => key)]);
    let best: Name | undefined;
    for (const name of this.byWord.get(own[own.length - 1]) ?? []) {
      const fits = name.keys.every((key) => available.has(key)) && own.every((key) => name.keys.includes(key));
      // "Tart apples" are not an apple tart.
      const keepsKind =
        name.keys[name.keys.length - 1] === own[own.length - 1] || name.food.group === mention.food.group;
      if (fits && keepsKind && name.keys.length > (best?.keys.length ?? own.length)) best = name;
    }
    if (!best) return mention;
    const { food, keys } = best;
    return { food, tokens: [...others.filter(({ key }) => keys.includes(key)), ...mention.tokens] };
  }

  /** Other foods whose names share words with the mention, the most alike first. */
  similarTo({ food, tokens }: Mention, most: number): Food[] {
    const own = [...new Set(tokens.map(({ key }) => key))];
    const last = own[own.length - 1];
    const scores = new Map<Food, number>();
    for (const key of own.filter((word) => word === last || !DESCRIPTIONS.has(word))) {
      for (const name of this.byWord.get(key) ?? []) {
        const shared = name.keys.filter((word) => own.includes(word)).length;
        const sameKind = name.keys[name.keys.length - 1] === last;
        const sameGroup = name.food.group === food.group;
        if (name.food === food || !(sameKind || sameGroup)) continue;
        const score = shared + Number(sameKind) + Number(sameGroup) * 1.5 - name.keys.length / 10;
        scores.set(name.food, Math.max(score, scores.get(name.food) ?? 0));
      }
    }
    return [...scores]
      .sort((a, b) => b[1] - a[1])
      .slice(0, most)
      .map(([similar]) => similar);
  }
}
