import { plainWords } from './plainWords';

const GREETINGS =
  'hello|hi|hiya|hey|howdy|greetings|good (?:morning|afternoon|evening|day)|how are you|dear (?:sirs?|madam|team|support)(?: or madam)?|to whom it may concern';
const THANKS =
  '(?:many )?(?:thanks|thank you|thankyou|thx)(?: (?:so|very) much| a lot| in advance| again)?(?: for (?:your|the) (?:help|time))?|cheers|much appreciated|good ?bye|bye';
const PADDING =
  'please|pls|plz|kindly|(?:kind|best) regards|yours (?:sincerely|faithfully|truly)|god bless|sorry to (?:bother|trouble) you|excuse me|(?:can|could) (?:you|someone|somebody) (?:help|tell) me|i was wondering|quick question|sent from my (?:iphone|ipad|phone)';
const AFTERTHOUGHTS =
  /\b(?:ok|okay|there|dear|great|lovely|perfect|all|that|thats|it|worked|helped|sorted|got|now|and|everyone)\b/g;

const pattern = (words: string, flags?: string): RegExp => new RegExp(`\\b(?:${words})\\b`, flags);
const ANY_COURTESY = pattern(`${GREETINGS}|${THANKS}|${PADDING}`, 'g');
const ANY_THANKS = pattern(THANKS);
const ANY_GREETING = pattern(GREETINGS);

export function withoutCourtesies(text: string): string {
  return plainWords(text).join(' ').replace(ANY_COURTESY, '').trim();
}

/** What a message is, when it holds nothing but politeness. */
export function bareCourtesy(text: string): 'greeting' | 'thanks' | undefined {
  if (withoutCourtesies(text).replace(AFTERTHOUGHTS, '').trim()) return undefined;
  const plain = plainWords(text).join(' ');
  if (ANY_THANKS.test(plain)) return 'thanks';
  return ANY_GREETING.test(plain) ? 'greeting' : undefined;
}
