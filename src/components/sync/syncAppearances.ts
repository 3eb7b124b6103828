import type { IconName } from '@/components/ui/Icon';
import type { SyncState } from '@/lib/routes/routeRecord';
import type { SyncPhase } from '@/lib/sync/useSyncStatus';
import type { Tone } from '@/lib/theme/colors';

interface SyncAppearance {
  icon: IconName;
  tone: Tone;
}

export const SYNC_STATE_APPEARANCES: Record<SyncState, SyncAppearance> = {
  local: { icon: 'phone-portrait-outline', tone: 'error' },
  pending: { icon: 'time-outline', tone: 'warning' },
  synced: { icon: 'cloud-done-outline', tone: 'neutral' },
  conflict: { icon: 'git-compare-outline', tone: 'error' },
};

export const SYNC_PHASE_APPEARANCES: Record<SyncPhase, SyncAppearance> = {
  offline: { icon: 'cloud-offline-outline', tone: 'warning' },
  serverFailure: { icon: 'cloud-offline-outline', tone: 'warning' },
  storageFailure: { icon: 'server-outline', tone: 'error' },
  firstSync: { icon: 'cloud-download-outline', tone: 'neutral' },
  uploading: { icon: 'cloud-upload-outline', tone: 'accent' },
  rejected: { icon: 'alert-circle-outline', tone: 'error' },
  upToDate: { icon: 'cloud-done-outline', tone: 'success' },
};
