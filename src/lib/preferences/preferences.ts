import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Units } from '@/lib/format/units';
import { DEFAULT_LANGUAGE, type Language } from '@/lib/i18n/languages';
import type { RecordStore } from '@/lib/storage/recordStore';
import type { Appearance } from '@/lib/theme/theme';

const PREFERENCES_KEY = 'preferences';

export interface PreferenceValues {
  language: Language;
  appearance: Appearance;
  units: Units;
}

const DEFAULT_PREFERENCES: PreferenceValues = {
  language: DEFAULT_LANGUAGE,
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
