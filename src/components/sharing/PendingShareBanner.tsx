import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import type { RouteRecord } from '@/lib/routes/routeRecord';
import { getShareStatus } from '@/lib/sharing/shareStatus';
import { useSyncStatus } from '@/lib/sync/useSyncStatus';

/** Renders nothing once the server has the route's current visibility. */
export function PendingShareBanner({ route }: { route: RouteRecord }) {
  const { t } = useTranslation('sharing');
  const { phase } = useSyncStatus();
  const { type } = getShareStatus(route);

  if (type === 'private' || type === 'shared') return null;
  if (route.syncState === 'local')
    return <Banner tone="error" icon="alert-circle-outline" message={t('rejected')} />;
  if (phase === 'offline' || phase === 'serverFailure')
    return <Banner icon="cloud-offline-outline" message={t(`${type}.offline`)} />;
  return <Banner tone="neutral" icon="cloud-upload-outline" message={t(`${type}.online`)} />;
}
