import { expect, test } from 'vitest';

import { splitTypedItems } from '../typedItem';

test.each([
  ['milk, 6 eggs,bread; 1,5 kg carrots', ['milk', '6 eggs', 'bread', '1,5 kg carrots']],
  ['eggs, 12', ['eggs, 12']],
  ['milk, the blue one', ['milk, the blue one']],
])('%j is the items %j', (text, items) => expect(splitTypedItems(text)).toEqual(items));
