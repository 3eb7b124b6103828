import {
  Camera,
  GeoJSONSource,
  Images,
  Layer,
  Map as MapLibreMap,
  Marker as MapLibreMarker,
  TransformRequestManager,
  type CameraRef,
  type LngLat,
  type ViewStateChangeEvent,
} from '@maplibre/maplibre-react-native';
import { memo, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import type {
  GeoJsonSourceProps,
  MapAdapter,
  MapCoordinate,
  MapViewProps,
  MarkerProps,
  TileAuthorization,
} from '../map';

const AUTHORIZATION_HEADER_ID = 'tile-authorization';
/** iOS sends no `onRegionDidChange` when a tap cancels an animation. */
const CAMERA_SETTLE_TIMEOUT_MS = 300;

function convertToLngLat({ lat, lon }: MapCoordinate): LngLat {
  return [lon, lat];
}

function convertToCoordinate([lon, lat]: LngLat): MapCoordinate {
  return { lat, lon };
}

function MapView({ ref, initialCamera, isInteractive, onCameraChange, ...props }: MapViewProps) {
  const cameraRef = useRef<CameraRef>(null);
  const settleTimeoutRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const [initialViewState] = useState({
    center: convertToLngLat(initialCamera.center),
    zoom: initialCamera.zoom,
  });
  const isDoubleTapZoomEnabled = isInteractive && props.isDoubleTapZoomEnabled;

  useImperativeHandle(ref, () => ({
    moveCamera({ center, zoom }, durationMs) {
      const stop = { center: convertToLngLat(center), zoom };
      if (durationMs === 0) cameraRef.current?.jumpTo(stop);
      else cameraRef.current?.easeTo({ ...stop, duration: durationMs });
    },
  }));

  useEffect(() => () => clearTimeout(settleTimeoutRef.current), []);

  function reportCamera(viewState: ViewStateChangeEvent, isMoving: boolean) {
    clearTimeout(settleTimeoutRef.current);
    if (isMoving) {
      settleTimeoutRef.current = setTimeout(
        () => reportCamera(viewState, false),
        CAMERA_SETTLE_TIMEOUT_MS,
      );
    }
    onCameraChange({
      camera: { center: convertToCoordinate(viewState.center), zoom: viewState.zoom },
      isMoving,
      isUserGesture: viewState.userInteraction,
    });
  }

  return (
    <MapLibreMap
      testID="map"
      style={StyleSheet.absoluteFill}
      mapStyle={props.mapStyle}
      // A SurfaceView ignores the opacity and transforms of screen transitions.
      androidView="texture"
      dragPan={isInteractive}
      touchZoom={isInteractive}
      doubleTapZoom={isDoubleTapZoomEnabled}
      doubleTapHoldZoom={isDoubleTapZoomEnabled}
      touchRotate={false}
      touchPitch={false}
      attribution={false}
      compass={false}
      logo={false}
      onDidFinishLoadingStyle={() => props.onLoad()}
      onPress={({ nativeEvent }) => props.onPress(convertToCoordinate(nativeEvent.lngLat))}
      onRegionIsChanging={({ nativeEvent }) => reportCamera(nativeEvent, true)}
      onRegionDidChange={({ nativeEvent }) => reportCamera(nativeEvent, false)}
    >
      <Camera
        ref={cameraRef}
        initialViewState={initialViewState}
        minZoom={props.minZoom}
        maxZoom={props.maxZoom}
      />
      <Images images={props.images} />
      {props.children}
    </MapLibreMap>
  );
}

const GeoJsonSource = memo(function GeoJsonSource({ id, data, layers }: GeoJsonSourceProps) {
  return (
    <GeoJSONSource id={id} data={data}>
      {layers.map((layer) => (
        <Layer key={layer.id} {...layer} />
      ))}
    </GeoJSONSource>
  );
});

function Marker({ coordinate, zIndex, children }: MarkerProps) {
  return (
    <MapLibreMarker
      lngLat={convertToLngLat(coordinate)}
      style={{ zIndex }}
      // A marker's press event would otherwise bubble to the map's `onPress`.
      onPress={(event) => event.stopPropagation()}
    >
      {children}
    </MapLibreMarker>
  );
}

function setTileAuthorization(authorization: TileAuthorization | null): void {
  if (!authorization) {
    TransformRequestManager.removeHeader(AUTHORIZATION_HEADER_ID);
    return;
  }
  TransformRequestManager.addHeader({
    id: AUTHORIZATION_HEADER_ID,
    name: 'Authorization',
    value: authorization.headerValue,
    // \Q…\E quotes a literal in both native engines, java.util.regex and NSRegularExpression.
    match: `^\\Q${authorization.urlPrefix}\\E`,
  });
}

export const nativeMap: MapAdapter = { MapView, GeoJsonSource, Marker, setTileAuthorization };
