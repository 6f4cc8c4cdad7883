import { FeatureReader, stemOf, wordsOf, type Lexicon } from '@/domain/help/features';
import { chanceOf, urgencyFeatures, type Learned } from '@/domain/help/urgentChance';
import { wordsOfConcern } from '@/domain/help/wordsOfConcern';

import { lessons, thinned } from './lessons';
import { readLines, readUrgencyExamples, type Phrasing } from './phrasings';

const PASSES = 30;
const LEARNING_RATE = 0.5;
const SHRINKAGE = 0.001;
/** Lighter weights seldom change an answer, and would be most of the file. */
const LEAST_WEIGHT = 0.25;

function countsOf(names: string[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const name of names) counts.set(name, (counts.get(name) ?? 0) + 1);
  return counts;
}

function joinedByKey(pairs: [key: string, value: string][]): Record<string, string> {
  const lists = new Map<string, Set<string>>();
  for (const [key, value] of pairs) lists.set(key, (lists.get(key) ?? new Set<string>()).add(value));
  return Object.fromEntries([...lists].map(([key, values]) => [key, [...values].join(' ')]));
}

function lexiconOf(texts: string[]): Lexicon {
  const groupLines = readLines('wordGroups.txt');
  const memberships = groupLines.flatMap((line) => {
    const [group, phrases] = line.split(':');
    return phrases.split(',').map((phrase): [string, string] => [wordsOf(phrase).map(stemOf).join(' '), group]);
  });
  const uses = countsOf([...texts, ...groupLines].flatMap(wordsOf).filter((word) => !/\d/.test(word)));
  const commonestFirst = [...uses].sort(([, a], [, b]) => b - a);
  return { groups: joinedByKey(memberships), words: joinedByKey(commonestFirst.map(([word]) => [word[0], word])) };
}

function urgencyOf(phrasings: Phrasing[], reader: FeatureReader): Learned['urgency'] {
  const examples = phrasings.map(({ intent, text }) => ({
    urgent: intent === 'urgent',
    features: [...urgencyFeatures(reader, wordsOfConcern(text))],
  }));
  const weights = new Map<string, number>();
  const weightOf = (name: string): number => weights.get(name) ?? 0;
  for (const { example, pass, rate } of lessons(examples, PASSES)) {
    const features = thinned(example.features, pass);
    const error = chanceOf(features, weightOf) - Number(example.urgent);
    for (const [name, value] of features)
      weights.set(name, weightOf(name) - LEARNING_RATE * rate * (error * value + SHRINKAGE * weightOf(name)));
  }
  const telling = [...weights].filter(([, weight]) => Math.abs(weight) >= LEAST_WEIGHT);
  return Object.fromEntries(telling.map(([name, weight]) => [name, Math.round(weight * 10) / 10]));
}

/** What phone and server both need of the phrasings. The same files always give the same result. */
export function learnPhrasings(phrasings = readUrgencyExamples()): Learned {
  const lexicon = lexiconOf(phrasings.map(({ text }) => text));
  return { ...lexicon, urgency: urgencyOf(phrasings, new FeatureReader(lexicon)) };
}
