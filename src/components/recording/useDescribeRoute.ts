import { useTranslation } from 'react-i18next';

import { joinLabels } from '@/lib/format/joinLabels';
import { useFormatter } from '@/lib/format/useFormatter';
import { computeDistanceM } from '@/lib/geo/distance';
import type { RouteRecord } from '@/lib/routes/routeRecord';
import type { Coordinate } from '@/lib/routes/types';

const AT_START_RADIUS_M = 20;

type RouteFigures = Pick<RouteRecord, 'distanceM' | 'climbM' | 'start'>;

/** Returns a function that gives "11,8 km · D+ 923 m · départ à 40 m". */
export function useDescribeRoute(position: Coordinate | null): (route: RouteFigures) => string {
  const { t } = useTranslation('recording');
  const { formatClimb, formatDistance, formatShortDistance } = useFormatter();

  return function describeRoute({ distanceM, climbM, start }) {
    const parts = [formatDistance(distanceM).text, formatClimb(climbM)];
    if (position) {
      const gapM = computeDistanceM(position, start);
      parts.push(
        gapM < AT_START_RADIUS_M
          ? t('ready.atStart')
          : t('ready.distanceToStart', { distance: formatShortDistance(gapM).text }),
      );
    }
    return joinLabels(parts);
  };
}
