import { useStore } from 'zustand';

import { useServices } from '@/lib/services/context';

export function useIsOnline(): boolean {
  return useStore(useServices().network.store, (state) => state.isOnline);
}
