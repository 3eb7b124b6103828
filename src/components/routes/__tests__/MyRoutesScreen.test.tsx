import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildNewRoute } from '@test/builders/routeBuilders';
import { createTestContext } from '@test/support/createTestContext';
import { pressControl } from '@test/support/pressControl';
import { renderApp } from '@test/support/renderApp';

jest.useFakeTimers();

async function renderLibrary() {
  const context = await createTestContext();
  await context.routes.createRoute(buildNewRoute({ name: 'Crêt du Loup', sport: 'hike' }));
  await context.routes.createRoute(
    buildNewRoute({ name: 'Tour du lac', sport: 'bike', kind: 'recorded' }),
  );
  await renderApp({ context });
  await screen.findByText('Crêt du Loup');
  return context;
}

function searchRoutes(query: string) {
  fireEvent.press(screen.getByRole('button', { name: 'Rechercher un parcours' }));
  fireEvent.changeText(screen.getByLabelText('Rechercher un parcours'), query);
}

describe('My Routes', () => {
  it('offers to create or import a route when the account is empty', async () => {
    await renderApp();

    expect(await screen.findByRole('button', { name: 'Nouvel itinéraire' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Importer un fichier GPX' })).toBeOnTheScreen();
  });

  it('filters by sport', async () => {
    await renderLibrary();

    fireEvent.press(screen.getByRole('checkbox', { name: 'Vélo' }));

    expect(screen.getByText('Tour du lac')).toBeOnTheScreen();
    expect(screen.queryByText('Crêt du Loup')).not.toBeOnTheScreen();
  });

  it('filters by kind', async () => {
    await renderLibrary();

    fireEvent.press(screen.getByRole('radio', { name: 'Itinéraires' }));

    expect(screen.getByText('Crêt du Loup')).toBeOnTheScreen();
    expect(screen.queryByText('Tour du lac')).not.toBeOnTheScreen();
  });

  it('lists every route again after a search with no match', async () => {
    await renderLibrary();
    searchRoutes('everest');

    fireEvent.press(screen.getByRole('button', { name: 'Tout afficher' }));

    expect(await screen.findByText('Crêt du Loup')).toBeOnTheScreen();
  });

  it('closes the search with the back button', async () => {
    const { platform } = await renderLibrary();
    searchRoutes('everest');

    act(() => void platform.backButton.press());

    expect(await screen.findByText('Crêt du Loup')).toBeOnTheScreen();
  });

  it('opens a route once on a double tap', async () => {
    await renderLibrary();
    const card = screen.getByRole('button', { name: /Crêt du Loup/ });

    fireEvent.press(card);
    fireEvent.press(card);
    await screen.findByRole('heading', { name: 'Crêt du Loup' });
    await pressControl('Retour');

    expect(await screen.findByRole('heading', { name: 'Mes parcours' })).toBeOnTheScreen();
  });

  it('shows a route saved on another device', async () => {
    const { fakeApi, userId } = await renderLibrary();

    act(() => void fakeApi.server.addRoute(userId, { name: 'Col des Chamois' }));

    expect(await screen.findByText('Col des Chamois')).toBeOnTheScreen();
  });
});
