import { answerTextOf, articlesOf } from '@/domain/help/article';
import { bareCourtesy, withoutCourtesies } from '@/domain/help/courtesies';
import { HELP_LIBRARY } from '@/domain/help/library';
import type { HelpTopic } from '@/domain/help/topics';
import { soundsUrgent } from '@/domain/help/urgent';

import { buildMatcher, type Matcher } from './matching';
import type { Intent } from './phrasings';

export interface FirstAnswer {
  /** Null when no article is a sure match. */
  topic: HelpTopic | null;
  /** Stored in the thread, which agents read: it never holds the member's own figures. */
  text: string;
  nearest: HelpTopic[];
}

const SURE_FROM = 0.33;
const NEAR_FROM = 0.04;
const MOST_NEAREST = 3;

const WITHOUT_ARTICLE = {
  // Most emergencies that the matching misses end here.
  unsure:
    'No help article is a sure match for this. A person from our team will read your message and reply here. If you or someone else feels very unwell or is in danger, do not wait: call 911. If you are in despair, call or text 988.',
  photo: 'An automatic answer can’t look at photos, but a person from our team will. A few words about it will help.',
  person: 'This answer is automatic. A person from our team will read your message and reply here.',
  greeting: 'Hello. Write your question here in your own words. A person from our team reads your messages too.',
  thanks: 'You are welcome. If anything else comes up, write here at any hour.',
};

const ANSWER_TEXTS = new Map(articlesOf(HELP_LIBRARY).map((article) => [article.topic, answerTextOf(article)]));

let matcher: Matcher | undefined;

/** Learns the phrasings, once. The server does so as it starts, so that no member waits for it. */
export function prepareMatcher(): Matcher {
  return (matcher ??= buildMatcher());
}

const isTopic = (intent: Intent): intent is HelpTopic => ANSWER_TEXTS.has(intent);

function fromArticle(topic: HelpTopic): FirstAnswer {
  return { topic, text: ANSWER_TEXTS.get(topic) ?? '', nearest: [] };
}

function withoutArticle(reason: keyof typeof WITHOUT_ARTICLE, nearest: HelpTopic[] = []): FirstAnswer {
  return { topic: null, text: WITHOUT_ARTICLE[reason], nearest };
}

/** `text` is empty when the member sent only a photo. */
export function firstAnswer(text: string): FirstAnswer {
  if (soundsUrgent(text)) return fromArticle('urgent');
  if (!text.trim()) return withoutArticle('photo');
  const courtesy = bareCourtesy(text);
  if (courtesy) return withoutArticle(courtesy);

  const guesses = prepareMatcher()(withoutCourtesies(text));
  const [{ label, chance }] = guesses;
  if (chance >= SURE_FROM && isTopic(label)) return fromArticle(label);
  if (chance >= SURE_FROM && label === 'person') return withoutArticle('person');
  const near = guesses.filter((guess) => guess.chance >= NEAR_FROM).map((guess) => guess.label);
  return withoutArticle('unsure', near.filter(isTopic).slice(0, MOST_NEAREST));
}
