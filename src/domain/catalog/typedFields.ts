// Schemas for values as staff type them, in a form or in a file. Each takes its limits from the stored field's schema.
import { z } from 'zod';

import { roundToPlaces } from '@/domain/numbers/rounding';
import { type NumberProblem, type NumberRange, readTypedNumber, type TypedNumber } from '@/domain/numbers/typedNumber';

import { plainWords } from './dietWords';

const MISSING = 'Fill this in.';
const RANGE = /\d\s*(?:[-–]|to|or)\s*\d/;
const FRACTION_PLACES = 4;
const COOKS_DENOMINATORS = [2, 3, 4, 8];

function expecting(what: string): { error: (issue: { input?: unknown }) => string } {
  return { error: ({ input }) => (input === undefined || input === null ? MISSING : `This must be ${what}.`) };
}

function tidy(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\u200b\ufeff]/g, '')
    .replace(/[\s\0-\x1f\x7f]+/g, ' ')
    .trim();
}

export function typedText({ minLength, maxLength }: z.ZodString): z.ZodString {
  return z
    .string(expecting('text'))
    .overwrite(tidy)
    .min(minLength ?? 0, MISSING)
    .max(maxLength ?? Infinity, `Keep this to ${maxLength} characters.`);
}

/** "Bell pepper" is `bell_pepper`. */
export function asKeyword(text: string): string {
  return plainWords(text).replaceAll(' ', '_');
}

export function typedChoice<const Option extends string>(options: readonly Option[]): z.ZodType<Option, string> {
  const choose = `Choose one of: ${options.join(', ')}.`;
  return z.string(choose).overwrite(asKeyword).pipe(z.enum(options, choose)).describe(choose);
}

/** A third is stored as 0.3333. A decimal keeps all its places. */
function readStaffNumber(typed: string | number, range: NumberRange): TypedNumber {
  if (typeof typed === 'number') return { value: typed };
  const read = readTypedNumber(tidy(typed), range);
  return read.problem || /[.,]/.test(typed) ? read : { value: roundToPlaces(read.value, FRACTION_PLACES) };
}

function numberMessage(problem: NumberProblem, typed: string | number, { min, max, whole }: NumberRange): string {
  if (problem === 'empty') return MISSING;
  if (RANGE.test(String(typed))) return 'Use one number, not a range.';
  if (problem === 'notANumber') return 'Use a number without a unit, like 12, 12.5 or 1/2.';
  if (problem === 'ambiguous') return `"${typed}" could be read two ways. Leave out the mark for thousands.`;
  return `Use a ${whole ? 'whole ' : ''}number from ${min} to ${max}.`;
}

/** `blank` is what an empty box stands for, where it may be left empty. */
export function typedNumber(stored: z.ZodNumber, blank?: number): z.ZodType<number, string | number> {
  const range = { min: stored.minValue ?? 0, max: stored.maxValue ?? Infinity, whole: stored.isInt };
  return z.union([z.number(), z.string()], expecting('a number')).transform((typed, context) => {
    const { value, problem = 'outOfRange' } = readStaffNumber(typed, range);
    if (problem === 'empty' && blank !== undefined) return blank;
    if (value !== undefined && value >= range.min && value <= range.max && (!range.whole || Number.isInteger(value)))
      return value;
    context.addIssue({ code: 'custom', message: numberMessage(problem, typed, range) });
    return z.NEVER;
  });
}

/** Text that `typedNumber` reads back as the same number. */
export function numberAsTyped(value: number): string {
  // Three decimals could be taken for a group of thousands.
  return String(value).replace(/^[1-9]\d{0,2}\.\d{3}$/, '$&0');
}

/** As `numberAsTyped`, with the fractions that cooks use. */
export function amountAsTyped(value: number): string {
  if (Number.isInteger(value)) return String(value);
  const whole = Math.floor(value);
  const fractions = COOKS_DENOMINATORS.map((denominator) =>
    `${whole || ''} ${Math.round((value - whole) * denominator)}/${denominator}`.trim(),
  );
  return (
    fractions.find((fraction) => readStaffNumber(fraction, { min: 0, max: Infinity }).value === value) ??
    numberAsTyped(value)
  );
}

export function typedList<Item extends z.ZodType>(item: Item, stored: z.ZodArray): z.ZodArray<Item> {
  const most = z.toJSONSchema(stored).maxItems ?? Infinity;
  return z.array(item, expecting('a list in square brackets')).max(most, `Keep this list to ${most} items.`);
}

export const typedSwitch = z.boolean('This must be true or false, without quotation marks.');

/** Refuses unknown fields, since a misspelled "published" would otherwise be dropped without a word. */
export function typedRecord<Shape extends z.ZodRawShape>(shape: Shape): z.ZodObject<Shape, z.core.$strict> {
  return z.strictObject(shape, {
    error: (issue) =>
      issue.code === 'unrecognized_keys'
        ? `There is no field "${issue.keys[0].slice(0, 60)}". The fields are: ${Object.keys(shape).join(', ')}.`
        : 'This must be a set of fields in curly brackets.',
  });
}
