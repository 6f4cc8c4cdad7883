export const EMERGENCY_GUIDANCE =
  'If you or someone else may be in danger, call 911 or your local emergency number now. Do not wait for a reply here. ' +
  'If you are thinking of harming yourself, or are struggling with eating, call or text 988 in the United States.';

const URGENT_SIGNS = [
  /\bchest\b.*\b(pain|hurt|tight)|\b(pain|tight)\w*\b.*\bchest\b|heart attack|stroke/,
  /\b(cant|cannot|trouble|hard to|short of) breath/,
  /\bfaint|passed out|collapsed/,
  /suicid|(kill|hurt|harm)\w* myself|self harm|want to die/,
  /starv\w* myself|(make|making) myself (sick|throw up|vomit)|anorexi|bulimi/,
];

/** Whether a message may describe an emergency. It runs on the phone too, so that guidance shows offline. */
export function soundsUrgent(text: string): boolean {
  const plain = text
    .toLowerCase()
    .replace(/['’]/g, '')
    .replace(/[^a-z0-9]+/g, ' ');
  return URGENT_SIGNS.some((sign) => sign.test(plain));
}
