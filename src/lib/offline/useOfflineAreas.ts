import { useStore } from 'zustand';

import { useUserServices } from '@/lib/services/context';

import type { OfflineArea } from './offlineArea';

export function useOfflineAreas(): OfflineArea[] {
  return useStore(useUserServices().offlineAreas.store, (state) => state.areas);
}
