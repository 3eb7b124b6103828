import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/ui/useConfirm';
import { useErrorToast } from '@/components/ui/useErrorToast';
import { useToast } from '@/components/ui/useToast';
import type { OfflineArea } from '@/lib/offline/offlineArea';
import { useUserServices } from '@/lib/services/context';

/** `onRemove` runs just before the area is cancelled or deleted. */
export function useAreaActions({ id, name }: OfflineArea, onRemove?: () => void) {
  const { t } = useTranslation(['offline', 'common']);
  const { offlineAreas } = useUserServices();
  const confirm = useConfirm();
  const toast = useToast();
  const showError = useErrorToast();

  async function removeArea(resultMessage: string) {
    onRemove?.();
    await offlineAreas.removeArea(id);
    toast.showInfo(resultMessage);
  }

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: t('deletion.title'),
      message: t('deletion.message', { name }),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await removeArea(t('deletion.deleted'));
  }

  return {
    retryDownload: () => void offlineAreas.retryArea(id).catch(showError),
    cancelDownload: () => void removeArea(t('deletion.cancelled')).catch(showError),
    deleteArea: () => void confirmDeletion().catch(showError),
  };
}
