import { act, fireEvent, screen } from '@testing-library/react-native';

import type { NewRoute } from '@/lib/routes/routeEdits';
import { NORTH_EAST, SOUTH_WEST } from '@test/builders/planBuilders';
import { buildNewRoute, buildTrack } from '@test/builders/routeBuilders';
import { buildWindingTrack } from '@test/builders/trackBuilders';
import { createTestContext } from '@test/support/createTestContext';
import { pressControl } from '@test/support/pressControl';
import { renderApp } from '@test/support/renderApp';

import { drawRoute, expectWaypointCount, openPlanner } from './plannerDriver';

const ROUTE_NAME = 'Tour des crêtes';

async function openOwnRoute(overrides: Partial<NewRoute> = {}) {
  const context = await createTestContext();
  const { id } = await context.routes.createRoute(buildNewRoute(overrides));
  await openPlanner({ query: `?routeId=${id}`, context });
  return { ...context, routeId: id };
}

async function enterName() {
  await pressControl(/^Enregistrer (l’itinéraire|une copie)$/);
  await act(async () => fireEvent.changeText(screen.getByLabelText('Nom'), ROUTE_NAME));
}

async function saveRoute() {
  await enterName();
  await pressControl('Enregistrer');
  await screen.findByRole('heading', { name: ROUTE_NAME });
}

describe('saving', () => {
  it('stores a private route while offline, and opens it', async () => {
    const { platform, routes } = await openPlanner();
    act(() => platform.setOnline(false));
    await drawRoute();

    await saveRoute();

    expect(routes.store.getState().routes).toMatchObject([
      { name: ROUTE_NAME, kind: 'planned', visibility: 'private', syncState: 'pending' },
    ]);
  });

  it('discards the draft', async () => {
    const { plannerDraft } = await openPlanner();
    await drawRoute();

    await saveRoute();

    expect(plannerDraft.store.getState().records).toEqual([]);
  });

  it('waits for a leg that is still being snapped', async () => {
    const { fakeApi, routes } = await openPlanner();
    const response = fakeApi.holdNextResponse('POST /snap');
    await drawRoute([SOUTH_WEST, NORTH_EAST]);
    await enterName();
    await pressControl('Enregistrer');

    response.release();

    await screen.findByRole('heading', { name: ROUTE_NAME });
    expect(routes.store.getState().routes[0]?.distanceM).toBeCloseTo(2000, 0);
  });

  it('updates a planned route in place', async () => {
    const { routes, routeId } = await openOwnRoute();
    await pressControl('Aller-retour');

    await saveRoute();

    expect(routes.store.getState().routes).toMatchObject([
      { id: routeId, distanceM: expect.closeTo(2000) },
    ]);
  });

  it('returns to the Route Detail that opened it instead of stacking another', async () => {
    const context = await createTestContext();
    const { id } = await context.routes.createRoute(buildNewRoute());
    await renderApp({ url: `/routes/${id}`, context });
    await pressControl('Modifier');
    await saveRoute();

    await pressControl('Retour');

    expect(await screen.findByRole('heading', { name: 'Mes parcours' })).toBeOnTheScreen();
  });

  it('turns an activity into a new planned route with privacy trim', async () => {
    const { routes, routeId } = await openOwnRoute({ kind: 'recorded' });
    await pressControl('Aller-retour');

    await saveRoute();

    expect(routes.store.getState().routes).toMatchObject([
      { kind: 'planned', distanceM: expect.closeTo(2000), isPrivacyTrimEnabled: true },
      { id: routeId, kind: 'recorded', distanceM: expect.closeTo(1000) },
    ]);
  });

  it('makes a private copy of a community route', async () => {
    const context = await createTestContext();
    const { server } = context.fakeApi;
    const source = server.addRoute(server.signIn('author@lacet.test').user.id, {
      visibility: 'public',
    });
    await openPlanner({ query: `?communityId=${source.id}`, context });

    await saveRoute();

    expect(context.routes.store.getState().routes).toMatchObject([
      { sourceRouteId: source.id, visibility: 'private' },
    ]);
  });

  it('is blocked above 20,000 points, with a message', async () => {
    await openOwnRoute({ track: buildTrack(buildWindingTrack({ pointCount: 10_001 })) });

    await pressControl('Aller-retour');

    expect(screen.getByText(/dépasse 20 000 points/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Enregistrer l’itinéraire' })).toBeDisabled();
  });
});

describe('leaving', () => {
  it('asks nothing without changes', async () => {
    await openPlanner();

    await pressControl('Quitter le tracé');

    expect(await screen.findByRole('heading', { name: 'Mes parcours' })).toBeOnTheScreen();
  });

  it('asks first when Android’s back button is pressed with changes', async () => {
    const { platform } = await openPlanner();
    await drawRoute();

    act(() => void platform.backButton.press());

    expect(await screen.findByRole('button', { name: 'Abandonner' })).toBeOnTheScreen();
  });

  it('discards the draft once confirmed', async () => {
    const { plannerDraft } = await openPlanner();
    await drawRoute();

    await pressControl('Quitter le tracé');
    await pressControl('Abandonner');

    await screen.findByRole('heading', { name: 'Mes parcours' });
    expect(plannerDraft.store.getState().records).toEqual([]);
  });
});

describe('opening', () => {
  it('restores the line and the typed name after an app kill', async () => {
    const { platform } = await openPlanner();
    await drawRoute();
    await enterName();
    screen.unmount();

    await openPlanner({ context: await createTestContext(platform) });

    expectWaypointCount(3);
    await pressControl('Enregistrer l’itinéraire');
    expect(screen.getByLabelText('Nom')).toHaveDisplayValue(ROUTE_NAME);
  });

  it.each(['routeId', 'communityId', 'shareToken'])(
    'says that an unknown %s is not available',
    async (parameter) => {
      await renderApp({ url: `/planner?${parameter}=unknown` });

      expect(await screen.findByText('Parcours indisponible')).toBeOnTheScreen();
    },
  );
});
