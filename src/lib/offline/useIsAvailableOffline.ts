import type { Bbox } from '@/lib/routes/types';

import { useCoveringArea } from './useCoveringArea';

export function useIsAvailableOffline(bbox: Bbox | null | undefined): boolean {
  return useCoveringArea(bbox)?.state === 'ready';
}
