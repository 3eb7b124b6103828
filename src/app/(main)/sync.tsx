import { useTranslation } from 'react-i18next';

import { SyncOverview } from '@/components/sync/SyncOverview';
import { SyncStateSection } from '@/components/sync/SyncStateSection';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useIsOnline } from '@/lib/network/useIsOnline';
import { useManualSync } from '@/lib/sync/useManualSync';

export default function SyncScreen() {
  const { t } = useTranslation('sync');
  const isOnline = useIsOnline();
  const { syncNow, isSyncing } = useManualSync();

  return (
    <Screen
      header={<ScreenHeader title={t('title')} hasBackButton />}
      footer={
        <Button
          label={t('syncNow')}
          icon="sync"
          isLoading={isSyncing}
          isDisabled={!isOnline}
          onPress={syncNow}
        />
      }
    >
      <SyncOverview />
      <SyncStateSection syncState="local" />
      <SyncStateSection syncState="pending" />
      <SyncStateSection syncState="conflict" />
    </Screen>
  );
}
