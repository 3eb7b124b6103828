import type { Map as MapLibreMap } from 'maplibre-gl';
import { createContext, use } from 'react';

export const MapLibreContext = createContext<MapLibreMap | null>(null);

export function useMapLibreMap(): MapLibreMap {
  const map = use(MapLibreContext);
  if (!map) throw new Error('Sources and markers must be children of MapView');
  return map;
}
