import { expect, test } from 'vitest';

import { printedPageHtml } from '../printedPage';

test('what members and staff wrote stays text on a printed page', () => {
  const text = '<b>Mac & cheese</b>';
  const html = printedPageHtml({ title: text, note: text, sections: [{ heading: text, note: text, lines: [text] }] });
  expect(html).not.toContain('<b>');
  expect(html.split('&#60;b&#62;Mac &#38; cheese')).toHaveLength(7);
});
