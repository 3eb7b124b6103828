import { useTranslation } from 'react-i18next';

import type { Measure } from '@/lib/format/measure';
import { useFormatter } from '@/lib/format/useFormatter';
import type { Sport } from '@/lib/routes/types';

interface PaceFormat {
  paceLabel: string;
  formatAveragePace: (distanceM: number, durationS: number) => Measure;
}

/** Cyclists read a speed, everyone else a pace. */
export function usePaceFormat(sport: Sport): PaceFormat {
  const { t } = useTranslation();
  const { formatPace, formatSpeed } = useFormatter();
  const formatValue = sport === 'bike' ? formatSpeed : formatPace;

  return {
    paceLabel: t(sport === 'bike' ? 'stats.speed' : 'stats.pace'),
    formatAveragePace: (distanceM, durationS) =>
      formatValue(durationS > 0 ? distanceM / durationS : null),
  };
}
