import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/lib/format/useFormatter';
import { useIsOnline } from '@/lib/network/useIsOnline';
import { useCoveringArea } from '@/lib/offline/useCoveringArea';
import type { RouteRecord } from '@/lib/routes/routeRecord';
import { spacing } from '@/lib/theme/tokens';

export function OfflineMapRow({ route }: { route: RouteRecord }) {
  const { t } = useTranslation('recording');
  const router = useRouter();
  const { formatPercent } = useFormatter();
  const isOnline = useIsOnline();
  const area = useCoveringArea(route.bbox);

  if (area?.state === 'ready') {
    return (
      <View style={styles.row}>
        <Icon name="checkmark-circle" color="successText" />
        <Text color="successText">{t('ready.mapAvailable')}</Text>
      </View>
    );
  }
  if (!isOnline)
    return <Banner icon="cloud-offline-outline" message={t('ready.mapMissingOffline')} />;
  if (area && area.state !== 'failed') {
    return (
      <Banner
        tone="neutral"
        icon="download-outline"
        message={t('ready.mapDownloading', { progress: formatPercent(area.progress).text })}
      />
    );
  }
  return (
    <Banner
      icon="download-outline"
      message={t('ready.mapMissing')}
      actionLabel={t('ready.download')}
      onPress={() => router.navigate(`/download/${route.id}`)}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingBottom: spacing.sm },
});
