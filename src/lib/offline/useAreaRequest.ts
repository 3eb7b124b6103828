import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';

import type { RouteRecord } from '@/lib/routes/routeRecord';
import { useUserServices } from '@/lib/services/context';

import { estimateArea, findDownloadRefusal } from './areaEstimate';
import { useFreeBytes } from './useFreeBytes';
import { useOfflineAreas } from './useOfflineAreas';

/** Used until the server has given its own average; typical of a 256 px topographic tile. */
const DEFAULT_TILE_BYTES = 40_000;

/** What downloading around `route` would cost, and the mutation that queues it. */
export function useAreaRequest({ name, previewPolyline, bbox }: RouteRecord) {
  const { basemap, offlineAreas } = useUserServices();
  const tileSource = useStore(basemap.store, (state) => state.tileSource);
  const areas = useOfflineAreas();
  const freeBytes = useFreeBytes();
  const estimate = estimateArea(bbox, tileSource?.averageTileBytes ?? DEFAULT_TILE_BYTES);
  const mutation = useMutation({
    mutationFn: () => offlineAreas.requestArea({ ...estimate, name, previewPolyline }),
  });
  const refusal = findDownloadRefusal(estimate, areas, freeBytes ?? Infinity) ?? mutation.data;

  return { estimate, freeBytes, refusal, mutation };
}
