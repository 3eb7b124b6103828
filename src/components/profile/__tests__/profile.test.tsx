import { screen, userEvent } from '@testing-library/react-native';

import { darkColors } from '@/lib/theme/colors';
import { buildArea, storeArea } from '@test/builders/offlineAreaBuilders';
import { buildNewRoute } from '@test/builders/routeBuilders';
import { createTestContext } from '@test/support/createTestContext';
import { pressControl } from '@test/support/pressControl';
import { renderApp } from '@test/support/renderApp';

jest.useFakeTimers();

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

describe('storage', () => {
  async function openStorageWithArea() {
    const context = await createTestContext();
    await storeArea(context, buildArea({ bytes: 24e6 }));
    return renderApp({ url: '/profile/storage', context });
  }

  it('counts offline maps', async () => {
    await openStorageWithArea();

    expect(await screen.findByLabelText('Utilisés par Lacet 24 Mo')).toBeOnTheScreen();
  });

  it('deletes every map pack once confirmed', async () => {
    const { platform } = await openStorageWithArea();

    await pressControl('Supprimer toutes les cartes');
    await pressControl('Supprimer');

    await screen.findByText('Cartes supprimées');
    expect(await platform.offlinePacks.listPackIds()).toEqual([]);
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
