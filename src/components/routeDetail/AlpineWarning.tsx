import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import type { RouteTrack } from '@/lib/routes/routeRecord';

export function AlpineWarning({ waypoints }: Pick<RouteTrack, 'waypoints'>) {
  const { t } = useTranslation('routes');

  if (!waypoints.some((waypoint) => waypoint.hasAlpineSection)) return null;
  return <Banner tone="error" icon="warning-outline" message={t('detail.alpineWarning')} />;
}
