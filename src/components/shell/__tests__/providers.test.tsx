import { act, render, screen } from '@testing-library/react-native';
import { memo } from 'react';

import { BackButton } from '@/components/ui/BackButton';
import { i18n } from '@/i18n';
import { useLook } from '@/theme/look';

import { LookProvider } from '../LookProvider';
import { WordingProvider } from '../WordingProvider';

jest.unmock('expo-router');

test('a change of language redraws the words on the screen', async () => {
  i18n.addResourceBundle('cs', 'translation', { common: { back: 'Zpět' } });
  await render(
    <WordingProvider>
      <BackButton />
    </WordingProvider>,
  );
  expect(screen.getByText('Back')).toBeOnTheScreen();
  await act(() => i18n.changeLanguage('cs'));
  expect(screen.getByText('Zpět')).toBeOnTheScreen();
  await act(() => i18n.changeLanguage('en'));
  expect(screen.getByText('Back')).toBeOnTheScreen();
});

test('pages are not redrawn while the look stays the same', async () => {
  const drawn = jest.fn();
  const Page = memo(function Page() {
    drawn(useLook());
    return null;
  });
  const app = () => (
    <LookProvider>
      <Page />
    </LookProvider>
  );
  await render(app());
  drawn.mockClear();
  await screen.rerender(app());
  expect(drawn).not.toHaveBeenCalled();
});
