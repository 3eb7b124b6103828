import type { Map as MapLibreMap } from 'maplibre-gl';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';

import { reportError } from '@/lib/errors/reportError';
import type { MapViewProps } from '@/platform/map';

import { createMapLibreMap, loadStyleAndImages, type MapContainer } from './createMapLibreMap';
import { MapLibreContext } from './mapContext';

const CONTAINER_STYLE = {
  position: 'absolute',
  inset: 0,
  isolation: 'isolate',
  // Without a GPU, Chromium omits the top of a WebGL canvas whose bottom an opaque sheet covers.
  // A blur, even of 0, turns that occlusion culling off.
  filter: 'blur(0)',
} as const;

function setHandlerEnabled(handler: { enable(): void; disable(): void }, isEnabled: boolean) {
  if (isEnabled) handler.enable();
  else handler.disable();
}

export function PreviewMapView({ ref, ...props }: MapViewProps) {
  const { isInteractive, isDoubleTapZoomEnabled } = props;
  const containerRef = useRef<HTMLDivElement & MapContainer>(null);
  const [loadedMap, setLoadedMap] = useState<MapLibreMap | null>(null);
  const createMap = useEffectEvent((container: HTMLElement) => createMapLibreMap(container, props));
  const loadMap = useEffectEvent((map: MapLibreMap, signal: AbortSignal) =>
    loadStyleAndImages(map, props.images, signal),
  );
  const onLoad = useEffectEvent(props.onLoad);
  const onPress = useEffectEvent(props.onPress);
  const onCameraChange = useEffectEvent(props.onCameraChange);

  useImperativeHandle(ref, () => ({
    moveCamera: (camera, durationMs) => loadedMap?.easeTo({ ...camera, duration: durationMs }),
  }));

  useEffect(() => {
    if (!containerRef.current) return;
    const map = createMap(containerRef.current);
    const abortController = new AbortController();

    const reportCamera = (isMoving: boolean) => (event: { originalEvent?: unknown }) => {
      const { lat, lng } = map.getCenter();
      const camera = { center: { lat, lon: lng }, zoom: map.getZoom() };
      onCameraChange({ camera, isMoving, isUserGesture: event.originalEvent !== undefined });
    };
    map.on('move', reportCamera(true));
    map.on('moveend', reportCamera(false));
    map.on('click', ({ lngLat }) => onPress({ lat: lngLat.lat, lon: lngLat.lng }));
    loadMap(map, abortController.signal).then(() => {
      if (!abortController.signal.aborted) setLoadedMap(map);
    }, reportError);

    return () => {
      abortController.abort();
      setLoadedMap(null);
      // Deferred until the children's cleanups, which run after this one, have removed their layers.
      queueMicrotask(() => map.remove());
    };
  }, []);

  useEffect(() => {
    if (!loadedMap || !containerRef.current) return;
    onLoad();
    containerRef.current.maplibreMap = loadedMap;
  }, [loadedMap]);

  useEffect(() => {
    if (!loadedMap) return;
    const { dragPan, scrollZoom, touchZoomRotate, keyboard, doubleClickZoom } = loadedMap;
    for (const handler of [dragPan, scrollZoom, touchZoomRotate, keyboard]) {
      setHandlerEnabled(handler, isInteractive);
    }
    setHandlerEnabled(doubleClickZoom, isInteractive && isDoubleTapZoomEnabled);
  }, [loadedMap, isInteractive, isDoubleTapZoomEnabled]);

  return (
    <div ref={containerRef} data-testid="map" style={CONTAINER_STYLE}>
      {loadedMap && <MapLibreContext value={loadedMap}>{props.children}</MapLibreContext>}
    </div>
  );
}
