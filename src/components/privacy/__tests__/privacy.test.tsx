import { screen } from '@testing-library/react-native';

import { createFakePlatform } from '@test/fakes/createFakePlatform';
import { pressControl } from '@test/support/pressControl';
import { renderSignedOutApp } from '@test/support/renderApp';

it('shows the configured contact before sign-in and offline', async () => {
  const platform = createFakePlatform();
  platform.setOnline(false);
  await renderSignedOutApp({ platform });

  await pressControl('Vos données et vos droits', 'link');

  expect(await screen.findByText('contact@lacet.test')).toBeOnTheScreen();
});

it('goes back to sign-in when a link opened it', async () => {
  await renderSignedOutApp({ url: '/privacy' });

  await pressControl('Retour');

  expect(await screen.findByLabelText('Votre adresse e-mail')).toBeOnTheScreen();
});
