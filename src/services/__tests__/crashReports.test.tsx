import { recordError } from '@react-native-firebase/crashlytics';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { TurboModuleRegistry } from 'react-native';

import { ScreenError } from '@/components/shell/ErrorScreen';

import { crashReports } from '../crashReports';

jest.mock('@react-native-firebase/crashlytics', () => ({ getCrashlytics: jest.fn(), recordError: jest.fn() }));

const FRAME = '    at save (address at index.bundle:1:5210)';
const message = 'ann@example.com weighs\n    at 81.5 (kg:1:2)';
const leaky = Object.assign(new TypeError(message), { stack: `TypeError: ${message}\n${FRAME}` });
const anonymous = expect.objectContaining({ message: 'TypeError', stack: `TypeError\n${FRAME}` });

test('a caught or uncaught error is reported without its message, and the member can carry on', async () => {
  const libraryHandler = jest.fn();
  ErrorUtils.setGlobalHandler(libraryHandler);
  jest.spyOn(TurboModuleRegistry, 'get').mockReturnValueOnce({});
  const development = jest.replaceProperty(globalThis, '__DEV__', false);
  crashReports.start();
  development.restore();

  ErrorUtils.getGlobalHandler()(leaky, true);
  expect(libraryHandler).toHaveBeenCalledWith(anonymous, true);

  const retry = jest.fn();
  await render(<ScreenError error={leaky} retry={retry} />);
  expect(recordError).toHaveBeenCalledWith(undefined, anonymous);
  await fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(retry).toHaveBeenCalled();
});
