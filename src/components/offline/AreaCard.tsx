import { useRouter } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RouteThumbnail } from '@/components/map/RouteThumbnail';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { OfflineArea } from '@/lib/offline/offlineArea';
import { spacing } from '@/lib/theme/tokens';

import { useAreaActions } from './useAreaActions';
import { useAreaStatusText } from './useAreaStatusText';

const THUMBNAIL_SIZE = 64;

export const AreaCard = memo(function AreaCard({ area }: { area: OfflineArea }) {
  const { t } = useTranslation('offline');
  const router = useRouter();
  const statusText = useAreaStatusText(area);

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Touchable
          style={[styles.row, styles.fill]}
          onPress={() => router.navigate(`/areas/${area.id}`)}
        >
          <RouteThumbnail previewPolyline={area.previewPolyline} size={THUMBNAIL_SIZE} />
          <View style={styles.fill}>
            <Text variant="title" numberOfLines={2}>
              {area.name}
            </Text>
            <Text
              variant="secondary"
              color={area.state === 'failed' ? 'errorText' : 'textSecondary'}
            >
              {statusText}
            </Text>
          </View>
        </Touchable>
        <AreaAction area={area} />
      </View>
      {area.state === 'downloading' && (
        <ProgressBar
          label={t('status.progressLabel', { name: area.name })}
          progress={area.progress}
        />
      )}
    </Card>
  );
});

function AreaAction({ area }: { area: OfflineArea }) {
  const { t } = useTranslation(['offline', 'common']);
  const { retryDownload, cancelDownload, deleteArea } = useAreaActions(area);
  const { name } = area;

  switch (area.state) {
    case 'queued':
    case 'downloading':
      return (
        <IconButton
          icon="close"
          label={t('actions.cancelNamed', { name })}
          onPress={cancelDownload}
        />
      );
    case 'failed':
      return <Chip isSelected label={t('common:actions.retry')} onPress={retryDownload} />;
    case 'ready':
      return (
        <IconButton
          icon="trash-outline"
          label={t('actions.deleteNamed', { name })}
          onPress={deleteArea}
        />
      );
  }
}

const styles = StyleSheet.create({
  card: { padding: spacing.md, gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
});
