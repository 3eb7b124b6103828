import { useTranslation } from 'react-i18next';

import { SEARCH_RADIUS_M } from '@/lib/community/communityApi';
import { inflectPlaceName } from '@/lib/community/inflectPlaceName';
import { useSearchPlace } from '@/lib/community/useSearchPlace';
import { useFormatter } from '@/lib/format/useFormatter';
import { computeDistanceM } from '@/lib/geo/distance';
import { usePreferences } from '@/lib/preferences/usePreferences';
import type { Coordinate } from '@/lib/routes/types';

/** The returned function gives "à 200 m de Valcroze", when the search was around a named place. */
export function useDescribeStartDistance(): (points: readonly Coordinate[]) => string | undefined {
  const { t } = useTranslation('community');
  const { language } = usePreferences();
  const { formatShortDistance } = useFormatter();
  const place = useSearchPlace();

  return ([start]) => {
    if (!start || place.type !== 'named') return undefined;
    const distanceM = computeDistanceM(place.center, start);
    if (distanceM > SEARCH_RADIUS_M) return undefined;
    return t('detail.distanceFromPlace', {
      distance: formatShortDistance(distanceM).text,
      place: inflectPlaceName(place.name, language),
    });
  };
}
