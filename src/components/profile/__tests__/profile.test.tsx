import { screen, userEvent } from '@testing-library/react-native';

import { darkColors } from '@/lib/theme/colors';
import { createTestContext } from '@test/createTestContext';
import { pressControl } from '@test/pressControl';
import { renderApp } from '@test/renderApp';
import { buildNewRoute } from '@test/routeBuilders';

const url = '/profile';

async function submitDisplayName(displayName: string) {
  await pressControl('Modifier mon profil');
  await userEvent.paste(screen.getByLabelText('Prénom ou pseudo'), displayName);
  await pressControl('Enregistrer');
}

describe('display name', () => {
  it('shows once saved', async () => {
    await renderApp({ url });

    await submitDisplayName(' Dominique ');

    expect(await screen.findByText('Dominique')).toBeOnTheScreen();
  });

  it.each([
    ['  ', /Indiquez un prénom/],
    ['a'.repeat(41), /trop long/],
  ])('is rejected when it is "%s"', async (displayName, expectedText) => {
    await renderApp({ url });

    await submitDisplayName(displayName);

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedText);
  });

  it('stays in the form when saving fails', async () => {
    const { fakeApi } = await renderApp({ url });
    fakeApi.failNextRequest('PATCH /account', 'service_unavailable');

    await submitDisplayName('Dominique');

    await screen.findByText(/momentanément indisponible/);
    expect(screen.getByLabelText('Prénom ou pseudo')).toHaveDisplayValue('Dominique');
  });
});

describe('preferences', () => {
  it('shows totals in the chosen units', async () => {
    await renderApp({ url });

    await pressControl(/Unités/);
    await pressControl('Miles, pieds', 'radio');

    expect(await screen.findByLabelText('Distance 0,0 mi')).toBeOnTheScreen();
  });

  it('switches to English at once', async () => {
    await renderApp({ url });

    await pressControl(/Langue/);
    await pressControl('English', 'radio');

    expect(await screen.findByText('Delete my account and data')).toBeOnTheScreen();
  });

  it('switches to the dark theme at once', async () => {
    await renderApp({ url });

    await pressControl(/Apparence/);
    await pressControl('Sombre', 'radio');

    expect(screen.getByRole('heading', { name: 'Profil' })).toHaveStyle({ color: darkColors.text });
  });
});

describe('sign-out', () => {
  it('warns about unsynced routes', async () => {
    const context = await createTestContext();
    context.platform.setOnline(false);
    await context.routes.createRoute(buildNewRoute());
    await renderApp({ url, context });

    await pressControl('Se déconnecter');

    expect(await screen.findByText(/1 parcours n’est pas encore synchronisé/)).toBeOnTheScreen();
  });

  it('warns about a running recording', async () => {
    const context = await createTestContext();
    await context.recorder.startOuting({ name: 'Sortie', sport: 'hike', route: null });
    await renderApp({ url, context });

    await pressControl('Se déconnecter');

    expect(await screen.findByText(/Une sortie est en cours/)).toBeOnTheScreen();
  });
});
