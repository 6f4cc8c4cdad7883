import fc from 'fast-check';
import { expect, test } from 'vitest';

import { splitTypedItems } from '../typedItem';

test.each([
  ['milk, 6 eggs,bread; 1,5 kg carrots', ['milk', '6 eggs', 'bread', '1,5 kg carrots']],
  ['2 pints milk, birthday card, potatoes', ['2 pints milk', 'birthday card', 'potatoes']],
  ['milk, the blue one, eggs, 12, bread', ['milk, the blue one', 'eggs, 12', 'bread']],
  ['milk,6 eggs', ['milk', '6 eggs']],
  ['stamps; birthday card', ['stamps', 'birthday card']],
  ['eggs, 12', ['eggs, 12']],
  ['milk, the blue one', ['milk, the blue one']],
  ['milk, semi-skimmed', ['milk, semi-skimmed']],
])('%j is the items %j', (text, items) => expect(splitTypedItems(text)).toEqual(items));

test('splitting loses no word', () => {
  const piece = fc.constantFrom('milk', 'eggs', 'card', 'the big one', '12', '1,5 kg', ',', ', ', ';', ' ');
  const letters = (text: string) => text.replace(/[,; ]/g, '');
  fc.assert(
    fc.property(fc.array(piece), (pieces) => {
      expect(letters(splitTypedItems(pieces.join('')).join(''))).toBe(letters(pieces.join('')));
    }),
  );
});
