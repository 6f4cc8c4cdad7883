import { articlesOf, paragraphsOf } from '@/domain/help/article';
import { HELP_LIBRARY } from '@/domain/help/library';
import { HELP_TOPICS, type HelpTopic } from '@/domain/help/topics';

import { Classifier, type Guess } from './classifier';
import { FeatureReader, readLines } from './features';

/** `person` asks for a human. `other` is anything that no article covers. */
export type Intent = HelpTopic | 'person' | 'other';
export const INTENTS: readonly Intent[] = [...HELP_TOPICS, 'person', 'other'];

export interface Phrasing {
  intent: Intent;
  text: string;
}

export type Matcher = (text: string) => Guess<Intent>[];

/** Emergencies are worded so variously that, any odd sentence looks like one. Without one of these, a guess must be firm. */
const WORRYING_GROUPS = ['@body', '@alarming', '@despair', '@restricting'];
const FIRM_FROM = 0.6;

export function readPhrasings(): Phrasing[] {
  return INTENTS.flatMap((intent) => readLines(`phrasings/${intent}.txt`).map((text) => ({ intent, text })));
}

/** Emergencies told so indirectly that no rule could catch them without many false alarms. Only the classifier learns them. */
export function readIndirectEmergencies(): Phrasing[] {
  return readLines('phrasings/urgent-indirect.txt').map((text) => ({ intent: 'urgent', text }));
}

export function buildMatcher(phrasings: readonly Phrasing[]): Matcher {
  const articles = articlesOf(HELP_LIBRARY);
  const reader = new FeatureReader([...phrasings.map(({ text }) => text), ...articles.flatMap(paragraphsOf)]);
  const classifier = new Classifier(
    phrasings.map(({ intent, text }) => ({ label: intent, features: reader.read(text) })),
  );
  return (text) => {
    const features = reader.read(text);
    const worrying = WORRYING_GROUPS.some((group) => features.has(group));
    return classifier
      .rank(features)
      .filter(({ label, chance }) => label !== 'urgent' || worrying || chance >= FIRM_FROM);
  };
}
