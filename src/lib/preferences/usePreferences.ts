import { useStore } from 'zustand';

import { useServices } from '@/lib/services/context';

import type { PreferenceValues } from './preferences';

export function usePreferences(): PreferenceValues {
  return useStore(useServices().preferences.store);
}
