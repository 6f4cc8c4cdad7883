// Every pattern reads plain words with single spaces between them. Gaps are bounded, so time grows with length alone.

export const gap = (words: number): string => ` (?:\\S+ ){0,${words}}`;
export const followedBy = (first: string, second: string, words = 3): string =>
  `(?:${first})${gap(words)}(?:${second})`;
export const near = (one: string, other: string, words = 4): string =>
  `${followedBy(one, other, words)}|${followedBy(other, one, words)}`;
export const anyOf = (patterns: string[]): string => `\\b(?:${patterns.join('|')})\\b`;

export const SELF = 'myself|himself|herself|themselves';
export const MY = '(?:my|his|her)';
export const MEDICINE =
  'pills?|tablets|meds|medicines?|medications?|insulin|painkillers|paracetamol|tylenol|aspirin|advil|ibuprofen|codeine|morphine|oxy\\w*|opioids?|warfarin|metformin|digoxin|valium|xanax|ambien|sleepers|capsules|prescriptions?|doses?';
export const ATTACK = '(?:heart attack|stroke|cardiac arrest|seizure)s?';
export const VOMIT =
  '(?:throw|throws|throwing|threw) (?:\\S+ ){0,3}up|vomit\\w*|puk(?:e|es|ed|ing)|(?:be|being|been) sick';
