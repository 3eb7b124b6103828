import { useTranslation } from 'react-i18next';

import { getRangeBounds, type RangeName, type StopRange } from '@/lib/community/searchFilters';
import { buildMeasure } from '@/lib/format/measure';
import { useFormatter } from '@/lib/format/useFormatter';
import { usePreferences } from '@/lib/preferences/usePreferences';

/** The returned function gives "5 à 10 km", "Jusqu’à 300 m", or null for an unbounded range. */
export function useFormatRange(): (name: RangeName, range: StopRange) => string | null {
  const { t } = useTranslation('community');
  const { units } = usePreferences();
  const { formatNumber, unitSystem } = useFormatter();

  return (name, range) => {
    const { min, max } = getRangeBounds(name, range, units);
    const { symbol } = name === 'distance' ? unitSystem.distance : unitSystem.elevation;
    const formatBound = (bound: number) => buildMeasure(formatNumber(bound), symbol).text;

    if (min && max) return t('filters.between', { min: formatNumber(min), max: formatBound(max) });
    if (min) return t('filters.atLeast', { min: formatBound(min) });
    return max ? t('filters.upTo', { max: formatBound(max) }) : null;
  };
}
