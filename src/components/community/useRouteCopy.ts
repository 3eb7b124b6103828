import { useRouter, type Href } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '@/components/ui/useAction';
import { useToast } from '@/components/ui/useToast';
import { buildRouteCopy, findUnchangedCopy } from '@/lib/community/routeCopy';
import type { PublicRoute } from '@/lib/community/usePublicRoute';
import { useRoutes } from '@/lib/routes/useRoutes';
import { useUserServices } from '@/lib/services/context';

/** Every action creates the user's copy of `source`, unless an unchanged one exists. */
export function useRouteCopy(source: PublicRoute) {
  const router = useRouter();
  const { t } = useTranslation('community');
  const { showSuccess } = useToast();
  const { routes } = useUserServices();
  const records = useRoutes();
  const existingCopy = useMemo(() => findUnchangedCopy(records, source), [records, source]);

  const { run, isPending } = useAction(async (buildHref: ((copyId: string) => Href) | null) => {
    const copy = existingCopy ?? (await routes.createRoute(buildRouteCopy(source)));
    if (!existingCopy) showSuccess(t('detail.copied'));
    if (buildHref) router.navigate(buildHref(copy.id));
  });

  return {
    hasCopy: existingCopy !== undefined,
    isCopying: isPending,
    createCopy: () => run(null),
    openCopy: () => run((copyId) => `/routes/${copyId}`),
    followCopy: () => run((copyId) => `/follow?routeId=${copyId}`),
    downloadMap: () => run((copyId) => `/download/${copyId}`),
  };
}
