import { act, screen, waitFor } from '@testing-library/react-native';

import type { LocationAccess } from '@/platform/location';
import { buildFix } from '@test/builders/fixBuilders';
import { buildNewRoute, buildTrack } from '@test/builders/routeBuilders';
import { buildCoordinate, buildStraightTrack } from '@test/builders/trackBuilders';
import { createTestContext } from '@test/support/createTestContext';
import { getOuting } from '@test/support/outingActions';
import { pressControl } from '@test/support/pressControl';
import { renderApp } from '@test/support/renderApp';

async function renderStartTab({ access = 'granted' }: { access?: LocationAccess } = {}) {
  const context = await createTestContext();
  context.platform.location.access = access;
  return renderApp({ url: '/start', context });
}

async function renderReadyRoute({ isOnline = true } = {}) {
  const context = await createTestContext();
  const points = buildStraightTrack({ distanceM: 5000, climbM: 400 });
  const route = await context.routes.createRoute(
    buildNewRoute({ name: 'Crête nord', sport: 'trail', track: buildTrack(points) }),
  );
  context.platform.setOnline(isOnline);
  await context.network.load();
  await renderApp({ url: `/follow?routeId=${route.id}`, context });
  await screen.findByRole('heading', { name: 'Crête nord' });
  return { ...context, route, points };
}

async function startFirstOuting() {
  await pressControl('Démarrer la sortie');
  await pressControl('Continuer');
  await screen.findByRole('button', { name: 'Pause' });
}

describe('without precise location', () => {
  it.each([
    ['denied', 'Lacet a besoin de votre position', 'app'],
    ['approximate', 'Votre position est trop approximative', 'app'],
    ['servicesOff', 'La localisation est désactivée', 'location'],
  ] as const)(
    'explains %s access and links to the settings',
    async (access, title, settingsPage) => {
      const { platform } = await renderStartTab({ access });

      await pressControl('Ouvrir les réglages');

      expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
      expect(platform.systemSettings.openedPages).toEqual([settingsPage]);
    },
  );

  it('recovers on return from the settings', async () => {
    const { platform } = await renderStartTab({ access: 'denied' });
    await pressControl('Ouvrir les réglages');
    act(() => platform.appLifecycle.setInForeground(false));

    platform.location.access = 'granted';
    act(() => platform.appLifecycle.setInForeground(true));

    expect(await screen.findByRole('button', { name: 'Démarrer la sortie' })).toBeOnTheScreen();
  });

  it('asks for foreground access only, after its explanation', async () => {
    const { platform } = await renderStartTab({ access: 'undetermined' });

    await pressControl('Continuer');

    expect(await screen.findByRole('button', { name: 'Démarrer la sortie' })).toBeOnTheScreen();
    expect(platform.location.backgroundRequestCount).toBe(0);
  });
});

describe('the ready state', () => {
  it.each([
    { accuracyM: 5, ageMs: 0, expectedStatus: 'GPS prêt · ± 5 m' },
    { accuracyM: 65, ageMs: 0, expectedStatus: 'Signal faible · ± 65 m' },
    { accuracyM: 5, ageMs: 60_000, expectedStatus: 'Recherche du GPS…' },
  ])('shows "$expectedStatus"', async ({ accuracyM, ageMs, expectedStatus }) => {
    const { platform } = await renderReadyRoute();

    act(() =>
      platform.location.emitForegroundFix(buildFix({ accuracyM, timestampMs: Date.now() - ageMs })),
    );

    expect(screen.getByText(expectedStatus)).toBeOnTheScreen();
  });

  it('leaves no location running when it is closed without starting', async () => {
    const { platform } = await renderReadyRoute();
    expect(platform.location.fixListeners.size).toBe(1);

    await pressControl('Fermer');

    await waitFor(() => expect(platform.location.fixListeners.size).toBe(0));
    expect(platform.location.hasBackgroundUpdates).toBe(false);
  });

  it('invites the map download while there is a network', async () => {
    await renderReadyRoute();

    expect(screen.getByRole('button', { name: /Carte non téléchargée/ })).toBeOnTheScreen();
  });

  it('says that guidance works without a base map when offline', async () => {
    await renderReadyRoute({ isOnline: false });

    expect(screen.getByText(/le guidage fonctionne, sans fond de carte/)).toBeOnTheScreen();
  });

  it('says so when the route no longer exists', async () => {
    await renderApp({ url: '/follow?routeId=deleted-id' });

    expect(await screen.findByRole('heading', { name: 'Parcours indisponible' })).toBeOnTheScreen();
  });

  it('lists the routes to follow, nearest first', async () => {
    const context = await createTestContext();
    for (const [name, northM] of [
      ['Tour proche', 300],
      ['Tour lointain', 9000],
    ] as const) {
      const track = buildTrack(buildStraightTrack({ start: buildCoordinate({ northM }) }));
      await context.routes.createRoute(buildNewRoute({ name, track }));
    }
    await renderApp({ url: '/start', context });
    await screen.findByText('Recherche du GPS…');
    act(() => context.platform.location.emitForegroundFix(buildFix()));

    await pressControl('Suivre un itinéraire');

    expect(screen.getAllByRole('button', { name: /^Tour/ })[0]).toHaveTextContent(
      /Tour proche.*départ à 300 m/,
    );
  });
});

describe('starting', () => {
  it('takes the name and sport of the route', async () => {
    const { recorder } = await renderReadyRoute();

    await startFirstOuting();

    expect(getOuting(recorder).recording.details).toMatchObject({
      name: 'Crête nord',
      sport: 'trail',
    });
  });

  it('uses the chosen sport', async () => {
    const { recorder } = await renderStartTab();

    await pressControl('Vélo', 'radio');
    await startFirstOuting();

    expect(getOuting(recorder).recording.details.sport).toBe('bike');
  });

  it('follows the route in reverse', async () => {
    const { recorder, points } = await renderReadyRoute();

    await pressControl(/^Sens/);
    await startFirstOuting();

    expect(getOuting(recorder).route?.points[0]).toEqual(points.at(-1));
  });

  it('keeps guiding after the route is deleted', async () => {
    const { routes, route } = await renderReadyRoute();
    await startFirstOuting();

    await act(() => routes.deleteRoute(route.id));

    expect(screen.getByLabelText('Restant 5,0 km')).toBeOnTheScreen();
  });

  it('explains the background permissions before asking for them', async () => {
    const { platform } = await renderStartTab();

    await pressControl('Démarrer la sortie');

    expect(await screen.findByText(/Si vous refusez, aucune alerte ne sonnera/)).toBeOnTheScreen();
    expect(platform.location.backgroundRequestCount).toBe(0);
  });

  it('asks for them at the first start only', async () => {
    const { platform } = await renderStartTab();
    await startFirstOuting();
    screen.unmount();
    const context = await createTestContext(platform);
    await context.recorder.removeOuting();
    await renderApp({ url: '/start', context });

    await pressControl('Démarrer la sortie');

    await screen.findByRole('button', { name: 'Pause' });
    expect(platform.location.backgroundRequestCount).toBe(1);
    expect(platform.notifications.permissionRequestCount).toBe(1);
  });

  it('records after notifications are refused, and says what that costs', async () => {
    const { platform } = await renderReadyRoute();
    platform.notifications.isPermitted = false;

    await startFirstOuting();

    expect(
      await screen.findByRole('button', { name: /Notifications désactivées/ }),
    ).toBeOnTheScreen();
  });

  it('says so when location updates cannot start', async () => {
    const { platform, recorder } = await renderStartTab();
    jest.spyOn(platform.location, 'startBackgroundUpdates').mockRejectedValue(new Error('refused'));

    await pressControl('Démarrer la sortie');
    await pressControl('Continuer');

    expect(await screen.findByText(/L’enregistrement n’a pas démarré/)).toBeOnTheScreen();
    expect(recorder.store.getState().outing).toBeNull();
  });
});
