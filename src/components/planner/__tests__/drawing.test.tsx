import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';

import { buildFix } from '@test/builders/fixBuilders';
import { NORTH_EAST, NORTH_WEST, SOUTH_EAST, SOUTH_WEST } from '@test/builders/planBuilders';
import { buildCoordinate } from '@test/builders/trackBuilders';
import { dragMarker, getMapCamera, getSourceCoordinates } from '@test/fakes/fakeMap';
import { pressControl } from '@test/support/pressControl';

import { drawRoute, expectWaypointCount, flushRequests, openPlanner } from './plannerDriver';

describe('an empty planner', () => {
  it('says how to begin', async () => {
    await openPlanner();

    expect(screen.getByText('Placez votre départ')).toBeOnTheScreen();
  });

  it('credits OpenStreetMap beside the base map', async () => {
    await openPlanner();

    expect(await screen.findByText(/Carte de test.*OpenStreetMap/)).toBeOnTheScreen();
  });

  it('cannot save a single point, and says why', async () => {
    await openPlanner();

    await drawRoute([SOUTH_WEST]);

    expect(screen.getByText(/au moins 2 points/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Enregistrer l’itinéraire' })).toBeDisabled();
  });
});

describe('a new leg', () => {
  it('updates distance, climb and duration', async () => {
    await openPlanner();

    await drawRoute();

    expect(screen.getByLabelText(/^Distance 2(,0)? km/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Montée 90 m')).toBeOnTheScreen();
    expect(screen.getByLabelText('Durée estimée 39 min')).toBeOnTheScreen();
  });

  it('is dashed until its line arrives', async () => {
    const { fakeApi } = await openPlanner();
    const response = fakeApi.holdNextResponse('POST /snap');
    await drawRoute([SOUTH_WEST, NORTH_EAST]);
    expect(getSourceCoordinates('plan-pending')).not.toEqual([]);

    response.release();
    await flushRequests();

    expect(getSourceCoordinates('plan-pending')).toEqual([]);
    expect(getSourceCoordinates('plan')).toEqual([SOUTH_WEST, NORTH_WEST, NORTH_EAST]);
  });

  it('is straight when the switch is off', async () => {
    await openPlanner();
    await pressControl('Suivre les sentiers', 'switch');

    await drawRoute([SOUTH_WEST, NORTH_EAST]);

    expect(screen.getByLabelText('Distance 1,4 km')).toBeOnTheScreen();
  });

  it.each([
    ['snap_no_way_nearby', /Aucun sentier près/],
    ['snap_no_connection', /Aucun sentier ne relie/],
    ['snap_leg_too_long', /trop long/],
    ['lostRequest', /Connexion impossible/],
    ['internal_error', /Impossible de suivre/],
  ] as const)('says why it stays straight after %s', async (failure, expectedMessage) => {
    const { fakeApi } = await openPlanner();
    fakeApi.failNextRequest('POST /snap', failure);

    await drawRoute([SOUTH_WEST, NORTH_EAST]);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('stays straight and has no climb while offline', async () => {
    const { platform } = await openPlanner();
    act(() => platform.setOnline(false));

    await drawRoute();

    expect(screen.getByText(/nouveaux tronçons restent en ligne droite/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Montée —')).toBeOnTheScreen();
  });

  it('follows trails on request once the network returns', async () => {
    const { fakeApi, platform } = await openPlanner();
    act(() => platform.setOnline(false));
    await drawRoute();
    act(() => platform.setOnline(true));

    await pressControl(/2 tronçons n’ont pas pu suivre les sentiers/);
    await flushRequests();

    expect(fakeApi.listRequests('POST /snap')).toHaveLength(2);
    expect(screen.queryByText('Réessayer')).not.toBeOnTheScreen();
  });

  it('warns of an alpine section', async () => {
    const { fakeApi } = await openPlanner();
    const points = [SOUTH_WEST, NORTH_EAST];
    fakeApi.server.endpoints['POST /snap'] = () => ({
      status: 200,
      body: { points, hasAlpineSection: true },
    });

    await drawRoute(points);

    expect(screen.getByText(/Passage alpin .* entre les points 1 et 2/)).toBeOnTheScreen();
  });
});

describe('a change of sport', () => {
  async function drawThenChooseBike() {
    const context = await openPlanner();
    await drawRoute();
    await pressControl(/^Sport/);
    await pressControl(/Vélo/, 'radio');
    return context;
  }

  it('estimates the duration of the whole route again', async () => {
    await drawThenChooseBike();

    expect(screen.getByLabelText('Durée estimée 14 min')).toBeOnTheScreen();
  });

  it('applies to the snapping of new legs only', async () => {
    const { fakeApi } = await drawThenChooseBike();

    await drawRoute([SOUTH_EAST]);

    expect(fakeApi.listRequests('POST /snap')).toMatchObject(
      ['hike', 'hike', 'bike'].map((sport) => ({ body: { sport } })),
    );
  });
});

describe('a handle on the map', () => {
  beforeEach(async () => {
    await openPlanner();
    await drawRoute();
  });

  it('moves its waypoint when dragged, and adds none', async () => {
    dragMarker('Point 3', buildCoordinate({ eastM: 500, northM: 1000 }));
    await flushRequests();

    expect(screen.getByLabelText('Distance 1,5 km')).toBeOnTheScreen();
    expectWaypointCount(3);
  });

  it('changes nothing when the drag is interrupted', () => {
    const line = getSourceCoordinates('plan');

    dragMarker('Point 3', SOUTH_EAST, State.CANCELLED);

    expect(getSourceCoordinates('plan')).toEqual(line);
  });

  it('inserts a waypoint when a midpoint is dragged', async () => {
    dragMarker('Insérer un point après le point 1', SOUTH_EAST);
    await flushRequests();

    expectWaypointCount(4);
  });

  it('inserts a waypoint when a midpoint is pressed', async () => {
    await pressControl('Insérer un point après le point 1');

    expectWaypointCount(4);
  });

  it('offers to delete its waypoint when pressed', async () => {
    await pressControl('Point 2');
    await pressControl('Supprimer le point 2');

    expectWaypointCount(2);
  });

  it('is deselected by a press on the map, which adds no waypoint', async () => {
    await pressControl('Point 2');

    await drawRoute([SOUTH_EAST]);

    expect(screen.getByRole('button', { name: 'Point 2' })).not.toBeSelected();
    expectWaypointCount(3);
  });
});

describe('the side list', () => {
  beforeEach(async () => {
    await openPlanner();
    await drawRoute();
    await pressControl('3 points');
  });

  it('reorders through an accessibility action', async () => {
    fireEvent(screen.getByRole('button', { name: /^Départ,/ }), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveDown' },
    });
    await pressControl('Fermer');

    expect(getSourceCoordinates('plan')[0]).toEqual(NORTH_WEST);
  });

  it('deletes a waypoint', async () => {
    await pressControl('Supprimer le point 3');

    expect(screen.getByRole('button', { name: /^Arrivée, 1(,0)? km/ })).toBeOnTheScreen();
  });

  it('selects a pressed waypoint on the map', async () => {
    await pressControl(/^Point 2,/);

    expect(screen.getByRole('button', { name: 'Point 2' })).toBeSelected();
  });

  it('clears the plan in one undo step', async () => {
    await pressControl('Tout effacer');
    expectWaypointCount(0);

    await pressControl('Annuler');

    expectWaypointCount(3);
  });
});

describe('finding where to draw', () => {
  it('centres the map on the user', async () => {
    const { platform } = await openPlanner();
    platform.location.currentFix = buildFix(SOUTH_EAST);

    await pressControl('Ma position');

    expect(getMapCamera().center.lon).toBeCloseTo(SOUTH_EAST.lon, 5);
  });

  it('still draws after location access is denied', async () => {
    const { platform } = await openPlanner();
    platform.location.access = 'denied';
    await pressControl('Ma position');

    await drawRoute();

    expectWaypointCount(3);
  });

  it('retries a failed search', async () => {
    const { fakeApi } = await openPlanner();
    fakeApi.failNextRequest('GET /places', 'service_unavailable');
    await pressControl('Rechercher un lieu');
    fireEvent.changeText(screen.getByLabelText('Rechercher un lieu'), 'lac');

    await pressControl('Réessayer');

    expect(await screen.findByText('Lac Noir')).toBeOnTheScreen();
  });

  it('adds a search result to the plan', async () => {
    await openPlanner();
    await drawRoute([SOUTH_WEST]);
    await pressControl('Rechercher un lieu');
    fireEvent.changeText(screen.getByLabelText('Rechercher un lieu'), 'lac');

    await pressControl(/Lac Noir/);
    await pressControl(/Ajouter au tracé/);

    expect(await screen.findByLabelText(/^Distance 4(,0)? km/)).toBeOnTheScreen();
  });
});
