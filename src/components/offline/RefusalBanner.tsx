import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useFormatter } from '@/lib/format/useFormatter';
import {
  estimateMaxSurfaceM2,
  MAX_TOTAL_BYTES,
  type AreaEstimate,
  type DownloadRefusal,
} from '@/lib/offline/areaEstimate';

interface RefusalBannerProps {
  refusal: DownloadRefusal;
  estimate: AreaEstimate;
}

export function RefusalBanner({ refusal, estimate }: RefusalBannerProps) {
  const { t } = useTranslation('offline');
  const { formatArea, formatSize } = useFormatter();
  const message = t(`refusals.${refusal}`, {
    maxSurface: formatArea(estimateMaxSurfaceM2(estimate)).text,
    limit: formatSize(MAX_TOTAL_BYTES).text,
  });

  return <Banner tone="error" icon="alert-circle-outline" message={message} />;
}
