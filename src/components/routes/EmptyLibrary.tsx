import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { usePickGpxFile } from '@/components/gpx/usePickGpxFile';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useSyncStatus } from '@/lib/sync/useSyncStatus';

import { RouteCardSkeletons } from './RouteCard';

export function EmptyLibrary() {
  const router = useRouter();
  const { t } = useTranslation('routes');
  const pickGpxFile = usePickGpxFile();
  const { phase } = useSyncStatus();

  if (phase === 'firstSync') return <RouteCardSkeletons />;
  return (
    <EmptyState icon="trail-sign" title={t('empty.title')} message={t('empty.message')}>
      <Button label={t('newRoute')} icon="add" onPress={() => router.navigate('/planner')} />
      <Button
        label={t('importFile')}
        icon={{ material: 'file-import-outline' }}
        variant="secondary"
        onPress={pickGpxFile}
      />
    </EmptyState>
  );
}
