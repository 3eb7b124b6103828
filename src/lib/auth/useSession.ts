import { useStore } from 'zustand';

import { useServices } from '@/lib/services/context';

import type { SessionState } from './session';

export function useSession(): SessionState {
  return useStore(useServices().session.store);
}
