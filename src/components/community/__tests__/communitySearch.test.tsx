import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildFix } from '@test/builders/fixBuilders';
import { buildTileStyle } from '@test/builders/mapBuilders';
import { buildCoordinate, buildStraightTrack, TRACK_ORIGIN } from '@test/builders/trackBuilders';
import { getMapCamera, panMap } from '@test/fakes/fakeMap';
import { createTestContext, type TestContext } from '@test/support/createTestContext';
import { pressControl } from '@test/support/pressControl';

import {
  addRoute,
  createCommunityContext,
  expectListedNames,
  openCommunity,
} from './communityDriver';

/** Beyond the search radius around `TRACK_ORIGIN`. */
const DISTANT_EAST_M = 60_000;
const DISTANT_CENTER = buildCoordinate({ eastM: DISTANT_EAST_M });

jest.useFakeTimers();

let context: TestContext;

beforeEach(async () => {
  context = await createCommunityContext();
});

describe('place', () => {
  it('defaults to where the map was last left', async () => {
    addRoute(context, 'Lac', 350);

    await openCommunity(context);

    expect(await screen.findByRole('button', { name: 'Lac' })).toHaveTextContent(
      /Dominique.*à 350\sm/,
    );
  });

  it('defaults to the last place searched when there is one', async () => {
    addRoute(context, 'Lac', DISTANT_EAST_M);
    await context.searchPlace.savePlace({ type: 'named', name: 'Abriès', center: DISTANT_CENTER });

    await openCommunity(context);

    await expectListedNames(['Lac']);
  });

  it('is shown on the map when the server’s default arrives after the screen opened', async () => {
    const newContext = await createTestContext();
    const style = newContext.fakeApi.holdNextResponse('GET /tiles/style.json');
    newContext.fakeApi.holdNextResponse('GET /community');
    await openCommunity(newContext);
    newContext.fakeApi.holdNextResponse('GET /community');

    style.release();

    await screen.findByText(/Carte de test/);
    expect(getMapCamera().center.lon).toBeCloseTo(buildTileStyle().center[0]);
  });

  it('is chosen by name', async () => {
    addRoute(context, 'Col');
    await openCommunity(context);

    await pressControl('Rechercher un lieu');
    fireEvent.changeText(await screen.findByPlaceholderText('Lieu, sommet, refuge'), 'noir');
    await pressControl(/Lac Noir/);

    expect(await screen.findByRole('heading', { name: 'Autour du Lac Noir' })).toBeOnTheScreen();
    expect(await screen.findByText(/à 4\skm/)).toBeOnTheScreen();
  });

  it('can be the user’s position', async () => {
    addRoute(context, 'Lac', DISTANT_EAST_M);
    context.platform.location.currentFix = buildFix(DISTANT_CENTER);
    await openCommunity(context);

    await pressControl('Autour de moi');

    await expectListedNames(['Lac']);
  });

  it('gives fresh results when it is searched again', async () => {
    context.platform.location.currentFix = buildFix(TRACK_ORIGIN);
    await openCommunity(context);
    await screen.findByText('Aucun parcours par ici');
    addRoute(context, 'Lac');

    await pressControl('Autour de moi');

    await expectListedNames(['Lac']);
  });

  it('explains a denied location permission', async () => {
    context.platform.location.access = 'denied';
    await openCommunity(context);

    await pressControl('Autour de moi');

    expect(await screen.findByText(/Autorisez Lacet/)).toBeOnTheScreen();
  });

  it('can be the area on screen, which then stays on screen', async () => {
    addRoute(context, 'Lac', DISTANT_EAST_M + 5000);
    await openCommunity(context);
    await screen.findByText('Aucun parcours par ici');

    panMap({ center: DISTANT_CENTER });
    await pressControl('Rechercher dans cette zone');

    await expectListedNames(['Lac']);
    expect(getMapCamera().center).toEqual(DISTANT_CENTER);
  });
});

describe('filters', () => {
  beforeEach(() => {
    addRoute(context, 'Lac');
    addRoute(context, 'Col', 0, {
      sport: 'bike',
      points: buildStraightTrack({ distanceM: 8000, climbM: 900 }),
    });
  });

  it('narrow the results by sport', async () => {
    await openCommunity(context);

    await pressControl('Sport');
    await pressControl('Vélo', 'radio');

    await expectListedNames(['Col']);
  });

  it.each([
    ['Distance', /^5 à 10\skm/],
    ['Dénivelé', /^800 à 1\s500\sm/],
  ])('narrow the results by %s', async (filterName, presetName) => {
    await openCommunity(context);

    await pressControl(filterName);
    await pressControl(presetName, 'radio');
    await pressControl('Appliquer');

    await expectListedNames(['Col']);
  });

  it('take a bound from the slider, in the user’s units', async () => {
    await openCommunity(context);
    await pressControl('Distance');
    await act(() => context.preferences.update({ units: 'imperial' }));

    fireEvent(screen.getByLabelText('Minimum'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });
    await pressControl('Appliquer');

    expect(
      await screen.findByRole('button', { name: /^Distance\s: 1\smi et plus/ }),
    ).toBeOnTheScreen();
  });

  it('give screen readers the slider’s range in words', async () => {
    await openCommunity(context);
    await pressControl('Distance');

    await pressControl(/^5 à 10\skm/, 'radio');

    expect(screen.getByLabelText('Maximum')).toHaveAccessibilityValue({ text: /^5 à 10\skm$/ });
  });

  it('can be cleared when nothing matches', async () => {
    await openCommunity(context);
    await pressControl('Sport');
    await pressControl('Trail', 'radio');

    await pressControl('Effacer les filtres');

    await expectListedNames(['Lac', 'Col']);
  });
});
