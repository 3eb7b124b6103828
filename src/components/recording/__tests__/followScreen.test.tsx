import { act, screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';

import { PositionMarker } from '@/components/map/PositionMarker';
import type { Sport } from '@/lib/routes/types';
import type { FixSequenceOptions } from '@test/builders/fixBuilders';
import { buildFollowedRoute } from '@test/builders/outingBuilders';
import { buildCoordinate } from '@test/builders/trackBuilders';
import { getMapCamera, getSourceCoordinates, panMap } from '@test/fakes/fakeMap';
import { createRecordingContext, deliverFixes, getOuting } from '@test/support/outingActions';
import { pressControl } from '@test/support/pressControl';
import { renderApp } from '@test/support/renderApp';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
jest.useFakeTimers();

async function renderOuting({ sport = 'hike' }: { sport?: Sport } = {}) {
  const context = await createRecordingContext({ route: buildFollowedRoute(), sport });
  await renderApp({ url: '/follow', context });
  await screen.findByRole('button', { name: 'Pause' });
  const simulateWalk = (options: FixSequenceOptions) =>
    act(() => deliverFixes(context.recorder, options));
  return { ...context, simulateWalk };
}

it('shows the live figures', async () => {
  const { simulateWalk } = await renderOuting();

  await simulateWalk({ durationS: 601, speedMps: 2 });

  for (const label of [
    'Distance 1,2 km',
    'Durée 10:01',
    'Restant 3,8 km',
    'Montée 0 m',
    'Altitude 1 000 m',
    'Allure 8:21 /km',
    /^Arrivée 9 h 5\d$/,
  ]) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

it('shows a speed instead of a pace on a bike', async () => {
  const { simulateWalk } = await renderOuting({ sport: 'bike' });

  await simulateWalk({ durationS: 600, speedMps: 6 });

  expect(screen.getByLabelText('Vitesse 21,6 km/h')).toBeOnTheScreen();
});

it('stops the clock during a pause', async () => {
  const { simulateWalk } = await renderOuting();
  await simulateWalk({ durationS: 30 });

  await pressControl('Pause');
  await simulateWalk({ durationS: 60 });

  expect(screen.getByText('Sortie en pause')).toBeOnTheScreen();
  expect(screen.getByLabelText('Durée 0:30')).toBeOnTheScreen();
});

it('keeps the screen on while recording, but not during a pause', async () => {
  const { simulateWalk } = await renderOuting();
  expect(useKeepAwake).toHaveBeenCalled();

  await pressControl('Pause');
  jest.mocked(useKeepAwake).mockClear();
  await simulateWalk({ durationS: 2 });

  expect(useKeepAwake).not.toHaveBeenCalled();
});

it('warns of a weak signal', async () => {
  const { simulateWalk } = await renderOuting();

  await simulateWalk({ durationS: 20, accuracyM: 65 });

  expect(screen.getByText('Signal GPS faible')).toBeOnTheScreen();
});

it('warns when location is switched off during the outing', async () => {
  const { platform } = await renderOuting();
  act(() => platform.appLifecycle.setInForeground(false));

  platform.location.access = 'servicesOff';
  act(() => platform.appLifecycle.setInForeground(true));

  expect(await screen.findByText('Position indisponible')).toBeOnTheScreen();
});

it('announces the arrival', async () => {
  const { simulateWalk } = await renderOuting();

  await simulateWalk({ durationS: 250, speedMps: 20 });

  expect(screen.getByText('Vous voilà à l’arrivée !')).toBeOnTheScreen();
});

it('keeps recording when the stop is not confirmed', async () => {
  const { recorder } = await renderOuting();

  await pressControl('Terminer');
  await pressControl('Annuler');

  expect(getOuting(recorder).recording.state).toBe('recording');
});

describe('off route', () => {
  async function renderOffRouteOuting() {
    const outing = await renderOuting();
    await outing.simulateWalk({ durationS: 5 });
    await outing.simulateWalk({ durationS: 25, eastM: 80 });
    return outing;
  }

  it('shows the distance and direction to the route', async () => {
    await renderOffRouteOuting();

    expect(screen.getByRole('alert', { name: /Vous quittez l’itinéraire/ })).toHaveTextContent(
      /Le tracé est à 80 m, à l’ouest\./,
    );
  });

  it('does not repeat the alert once muted', async () => {
    const { simulateWalk, platform } = await renderOffRouteOuting();

    await pressControl('Couper le son de l’alerte');
    await simulateWalk({ durationS: 300, eastM: 80 });

    expect(platform.notifications.history).toHaveLength(1);
  });
});

describe('the map', () => {
  const PANNED_CAMERA = { center: buildCoordinate({ eastM: 2000 }), zoom: 12 };

  it('follows the position', async () => {
    const { simulateWalk } = await renderOuting();

    await simulateWalk({ durationS: 1, eastM: 40 });

    expect(getMapCamera().center.lon).toBeCloseTo(buildCoordinate({ eastM: 40 }).lon, 5);
  });

  it('shows the accuracy and the compass heading', async () => {
    const { simulateWalk, platform } = await renderOuting();
    await simulateWalk({ durationS: 1, accuracyM: 12 });

    act(() => platform.location.emitHeading(91));

    expect(screen.UNSAFE_getByType(PositionMarker).props).toMatchObject({
      accuracyM: 12,
      headingDeg: 90,
    });
  });

  it('stays where the user panned it', async () => {
    const { simulateWalk } = await renderOuting();

    panMap(PANNED_CAMERA);
    await simulateWalk({ durationS: 5 });

    expect(getMapCamera()).toEqual(PANNED_CAMERA);
  });

  it('follows again after recentring', async () => {
    const { simulateWalk } = await renderOuting();
    await simulateWalk({ durationS: 5 });
    panMap(PANNED_CAMERA);

    await pressControl('Recentrer sur ma position');

    expect(getMapCamera().center.lon).toBeCloseTo(buildCoordinate().lon, 5);
  });

  it('is not redrawn while the app is in the background', async () => {
    const { simulateWalk, platform } = await renderOuting();
    await simulateWalk({ durationS: 1 });
    act(() => platform.appLifecycle.setInForeground(false));

    await simulateWalk({ durationS: 60 });

    expect(getSourceCoordinates('position')).toEqual([buildCoordinate({ northM: 1 })]);
  });
});
