import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { computeBbox } from '@/lib/geo/bbox';
import { getUnobscuredCenter } from '@/lib/map/camera';
import { getCenterTile } from '@/lib/map/tiles';
import { useIsOnline } from '@/lib/network/useIsOnline';
import { useIsAvailableOffline } from '@/lib/offline/useIsAvailableOffline';
import { useUserServices } from '@/lib/services/context';

import { useCameraState } from './cameraContext';

/** Explains missing tiles. MapLibre reports no tile errors, so the central tile is probed. */
export function MapNotice() {
  const { t } = useTranslation(['map', 'common']);
  const { basemap } = useUserServices();
  const { tileSource, failureCount } = useStore(basemap.store);
  const isOnline = useIsOnline();
  const camera = useCameraState((state) => state.settledCamera);
  const frame = useCameraState((state) => state.frame);
  const center = getUnobscuredCenter(camera, frame);
  const isDownloaded = useIsAvailableOffline(computeBbox([center]));
  const isStreamingTiles = isOnline && tileSource !== null && !isDownloaded;
  const { z, x, y } = getCenterTile({ center, zoom: camera.zoom });

  useEffect(() => {
    if (isStreamingTiles) void basemap.checkTile({ z, x, y });
  }, [basemap, isStreamingTiles, z, x, y]);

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
