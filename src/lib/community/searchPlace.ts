import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Coordinate } from '@/lib/routes/types';
import type { UserContext, UserService } from '@/lib/services/types';

const RECORD_KEY = 'community-place';

/** The centre of a community search. */
export type SearchPlace =
  | { type: 'named'; center: Coordinate; name: string }
  | { type: 'userPosition' | 'mapArea'; center: Coordinate };

interface SearchPlaceService extends UserService {
  /** Null until the user's first search. */
  store: StoreApi<{ place: SearchPlace | null }>;
  savePlace(place: SearchPlace): Promise<void>;
}

export function createSearchPlaceService({
  storage,
}: Pick<UserContext, 'storage'>): SearchPlaceService {
  const store: SearchPlaceService['store'] = createStore(() => ({ place: null }));
  let isClosed = false;

  return {
    store,

    async load() {
      const place = await storage.records.read<SearchPlace>(RECORD_KEY);
      // The user may have moved since the previous launch.
      store.setState({
        place: place?.type === 'userPosition' ? { ...place, type: 'mapArea' } : place,
      });
    },

    async savePlace(place) {
      if (isClosed) return;
      store.setState({ place });
      await storage.records.write(RECORD_KEY, place);
    },

    close() {
      isClosed = true;
      return Promise.resolve();
    },
  };
}
