import { Marker } from 'maplibre-gl';
import { useEffect, useLayoutEffect, useState } from 'react';
import { createPortal } from 'react-dom';

import type { MarkerProps } from '@/platform/map';

import { useMapLibreMap } from './mapContext';

export function PreviewMarker({ coordinate: { lat, lon }, zIndex, children }: MarkerProps) {
  const map = useMapLibreMap();
  const [marker] = useState(() => new Marker({ element: document.createElement('div') }));

  useLayoutEffect(() => {
    marker.setLngLat({ lat, lon });
    marker.getElement().style.setProperty('z-index', String(zIndex));
  }, [marker, lat, lon, zIndex]);

  useEffect(() => {
    marker.addTo(map);
    return () => void marker.remove();
  }, [marker, map]);

  return createPortal(children, marker.getElement());
}
