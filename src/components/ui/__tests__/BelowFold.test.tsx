import { render } from '@testing-library/react-native';
import { useLayoutEffect } from 'react';

import { BelowFold } from '../BelowFold';

test('what lies below the fold follows a new subject late, and any other change at once', async () => {
  const drawn = [];
  function Part({ text }) {
    useLayoutEffect(() => void drawn.push(text), [text]);
    return null;
  }
  const page = (day, state) => (
    <>
      <BelowFold subject={day}>
        <Part text={`below: ${day} ${state}`} />
      </BelowFold>
      <Part text={`above: ${day} ${state}`} />
    </>
  );
  const { rerender } = await render(page('Monday', 'planned'));
  await rerender(page('Monday', 'eaten'));
  await rerender(page('Tuesday', 'planned'));
  expect(drawn).toEqual([
    'above: Monday planned',
    'below: Monday planned',
    'below: Monday eaten',
    'above: Monday eaten',
    'above: Tuesday planned',
    'below: Tuesday planned',
  ]);
});
