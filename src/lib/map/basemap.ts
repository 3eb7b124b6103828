import { createStore, type StoreApi } from 'zustand/vanilla';

import { ApiError } from '@/lib/api/errors';
import { reportError } from '@/lib/errors/reportError';
import type { UserContext, UserService } from '@/lib/services/types';
import type { TileAuthorization } from '@/platform/map';

import { fetchTileSource, TILES_PATH, type TileSource } from './tileSourceApi';

const RECORD_KEY = 'tile-source';

interface BasemapState {
  /** Null until the server's style has been fetched once; kept across launches after that. */
  tileSource: TileSource | null;
  hasRefreshFailed: boolean;
  authorization: TileAuthorization | null;
}

export interface Basemap extends UserService {
  store: StoreApi<BasemapState>;
  /** Never rejects: a failure sets `hasRefreshFailed`. */
  refreshTileSource(): Promise<void>;
}

type BasemapDependencies = Pick<
  UserContext,
  'api' | 'config' | 'network' | 'platform' | 'session' | 'storage'
>;

export function createBasemap(dependencies: BasemapDependencies): Basemap {
  const { api, config, network, platform, session, storage } = dependencies;
  const store = createStore<BasemapState>(() => ({
    tileSource: null,
    hasRefreshFailed: false,
    authorization: null,
  }));
  let unsubscribeFromSession: (() => void) | undefined;
  let isClosed = false;

  function setToken(token: string | null): void {
    const urlPrefix = config.apiUrl + TILES_PATH;
    const authorization = token === null ? null : { urlPrefix, headerValue: `Bearer ${token}` };
    platform.map.setTileAuthorization(authorization);
    store.setState({ authorization });
  }

  async function refreshTileSource(): Promise<void> {
    store.setState({ hasRefreshFailed: false });
    try {
      const tileSource = await fetchTileSource(api);
      if (isClosed) return;
      store.setState({ tileSource });
      await storage.records.write(RECORD_KEY, tileSource);
    } catch (error) {
      store.setState({ hasRefreshFailed: true });
      if (!(error instanceof ApiError)) reportError(error);
    }
  }

  return {
    store,
    refreshTileSource,

    async load() {
      // The session publishes its token after `load`, and `start` runs after the first map mounts.
      unsubscribeFromSession = session.store.subscribe(() => setToken(session.getToken()));
      setToken(session.getToken());
      store.setState({ tileSource: await storage.records.read<TileSource>(RECORD_KEY) });
    },

    start() {
      void refreshTileSource();
      return network.store.subscribe(({ isOnline }, previous) => {
        if (isOnline && !previous.isOnline) void refreshTileSource();
      });
    },

    close() {
      isClosed = true;
      unsubscribeFromSession?.();
      setToken(null);
      return Promise.resolve();
    },
  };
}
