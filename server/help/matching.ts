import { FEATURE_READER } from '@/domain/help/urgentChance';

import { Classifier, type Guess } from './classifier';
import { readPhrasings, type Intent } from './phrasings';

export type Matcher = (text: string) => Guess<Intent>[];

/** Ranks the topics of a message that is no emergency. */
export function buildMatcher(): Matcher {
  const classifier = new Classifier(
    readPhrasings()
      .filter(({ intent }) => intent !== 'urgent')
      .map(({ intent, text }) => ({ label: intent, features: FEATURE_READER.read(text) })),
  );
  return (text) => classifier.rank(FEATURE_READER.read(text));
}
