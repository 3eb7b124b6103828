import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { useFormatter } from '@/lib/format/useFormatter';
import { useCoveringArea } from '@/lib/offline/useCoveringArea';
import type { Bbox } from '@/lib/routes/types';

/** Renders nothing unless a ready or downloading area covers `bbox`. */
export function OfflineBadge({ bbox }: { bbox: Bbox }) {
  const { t } = useTranslation('offline');
  const { formatPercent } = useFormatter();
  const area = useCoveringArea(bbox);

  if (area?.state === 'ready') {
    return <Badge icon="arrow-down-circle" tone="success" label={t('badge.ready')} />;
  }
  if (area?.state !== 'downloading') return null;
  const percent = formatPercent(area.progress).text;
  return <Badge icon="arrow-down-circle-outline" label={t('badge.downloading', { percent })} />;
}
