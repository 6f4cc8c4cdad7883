import { isOneSlipFrom, plainWords } from './plainWords';
import { HARMLESS_PHRASES, URGENT_SIGNS } from './urgentSigns';

export const EMERGENCY_GUIDANCE =
  'If you or someone else may be in danger, call 911 or your local emergency number now. Do not wait for a reply here. ' +
  'If you are thinking of harming yourself, or are struggling with eating, you are not alone: call or text 988 in the United States, at any hour.';

/** Worth reading through a typing slip. */
const TELLING_WORDS = (
  'chest breath breathe breathing breathless fainted fainting collapsed unconscious suicide suicidal overdose overdosed ' +
  'ambulance anorexia anorexic bulimia bulimic laxatives seizure swollen swelling throat tongue myself slurred attack ' +
  'stroke starving vomiting purging choking anaphylaxis anaphylactic disorder dizzy'
).split(' ');

/** Real words that are one slip from a telling word. */
const LOOKALIKES = new Set(
  (
    'cheat chess crest chet cheats chests chefs breadth breach wreath painted painting tainted smelling spelling selling dwelling ' +
    'shelling swilling threat blurred attach strike stoke store stoked strode stroked strokes starting staring ' +
    'starring urging cooking fizzy'
  ).split(' '),
);

const SPELLINGS: Record<string, string> = {
  cannot: 'cant',
  couldnt: 'cant',
  breth: 'breath',
  breeth: 'breathe',
  breething: 'breathing',
  hart: 'heart',
  pian: 'pain',
  pane: 'pain',
  feint: 'faint',
  wanna: 'want to',
  gonna: 'going to',
};

function mended(word: string): string {
  if (typeof SPELLINGS[word] === 'string') return SPELLINGS[word];
  if (word.length < 4 || LOOKALIKES.has(word) || TELLING_WORDS.includes(word)) return word;
  return TELLING_WORDS.find((telling) => isOneSlipFrom(word, telling)) ?? word;
}

function hasUrgentSign(text: string): boolean {
  const sentence = plainWords(text)
    .map(mended)
    .join(' ')
    .replace(/\b(can|could) not\b/g, 'cant')
    .replace(/\b(do|did|does|have|has|is|was) not\b/g, '$1nt')
    .replace(/\bwill not\b/g, 'wont')
    .replace(/\bmy self\b/g, 'myself')
    .replace(HARMLESS_PHRASES, '_');
  return URGENT_SIGNS.some((sign) => sign.test(sentence));
}

/**
 * Whether a message may describe an emergency. It runs on the phone too, so that guidance shows offline. A needless
 * warning costs little, so "no chest pain" counts.
 */
export function soundsUrgent(text: string): boolean {
  // Some signs run across sentences, and some need a sentence's end: "I stopped eating", but not "eating meat".
  return [...new Set([text, ...text.split(/[.!?\n]+/)])].some(hasUrgentSign);
}
