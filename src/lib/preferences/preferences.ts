import { createStore, type StoreApi } from 'zustand/vanilla';

import type { RecordStore } from '@/lib/storage/recordStore';

const PREFERENCES_KEY = 'preferences';

export interface PreferenceValues {
  language: 'fr' | 'en';
  appearance: 'system' | 'light' | 'dark';
  units: 'metric' | 'imperial';
}

const DEFAULT_PREFERENCES: PreferenceValues = {
  language: 'fr',
  appearance: 'system',
  units: 'metric',
};

export interface Preferences {
  store: StoreApi<PreferenceValues>;
  load(): Promise<void>;
  update(changes: Partial<PreferenceValues>): Promise<void>;
}

export function createPreferences(records: RecordStore): Preferences {
  const store = createStore(() => DEFAULT_PREFERENCES);

  return {
    store,
    async load() {
      store.setState((await records.read<PreferenceValues>(PREFERENCES_KEY)) ?? {});
    },
    async update(changes) {
      store.setState(changes);
      await records.write(PREFERENCES_KEY, store.getState());
    },
  };
}
