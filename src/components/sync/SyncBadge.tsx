import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import type { SyncState } from '@/lib/routes/routeRecord';

import { SYNC_STATE_APPEARANCES } from './syncAppearances';

export function SyncBadge({ syncState }: { syncState: SyncState }) {
  const { t } = useTranslation('sync');

  return <Badge label={t(`states.${syncState}`)} {...SYNC_STATE_APPEARANCES[syncState]} />;
}
