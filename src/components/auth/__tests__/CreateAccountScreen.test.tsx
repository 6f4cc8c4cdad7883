import { fireEvent, render, screen } from '@testing-library/react-native';

import { api } from '@/services/api';
import { startSession } from '@/stores/session';

import { CreateAccountScreen } from '../CreateAccountScreen';

jest.mock('@/stores/session', () => ({ ...jest.requireActual('@/stores/session'), startSession: jest.fn() }));

const SESSION = {
  token: 'token',
  account: { id: '6f1c2a52-7d0e-4b7a-9c55-0d3f5b1e8a11', email: 'ann@example.com', role: 'member' },
};
const press = (name: string) => fireEvent.press(screen.getByRole('button', { name }));

test('on a production server, a new address is confirmed by its code, and can be corrected first', async () => {
  const post = jest.spyOn(api, 'post').mockResolvedValue({ data: { confirm: true } });
  await render(<CreateAccountScreen />);
  await fireEvent.changeText(screen.getByLabelText('Email'), 'ann@exampel.com');
  await fireEvent.changeText(screen.getByLabelText('Password'), 'short');
  await press('Create account');
  expect(await screen.findByText('Use 8 to 200 characters.')).toBeOnTheScreen();
  await fireEvent.changeText(screen.getByLabelText('Password'), 'long enough');
  await press('Create account');
  await press('Change the address');
  await fireEvent.changeText(screen.getByLabelText('Email'), 'ann@example.com');
  await press('Create account');
  expect(startSession).not.toHaveBeenCalled();

  post.mockResolvedValue({ data: SESSION });
  await fireEvent.changeText(screen.getByTestId('otp_input_0'), '123 456');
  await press('Confirm');
  expect(post).toHaveBeenLastCalledWith('/auth/register/confirm', {
    email: 'ann@example.com',
    password: 'long enough',
    code: '123456',
  });
  expect(startSession).toHaveBeenCalledWith(SESSION);
});
