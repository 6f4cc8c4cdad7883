import { HARMLESS_PHRASES } from './harmlessPhrases';
import { isOneSlipFrom, plainWords } from './plainWords';

/** Worth reading through a typing slip. */
const TELLING_WORDS = (
  'chest breath breathe breathing breathless fainted fainting collapsed unconscious suicide suicidal overdose overdosed ' +
  'ambulance anorexia anorexic bulimia bulimic laxatives seizure swollen swelling throat tongue myself slurred attack ' +
  'stroke starving vomiting purging choking anaphylaxis anaphylactic disorder dizzy ' +
  'insulin glucose diabetic bleeding unresponsive palpitations paralyzed swallow swallowed headache confused wheezing gasping'
).split(' ');

/** Real words that are one slip from a telling word. */
const LOOKALIKES = new Set(
  (
    'cheat chess crest chet cheats chests chefs breadth breach wreath painted painting tainted smelling spelling selling dwelling ' +
    'shelling swilling threat blurred attach strike stoke store stoked strode stroked strokes starting staring ' +
    'starring urging cooking fizzy blending breeding shallow wallow shallowed grasping'
  ).split(' '),
);

/** Spellings by ear, which no single slip explains, and short forms. */
const HEARD_AS = {
  cant: 'cannot couldnt carnt cnt',
  breath: 'breth breff',
  breathe: 'breeth breethe breave brethe',
  breathing: 'breething brething breeving',
  heart: 'hart haert ticker',
  pain: 'pian pane payn',
  faint: 'feint',
  fainted: 'fanted feinted',
  collapsed: 'colapst collapst clapsed',
  unconscious: 'unconshus unconcous unconsious unconcious',
  stroke: 'stroak strok',
  seizure: 'seezure siezure seisure seizer sezure',
  tongue: 'tounge tung toung',
  throat: 'throte troat',
  swollen: 'swolen swole swoll',
  numb: 'num nume',
  dizzy: 'dizy dissy',
  sugar: 'sugars suger sugers shugar',
  blood: 'blud bood',
  ambulance: 'ambulence amblance ambalance',
  suicide: 'suiside sucide sewicide',
  myself: 'meself',
  'want to': 'wanna',
  'going to': 'gonna',
};
const SPELLINGS = new Map(
  Object.entries(HEARD_AS).flatMap(([word, spellings]) => spellings.split(' ').map((typed) => [typed, word] as const)),
);

function mended(word: string): string {
  const spelled = SPELLINGS.get(word);
  if (spelled) return spelled;
  if (word.length < 4 || LOOKALIKES.has(word) || TELLING_WORDS.includes(word)) return word;
  return TELLING_WORDS.find((telling) => isOneSlipFrom(word, telling)) ?? word;
}

/** The words that an emergency is looked for in: slips mended, and harmless phrases taken out. */
export function wordsOfConcern(text: string): string {
  return plainWords(text)
    .map(mended)
    .join(' ')
    .replace(/\b(can|could) not\b/g, 'cant')
    .replace(/\b(do|did|does|have|has|is|was) not\b/g, '$1nt')
    .replace(/\bwill not\b/g, 'wont')
    .replace(/\bmy self\b/g, 'myself')
    .replace(HARMLESS_PHRASES, '_');
}
