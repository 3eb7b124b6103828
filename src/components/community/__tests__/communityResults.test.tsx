import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildCoordinate } from '@test/builders/trackBuilders';
import { getSourceCoordinates } from '@test/fakes/fakeMap';
import type { TestContext } from '@test/support/createTestContext';
import { pressControl } from '@test/support/pressControl';

import {
  addRoute,
  createCommunityContext,
  expectListedNames,
  openCommunity,
} from './communityDriver';

jest.useFakeTimers();

let context: TestContext;

beforeEach(async () => {
  context = await createCommunityContext();
});

const getList = () => screen.getByTestId('community-routes');

describe('selection', () => {
  it('draws the route whose thumbnail is pressed', async () => {
    addRoute(context, 'Lac');
    addRoute(context, 'Col', 2000);
    await openCommunity(context);

    await pressControl(/^Voir «\sCol/);

    expect(getSourceCoordinates('selected-route')[0]?.lon).toBeCloseTo(
      buildCoordinate({ eastM: 2000 }).lon,
      4,
    );
  });

  it('lists first the route whose marker is pressed', async () => {
    addRoute(context, 'Lac');
    addRoute(context, 'Col', 2000);
    await openCommunity(context);

    await pressControl(/^Départ de «\sCol/);

    await expectListedNames(['Col', 'Lac']);
  });

  it('zooms in until the starts of a pressed cluster separate', async () => {
    addRoute(context, 'Lac');
    addRoute(context, 'Col', 20_000);
    addRoute(context, 'Pic', 20_500);
    await openCommunity(context);

    await pressControl('Départs de 2 parcours');

    expect(await screen.findByRole('button', { name: /^Départ de «\sPic/ })).toBeOnTheScreen();
  });

  it('lists only the routes of a pressed trailhead, until dismissed', async () => {
    addRoute(context, 'Lac');
    addRoute(context, 'Col', 2000);
    addRoute(context, 'Pic', 2010);
    await openCommunity(context);

    await pressControl('Départs de 2 parcours');
    await expectListedNames(['Col', 'Pic']);

    await pressControl(/Tout afficher/);
    await expectListedNames(['Col', 'Lac', 'Pic']);
  });

  it('opens the editable detail of the user’s own route', async () => {
    context.fakeApi.server.addRoute(context.userId, { name: 'Lac', visibility: 'public' });
    await context.sync.syncNow();
    await openCommunity(context);

    await pressControl('Vous');

    expect(await screen.findByRole('button', { name: 'Partager' })).toBeOnTheScreen();
  });
});

it('shows no next page under the routes of a trailhead', async () => {
  addRoute(context, 'Lac');
  addRoute(context, 'Col', 10);
  for (let index = 1; index <= 50; index++) addRoute(context, `Route ${index}`, 2000);
  await openCommunity(context);

  await pressControl('Départs de 2 parcours');

  await expectListedNames(['Lac', 'Col']);
  expect(screen.queryByLabelText(/^Chargement/)).not.toBeOnTheScreen();
});

describe('pagination', () => {
  beforeEach(async () => {
    for (let index = 1; index <= 51; index++) addRoute(context, `Route ${index}`, index * 10);
    await openCommunity(context);
    await screen.findByText('Route 1');
  });

  it('appends the next page without repeating a route that shifted into it', async () => {
    addRoute(context, 'Lac');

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
  beforeEach(() => void addRoute(context, 'Lac'));

  it('shows skeletons while the search runs', async () => {
    const { release } = context.fakeApi.holdNextResponse('GET /community');

    await openCommunity(context);

    expect(await screen.findByRole('progressbar')).toBeOnTheScreen();
    release();
    await expectListedNames(['Lac']);
  });

  it('refreshes the results when the tab regains focus', async () => {
    await openCommunity(context);
    await screen.findByText('Lac');
    await pressControl('Parcours', 'tab');
    addRoute(context, 'Col', 2000);

    await pressControl('Communauté', 'tab');

    await expectListedNames(['Lac', 'Col']);
  });

  it('retries a search that failed', async () => {
    context.fakeApi.failNextRequest('GET /community', 'internal_error');
    await openCommunity(context);

    await pressControl('Réessayer');

    await expectListedNames(['Lac']);
  });

  it('shows an offline notice until the network returns', async () => {
    context.platform.setOnline(false);
    await context.network.load();
    await openCommunity(context);
    await screen.findByText('La Communauté nécessite une connexion');

    act(() => context.platform.setOnline(true));

    await expectListedNames(['Lac']);
  });

  it('keeps the loaded routes when the network drops', async () => {
    await openCommunity(context);
    await screen.findByText('Lac');

    act(() => context.platform.setOnline(false));

    await screen.findByText(/impossible d’ouvrir ces parcours/);
    await expectListedNames(['Lac']);
  });
});
