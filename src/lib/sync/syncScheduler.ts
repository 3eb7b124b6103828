import type { Network } from '@/lib/network/network';
import type { RouteLibrary } from '@/lib/routes/routeLibrary';
import type { RoutesState } from '@/lib/routes/routeRepository';
import type { Unsubscribe } from '@/platform/device';
import type { Platform } from '@/platform/platform';

import { computeBackoffDelayMs } from './backoff';
import { openRouteStream, type RouteStreamOptions } from './routeStream';
import type { SyncEngine } from './syncEngine';

const POLL_INTERVAL_MS = 5_000;

export interface SyncSchedulerDependencies {
  api: RouteStreamOptions['api'];
  network: Pick<Network, 'store'>;
  platform: Pick<Platform, 'appLifecycle' | 'fetchStream'>;
  routes: Pick<RouteLibrary, 'store'>;
}

function hasNewEdit(state: RoutesState, previousState: RoutesState): boolean {
  return state.unsyncedRecords.some(
    (record) =>
      record.syncState === 'pending' && record !== previousState.recordsById.get(record.id),
  );
}

/** Decides when `engine` runs, until the result is called. */
export function startSyncScheduler(
  engine: SyncEngine,
  { api, network, platform, routes }: SyncSchedulerDependencies,
): Unsubscribe {
  /** Set while the app is online and in the foreground. */
  let closeStream: Unsubscribe | null = null;
  let isStreamConnected = false;
  let failureCount = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function requestSync(): void {
    if (network.store.getState().isOnline) void engine.runSync();
  }

  function scheduleNextSync(hasFailed: boolean): void {
    clearTimeout(timer);
    failureCount = hasFailed ? failureCount + 1 : 0;
    if (!closeStream) return;
    if (hasFailed) {
      timer = setTimeout(requestSync, computeBackoffDelayMs(failureCount));
    } else if (!isStreamConnected) {
      timer = setTimeout(requestSync, POLL_INTERVAL_MS);
    }
  }

  function startListening(): void {
    if (closeStream) return;
    failureCount = 0;
    closeStream = openRouteStream({
      api,
      fetchStream: platform.fetchStream,
      onRoutesChanged: requestSync,
      // The stream replays nothing when it opens, and does not say so when a revoked token ends it.
      onConnectionChange(isConnected) {
        isStreamConnected = isConnected;
        requestSync();
      },
    });
    requestSync();
  }

  function stopListening(): void {
    closeStream?.();
    closeStream = null;
    isStreamConnected = false;
    clearTimeout(timer);
  }

  function updateListening(isInForeground = platform.appLifecycle.isInForeground()): void {
    if (isInForeground && network.store.getState().isOnline) {
      startListening();
    } else {
      stopListening();
    }
  }

  const subscriptions = [
    network.store.subscribe(() => updateListening()),
    platform.appLifecycle.addListener(updateListening),
    routes.store.subscribe((state, previousState) => {
      if (hasNewEdit(state, previousState)) requestSync();
    }),
    engine.store.subscribe((state, previousState) => {
      if (previousState.isSyncing && !state.isSyncing) scheduleNextSync(state.failure !== null);
    }),
  ];
  updateListening();

  return () => {
    for (const unsubscribe of subscriptions) unsubscribe();
    stopListening();
  };
}
