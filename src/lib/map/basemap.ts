import { createStore, type StoreApi } from 'zustand/vanilla';

import { reportUnlessApiError } from '@/lib/api/errors';
import { reportError } from '@/lib/errors/reportError';
import type { UserContext, UserService } from '@/lib/services/types';
import { computeBackoffDelayMs } from '@/lib/sync/backoff';
import type { TileAuthorization } from '@/platform/map';

import type { Tile } from './tiles';
import { fetchTileSource, probeTile, TILES_PATH, type TileSource } from './tileSourceApi';

const RECORD_KEY = 'tile-source';

interface BasemapState {
  /** Null until the server's style has been fetched once; kept across launches after that. */
  tileSource: TileSource | null;
  /** Consecutive failed requests for the style or a probed tile. */
  failureCount: number;
  /** Incremented at the end of each tile outage, when open maps must reload their tiles. */
  recoveryCount: number;
  authorization: TileAuthorization | null;
}

interface Basemap extends UserService {
  store: StoreApi<BasemapState>;
  /** Never rejects: a failure increments `failureCount`. */
  refreshTileSource(): Promise<void>;
  /** Never rejects. A `tile` that fails is probed again by each refresh, until it is served. */
  checkTile(tile: Tile): Promise<void>;
}

type BasemapDependencies = Pick<
  UserContext,
  'api' | 'config' | 'network' | 'platform' | 'session' | 'storage'
>;

export function createBasemap(dependencies: BasemapDependencies): Basemap {
  const { api, config, network, platform, session, storage } = dependencies;
  const store = createStore<BasemapState>(() => ({
    tileSource: null,
    failureCount: 0,
    recoveryCount: 0,
    authorization: null,
  }));
  let unsubscribeFromSession: (() => void) | undefined;
  let isClosed = false;
  let failedTile: Tile | null = null;

  function setToken(token: string | null): void {
    const urlPrefix = config.apiUrl + TILES_PATH;
    const authorization = token === null ? null : { urlPrefix, headerValue: `Bearer ${token}` };
    platform.map.setTileAuthorization(authorization);
    store.setState({ authorization });
  }

  function countFailure(error: unknown): void {
    store.setState(({ failureCount }) => ({ failureCount: failureCount + 1 }));
    reportUnlessApiError(error);
  }

  async function checkTile(tile: Tile): Promise<void> {
    try {
      await probeTile(api, tile);
      // One tile that always fails must not keep the outage open once the map has left it.
      failedTile &&= tile;
    } catch (error) {
      failedTile = tile;
      countFailure(error);
    }
  }

  async function refreshTileSource(): Promise<void> {
    try {
      if (failedTile) await probeTile(api, failedTile);
      const tileSource = await fetchTileSource(api);
      if (isClosed) return;
      const recoveryCount = store.getState().recoveryCount + (failedTile ? 1 : 0);
      failedTile = null;
      store.setState({ tileSource, failureCount: 0, recoveryCount });
      await storage.records.write(RECORD_KEY, tileSource).catch(reportError);
    } catch (error) {
      countFailure(error);
    }
  }

  function startRefreshing(): () => void {
    let retryTimeout: ReturnType<typeof setTimeout> | undefined;
    const unsubscribeFromFailures = store.subscribe(({ failureCount }) => {
      clearTimeout(retryTimeout);
      if (failureCount === 0 || !network.store.getState().isOnline) return;
      retryTimeout = setTimeout(
        () => void refreshTileSource(),
        computeBackoffDelayMs(failureCount),
      );
    });
    const unsubscribeFromNetwork = network.store.subscribe(({ isOnline }, previous) => {
      if (!isOnline || previous.isOnline) return;
      store.setState({ failureCount: 0 });
      void refreshTileSource();
    });
    void refreshTileSource();
    return () => {
      unsubscribeFromFailures();
      unsubscribeFromNetwork();
      clearTimeout(retryTimeout);
    };
  }

  return {
    store,
    refreshTileSource,
    checkTile,
    start: startRefreshing,

    async load() {
      // The session publishes its token after `load`, and `start` runs after the first map mounts.
      unsubscribeFromSession = session.store.subscribe(() => setToken(session.getToken()));
      setToken(session.getToken());
      store.setState({ tileSource: await storage.records.read<TileSource>(RECORD_KEY) });
    },

    close() {
      isClosed = true;
      unsubscribeFromSession?.();
      setToken(null);
      return Promise.resolve();
    },
  };
}
