import { render, screen } from '@testing-library/react-native';

import { pressControl } from '@test/support/pressControl';
import { renderApp } from '@test/support/renderApp';

import { CrashScreen } from '../CrashScreen';

it('offers a retry on the crash screen, with no provider', async () => {
  const retry = jest.fn();
  render(<CrashScreen retry={retry} />);

  await pressControl('Réessayer');

  expect(retry).toHaveBeenCalledTimes(1);
});

it('leads from an unknown link to the routes tab', async () => {
  await renderApp({ url: '/unknown' });

  await pressControl('Revenir à l’accueil');

  expect(await screen.findByRole('tab', { name: 'Parcours' })).toBeSelected();
});
