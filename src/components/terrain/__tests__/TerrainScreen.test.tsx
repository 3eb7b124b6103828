import { act, fireEvent, screen } from '@testing-library/react-native';

import { computeDistanceM } from '@/lib/geo/distance';
import { buildNewRoute, buildTrack } from '@test/builders/routeBuilders';
import { buildStraightTrack } from '@test/builders/trackBuilders';
import { createTestContext } from '@test/support/createTestContext';
import { renderApp } from '@test/support/renderApp';

jest.useFakeTimers();

async function openTerrain() {
  const context = await createTestContext();
  const track = buildTrack(buildStraightTrack({ distanceM: 4000, climbM: 400 }));
  const route = await context.routes.createRoute(buildNewRoute({ track }));
  await renderApp({ context, url: `/terrain?routeId=${route.id}` });
  await screen.findByText('Chargement du relief…');
  return { ...context.platform, route };
}

describe('3D view', () => {
  it('moves the marker with the slider', async () => {
    const { terrain, route } = await openTerrain();
    act(terrain.getProps().onReady);

    fireEvent(screen.UNSAFE_getByProps({ maximumValue: 1 }), 'valueChange', 0.25);

    expect(computeDistanceM(route.start, terrain.getProps().pose.marker)).toBeCloseTo(1000, 0);
  });

  it('moves along the route with a screen reader', async () => {
    const { terrain } = await openTerrain();
    act(terrain.getProps().onReady);

    fireEvent(screen.getByLabelText('Position sur le parcours'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(screen.getByLabelText('Position sur le parcours')).toHaveAccessibilityValue({ now: 5 });
  });

  it('plays to the end of the route and stops', async () => {
    const { terrain } = await openTerrain();
    act(terrain.getProps().onReady);

    fireEvent.press(screen.getByRole('button', { name: 'Survoler le parcours' }));
    await act(async () => jest.advanceTimersByTime(46_000));

    expect(screen.getByLabelText('Distance 4,0 km')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Survoler le parcours' })).toBeOnTheScreen();
  });

  it('says that it needs a connection when offline', async () => {
    const { setOnline } = await openTerrain();

    act(() => setOnline(false));

    expect(await screen.findByText('La 3D nécessite une connexion')).toBeOnTheScreen();
  });

  it('shows a route that arrives after the screen opens', async () => {
    const context = await createTestContext();
    const route = context.fakeApi.server.addRoute(context.userId, {});
    const pull = context.fakeApi.holdNextResponse('GET /routes');
    await renderApp({ context, url: `/terrain?routeId=${route.id}` });
    await screen.findByRole('heading', { name: 'Parcours indisponible' });

    pull.release();

    expect(await screen.findByText('Chargement du relief…')).toBeOnTheScreen();
  });

  it('says that a route is no longer available', async () => {
    await renderApp({ url: '/terrain?shareToken=revoked' });

    expect(await screen.findByRole('heading', { name: 'Parcours indisponible' })).toBeOnTheScreen();
  });

  it('says that it is unavailable in a build without a Google Maps key', async () => {
    const context = await createTestContext();
    Object.assign(context.platform, { TerrainView: null });

    await renderApp({ context, url: '/terrain' });

    expect(await screen.findByText('La 3D n’est pas disponible')).toBeOnTheScreen();
  });

  it('loads again when retried after an error', async () => {
    const { terrain } = await openTerrain();
    act(terrain.getProps().onError);

    fireEvent.press(screen.getByRole('button', { name: 'Réessayer' }));

    expect(await screen.findByText('Chargement du relief…')).toBeOnTheScreen();
  });

  it('offers a retry when loading times out', async () => {
    await openTerrain();

    await act(async () => jest.advanceTimersByTime(46_000));

    expect(screen.getByRole('button', { name: 'Réessayer' })).toBeOnTheScreen();
  });
});
