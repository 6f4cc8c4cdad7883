import { z } from 'zod';

export const LONGEST_MESSAGE = 4000;
const EXCERPT_LENGTH = 120;

const CONTROL_CHARACTERS = /[^\P{Cc}\n\t]/gu;
// With the u flag, a surrogate matches only when it has lost its other half.
const BROKEN_CHARACTERS = /[\uD800-\uDFFF]/gu;

/** Typed or pasted text as it is stored: trimmed, and without what PostgreSQL or a screen cannot hold. */
export function tidyMessage(typed: string): string {
  return typed.replace(/\r\n?/g, '\n').replace(CONTROL_CHARACTERS, '').replace(BROKEN_CHARACTERS, '\uFFFD').trim();
}

/** An emoji counts as one character, though a string's length says two. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

export function charactersOverLimit(typed: string): number {
  return Math.max(0, countCharacters(tidyMessage(typed)) - LONGEST_MESSAGE);
}

/** The start of a message on one line, cut between words. */
export function excerptOf(text: string): string {
  const characters = Array.from(text.replace(/\s+/g, ' '));
  if (characters.length <= EXCERPT_LENGTH) return characters.join('');
  return `${characters
    .slice(0, EXCERPT_LENGTH)
    .join('')
    .replace(/ \S{0,30}$/, '')}…`;
}

export function tidyTextSchema(longest: number): z.ZodType<string, string> {
  return z
    .string()
    .overwrite(tidyMessage)
    .refine((text) => countCharacters(text) <= longest, `Use at most ${longest.toLocaleString('en-US')} characters.`);
}
