import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Schema } from '@/lib/api/schema';
import { buildStraightTrack } from '@test/builders/trackBuilders';
import { createTestContext } from '@test/support/createTestContext';
import { pressControl } from '@test/support/pressControl';
import { renderApp } from '@test/support/renderApp';

jest.useFakeTimers();

async function openRoute(overrides: Partial<Schema<'RouteWrite'>> = {}) {
  const context = await createTestContext();
  const { id } = context.fakeApi.server.addRoute(context.userId, {
    name: 'Lac Noir',
    ...overrides,
  });
  await context.sync.syncNow();
  await renderApp({ context, url: `/routes/${id}` });
  await screen.findByRole('heading', { name: 'Lac Noir' });
  return { ...context, routeId: id };
}

async function openFormWithName(name: string) {
  await pressControl('Plus d’options');
  await pressControl('Modifier le nom et les détails');
  fireEvent.changeText(await screen.findByLabelText('Nom'), name);
}

async function chooseVisibility(name: RegExp) {
  await pressControl('Partager');
  await pressControl(name, 'radio');
}

describe('Route Detail', () => {
  it('renames the route', async () => {
    await openRoute();
    await openFormWithName('Lac Vert');

    await pressControl('Enregistrer');

    expect(await screen.findByRole('heading', { name: 'Lac Vert' })).toBeOnTheScreen();
  });

  it('opens the new route when the edit conflicts with a pending version', async () => {
    const { fakeApi, routes, sync, routeId } = await openRoute();
    await openFormWithName('Lac Vert');
    await act(async () => {
      fakeApi.server.updateRoute(routeId, { name: 'Lac Blanc' });
      await sync.syncNow();
      fakeApi.failRequests('PUT /routes/:id', 'lostRequest');
      await routes.addPhotos(routeId, ['local-1.jpg']);
    });

    await pressControl('Enregistrer');

    expect(await screen.findByRole('heading', { name: 'Lac Vert' })).toBeOnTheScreen();
  });

  it('deletes the route after a confirmation', async () => {
    const { routes, routeId } = await openRoute();
    await pressControl('Plus d’options');
    await pressControl('Supprimer le parcours');

    await pressControl('Supprimer');

    await waitFor(() => expect(routes.getRoute(routeId)).toBeUndefined());
  });

  it('shows a name changed on another device', async () => {
    const { fakeApi, routeId } = await openRoute();

    act(() => void fakeApi.server.updateRoute(routeId, { name: 'Lac Blanc' }));

    expect(await screen.findByRole('heading', { name: 'Lac Blanc' })).toBeOnTheScreen();
  });

  it('says when the route is deleted on another device', async () => {
    const { fakeApi, routeId } = await openRoute();

    act(() => void fakeApi.server.deleteRoute(routeId));

    expect(await screen.findByText('Parcours indisponible')).toBeOnTheScreen();
  });

  it('exports a GPX file named after the route', async () => {
    const { platform } = await openRoute();

    await pressControl('Exporter');

    await waitFor(() =>
      expect(platform.shareSheet.sharedFiles).toMatchObject([{ fileName: 'Lac-Noir.gpx' }]),
    );
  });

  it('fills missing elevations on request', async () => {
    const { routes, routeId } = await openRoute({ points: buildStraightTrack({ climbM: null }) });

    await pressControl(/Calculer/);

    await waitFor(() => expect(routes.getRoute(routeId)?.climbM).toEqual(expect.any(Number)));
  });
});

describe('share sheet', () => {
  it('sends the link that the server issued', async () => {
    const { fakeApi, platform, routeId } = await openRoute();
    await chooseVisibility(/Avec le lien/);

    await pressControl('Envoyer le lien');

    const expectedUrl = `https://api.lacet.test/s/${fakeApi.server.getRoute(routeId)?.shareToken}`;
    await waitFor(() =>
      expect(platform.shareSheet.sharedTexts).toEqual([expect.stringContaining(expectedUrl)]),
    );
  });

  it('says that a new link waits for the network', async () => {
    const { platform } = await openRoute();
    act(() => platform.setOnline(false));

    await chooseVisibility(/Avec le lien/);

    expect(await screen.findByText(/le lien prêt/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Envoyer le lien' })).toBeDisabled();
  });

  it('says that a revocation waits for the network', async () => {
    const { platform } = await openRoute({ visibility: 'link' });
    act(() => platform.setOnline(false));

    await chooseVisibility(/Privé/);

    expect(await screen.findByText(/reste partagé/)).toBeOnTheScreen();
  });
});
