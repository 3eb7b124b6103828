import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { FAKE_EMAIL_CODE } from '@test/fakeApi/authEndpoints';
import { createFakePlatform } from '@test/fakes/createFakePlatform';
import { pressControl } from '@test/support/pressControl';
import { renderApp, renderSignedOutApp } from '@test/support/renderApp';

jest.useFakeTimers();

const findHomeTitle = () => screen.findByRole('heading', { name: 'Mes parcours' });

async function submitEmail(email = 'camille@example.com') {
  await userEvent.paste(await screen.findByLabelText('Votre adresse e-mail'), email);
  await pressControl('Recevoir un code');
}

async function pasteCode(text: string) {
  fireEvent.changeText(await screen.findByLabelText('Code à 6 chiffres'), text);
}

describe('email', () => {
  it('is sent without its capitals and surrounding spaces', async () => {
    const { fakeApi } = await renderSignedOutApp();

    await submitEmail(' Camille@Example.com ');

    await screen.findByText('camille@example.com');
    expect(fakeApi.listRequests('POST /auth/email-codes')).toMatchObject([
      { body: { email: 'camille@example.com', language: 'fr' } },
    ]);
  });

  it('is rejected when incomplete', async () => {
    await renderSignedOutApp();

    await submitEmail('camille@');

    expect(await screen.findByRole('alert')).toHaveTextContent(/adresse complète/);
  });

  it.each([
    ['lostRequest', /Vérifiez votre réseau/],
    ['rate_limited', /Trop de demandes/],
  ] as const)('shows the cause after %s', async (failure, expectedText) => {
    const { fakeApi } = await renderSignedOutApp();
    fakeApi.failNextRequest('POST /auth/email-codes', failure);

    await submitEmail();

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedText);
  });
});

describe('code', () => {
  it('signs in when pasted with surrounding text', async () => {
    await renderSignedOutApp();
    await submitEmail();

    await pasteCode(`Votre code : ${FAKE_EMAIL_CODE}.`);

    expect(await findHomeTitle()).toBeOnTheScreen();
  });

  it('is cleared when wrong', async () => {
    await renderSignedOutApp();
    await submitEmail();

    await pasteCode('999999');

    await screen.findByText(/Ce code n’est pas le bon/);
    expect(screen.getByLabelText('Code à 6 chiffres')).toHaveDisplayValue('');
  });

  it('can be submitted again after a network failure', async () => {
    const { fakeApi } = await renderSignedOutApp();
    fakeApi.failNextRequest('POST /auth/sessions/email', 'lostRequest');
    await submitEmail();
    await pasteCode(FAKE_EMAIL_CODE);
    await screen.findByRole('alert');

    await pressControl('Se connecter');

    expect(await findHomeTitle()).toBeOnTheScreen();
  });
});

describe('social sign-in', () => {
  it('opens the app', async () => {
    await renderSignedOutApp();

    await pressControl('Continuer avec Apple');

    expect(await findHomeTitle()).toBeOnTheScreen();
  });

  it('shows no error when cancelled', async () => {
    const { platform } = await renderSignedOutApp();
    platform.socialSignIn.credential = null;

    await pressControl('Continuer avec Apple');

    await waitFor(() => expect(screen.getByLabelText('Continuer avec Apple')).not.toBeBusy());
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('offers only the configured providers', async () => {
    const platform = createFakePlatform();
    platform.socialSignIn.providers = ['google'];

    await renderSignedOutApp({ platform });

    expect(await screen.findByRole('button', { name: /Continuer avec/ })).toHaveTextContent(
      /Google/,
    );
  });
});

it('switches to English at once', async () => {
  await renderSignedOutApp();

  await pressControl('English');

  expect(await screen.findByRole('button', { name: 'Get a code' })).toBeOnTheScreen();
});

it.each([
  ['sheet', 'Modifier mon profil'],
  ['dialog', 'Se déconnecter'],
])('explains a session that expires while a %s is open', async (_overlay, buttonName) => {
  const { session } = await renderApp({ url: '/profile' });
  await pressControl(buttonName);

  await act(() => session.signOut('expired'));

  expect(await screen.findByText(/Votre connexion a expiré/)).toBeOnTheScreen();
});
