import { Marker, type Map as MapLibreMap } from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef } from 'react';

import { mapColors } from '@/lib/theme/tokens';
import type { TerrainViewProps } from '@/platform/terrain';

import { convertCamera, createTerrainMap } from './createTerrainMap';
import type { MapContainer } from '../map/createMapLibreMap';

// Without the filter, Chromium's software compositor culls the wrong end of a covered canvas.
const CONTAINER_STYLE = { position: 'absolute', inset: 0, filter: 'blur(0)' } as const;

/** Stands in for Google's 3D map, with the demo region's terrain. */
export function PreviewTerrainView({ scene, pose, onReady }: TerrainViewProps) {
  const containerRef = useRef<HTMLDivElement>(null);
  const viewRef = useRef<{ map: MapLibreMap; marker: Marker }>(null);

  const createView = useEffectEvent((container: MapContainer) => {
    const map = createTerrainMap(container, scene, pose.camera);
    container.maplibreMap = map;
    map.on('style.load', onReady);
    // As on the phone, the marker stays visible behind a ridge.
    const marker = new Marker({ color: mapColors.control, opacityWhenCovered: '1' });
    return { map, marker: marker.setLngLat(pose.marker).addTo(map) };
  });

  useEffect(() => {
    if (!containerRef.current) return;
    const view = createView(containerRef.current);
    viewRef.current = view;
    return () => view.map.remove();
  }, []);

  useEffect(() => {
    if (!viewRef.current) return;
    const { map, marker } = viewRef.current;
    marker.setLngLat(pose.marker);
    map.easeTo({
      ...convertCamera(pose.camera, map.getContainer()),
      duration: pose.transitionMs,
      easing: (progress) => progress,
    });
  }, [pose]);

  return <div ref={containerRef} data-testid="map" style={CONTAINER_STYLE} />;
}
