import { isUtf8 } from 'node:buffer';

import { type ParseError, parse, printParseErrorCode } from 'jsonc-parser';
import { decode } from 'whatwg-encoding';

import { Refused } from '../http/refusals';

const CAUSES: Partial<Record<ReturnType<typeof printParseErrorCode>, string>> = {
  CommaExpected: 'a comma is missing',
  ColonExpected: 'a colon is missing',
  ValueExpected: 'a value is missing',
  CloseBraceExpected: 'a closing } is missing',
  CloseBracketExpected: 'a closing ] is missing',
  UnexpectedEndOfString: 'a closing quotation mark is missing',
  EndOfFileExpected: 'there is more text after the end',
  InvalidSymbol: 'text must be in straight double quotation marks, and numbers take a decimal point',
};

function unreadable(why: string): Refused {
  return new Refused(400, 'invalid', `Nothing was imported. ${why}`);
}

/** Reads JSON as editors save it: UTF-8, UTF-16 or Windows-1252, with comments and trailing commas allowed. */
export function parseFileBytes(bytes: Buffer): unknown {
  // A byte order mark overrides the encoding named here.
  const text = decode(bytes, isUtf8(bytes) ? 'UTF-8' : 'windows-1252');
  if (text.trim() === '') throw unreadable('The file is empty.');
  if (text.includes('\0')) throw unreadable('The file is not plain text. Save it as JSON in UTF-8.');

  const errors: ParseError[] = [];
  let content: unknown;
  try {
    content = parse(text, errors, { allowTrailingComma: true });
  } catch {
    throw unreadable('The file nests its brackets too deeply.');
  }
  if (errors.length === 0) return content;
  const [{ error, offset }] = errors;
  if (text.slice(0, offset).trim() === '') throw unreadable('The file is not JSON, which starts with { or [.');
  const lines = text.slice(0, offset).split(/\r\n?|\n/);
  const cause = CAUSES[printParseErrorCode(error)] ?? 'this is not JSON';
  throw unreadable(`At line ${lines.length}, column ${lines[lines.length - 1].length + 1}, ${cause}.`);
}
