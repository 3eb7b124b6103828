import { act, screen } from '@testing-library/react-native';

import { pressControl } from '@test/support/pressControl';
import { renderWithProviders } from '@test/support/renderWithProviders';

import { ResendCodeButton } from '../ResendCodeButton';

jest.useFakeTimers();

const renderButton = () =>
  renderWithProviders(<ResendCodeButton email="camille@example.com" onResent={jest.fn()} />);

it('counts the time that passed while timers were suspended', async () => {
  await renderButton();

  jest.setSystemTime(Date.now() + 20_000);
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(screen.getByText('Renvoyer le code dans 9 s')).toBeOnTheScreen();
});

it('requests a new code after the countdown', async () => {
  const { fakeApi } = await renderButton();
  await act(() => jest.advanceTimersByTimeAsync(30_000));

  await pressControl('Renvoyer le code');

  await screen.findByText('Nouveau code envoyé');
  expect(fakeApi.listRequests('POST /auth/email-codes')).toHaveLength(1);
});
