import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useFormatter } from '@/lib/format/useFormatter';
import {
  MAX_AREA_TILE_COUNT,
  MAX_TOTAL_BYTES,
  type DownloadRefusal,
} from '@/lib/offline/areaEstimate';

interface RefusalBannerProps {
  refusal: DownloadRefusal;
  tileCount: number;
}

export function RefusalBanner({ refusal, tileCount }: RefusalBannerProps) {
  const { t } = useTranslation('offline');
  const { formatNumber, formatSize } = useFormatter();
  const message = t(`refusals.${refusal}`, {
    tileCount: formatNumber(tileCount),
    maxTileCount: formatNumber(MAX_AREA_TILE_COUNT),
    limit: formatSize(MAX_TOTAL_BYTES).text,
  });

  return <Banner tone="error" icon="alert-circle-outline" message={message} />;
}
