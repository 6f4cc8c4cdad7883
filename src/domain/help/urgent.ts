import { urgentChance } from './urgentChance';
import { urgentSigns } from './urgentSigns';
import { wordsOfConcern } from './wordsOfConcern';

export const EMERGENCY_GUIDANCE =
  'If you or someone else may be in danger, call 911 or your local emergency number now. Do not wait for a reply here.\n' +
  'If you are thinking of harming yourself, or are struggling with eating, you are not alone: call or text 988 in the United States, at any hour.';

/** Under a half, since a missed emergency costs more than a needless warning. */
const LIKELY_FROM = 0.3;
/** Out of its setting, many a sentence sounds a little alarming. */
const SENTENCE_LIKELY_FROM = 0.8;

/** Each look for an emergency in turn, true where it sees one. All are short, so a screen can draw between them. */
export function* urgencyChecks(text: string): Generator<boolean> {
  const passages: string[] = [];
  // Some signs run across sentences, and some need a sentence's end: "I stopped eating", but not "eating meat".
  for (const passage of new Set([text, ...text.split(/[.!?\n]+/)])) {
    const words = wordsOfConcern(passage);
    passages.push(words);
    yield false;
    yield urgentChance(words) >= (passage === text ? LIKELY_FROM : SENTENCE_LIKELY_FROM);
  }
  for (const sign of urgentSigns()) yield passages.some((words) => sign.test(words));
}

/** Whether a message may describe an emergency. A needless warning costs little, so "no chest pain" counts. */
export function soundsUrgent(text: string): boolean {
  for (const seen of urgencyChecks(text)) if (seen) return true;
  return false;
}
