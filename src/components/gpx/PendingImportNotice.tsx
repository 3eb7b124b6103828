import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Banner } from '@/components/ui/Banner';
import { pendingImport } from '@/lib/gpx/pendingImport';

export function PendingImportNotice() {
  const { t } = useTranslation('gpx');
  const { source } = useStore(pendingImport);

  if (!source) return null;
  return (
    <Banner tone="accent" icon={{ material: 'file-import-outline' }} message={t('signInFirst')} />
  );
}
