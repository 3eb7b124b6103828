import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useRoutes } from '@/lib/routes/useRoutes';
import { useSyncStatus } from '@/lib/sync/useSyncStatus';

import { SYNC_PHASE_APPEARANCES } from './syncAppearances';

/** Renders nothing while sync works normally, and otherwise leads to the sync screen. */
export function SyncBanner() {
  const { t } = useTranslation('sync');
  const router = useRouter();
  const { phase, unsyncedCount, lastPulledAtMs } = useSyncStatus();
  const routeCount = useRoutes().length;

  function getMessage(): string {
    if (phase === 'firstSync') return t('banner.firstSync', { count: routeCount });
    if (phase === 'rejected') return t('banner.rejected', { count: unsyncedCount });
    const cause = t(`phases.${phase}.title`);
    if (unsyncedCount > 0) return t('banner.withPendingChanges', { cause, count: unsyncedCount });
    return t(lastPulledAtMs === null ? 'banner.withoutFirstSync' : 'banner.withoutPendingChanges', {
      cause,
    });
  }

  if (phase === 'upToDate' || phase === 'uploading') return null;
  return (
    <Banner
      {...SYNC_PHASE_APPEARANCES[phase]}
      message={getMessage()}
      onPress={() => router.navigate('/sync')}
    />
  );
}
