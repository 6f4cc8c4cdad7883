import { withoutCourtesies } from './courtesies';
import learned from './data/learned.json';
import { entryOf, FeatureReader, type Features, type Lexicon } from './features';

/** What `server/help/learn.ts` makes of the phrasings. */
export interface Learned extends Lexicon {
  /** What each feature adds to the log-odds of an emergency. */
  urgency: Record<string, number>;
}

export const LEARNED: Learned = learned;
export const FEATURE_READER = new FeatureReader(LEARNED);

/** Every message has this feature. It learns that most are ordinary. */
const ANY_MESSAGE = ['@message', 0.5] as const;
/** Emergencies are worded so variously that any odd sentence looks like one. Most hold a word of one of these groups. */
const WORRYING = new Set(
  `body alarming despair restricting anatomy hurting senseless downed bloodLoss burn pallor airless toxin swallowing
  excess means absence mortality finality futility deliberate purging slimming privation`
    .split(/\s+/)
    .map((group) => `@${group}`),
);
const NOTHING_WORRYING = ['@calm', 0.5] as const;
/** What is left of a turn of speech, such as "I think I'm [dying for] a coffee", can sound odd. */
const HAD_HARMLESS_PHRASE = ['@harmless', 0.5] as const;
const SCALE = 0.55;

/** Length weakens each feature only a little, so that an emergency still stands out in a long message. */
export function urgencyFeatures(reader: FeatureReader, wordsOfConcern: string): Features {
  const features = [...reader.read(withoutCourtesies(wordsOfConcern))];
  const squares = features.reduce((sum, [, value]) => sum + value * value, 1);
  const scale = SCALE / squares ** 0.25;
  const scaled = new Map(features.map(([name, value]) => [name, value * scale])).set(...ANY_MESSAGE);
  if (!features.some(([name]) => WORRYING.has(name))) scaled.set(...NOTHING_WORRYING);
  if (wordsOfConcern.includes('_')) scaled.set(...HAD_HARMLESS_PHRASE);
  return scaled;
}

export function chanceOf(features: Iterable<[string, number]>, weightOf: (name: string) => number): number {
  let logOdds = 0;
  for (const [name, value] of features) logOdds += weightOf(name) * value;
  return 1 / (1 + Math.exp(-logOdds));
}

/** A logistic regression, for emergencies that are told in words that no rule lists. */
export function urgentChance(wordsOfConcern: string): number {
  return chanceOf(urgencyFeatures(FEATURE_READER, wordsOfConcern), (name) => entryOf(LEARNED.urgency, name) ?? 0);
}
