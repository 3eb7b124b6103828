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

export interface SyncStatus {
  phase: SyncPhase;
  /** Routes with a pending or rejected change. */
  unsyncedCount: number;
}

export function useSyncStatus(): SyncStatus {
  const { routes, sync } = useUserServices();
  const isOnline = useIsOnline();
  const failure = useStore(sync.store, (state) => state.failure);
  const isFirstSync = useStore(sync.store, (state) => state.lastPulledAtMs === null);
  const unsyncedRecords = useStore(routes.store, (state) => state.unsyncedRecords);

  function getPhase(): SyncPhase {
    if (!isOnline) return 'offline';
    if (failure) return `${failure}Failure`;
    if (isFirstSync) return 'firstSync';
    if (unsyncedRecords.some((record) => record.syncState === 'pending')) return 'uploading';
    return unsyncedRecords.length > 0 ? 'rejected' : 'upToDate';
  }

  return { phase: getPhase(), unsyncedCount: unsyncedRecords.length };
}
