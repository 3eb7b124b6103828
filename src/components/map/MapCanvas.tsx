import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { reportError } from '@/lib/errors/reportError';
import { getUnobscuredCenter, getVisibleBbox, MAX_MAP_ZOOM, MIN_MAP_ZOOM } from '@/lib/map/camera';
import { FALLBACK_TARGET } from '@/lib/map/cameraController';
import { IMAGE_NAMES } from '@/lib/map/layers';
import { buildMapStyle } from '@/lib/map/mapStyle';
import type { Bbox, Coordinate } from '@/lib/routes/types';
import { useServices, useUserServices } from '@/lib/services/context';
import { durationsMs } from '@/lib/theme/tokens';
import type { MapCamera, MapCameraEvent, MapViewHandle } from '@/platform/map';

import { useCameraController } from './cameraContext';
import chevronImage from '../../../assets/map/chevron.png';
import headingConeImage from '../../../assets/map/heading-cone.png';

const IMAGES = { [IMAGE_NAMES.chevron]: chevronImage, [IMAGE_NAMES.headingCone]: headingConeImage };

/** `center` is the middle of the map's unobscured part; `bbox` covers the whole view. */
export interface MapRegion extends MapCamera {
  bbox: Bbox;
  isUserGesture: boolean;
}

export interface MapCanvasProps {
  /** False locks panning and zooming. */
  isInteractive?: boolean;
  /** Turns double-tap zoom off, so that quick taps all count as presses. */
  onPress?: (coordinate: Coordinate) => void;
  /** Called when the user starts to pan or zoom. */
  onUserMove?: () => void;
  /** Called at the end of each movement. */
  onRegionChange?: (region: MapRegion) => void;
  children?: ReactNode;
}

/** The platform's map view, driven by the camera controller. Reads `tileUrlTemplate` once. */
export function MapCanvas({
  tileUrlTemplate,
  isInteractive = true,
  onPress,
  onUserMove,
  onRegionChange,
  children,
}: MapCanvasProps & { tileUrlTemplate: string | undefined }) {
  const { MapView } = useServices().platform.map;
  const { mapPosition } = useUserServices();
  const controller = useCameraController();
  const isReducedMotion = useReducedMotion();
  const viewRef = useRef<MapViewHandle>(null);
  const isUserMovingRef = useRef(false);
  const [mapStyle] = useState(() => buildMapStyle(tileUrlTemplate));
  const [initialCamera] = useState(() => controller.store.getState().camera);

  useEffect(() => () => controller.detachView(), [controller]);

  function handleLoad() {
    controller.attachView((camera, { isAnimated }) =>
      viewRef.current?.moveCamera(camera, isAnimated && !isReducedMotion ? durationsMs.slow : 0),
    );
  }

  function handlePress(coordinate: Coordinate) {
    if (!onPress) return;
    // The map must not shift between two presses when the sheet changes height.
    controller.setTarget(null);
    onPress(coordinate);
  }

  function reportRegion({ camera, isUserGesture }: MapCameraEvent) {
    const { frame } = controller.store.getState();
    const position = { center: getUnobscuredCenter(camera, frame), zoom: camera.zoom };
    if (controller.getTarget() !== FALLBACK_TARGET) {
      mapPosition.saveCamera(position).catch(reportError);
    }
    onRegionChange?.({ ...position, bbox: getVisibleBbox(camera, frame), isUserGesture });
  }

  function handleCameraChange(event: MapCameraEvent) {
    controller.handleCameraEvent(event);
    if (event.isUserGesture && !isUserMovingRef.current) onUserMove?.();
    isUserMovingRef.current = event.isUserGesture && event.isMoving;
    if (!event.isMoving) reportRegion(event);
  }

  return (
    <MapView
      ref={viewRef}
      mapStyle={mapStyle}
      images={IMAGES}
      initialCamera={initialCamera}
      minZoom={MIN_MAP_ZOOM}
      maxZoom={MAX_MAP_ZOOM}
      isInteractive={isInteractive}
      isDoubleTapZoomEnabled={!onPress}
      onLoad={handleLoad}
      onPress={handlePress}
      onCameraChange={handleCameraChange}
    >
      {children}
    </MapView>
  );
}
