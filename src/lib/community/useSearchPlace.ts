import { useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { FALLBACK_TARGET } from '@/lib/map/cameraController';
import { useUserServices } from '@/lib/services/context';

import type { SearchPlace } from './searchPlace';

/** The last place searched, else where a map was last left, else the server's default centre. */
export function useSearchPlace(): SearchPlace {
  const { basemap, mapPosition, searchPlace } = useUserServices();
  const savedPlace = useStore(searchPlace.store, (state) => state.place);
  const defaultCenter = useStore(basemap.store, (state) => state.tileSource?.defaultCamera.center);
  // Read once: the map that shows the results also updates `mapPosition`.
  const [lastMapCenter] = useState(() => mapPosition.store.getState().camera?.center);
  const center = lastMapCenter ?? defaultCenter ?? FALLBACK_TARGET.center;

  return useMemo(() => savedPlace ?? { type: 'mapArea', center }, [savedPlace, center]);
}
