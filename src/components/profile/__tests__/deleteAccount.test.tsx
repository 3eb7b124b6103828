import { act, screen } from '@testing-library/react-native';

import { pressControl } from '@test/support/pressControl';
import { renderApp } from '@test/support/renderApp';

jest.useFakeTimers();

const url = '/profile/delete-account';
const DELETE_LABEL = 'Supprimer mon compte et mes données';

it('returns to sign-in once confirmed', async () => {
  await renderApp({ url });
  await pressControl(DELETE_LABEL);

  await pressControl('Supprimer définitivement');

  expect(await screen.findByText('Votre compte a été supprimé.')).toBeOnTheScreen();
});

it('sends no request when cancelled', async () => {
  const { fakeApi } = await renderApp({ url });
  await pressControl(DELETE_LABEL);

  await pressControl('Annuler');

  expect(fakeApi.listRequests('DELETE /account')).toEqual([]);
});

it('stays signed in when the request fails', async () => {
  const { fakeApi, session } = await renderApp({ url });
  fakeApi.failNextRequest('DELETE /account', 'service_unavailable');
  await pressControl(DELETE_LABEL);

  await pressControl('Supprimer définitivement');

  await screen.findByText(/momentanément indisponible/);
  expect(session.store.getState().status).toBe('signedIn');
});

it('is disabled offline', async () => {
  const { platform } = await renderApp({ url });

  await act(async () => platform.setOnline(false));

  expect(await screen.findByRole('button', { name: DELETE_LABEL })).toBeDisabled();
});
