import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AreaMapScreen } from '@/components/offline/AreaMapScreen';
import { AreaSheet } from '@/components/offline/AreaSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useGoBack } from '@/components/ui/useGoBack';
import { decodePolyline } from '@/lib/geo/polyline';
import type { OfflineArea } from '@/lib/offline/offlineArea';
import { useOfflineAreas } from '@/lib/offline/useOfflineAreas';

export default function AreaScreen() {
  const { t } = useTranslation('offline');
  const { id } = useLocalSearchParams<{ id: string }>();
  const goBack = useGoBack();
  // Stays on screen during the transition that follows its removal.
  const [removedArea, setRemovedArea] = useState<OfflineArea>();
  const area = useOfflineAreas().find((storedArea) => storedArea.id === id) ?? removedArea;
  const previewPolyline = area?.previewPolyline ?? '';
  const points = useMemo(() => decodePolyline(previewPolyline), [previewPolyline]);

  function handleRemove() {
    setRemovedArea(area);
    goBack();
  }

  if (!area) {
    return (
      <Screen header={<ScreenHeader hasBackButton />}>
        <EmptyState icon="map-outline" title={t('missing.title')} message={t('missing.message')} />
      </Screen>
    );
  }
  return (
    <AreaMapScreen
      bbox={area.bbox}
      points={points}
      sheet={<AreaSheet area={area} onRemove={handleRemove} />}
    />
  );
}
