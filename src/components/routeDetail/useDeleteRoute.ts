import { useTranslation } from 'react-i18next';

import { useAction } from '@/components/ui/useAction';
import { useConfirm } from '@/components/ui/useConfirm';
import { useGoBack } from '@/components/ui/useGoBack';
import { useToast } from '@/components/ui/useToast';
import type { RouteRecord } from '@/lib/routes/routeRecord';
import { useUserServices } from '@/lib/services/context';

/** Returns a function that asks for confirmation, closes the screen and deletes `route`. */
export function useDeleteRoute(route: RouteRecord): () => void {
  const { t } = useTranslation(['routes', 'common']);
  const { routes } = useUserServices();
  const { showSuccess } = useToast();
  const confirm = useConfirm();
  const goBack = useGoBack();

  return useAction(async () => {
    const isConfirmed = await confirm({
      title: t('deleteDialog.title'),
      message: t('deleteDialog.message', { name: route.name }),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    // Leaving first keeps "Route not available" from flashing on this screen.
    goBack();
    await routes.deleteRoute(route.id);
    showSuccess(t('detail.deleted'));
  }).run;
}
