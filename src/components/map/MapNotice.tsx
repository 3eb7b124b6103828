import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { computeBbox } from '@/lib/geo/bbox';
import { getUnobscuredCenter } from '@/lib/map/camera';
import { useIsOnline } from '@/lib/network/useIsOnline';
import { useIsAvailableOffline } from '@/lib/offline/useIsAvailableOffline';
import { useUserServices } from '@/lib/services/context';

import { useCameraState } from './cameraContext';

/** Explains a plain background. MapLibre reports no tile errors, so their cause is inferred. */
export function MapNotice() {
  const { t } = useTranslation(['map', 'common']);
  const { basemap } = useUserServices();
  const { tileSource, failureCount } = useStore(basemap.store);
  const isOnline = useIsOnline();
  const camera = useCameraState((state) => state.settledCamera);
  const frame = useCameraState((state) => state.frame);
  const isDownloaded = useIsAvailableOffline(computeBbox([getUnobscuredCenter(camera, frame)]));

  if (tileSource && isDownloaded) return null;
  if (!isOnline) {
    return (
      <View style={styles.offlineNotice}>
        <Badge icon="cloud-offline-outline" tone="warning" label={t('notice.notDownloaded')} />
      </View>
    );
  }
  if (failureCount === 0) return null;
  return (
    <Banner
      tone="warning"
      icon="map-outline"
      message={t('notice.unreachable')}
      actionLabel={t('common:actions.retry')}
      onPress={() => void basemap.refreshTileSource()}
    />
  );
}

const styles = StyleSheet.create({
  offlineNotice: { alignSelf: 'center', pointerEvents: 'none' },
});
