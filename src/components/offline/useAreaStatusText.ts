import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/lib/format/useFormatter';
import { useIsOnline } from '@/lib/network/useIsOnline';
import { MAX_TOTAL_BYTES } from '@/lib/offline/areaEstimate';
import { getExpectedBytes, type OfflineArea } from '@/lib/offline/offlineArea';

export function useAreaStatusText(area: OfflineArea): string {
  const { t } = useTranslation('offline');
  const { formatDate, formatPercent, formatSize } = useFormatter();
  const isOnline = useIsOnline();
  const size = formatSize(area.bytes);
  const expectedSize = formatSize(getExpectedBytes(area));
  const percent = formatPercent(area.progress).text;

  switch (area.state) {
    case 'queued':
      return isOnline
        ? t('status.queued', { size: expectedSize.text })
        : t('status.waitingForNetwork');
    case 'downloading': {
      const total = expectedSize.unit === size.unit ? expectedSize.value : expectedSize.text;
      return t('status.downloading', { size: size.text, total, percent });
    }
    case 'failed':
      return t(`failures.${area.failure}`, { percent, limit: formatSize(MAX_TOTAL_BYTES).text });
    case 'ready':
      return t('status.ready', { size: size.text, date: formatDate(area.downloadedAt) });
  }
}
