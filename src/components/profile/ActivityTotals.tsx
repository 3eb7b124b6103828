import { useTranslation } from 'react-i18next';

import { Stat, StatRow } from '@/components/ui/Stat';
import { computeActivityTotals } from '@/lib/account/computeActivityTotals';
import { useFormatter } from '@/lib/format/useFormatter';
import { useRoutes } from '@/lib/routes/useRoutes';

export function ActivityTotals() {
  const { t } = useTranslation(['profile', 'common']);
  const { formatNumber, formatDistance, formatElevation } = useFormatter();
  const { activityCount, distanceM, climbM } = computeActivityTotals(useRoutes());

  return (
    <StatRow hasEqualColumns>
      <Stat
        label={t('totals.activities', { count: activityCount })}
        value={formatNumber(activityCount)}
      />
      <Stat label={t('common:stats.distance')} value={formatDistance(distanceM)} />
      <Stat label={t('totals.climb')} value={formatElevation(climbM)} />
    </StatRow>
  );
}
