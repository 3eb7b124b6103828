import { useRouter } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineBadge } from '@/components/offline/OfflineBadge';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { useFormatter } from '@/lib/format/useFormatter';
import type { RouteRecord } from '@/lib/routes/routeRecord';

import { RouteCard } from './RouteCard';

export const OwnRouteCard = memo(function OwnRouteCard({ route }: { route: RouteRecord }) {
  const router = useRouter();
  const { t } = useTranslation(['routes', 'common']);
  const { formatShortDate } = useFormatter();
  const caption =
    route.kind === 'recorded'
      ? t('recordedOn', { date: formatShortDate(route.startedAt ?? route.createdAt) })
      : t('common:kinds.planned');

  return (
    <RouteCard
      route={route}
      caption={caption}
      onPress={() => router.navigate(`/routes/${route.id}`)}
    >
      <SyncBadge syncState={route.syncState} />
      <OfflineBadge bbox={route.bbox} />
    </RouteCard>
  );
});
