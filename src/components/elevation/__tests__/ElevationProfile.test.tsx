import { setImmediate } from 'node:timers/promises';

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { ComponentProps } from 'react';
import { AreaChart } from 'react-native-chart-kit/v2';
import type { PanGesture } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { buildCoordinate, buildStraightTrack, TRACK_ORIGIN } from '@test/builders/trackBuilders';
import { renderWithProviders } from '@test/support/renderWithProviders';

import { ElevationProfile } from '../ElevationProfile';
import { BARE_CHART_PROPS, CHART_PADDING } from '../ProfileChart';
import { CURSOR_HIDE_DELAY_MS } from '../useProfileScrub';

const PLOT_WIDTH = 300;
const POINTS = [
  { ...TRACK_ORIGIN, ele: 1380 },
  { ...buildCoordinate({ northM: 11_800 }), ele: 2140 },
];

async function renderProfile(props: Partial<ComponentProps<typeof ElevationProfile>> = {}) {
  const context = await renderWithProviders(<ElevationProfile points={POINTS} {...props} />);
  fireEvent(screen.getByRole('img'), 'layout', { nativeEvent: { layout: { width: PLOT_WIDTH } } });
  // Gesture Handler installs a render's callbacks in a later task.
  await act(() => setImmediate());
  return context;
}

function scrubTo(x: number) {
  act(() => fireGestureHandler<PanGesture>(getByGestureTestId('profile-scrub'), [{ x }, { x }]));
}

function listAxisLabels(): string[] {
  const labels = screen.getAllByText(/\d/, { includeHiddenElements: true });
  return labels.map(({ props }) => String(props.children).replace(/\s/g, ' '));
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['setImmediate'] }));

it('names its lowest and highest elevations', async () => {
  await renderProfile();

  expect(
    screen.getByRole('img', { name: 'Profil d’altitude, de 1 380 m à 2 140 m' }),
  ).toBeOnTheScreen();
});

it('labels its axes with round values', async () => {
  await renderProfile();

  expect(listAxisLabels()).toEqual(['1 500', '1 800', '2 100', '0', '3', '6', '9', '11,8 km']);
});

it('labels its axes with round values in imperial units', async () => {
  const { preferences } = await renderProfile();

  act(() => preferences.store.setState({ units: 'imperial' }));

  expect(listAxisLabels()).toEqual(['5 000', '6 000', '7 000', '0', '2', '4', '7,3 mi']);
});

it('shows the distance and elevation under the finger', async () => {
  await renderProfile();

  scrubTo(PLOT_WIDTH / 2);

  expect(screen.getByText('5,9 km · 1 760 m')).toBeOnTheScreen();
});

it('reports the scrubbed coordinate', async () => {
  const onScrub = jest.fn();
  await renderProfile({ onScrub });

  scrubTo(PLOT_WIDTH / 2);

  const { lat } = buildCoordinate({ northM: 5900 });
  expect(onScrub).toHaveBeenLastCalledWith(
    expect.objectContaining({ lat: expect.closeTo(lat, 6) }),
  );
});

it('clears the scrubbed coordinate after the hide delay', async () => {
  const onScrub = jest.fn();
  await renderProfile({ onScrub });
  scrubTo(PLOT_WIDTH / 2);

  act(() => jest.advanceTimersByTime(CURSOR_HIDE_DELAY_MS));

  expect(onScrub).toHaveBeenLastCalledWith(null);
});

it('draws the covered series up to the progress', async () => {
  await renderProfile({ progressM: 5900 });

  const data: { distanceM: number; coveredElevationM: number | null }[] =
    screen.UNSAFE_getByType(AreaChart).props.data;
  expect(data.findLast((row) => row.coveredElevationM !== null)?.distanceM).toBeCloseTo(5900, 0);
});

it('says so when the track has no elevations', async () => {
  await renderWithProviders(<ElevationProfile points={buildStraightTrack({ climbM: null })} />);

  expect(await screen.findByText('Profil d’altitude indisponible')).toBeOnTheScreen();
});

it('assumes the padding that the installed chart library applies', () => {
  const onLayoutDebug = jest.fn();
  const data = [
    { x: 0, y: 0 },
    { x: 1, y: 1 },
  ];

  render(
    <AreaChart
      {...BARE_CHART_PROPS}
      data={data}
      xKey="x"
      yKey="y"
      width={300}
      height={100}
      onLayoutDebug={onLayoutDebug}
    />,
  );

  const { top, right, bottom, left } = CHART_PADDING;
  expect(onLayoutDebug.mock.lastCall[0].rects).toContainEqual(
    expect.objectContaining({
      kind: 'plot',
      x: left,
      y: top,
      width: 300 - left - right,
      height: 100 - top - bottom,
    }),
  );
});
