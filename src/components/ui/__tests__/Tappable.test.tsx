import { fireEvent, render, screen } from '@testing-library/react-native';

import { Button } from '../Button';

jest.unmock('@/services/doubleTap');

test('a double tap repeats on one control, but never falls through to another', async () => {
  const pressed = [];
  await render(
    <>
      {['Swap', 'Soup'].map((label) => (
        <Button key={label} label={label} onPress={() => pressed.push(label)} />
      ))}
    </>,
  );
  for (const [name, timestamp] of [
    ['Swap', 0],
    ['Swap', 200],
    ['Soup', 400],
    ['Soup', 1500],
  ]) {
    await fireEvent.press(screen.getByRole('button', { name }), { nativeEvent: { timestamp, pageX: 100, pageY: 300 } });
  }
  expect(pressed).toEqual(['Swap', 'Swap', 'Soup']);
});
