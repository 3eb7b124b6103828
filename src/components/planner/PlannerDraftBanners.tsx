import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Banner } from '@/components/ui/Banner';
import { useUserServices } from '@/lib/services/context';

/** Leads back to each draft that an app kill interrupted. */
export function PlannerDraftBanners() {
  const { t } = useTranslation('planner');
  const router = useRouter();
  const { records } = useStore(useUserServices().plannerDraft.store);

  return records.map(({ params, name, filePath }) => (
    <Banner
      key={filePath}
      tone="accent"
      icon="create-outline"
      message={name === '' ? t('draft.untitled') : t('draft.named', { name })}
      actionLabel={t('draft.resume')}
      onPress={() => router.navigate({ pathname: '/planner', params })}
    />
  ));
}
