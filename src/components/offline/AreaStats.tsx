import { useTranslation } from 'react-i18next';

import { Stat, StatRow } from '@/components/ui/Stat';
import { MISSING_MEASURE } from '@/lib/format/measure';
import { useFormatter } from '@/lib/format/useFormatter';
import { computeSurfaceM2 } from '@/lib/offline/areaEstimate';
import type { Bbox } from '@/lib/routes/types';

interface AreaStatsProps {
  bbox: Bbox;
  sizeBytes: number | undefined;
  isEstimate: boolean;
  freeBytes: number | undefined;
}

export function AreaStats({ bbox, sizeBytes, isEstimate, freeBytes }: AreaStatsProps) {
  const { t } = useTranslation('offline');
  const { formatArea, formatSize } = useFormatter();
  const formatOptionalSize = (bytes: number | undefined) =>
    bytes === undefined ? MISSING_MEASURE : formatSize(bytes);

  return (
    <StatRow hasEqualColumns>
      <Stat
        label={t(isEstimate ? 'stats.estimatedSize' : 'stats.size')}
        value={formatOptionalSize(sizeBytes)}
      />
      <Stat label={t('stats.surface')} value={formatArea(computeSurfaceM2(bbox))} />
      <Stat label={t('stats.freeSpace')} value={formatOptionalSize(freeBytes)} />
    </StatRow>
  );
}
