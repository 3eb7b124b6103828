import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/lib/format/useFormatter';
import { hasLocalChanges } from '@/lib/routes/routeRecord';
import { useRoutes } from '@/lib/routes/useRoutes';
import { useSyncStatus } from '@/lib/sync/useSyncStatus';
import { toneColors } from '@/lib/theme/colors';
import { radii, spacing } from '@/lib/theme/tokens';
import { useColor } from '@/lib/theme/useColor';

import { SYNC_PHASE_APPEARANCES } from './syncAppearances';

export function SyncOverview() {
  const { t } = useTranslation('sync');
  const { formatNumber, formatRelativeDate } = useFormatter();
  const { phase, lastPulledAtMs } = useSyncStatus();
  const routes = useRoutes();
  const { icon, tone } = SYNC_PHASE_APPEARANCES[phase];
  const backgroundColor = useColor(toneColors[tone].background);
  const syncedCount = routes.filter((route) => !hasLocalChanges(route)).length;

  return (
    <>
      <Card style={styles.card}>
        <View style={[styles.iconCircle, { backgroundColor }]}>
          <Icon name={icon} size={32} color={toneColors[tone].foreground} />
        </View>
        <Text role="heading" aria-live="polite" variant="heading" align="center">
          {t(`phases.${phase}.title`)}
        </Text>
        <Text color="textSecondary" align="center">
          {t(`phases.${phase}.message`)}
        </Text>
      </Card>
      <ListGroup>
        <ListRow
          icon="time-outline"
          label={t('lastSync')}
          value={lastPulledAtMs === null ? t('neverSynced') : formatRelativeDate(lastPulledAtMs)}
        />
        {routes.length > 0 && (
          <ListRow
            icon="trail-sign-outline"
            label={t('syncedRouteCount')}
            value={t('ratio', {
              part: formatNumber(syncedCount),
              total: formatNumber(routes.length),
            })}
          />
        )}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xl },
  iconCircle: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
