import { useTranslation } from 'react-i18next';

import { useSyncStatus } from '@/lib/sync/useSyncStatus';

/** A few words for a settings row. */
export function useSyncSummary(): string {
  const { t } = useTranslation('sync');
  const { phase, unsyncedCount } = useSyncStatus();

  return unsyncedCount > 0 && phase !== 'rejected'
    ? t('pendingSummary', { count: unsyncedCount })
    : t(`phases.${phase}.title`);
}
