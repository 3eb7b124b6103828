import { useStore } from 'zustand';

import { useIsOnline } from '@/lib/network/useIsOnline';
import { useUserServices } from '@/lib/services/context';

export type SyncPhase =
  | 'offline'
  | 'serverFailure'
  | 'storageFailure'
  | 'firstSync'
  | 'uploading'
  | 'rejected'
  | 'upToDate';

interface SyncStatus {
  phase: SyncPhase;
  /** Routes with a pending or rejected change. */
  unsyncedCount: number;
  /** Null until the first sync of this device is complete. */
  lastPulledAtMs: number | null;
}

export function useSyncStatus(): SyncStatus {
  const { routes, sync } = useUserServices();
  const isOnline = useIsOnline();
  const failure = useStore(sync.store, (state) => state.failure);
  const lastPulledAtMs = useStore(sync.store, (state) => state.lastPulledAtMs);
  const unsyncedRecords = useStore(routes.store, (state) => state.unsyncedRecords);

  function getPhase(): SyncPhase {
    if (!isOnline) return 'offline';
    if (failure) return `${failure}Failure`;
    if (lastPulledAtMs === null) return 'firstSync';
    if (unsyncedRecords.some((record) => record.syncState === 'pending')) return 'uploading';
    return unsyncedRecords.length > 0 ? 'rejected' : 'upToDate';
  }

  return { phase: getPhase(), unsyncedCount: unsyncedRecords.length, lastPulledAtMs };
}
