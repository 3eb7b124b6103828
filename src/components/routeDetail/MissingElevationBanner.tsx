import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useAction } from '@/components/ui/useAction';
import { useToast } from '@/components/ui/useToast';
import { fillElevations } from '@/lib/elevation/fillElevations';
import { hasMissingElevations } from '@/lib/geo/climb';
import { useServices, useUserServices } from '@/lib/services/context';

export function MissingElevationBanner({ routeId }: { routeId: string }) {
  const { t } = useTranslation('routes');
  const { api } = useServices();
  const { routes } = useUserServices();
  const { showInfo } = useToast();

  const fill = useAction(async () => {
    const { record, track } = await routes.loadRoute(routeId);
    const points = await fillElevations(api, track.points);
    if (hasMissingElevations(points)) showInfo(t('detail.noElevationData'));
    else await routes.updateRoute(record, { track: { ...track, points } });
  });

  return (
    <Banner
      tone="neutral"
      icon="analytics-outline"
      message={t('detail.missingElevations')}
      actionLabel={t(fill.isPending ? 'detail.fillingElevations' : 'detail.fillElevations')}
      onPress={fill.run}
    />
  );
}
