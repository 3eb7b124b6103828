import { useStore } from 'zustand';

import type { Bbox } from '@/lib/routes/types';
import { useUserServices } from '@/lib/services/context';

import { findCoveringArea, type OfflineArea } from './offlineArea';

/** The area, ready or not, that contains all of `bbox`. */
export function useCoveringArea(bbox: Bbox | null | undefined): OfflineArea | undefined {
  const { store } = useUserServices().offlineAreas;
  return useStore(store, ({ areas }) => (bbox ? findCoveringArea(areas, bbox) : undefined));
}
