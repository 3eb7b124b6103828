import { useTranslation } from 'react-i18next';

import { Stat, StatRow } from '@/components/ui/Stat';
import { useFormatter } from '@/lib/format/useFormatter';
import { estimateDurationS } from '@/lib/routes/duration';
import type { RouteSummary } from '@/lib/routes/types';

export function RouteStats({ route }: { route: Omit<RouteSummary, 'name'> }) {
  const { t } = useTranslation();
  const { formatDistance, formatDuration, formatElevation } = useFormatter();
  const { durationS = null } = route;

  return (
    <StatRow>
      <Stat label={t('stats.distance')} value={formatDistance(route.distanceM)} />
      <Stat label={t('stats.climb')} value={formatElevation(route.climbM)} />
      <Stat label={t('stats.descent')} value={formatElevation(route.descentM)} />
      <Stat
        label={t(durationS === null ? 'stats.estimatedDuration' : 'stats.duration')}
        shortLabel={t('stats.duration')}
        value={formatDuration(durationS ?? estimateDurationS(route))}
      />
    </StatRow>
  );
}
