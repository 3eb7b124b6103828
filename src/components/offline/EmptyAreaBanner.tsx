import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Banner } from '@/components/ui/Banner';
import { useUserServices } from '@/lib/services/context';

/** Explains why a download that ended at 0 bytes has disappeared. */
export function EmptyAreaBanner() {
  const { t } = useTranslation(['offline', 'common']);
  const { offlineAreas } = useUserServices();
  const emptyArea = useStore(offlineAreas.store, (state) => state.emptyArea);

  if (!emptyArea) return null;
  return (
    <Banner
      tone="error"
      icon="alert-circle-outline"
      message={t('emptyArea', { name: emptyArea.name })}
      actionLabel={t('common:actions.close')}
      onPress={() => offlineAreas.dismissEmptyArea()}
    />
  );
}
