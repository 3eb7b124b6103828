import { useTranslation } from 'react-i18next';

import { FreeSpaceSection } from '@/components/profile/FreeSpaceSection';
import { StorageSummary } from '@/components/profile/StorageSummary';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useStorageUsage } from '@/lib/account/useStorageUsage';

export default function StorageScreen() {
  const { t } = useTranslation('profile');
  const { usage, error, refetch } = useStorageUsage();
  const measureUsage = () => void refetch();

  return (
    <Screen header={<ScreenHeader title={t('storage.title')} hasBackButton />}>
      {error ? (
        <ErrorState error={error} onRetry={measureUsage} isCompact />
      ) : (
        <StorageSummary usage={usage} />
      )}
      <FreeSpaceSection onSpaceFreed={measureUsage} />
    </Screen>
  );
}
