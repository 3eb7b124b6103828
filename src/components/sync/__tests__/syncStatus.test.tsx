import { act, screen } from '@testing-library/react-native';

import { buildNewRoute } from '@test/builders/routeBuilders';
import { createTestContext } from '@test/support/createTestContext';
import { pressControl } from '@test/support/pressControl';
import { renderApp } from '@test/support/renderApp';

jest.useFakeTimers();

async function createSyncedRoute() {
  const context = await createTestContext();
  const route = await context.routes.createRoute(buildNewRoute({ name: 'Lac Noir' }));
  await context.sync.syncNow();
  return { context, route };
}

async function createRejectedRoute() {
  const { context, route } = await createSyncedRoute();
  await context.routes.updateRoute(route, { description: 'Edited' });
  context.fakeApi.failNextRequest('PUT /routes/:id', 'media_quota_exceeded');
  await context.sync.syncNow();
  return { context, route };
}

async function createConflictCopy() {
  const { context, route } = await createSyncedRoute();
  await context.routes.updateRoute(route, { name: 'Par le col' });
  context.fakeApi.server.updateRoute(route.id, { name: 'Par le lac' });
  await context.sync.syncNow();
  const copyId = context.routes.store.getState().routes.find(({ id }) => id !== route.id)?.id ?? '';
  return { context, route, copyId };
}

describe('SyncBanner', () => {
  it('counts the pending changes while offline', async () => {
    const { context, route } = await createSyncedRoute();
    await renderApp({ context });

    await act(async () => context.platform.setOnline(false));
    await act(() => context.routes.updateRoute(route, { name: 'Renamed' }));

    expect(screen.getByText('Hors ligne · 1 modification en attente')).toBeOnTheScreen();
  });

  it('warns of missing routes when the first sync cannot reach the server', async () => {
    const context = await createTestContext();
    context.fakeApi.failRequests('GET /routes', 'lostRequest');

    await renderApp({ context });

    expect(
      await screen.findByText('Connexion impossible · Des parcours peuvent manquer'),
    ).toBeOnTheScreen();
  });

  it('shows until the first sync ends', async () => {
    const context = await createTestContext();
    const pull = context.fakeApi.holdNextResponse('GET /routes');
    await renderApp({ context });
    expect(await screen.findByText('Récupération de vos parcours…')).toBeOnTheScreen();

    await act(async () => pull.release());

    expect(screen.queryByText(/Récupération/)).toBeNull();
  });
});

describe('sync screen', () => {
  it('shows the last sync', async () => {
    const { context } = await createSyncedRoute();

    await renderApp({ url: '/sync', context });

    expect(await screen.findByRole('heading', { name: 'À jour' })).toBeOnTheScreen();
    expect(screen.getByText('à l’instant')).toBeOnTheScreen();
  });

  it('lists each pending change', async () => {
    const { context, route } = await createSyncedRoute();
    await renderApp({ url: '/sync', context });
    await act(async () => context.platform.setOnline(false));

    await act(() => context.routes.deleteRoute(route.id));
    await act(() => context.routes.createRoute(buildNewRoute({ photoKeys: ['local-1.jpg'] })));

    expect(screen.getByText('Suppression')).toBeOnTheScreen();
    expect(screen.getByText('Nouveau parcours · 1 photo')).toBeOnTheScreen();
  });

  it('retries a rejected route', async () => {
    const { context } = await createRejectedRoute();
    await renderApp({ url: '/sync', context });
    await screen.findByRole('heading', { name: 'Envoi impossible' });

    await pressControl('Synchroniser maintenant');

    expect(await screen.findByRole('heading', { name: 'À jour' })).toBeOnTheScreen();
  });
});

describe('SyncNotice', () => {
  it('gives the reason of a rejection', async () => {
    const { context, route } = await createRejectedRoute();

    await renderApp({ url: `/routes/${route.id}`, context });

    expect(await screen.findByText(/Votre espace photo est plein/)).toBeOnTheScreen();
  });

  it('explains a conflict copy and marks it as opened', async () => {
    const { context, copyId } = await createConflictCopy();

    await renderApp({ url: `/routes/${copyId}`, context });

    expect(await screen.findByText(/modifié sur deux appareils à la fois/)).toBeOnTheScreen();
    expect(await screen.findByText('Synchronisé')).toBeOnTheScreen();
  });

  it('links a conflict copy to the other version', async () => {
    const { context, copyId } = await createConflictCopy();
    await renderApp({ url: `/routes/${copyId}`, context });

    await pressControl('Voir l’autre version');

    expect(await screen.findByRole('heading', { name: 'Par le lac' })).toBeOnTheScreen();
  });

  it('says so when the other version is deleted', async () => {
    const { context, route, copyId } = await createConflictCopy();
    await context.routes.deleteRoute(route.id);

    await renderApp({ url: `/routes/${copyId}`, context });

    expect(await screen.findByText(/son autre version a été supprimée/)).toBeOnTheScreen();
  });
});
