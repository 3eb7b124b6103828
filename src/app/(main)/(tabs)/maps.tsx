import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AreaSections } from '@/components/offline/AreaSections';
import { DownloadRouteChooser } from '@/components/offline/DownloadRouteChooser';
import { EmptyAreaBanner } from '@/components/offline/EmptyAreaBanner';
import { LowStorageBanner } from '@/components/offline/LowStorageBanner';
import { StorageCard } from '@/components/offline/StorageCard';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { computeUsedBytes } from '@/lib/offline/offlineArea';
import { useFreeBytes } from '@/lib/offline/useFreeBytes';
import { useOfflineAreas } from '@/lib/offline/useOfflineAreas';

export default function OfflineMapsScreen() {
  const { t } = useTranslation('offline');
  const areas = useOfflineAreas();
  const freeBytes = useFreeBytes();
  const [isChoosingRoute, setIsChoosingRoute] = useState(false);
  const hasAreas = areas.length > 0;

  const downloadButton = (
    <Button
      icon="arrow-down-circle-outline"
      label={t('actions.chooseRoute')}
      onPress={() => setIsChoosingRoute(true)}
    />
  );

  return (
    <Screen header={<ScreenHeader title={t('title')} />} footer={hasAreas && downloadButton}>
      <LowStorageBanner freeBytes={freeBytes} />
      <EmptyAreaBanner />
      {hasAreas ? (
        <>
          <StorageCard usedBytes={computeUsedBytes(areas)} freeBytes={freeBytes} />
          <AreaSections areas={areas} />
        </>
      ) : (
        <EmptyState icon="map-outline" title={t('empty.title')} message={t('empty.message')}>
          {downloadButton}
        </EmptyState>
      )}
      {isChoosingRoute && <DownloadRouteChooser onClose={() => setIsChoosingRoute(false)} />}
    </Screen>
  );
}
