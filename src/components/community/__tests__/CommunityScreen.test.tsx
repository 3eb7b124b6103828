import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { publishRoute } from '@test/builders/communityBuilders';
import { buildFix } from '@test/builders/fixBuilders';
import type { WriteOverrides } from '@test/builders/routeBuilders';
import { buildCoordinate, buildStraightTrack, TRACK_ORIGIN } from '@test/builders/trackBuilders';
import { getMapCamera, getSourceCoordinates, panMap } from '@test/fakes/fakeMap';
import { createTestContext, type TestContext } from '@test/support/createTestContext';
import { pressControl } from '@test/support/pressControl';
import { renderApp } from '@test/support/renderApp';

/** Beyond the search radius around `TRACK_ORIGIN`. */
const DISTANT_EAST_M = 60_000;
const DISTANT_CENTER = buildCoordinate({ eastM: DISTANT_EAST_M });

jest.useFakeTimers();

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
  await context.mapPosition.saveCamera({ center: TRACK_ORIGIN, zoom: 13 });
});

function addRoute(name: string, eastM = 0, overrides: WriteOverrides = {}) {
  const points = buildStraightTrack({ start: buildCoordinate({ eastM }) });
  return publishRoute(context.fakeApi.server, { name, points, ...overrides });
}

const openCommunity = () => renderApp({ context, url: '/community' });
const getList = () => screen.getByTestId('community-routes');

async function expectListedNames(names: string[]) {
  await waitFor(() =>
    expect(screen.getAllByText(/^(Lac|Col|Pic)$/).map((text) => text.props.children)).toEqual(
      names,
    ),
  );
}

describe('place', () => {
  it('defaults to where the map was last left', async () => {
    addRoute('Lac', 350);

    await openCommunity();

    expect(await screen.findByRole('button', { name: 'Lac' })).toHaveTextContent(
      /Dominique.*à 350\sm/,
    );
  });

  it('defaults to the last place searched when there is one', async () => {
    addRoute('Lac', DISTANT_EAST_M);
    await context.searchPlace.savePlace({ type: 'named', name: 'Abriès', center: DISTANT_CENTER });

    await openCommunity();

    await expectListedNames(['Lac']);
  });

  it('is chosen by name', async () => {
    addRoute('Col');
    await openCommunity();

    await pressControl('Rechercher un lieu');
    fireEvent.changeText(await screen.findByPlaceholderText('Lieu, sommet, refuge'), 'noir');
    await pressControl(/Lac Noir/);

    expect(await screen.findByRole('heading', { name: 'Autour du Lac Noir' })).toBeOnTheScreen();
    expect(await screen.findByText(/à 4\skm/)).toBeOnTheScreen();
  });

  it('can be the user’s position', async () => {
    addRoute('Lac', DISTANT_EAST_M);
    context.platform.location.currentFix = buildFix(DISTANT_CENTER);
    await openCommunity();

    await pressControl('Autour de moi');

    await expectListedNames(['Lac']);
  });

  it('gives fresh results when it is searched again', async () => {
    context.platform.location.currentFix = buildFix(TRACK_ORIGIN);
    await openCommunity();
    await screen.findByText('Aucun parcours par ici');
    addRoute('Lac');

    await pressControl('Autour de moi');

    await expectListedNames(['Lac']);
  });

  it('explains a denied location permission', async () => {
    context.platform.location.access = 'denied';
    await openCommunity();

    await pressControl('Autour de moi');

    expect(await screen.findByText(/Autorisez Lacet/)).toBeOnTheScreen();
  });

  it('can be the area on screen, which then stays on screen', async () => {
    addRoute('Lac', DISTANT_EAST_M + 5000);
    await openCommunity();
    await screen.findByText('Aucun parcours par ici');

    panMap({ center: DISTANT_CENTER });
    await pressControl('Rechercher dans cette zone');

    await expectListedNames(['Lac']);
    expect(getMapCamera().center).toEqual(DISTANT_CENTER);
  });
});

describe('selection', () => {
  it('draws the route whose thumbnail is pressed', async () => {
    addRoute('Lac');
    addRoute('Col', 2000);
    await openCommunity();

    await pressControl(/^Voir «\sCol/);

    expect(getSourceCoordinates('selected-route')[0]?.lon).toBeCloseTo(
      buildCoordinate({ eastM: 2000 }).lon,
      4,
    );
  });

  it('lists first the route whose marker is pressed', async () => {
    addRoute('Lac');
    addRoute('Col', 2000);
    await openCommunity();

    await pressControl(/^Départ de «\sCol/);

    await expectListedNames(['Col', 'Lac']);
  });

  it('zooms in until the starts of a pressed cluster separate', async () => {
    addRoute('Lac');
    addRoute('Col', 20_000);
    addRoute('Pic', 20_500);
    await openCommunity();

    await pressControl('Départs de 2 parcours');

    expect(await screen.findByRole('button', { name: /^Départ de «\sPic/ })).toBeOnTheScreen();
  });

  it('lists only the routes of a pressed trailhead, until dismissed', async () => {
    addRoute('Lac');
    addRoute('Col', 2000);
    addRoute('Pic', 2010);
    await openCommunity();

    await pressControl('Départs de 2 parcours');
    await expectListedNames(['Col', 'Pic']);

    await pressControl(/Tout afficher/);
    await expectListedNames(['Col', 'Lac', 'Pic']);
  });

  it('opens the editable detail of the user’s own route', async () => {
    context.fakeApi.server.addRoute(context.userId, { name: 'Lac', visibility: 'public' });
    await context.sync.syncNow();
    await openCommunity();

    await pressControl('Vous');

    expect(await screen.findByRole('button', { name: 'Partager' })).toBeOnTheScreen();
  });
});

describe('filters', () => {
  beforeEach(() => {
    addRoute('Lac');
    addRoute('Col', 0, {
      sport: 'bike',
      points: buildStraightTrack({ distanceM: 8000, climbM: 900 }),
    });
  });

  it('narrow the results by sport', async () => {
    await openCommunity();

    await pressControl('Sport');
    await pressControl('Vélo', 'radio');

    await expectListedNames(['Col']);
  });

  it.each([
    ['Distance', /^5 à 10\skm/],
    ['Dénivelé', /^800 à 1\s500\sm/],
  ])('narrow the results by %s', async (filterName, presetName) => {
    await openCommunity();

    await pressControl(filterName);
    await pressControl(presetName, 'radio');
    await pressControl('Appliquer');

    await expectListedNames(['Col']);
  });

  it('take a bound from the slider, in the user’s units', async () => {
    await openCommunity();
    await pressControl('Distance');
    await act(() => context.preferences.update({ units: 'imperial' }));

    fireEvent(screen.getByLabelText('min'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });
    await pressControl('Appliquer');

    expect(
      await screen.findByRole('button', { name: /^Distance\s: 1\smi et plus/ }),
    ).toBeOnTheScreen();
  });

  it('can be cleared when nothing matches', async () => {
    await openCommunity();
    await pressControl('Sport');
    await pressControl('Trail', 'radio');

    await pressControl('Effacer les filtres');

    await expectListedNames(['Lac', 'Col']);
  });
});

it('shows no next page under the routes of a trailhead', async () => {
  addRoute('Lac');
  addRoute('Col', 10);
  for (let index = 1; index <= 50; index++) addRoute(`Route ${index}`, 2000);
  await openCommunity();

  await pressControl('Départs de 2 parcours');

  await expectListedNames(['Lac', 'Col']);
  expect(screen.queryByLabelText(/^Chargement/)).not.toBeOnTheScreen();
});

describe('pagination', () => {
  beforeEach(async () => {
    for (let index = 1; index <= 51; index++) addRoute(`Route ${index}`, index * 10);
    await openCommunity();
    await screen.findByText('Route 1');
  });

  it('appends the next page without repeating a route that shifted into it', async () => {
    addRoute('Lac');

    fireEvent(getList(), 'endReached');

    await waitFor(() => expect(getList().props.data).toHaveLength(51));
  });

  it('retries a page that failed', async () => {
    context.fakeApi.failNextRequest('GET /community', 'lostRequest');
    fireEvent(getList(), 'endReached');

    await pressControl(/La suite n’a pas pu être chargée/);

    await waitFor(() => expect(getList().props.data).toHaveLength(51));
  });
});

describe('states', () => {
  beforeEach(() => void addRoute('Lac'));

  it('shows skeletons while the search runs', async () => {
    const { release } = context.fakeApi.holdNextResponse('GET /community');

    await openCommunity();

    expect(await screen.findByRole('progressbar')).toBeOnTheScreen();
    release();
    await expectListedNames(['Lac']);
  });

  it('refreshes the results when the tab regains focus', async () => {
    await openCommunity();
    await screen.findByText('Lac');
    await pressControl('Parcours', 'tab');
    addRoute('Col', 2000);

    await pressControl('Communauté', 'tab');

    await expectListedNames(['Lac', 'Col']);
  });

  it('retries a search that failed', async () => {
    context.fakeApi.failNextRequest('GET /community', 'internal_error');
    await openCommunity();

    await pressControl('Réessayer');

    await expectListedNames(['Lac']);
  });

  it('shows an offline notice until the network returns', async () => {
    context.platform.setOnline(false);
    await context.network.load();
    await openCommunity();
    await screen.findByText('La Communauté nécessite une connexion');

    act(() => context.platform.setOnline(true));

    await expectListedNames(['Lac']);
  });

  it('keeps the loaded routes when the network drops', async () => {
    await openCommunity();
    await screen.findByText('Lac');

    act(() => context.platform.setOnline(false));

    await screen.findByText(/impossible d’ouvrir ces parcours/);
    await expectListedNames(['Lac']);
  });
});
