import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { Stat, StatRow } from '@/components/ui/Stat';
import type { StorageUsage } from '@/lib/account/useStorageUsage';
import { useFormatter } from '@/lib/format/useFormatter';
import { radii, spacing } from '@/lib/theme/tokens';

export function StorageSummary({ usage }: { usage: StorageUsage | undefined }) {
  const { t } = useTranslation('profile');
  const router = useRouter();
  const { formatSize } = useFormatter();

  if (!usage) {
    return (
      <SkeletonGroup style={styles.stack}>
        <Skeleton height={111} radius={radii.card} />
        <Skeleton height={95} radius={radii.card} />
      </SkeletonGroup>
    );
  }
  const { totalBytes, freeBytes, mapBytes, routeBytes } = usage;
  return (
    <>
      <Card style={styles.stack}>
        <StatRow hasEqualColumns>
          <Stat label={t('storage.used')} value={formatSize(totalBytes)} size="large" />
          <Stat label={t('storage.free')} value={formatSize(freeBytes)} size="large" />
        </StatRow>
        <ProgressBar
          label={t('storage.title')}
          progress={totalBytes / Math.max(1, totalBytes + freeBytes)}
        />
      </Card>
      <ListGroup>
        <ListRow
          icon="map-outline"
          label={t('storage.maps')}
          value={formatSize(mapBytes).text}
          onPress={() => router.dismissTo('/maps')}
        />
        <ListRow
          icon="trail-sign-outline"
          label={t('storage.routes')}
          value={formatSize(routeBytes).text}
        />
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
});
