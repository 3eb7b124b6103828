import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OfflineBadge } from '@/components/offline/OfflineBadge';
import { VISIBILITY_ICONS } from '@/components/sharing/visibilityIcons';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { Badge } from '@/components/ui/Badge';
import { useFormatter } from '@/lib/format/useFormatter';
import type { RouteRecord } from '@/lib/routes/routeRecord';

export function RouteBadges({ route }: { route: RouteRecord }) {
  const { t } = useTranslation(['routes', 'common']);
  const { formatDate } = useFormatter();

  return (
    <View style={styles.row}>
      <SyncBadge syncState={route.syncState} />
      <OfflineBadge bbox={route.bbox} />
      <Badge
        icon={VISIBILITY_ICONS[route.visibility]}
        label={t(`common:visibility.${route.visibility}`)}
      />
      {route.kind === 'recorded' && (
        <Badge
          icon="calendar-outline"
          label={t('recordedOn', { date: formatDate(route.startedAt ?? route.createdAt) })}
        />
      )}
      {route.sourceRouteId !== null && <Badge icon="copy-outline" label={t('detail.copied')} />}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 } });
