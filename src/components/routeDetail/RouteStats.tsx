import { useTranslation } from 'react-i18next';

import { Stat, StatRow } from '@/components/ui/Stat';
import { useFormatter } from '@/lib/format/useFormatter';
import { estimateDurationS } from '@/lib/routes/duration';
import type { RouteSummary } from '@/lib/routes/types';

import { EstimatedDurationStat } from './EstimatedDurationStat';

export function RouteStats({ route }: { route: Omit<RouteSummary, 'name'> }) {
  const { t } = useTranslation();
  const { formatDistance, formatDuration, formatElevation } = useFormatter();
  const { durationS = null } = route;

  return (
    <StatRow>
      <Stat label={t('stats.distance')} value={formatDistance(route.distanceM)} />
      <Stat label={t('stats.climb')} value={formatElevation(route.climbM)} />
      <Stat label={t('stats.descent')} value={formatElevation(route.descentM)} />
      {durationS === null ? (
        <EstimatedDurationStat durationS={estimateDurationS(route)} />
      ) : (
        <Stat label={t('stats.duration')} value={formatDuration(durationS)} />
      )}
    </StatRow>
  );
}
