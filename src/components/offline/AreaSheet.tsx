import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MapSheet } from '@/components/map/MapSheet';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Overline } from '@/components/ui/Overline';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useGoBack } from '@/components/ui/useGoBack';
import { useFormatter } from '@/lib/format/useFormatter';
import type { OfflineArea } from '@/lib/offline/offlineArea';
import { useFreeBytes } from '@/lib/offline/useFreeBytes';
import { spacing } from '@/lib/theme/tokens';

import { AreaStats } from './AreaStats';
import { useAreaActions } from './useAreaActions';
import { useAreaStatusText } from './useAreaStatusText';

interface AreaSheetProps {
  area: OfflineArea;
  onRemove?: () => void;
}

export function AreaSheet({ area, onRemove }: AreaSheetProps) {
  const { t } = useTranslation('offline');

  return (
    <MapSheet footer={<AreaButtons area={area} onRemove={onRemove} />}>
      <View style={styles.heading}>
        <Overline>{t(`area.overlines.${area.state}`)}</Overline>
        <Text role="heading" variant="sheetTitle" numberOfLines={2}>
          {area.name}
        </Text>
      </View>
      {area.state === 'ready' ? <ReadyDetails area={area} /> : <DownloadProgress area={area} />}
    </MapSheet>
  );
}

function ReadyDetails({ area }: { area: OfflineArea & { state: 'ready' } }) {
  const { t } = useTranslation('offline');
  const { formatDate } = useFormatter();
  const freeBytes = useFreeBytes();

  return (
    <>
      <Banner
        tone="success"
        icon="checkmark-circle"
        message={t('area.ready', { date: formatDate(area.downloadedAt) })}
      />
      <AreaStats bbox={area.bbox} sizeBytes={area.bytes} isEstimate={false} freeBytes={freeBytes} />
    </>
  );
}

function DownloadProgress({ area }: { area: OfflineArea }) {
  const { t } = useTranslation('offline');
  const statusText = useAreaStatusText(area);
  const hasFailed = area.state === 'failed';

  return (
    <View style={styles.progress}>
      <Text variant="bodyStrong" color={hasFailed ? 'errorText' : 'text'}>
        {statusText}
      </Text>
      <ProgressBar
        label={t('status.progressLabel', { name: area.name })}
        progress={area.progress}
        color={hasFailed ? 'errorText' : 'accent'}
      />
      {!hasFailed && (
        <Text variant="secondary" color="textSecondary">
          {t('area.keepOpen')}
        </Text>
      )}
    </View>
  );
}

function AreaButtons({ area, onRemove }: AreaSheetProps) {
  const { t } = useTranslation(['offline', 'common']);
  const goBack = useGoBack();
  const { retryDownload, cancelDownload, deleteArea } = useAreaActions(area, onRemove);

  return (
    <>
      {area.state === 'failed' ? (
        <Button icon="refresh" label={t('common:actions.retry')} onPress={retryDownload} />
      ) : (
        <Button
          label={t(area.state === 'ready' ? 'actions.done' : 'common:actions.close')}
          onPress={goBack}
        />
      )}
      {area.state === 'ready' ? (
        <Button variant="danger" label={t('actions.delete')} onPress={deleteArea} />
      ) : (
        <Button variant="secondary" label={t('actions.cancel')} onPress={cancelDownload} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
  progress: { gap: spacing.sm },
});
