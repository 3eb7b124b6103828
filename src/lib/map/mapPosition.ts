import { createStore, type StoreApi } from 'zustand/vanilla';

import { computeDistanceM } from '@/lib/geo/distance';
import type { UserContext, UserService } from '@/lib/services/types';
import type { MapCamera } from '@/platform/map';

const RECORD_KEY = 'map-position';
/** A camera that follows the user moves every second, which is too often to write. */
const MIN_SAVED_MOVE_M = 50;
const MIN_SAVED_ZOOM_CHANGE = 0.1;

interface MapPosition extends UserService {
  /** Where a map was last left; `center` is the middle of its unobscured part. */
  store: StoreApi<{ camera: MapCamera | null }>;
  saveCamera(camera: MapCamera): Promise<void>;
}

function isSameView(first: MapCamera, second: MapCamera): boolean {
  return (
    computeDistanceM(first.center, second.center) < MIN_SAVED_MOVE_M &&
    Math.abs(first.zoom - second.zoom) < MIN_SAVED_ZOOM_CHANGE
  );
}

export function createMapPosition({ storage }: Pick<UserContext, 'storage'>): MapPosition {
  const store: MapPosition['store'] = createStore(() => ({ camera: null }));
  let isClosed = false;

  return {
    store,

    async load() {
      store.setState({ camera: await storage.records.read<MapCamera>(RECORD_KEY) });
    },

    async saveCamera(camera) {
      const savedCamera = store.getState().camera;
      if (isClosed || (savedCamera && isSameView(savedCamera, camera))) return;
      store.setState({ camera });
      await storage.records.write(RECORD_KEY, camera);
    },

    close() {
      isClosed = true;
      return Promise.resolve();
    },
  };
}
