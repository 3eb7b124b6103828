import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useFormatter } from '@/lib/format/useFormatter';
import { isStorageLow, LOW_STORAGE_BYTES } from '@/lib/offline/areaEstimate';

interface LowStorageBannerProps {
  freeBytes: number | undefined;
  /** The size of a download that the user is about to start. */
  downloadBytes?: number;
}

export function LowStorageBanner({ freeBytes, downloadBytes = 0 }: LowStorageBannerProps) {
  const { t } = useTranslation('offline');
  const { formatSize } = useFormatter();

  if (freeBytes === undefined || !isStorageLow(freeBytes - downloadBytes)) return null;
  const message = t(isStorageLow(freeBytes) ? 'storage.low' : 'storage.lowAfterDownload', {
    threshold: formatSize(LOW_STORAGE_BYTES).text,
  });
  return <Banner icon="warning-outline" message={message} />;
}
