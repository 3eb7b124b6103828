import { fireEvent, screen, within } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { Dimensions } from 'react-native';
import { State } from 'react-native-gesture-handler';

import {
  buildCoordinate,
  buildLoopTrack,
  buildStraightTrack,
  TRACK_ORIGIN,
} from '@test/builders/trackBuilders';
import { dragMarker, panMap } from '@test/fakes/fakeMap';

import { renderAsScreen } from './renderAsScreen';
import { MapMarker } from '../MapMarker';
import { MapScreen } from '../MapScreen';
import { MarkerBadge } from '../MarkerBadge';
import { RouteEndpoints } from '../RouteEndpoints';

const DESTINATION = buildCoordinate({ eastM: 300, northM: -200 });

async function renderOnMap(children: ReactNode) {
  await renderAsScreen(<MapScreen sheet={null}>{children}</MapScreen>);
  await screen.findByText(/Carte de test/);
}

async function renderMarker() {
  const handlers = {
    onPress: jest.fn(),
    onDrag: jest.fn(),
    onDragEnd: jest.fn(),
    onDragCancel: jest.fn(),
  };
  await renderOnMap(
    <MapMarker coordinate={TRACK_ORIGIN} label="Point 1" {...handlers}>
      <MarkerBadge text="1" />
    </MapMarker>,
  );
  return handlers;
}

const getTouchTarget = () => screen.getByRole('button', { name: 'Point 1' });

it('keeps a 44 pt touch target on the marker after a pan', async () => {
  await renderMarker();

  panMap({ center: TRACK_ORIGIN });

  const { width, height } = Dimensions.get('window');
  expect(getTouchTarget()).toHaveStyle({
    width: 44,
    height: 44,
    left: width / 2 - 22,
    top: height / 2 - 22,
  });
});

it('takes touches outside the map view, which therefore cannot pan', async () => {
  await renderMarker();

  expect(getTouchTarget()).toBeOnTheScreen();
  expect(within(screen.getByTestId('map')).queryByRole('button')).not.toBeOnTheScreen();
});

it('reports a press', async () => {
  const { onPress } = await renderMarker();

  fireEvent.press(getTouchTarget());

  expect(onPress).toHaveBeenCalledTimes(1);
});

it('reports the coordinate under the finger during and after a drag', async () => {
  const { onDrag, onDragEnd } = await renderMarker();

  dragMarker('Point 1', DESTINATION);

  const expected = {
    lat: expect.closeTo(DESTINATION.lat, 7),
    lon: expect.closeTo(DESTINATION.lon, 7),
  };
  expect(onDrag).toHaveBeenLastCalledWith(expected);
  expect(onDragEnd).toHaveBeenCalledWith(expected);
});

it('does not count the release of a drag as a press', async () => {
  const { onPress } = await renderMarker();

  dragMarker('Point 1', DESTINATION);
  fireEvent.press(getTouchTarget());

  expect(onPress).not.toHaveBeenCalled();
});

it('cancels a drag that the system interrupts', async () => {
  const { onDragCancel, onDragEnd } = await renderMarker();

  dragMarker('Point 1', DESTINATION, State.CANCELLED);

  expect(onDragCancel).toHaveBeenCalledTimes(1);
  expect(onDragEnd).not.toHaveBeenCalled();
});

it.each([
  { shape: 'a one-way route', points: buildStraightTrack(), expected: ['Arrivée', 'Départ'] },
  { shape: 'a loop', points: buildLoopTrack(), expected: ['Départ'] },
])('marks the ends of $shape', async ({ points, expected }) => {
  await renderOnMap(<RouteEndpoints points={points} />);

  expect(screen.getAllByRole('img').map(({ props }) => props['aria-label'])).toEqual(expected);
});
