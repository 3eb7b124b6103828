import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import * as ReactNative from 'react-native';

import { mapLibreModules } from '@test/mocks/mockMapLibreModules';

import type { GeoJsonSourceProps, MapViewHandle, MapViewProps } from '../../map';
import { nativeMap } from '../nativeMap';

const { MapView, GeoJsonSource, Marker } = nativeMap;
const CAMERA = { center: { lat: 45.2, lon: 6.1 }, zoom: 12 };
const VIEW_STATE = { center: [6.1, 45.2], zoom: 12, userInteraction: true };

function renderMap(overrides: Partial<MapViewProps> = {}) {
  const ref = createRef<MapViewHandle>();
  const handlers = { onLoad: jest.fn(), onPress: jest.fn(), onCameraChange: jest.fn() };
  render(
    <MapView
      ref={ref}
      mapStyle={{ version: 8, sources: {}, layers: [] }}
      images={{}}
      initialCamera={CAMERA}
      minZoom={3}
      maxZoom={17}
      isInteractive
      isDoubleTapZoomEnabled
      {...handlers}
      {...overrides}
    />,
  );
  fireEvent(screen.getByTestId('map-view'), 'layout');
  return { ref, ...handlers };
}

function getNativeProps(componentName: string) {
  return screen.UNSAFE_root.find((instance) => instance.type === componentName).props;
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
});

describe('MapView', () => {
  it('opens on the initial camera, longitude first', () => {
    renderMap();

    expect(getNativeProps('MLRNCamera').initialViewState).toEqual({
      center: [6.1, 45.2],
      zoom: 12,
    });
  });

  it('keeps north up', () => {
    renderMap();

    expect(screen.getByTestId('map').props).toMatchObject({
      touchRotate: false,
      touchPitch: false,
    });
  });

  it('locks panning and zooming when not interactive', () => {
    renderMap({ isInteractive: false });

    expect(screen.getByTestId('map').props).toMatchObject({
      dragPan: false,
      touchZoom: false,
      doubleTapZoom: false,
    });
  });

  it('is loaded once its style is, without waiting for tiles', () => {
    const { onLoad } = renderMap();

    fireEvent(screen.getByTestId('map'), 'didFinishLoadingStyle');

    expect(onLoad).toHaveBeenCalledTimes(1);
  });

  it('reports the coordinate of a press', () => {
    const { onPress } = renderMap();

    fireEvent(screen.getByTestId('map'), 'press', { nativeEvent: { lngLat: [6.1, 45.2] } });

    expect(onPress).toHaveBeenCalledWith(CAMERA.center);
  });

  it('reports a movement and its end once each', () => {
    const { onCameraChange } = renderMap();

    fireEvent(screen.getByTestId('map'), 'regionIsChanging', { nativeEvent: VIEW_STATE });
    fireEvent(screen.getByTestId('map'), 'regionDidChange', { nativeEvent: VIEW_STATE });
    act(() => jest.runAllTimers());

    expect(onCameraChange.mock.calls).toEqual([
      [{ camera: CAMERA, isMoving: true, isUserGesture: true }],
      [{ camera: CAMERA, isMoving: false, isUserGesture: true }],
    ]);
  });

  it('ends a movement whose last native event never comes', () => {
    const { onCameraChange } = renderMap();

    fireEvent(screen.getByTestId('map'), 'regionIsChanging', { nativeEvent: VIEW_STATE });
    act(() => jest.runAllTimers());

    expect(onCameraChange).toHaveBeenLastCalledWith(expect.objectContaining({ isMoving: false }));
  });

  it.each([
    { durationMs: 0, easing: undefined },
    { durationMs: 280, easing: 'ease' },
  ])('moves the camera in $durationMs ms', ({ durationMs, easing }) => {
    const nodeHandle = 7;
    jest
      .spyOn(jest.requireActual<typeof ReactNative>('react-native'), 'findNodeHandle')
      .mockReturnValue(nodeHandle);
    const { ref } = renderMap();

    ref.current?.moveCamera(CAMERA, durationMs);

    expect(mapLibreModules.MLRNCameraModule.setStop).toHaveBeenCalledWith(nodeHandle, {
      center: [6.1, 45.2],
      zoom: 12,
      duration: durationMs,
      easing,
    });
  });
});

it('binds each layer to its source, below the layer that it names', () => {
  const source: GeoJsonSourceProps = {
    id: 'position',
    data: { type: 'Point', coordinates: [6.1, 45.2] },
    layers: [{ id: 'dot', type: 'circle', beforeId: 'slot' }],
  };

  renderMap({ children: <GeoJsonSource {...source} /> });

  expect(getNativeProps('MLRNGeoJSONSource').data).toBe(JSON.stringify(source.data));
  expect(getNativeProps('MLRNLayer')).toMatchObject({
    id: 'dot',
    source: 'position',
    beforeId: 'slot',
  });
});

it('stops a press on a marker from reaching the map', () => {
  const event = { stopPropagation: jest.fn() };
  renderMap({
    children: (
      <Marker coordinate={CAMERA.center} zIndex={0}>
        <ReactNative.View testID="marker" />
      </Marker>
    ),
  });

  fireEvent(screen.getByTestId('marker'), 'press', event);

  expect(event.stopPropagation).toHaveBeenCalled();
});

describe('setTileAuthorization', () => {
  const { addHeader, removeHeader } = mapLibreModules.MLRNTransformRequestModule;

  it('restricts the header to URLs that start with the prefix', () => {
    nativeMap.setTileAuthorization({
      urlPrefix: 'https://api.lacet.test/tiles/',
      headerValue: 'Bearer abc',
    });

    expect(addHeader).toHaveBeenCalledWith(
      'tile-authorization',
      String.raw`^\Qhttps://api.lacet.test/tiles/\E`,
      'Authorization',
      'Bearer abc',
    );
  });

  it('removes the header', () => {
    nativeMap.setTileAuthorization(null);

    expect(removeHeader).toHaveBeenCalledWith('tile-authorization');
  });
});
