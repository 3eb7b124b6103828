import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useExportGpx } from '@/components/gpx/useExportGpx';
import { ShareSheet } from '@/components/sharing/ShareSheet';
import { ActionTile, ActionTileRow } from '@/components/ui/ActionTile';
import { Banner } from '@/components/ui/Banner';
import { useIsOnline } from '@/lib/network/useIsOnline';
import { useCoveringArea } from '@/lib/offline/useCoveringArea';
import type { RouteRecord } from '@/lib/routes/routeRecord';
import type { TrackPoint } from '@/lib/routes/types';

export function RouteActions({ route, points }: { route: RouteRecord; points: TrackPoint[] }) {
  const router = useRouter();
  const { t } = useTranslation(['routes', 'common']);
  const isOnline = useIsOnline();
  const coveringArea = useCoveringArea(route.bbox);
  const exportGpx = useExportGpx(route, points);
  const [isShareSheetOpen, setIsShareSheetOpen] = useState(false);
  const openDownload = () => router.navigate(`/download/${route.id}`);

  return (
    <>
      <ActionTileRow>
        <ActionTile
          label={t('common:actions.edit')}
          icon="create-outline"
          onPress={() => router.navigate(`/planner?routeId=${route.id}`)}
        />
        <ActionTile
          label={t('detail.download')}
          icon="arrow-down-circle-outline"
          onPress={openDownload}
        />
        <ActionTile
          label={t('common:actions.share')}
          icon="share-social-outline"
          onPress={() => setIsShareSheetOpen(true)}
        />
        <ActionTile
          label={t('detail.export')}
          icon={{ material: 'file-export-outline' }}
          onPress={exportGpx}
        />
      </ActionTileRow>
      {isOnline && !coveringArea && (
        <Banner
          tone="accent"
          icon="cloud-download-outline"
          message={t('detail.downloadInvite')}
          onPress={openDownload}
        />
      )}
      {isShareSheetOpen && (
        <ShareSheet route={route} points={points} onClose={() => setIsShareSheetOpen(false)} />
      )}
    </>
  );
}
