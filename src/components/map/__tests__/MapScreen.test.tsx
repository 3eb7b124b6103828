import { act, fireEvent, screen } from '@testing-library/react-native';
import { createRef, useEffect } from 'react';
import { Dimensions } from 'react-native';

import { computeBbox } from '@/lib/geo/bbox';
import { projectToView } from '@/lib/map/camera';
import { storeArea } from '@test/builders/offlineAreaBuilders';
import { buildCoordinate, buildStraightTrack, TRACK_ORIGIN } from '@test/builders/trackBuilders';
import { getMapCamera, getSourceCoordinates, panMap, pressMap } from '@test/fakes/fakeMap';
import { createTestContext } from '@test/support/createTestContext';

import { renderAsScreen } from './renderAsScreen';
import { MapScreen } from '../MapScreen';
import { RouteLine } from '../RouteLine';
import { useSheetBinding } from '../sheetContext';
import type { TopoMapHandle } from '../useMapCamera';

const SCREEN_SIZE = Dimensions.get('window');
const NORTHWARD_TRACK = buildStraightTrack({ distanceM: 2000, bearingDeg: 0 });
const NOT_DOWNLOADED_NOTICE = 'Zone non téléchargée';

function FakeSheet({ height }: { height: number }) {
  const { onHeightChange } = useSheetBinding();
  useEffect(() => onHeightChange(height), [height, onHeightChange]);
  return null;
}

function RouteMap({ sheetHeight = 300, onPress }: { sheetHeight?: number; onPress?: () => void }) {
  return (
    <MapScreen
      fitBbox={computeBbox(NORTHWARD_TRACK)}
      onPress={onPress}
      sheet={<FakeSheet height={sheetHeight} />}
    >
      <RouteLine id="route" points={NORTHWARD_TRACK} />
    </MapScreen>
  );
}

const getOriginY = () => projectToView(TRACK_ORIGIN, getMapCamera(), SCREEN_SIZE).y;

describe('camera', () => {
  it('keeps the route above a sheet that grows', async () => {
    const { rerender } = await renderAsScreen(<RouteMap />);

    rerender(<RouteMap sheetHeight={500} />);

    expect(getOriginY()).toBeLessThan(SCREEN_SIZE.height - 500);
  });

  it('keeps the camera under a sheet that covers the whole map', async () => {
    const { rerender } = await renderAsScreen(<RouteMap />);
    const camera = getMapCamera();

    rerender(<RouteMap sheetHeight={SCREEN_SIZE.height + 1} />);

    expect(getMapCamera()).toEqual(camera);
  });

  it('does not shift the map after the user has pressed it', async () => {
    const { rerender } = await renderAsScreen(<RouteMap onPress={jest.fn()} />);
    const camera = getMapCamera();

    pressMap(TRACK_ORIGIN);
    rerender(<RouteMap sheetHeight={500} onPress={jest.fn()} />);

    expect(getMapCamera()).toEqual(camera);
  });

  it('centres on a coordinate in the part above the sheet', async () => {
    const ref = createRef<TopoMapHandle>();
    await renderAsScreen(<MapScreen ref={ref} sheet={<FakeSheet height={400} />} />);

    act(() => ref.current?.centerOn(TRACK_ORIGIN, { zoom: 15 }));

    expect(getOriginY()).toBeCloseTo((SCREEN_SIZE.height - 400) / 2);
  });

  it('reports each pan by the user once, and no other movement', async () => {
    const onUserMove = jest.fn();
    await renderAsScreen(<MapScreen onUserMove={onUserMove} sheet={null} />);

    panMap({ center: buildCoordinate({ eastM: 500 }) });

    expect(onUserMove).toHaveBeenCalledTimes(1);
  });

  it('opens on the default camera of the server on first use', async () => {
    await renderAsScreen(<MapScreen sheet={null} />);
    await screen.findByText(/Carte de test/);

    expect(getMapCamera()).toEqual({
      center: { lat: expect.closeTo(45.2), lon: expect.closeTo(6.1) },
      zoom: 12,
    });
  });

  it('reopens where it was left', async () => {
    const { rerender } = await renderAsScreen(<MapScreen key="first" sheet={null} />);
    panMap({ center: { lat: 43, lon: 1 }, zoom: 9 });

    rerender(<MapScreen key="second" sheet={null} />);

    expect(getMapCamera()).toEqual({
      center: { lat: expect.closeTo(43), lon: expect.closeTo(1) },
      zoom: 9,
    });
  });
});

describe('base map', () => {
  it('shows its scale and attribution', async () => {
    await renderAsScreen(
      <MapScreen initialCamera={{ center: TRACK_ORIGIN, zoom: 12 }} sheet={null} />,
    );

    expect(await screen.findByText('1 km · Carte de test')).toBeOnTheScreen();
  });

  it('draws the route with a notice when no style was ever fetched', async () => {
    const context = await createTestContext();
    context.fakeApi.setReachable(false);

    await renderAsScreen(<RouteMap />, context);

    expect(await screen.findByText('Fond de carte indisponible')).toBeOnTheScreen();
    expect(getSourceCoordinates('route')).toHaveLength(NORTHWARD_TRACK.length);
  });

  it('gets its tiles when the user retries', async () => {
    const context = await createTestContext();
    context.fakeApi.failNextRequest('GET /tiles/style.json', 'lostRequest');
    await renderAsScreen(<RouteMap />, context);

    fireEvent.press(await screen.findByRole('button', { name: /Réessayer/ }));
    await screen.findByText(/Carte de test/);

    expect(screen.getByTestId('map').props.mapStyle.sources).toHaveProperty('topo');
  });

  it('says offline that the area is not downloaded', async () => {
    const { platform } = await renderAsScreen(<RouteMap />);

    act(() => platform.setOnline(false));

    expect(await screen.findByText(NOT_DOWNLOADED_NOTICE)).toBeOnTheScreen();
  });

  it('shows no notice offline over a downloaded area', async () => {
    const context = await createTestContext();
    await storeArea(context);
    await renderAsScreen(<RouteMap />, context);
    await screen.findByText(/Carte de test/);

    act(() => context.platform.setOnline(false));

    expect(screen.queryByText(NOT_DOWNLOADED_NOTICE)).not.toBeOnTheScreen();
  });
});
