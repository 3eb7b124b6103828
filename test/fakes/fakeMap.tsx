import { act, fireEvent, screen } from '@testing-library/react-native';
import type { GeoJSON } from 'geojson';
import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { View } from 'react-native';
import { State, type PanGesture } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { projectToView } from '@/lib/map/camera';
import type { Coordinate } from '@/lib/routes/types';
import type {
  GeoJsonSourceProps,
  MapAdapter,
  MapCamera,
  MapViewProps,
  TileAuthorization,
} from '@/platform/map';
import { listGeometryCoordinates } from '@test/support/listGeometryCoordinates';

interface FakeMap extends MapAdapter {
  getTileAuthorization(): TileAuthorization | null;
}

function FakeMapView({ ref, initialCamera, onCameraChange, onPress, ...props }: MapViewProps) {
  const [camera, setCamera] = useState(initialCamera);
  const onLoad = useEffectEvent(props.onLoad);

  function changeCamera(nextCamera: MapCamera, isUserGesture: boolean) {
    setCamera(nextCamera);
    onCameraChange({ camera: nextCamera, isMoving: true, isUserGesture });
    onCameraChange({ camera: nextCamera, isMoving: false, isUserGesture });
  }

  useImperativeHandle(ref, () => ({ moveCamera: (nextCamera) => changeCamera(nextCamera, false) }));
  useEffect(() => onLoad(), []);

  const inspectedProps = {
    camera,
    mapStyle: props.mapStyle,
    onMapPress: onPress,
    onMapPan: (nextCamera: MapCamera) => changeCamera(nextCamera, true),
  };
  return (
    <View testID="map" {...inspectedProps}>
      {props.children}
    </View>
  );
}

function FakeGeoJsonSource({ id, ...inspectedProps }: GeoJsonSourceProps) {
  return <View testID={`map-source:${id}`} {...inspectedProps} />;
}

/** Camera movements complete at once. The functions below act on the map that is on screen. */
export function createFakeMap(): FakeMap {
  let tileAuthorization: TileAuthorization | null = null;
  return {
    MapView: FakeMapView,
    GeoJsonSource: FakeGeoJsonSource,
    Marker: ({ children }) => children,
    setTileAuthorization: (authorization) => {
      tileAuthorization = authorization;
    },
    getTileAuthorization: () => tileAuthorization,
  };
}

export function getMapCamera(): MapCamera {
  return screen.getByTestId('map').props.camera as MapCamera;
}

export function pressMap(coordinate: Coordinate): void {
  fireEvent(screen.getByTestId('map'), 'mapPress', coordinate);
}

export function panMap(camera: Partial<MapCamera>): void {
  fireEvent(screen.getByTestId('map'), 'mapPan', { ...getMapCamera(), ...camera });
}

/** Drags the `MapMarker` named `label`. `State.CANCELLED` simulates an interrupted gesture. */
export function dragMarker(label: string, destination: Coordinate, endState: State = State.END) {
  const [marker] = screen.UNSAFE_root.findAll(
    ({ props }) => props.label === label && 'coordinate' in props,
  );
  if (!marker) throw new Error(`No marker has label "${label}"`);
  const camera = { center: marker.props.coordinate as Coordinate, zoom: getMapCamera().zoom };
  const offset = projectToView(destination, camera, { width: 0, height: 0 });
  const start = { absoluteX: 0, absoluteY: 0 };
  const end = { absoluteX: offset.x, absoluteY: offset.y };

  act(() => {
    fireGestureHandler<PanGesture>(getByGestureTestId(`marker:${label}`), [
      { state: State.BEGAN, ...start },
      { state: State.ACTIVE, ...start },
      { state: State.ACTIVE, ...end },
      { state: endState, ...end },
    ]);
  });
}

/** Empty when no source has this id. */
export function getSourceCoordinates(id: string): Coordinate[] {
  const source = screen.queryByTestId(`map-source:${id}`);
  if (!source) return [];
  return listGeometryCoordinates(source.props.data as GeoJSON);
}
