import { createStore } from 'zustand/vanilla';

import type { RecordStore } from '@/lib/storage/recordStore';

import type { OfflineArea } from './offlineArea';

const RECORD_KEY = 'offline-areas';

interface OfflineAreasState {
  /** In request order, which is also download order. */
  areas: OfflineArea[];
  /** The last area that was dropped for completing at 0 bytes, until the user has been told. */
  emptyArea: OfflineArea | null;
}

export type AreaRepository = ReturnType<typeof createAreaRepository>;

export function createAreaRepository(records: RecordStore) {
  const store = createStore<OfflineAreasState>(() => ({ areas: [], emptyArea: null }));
  const getAreas = () => store.getState().areas;

  function replaceArea(area: OfflineArea): OfflineArea[] {
    return getAreas().map((storedArea) => (storedArea.id === area.id ? area : storedArea));
  }

  /** Publishes first: on a full disk, the user must still see the failure and be able to delete. */
  async function saveAreas(areas: OfflineArea[]): Promise<void> {
    store.setState({ areas });
    await records.write(RECORD_KEY, areas);
  }

  return {
    store,
    getAreas,

    /** A download that was interrupted goes back into the queue. */
    async loadAreas(): Promise<void> {
      const storedAreas = (await records.read<OfflineArea[]>(RECORD_KEY)) ?? [];
      const areas = storedAreas.map((area): OfflineArea =>
        area.state === 'downloading' ? { ...area, state: 'queued' } : area,
      );
      store.setState({ areas });
    },

    addArea: (area: OfflineArea) => saveAreas([...getAreas(), area]),
    saveArea: (area: OfflineArea) => saveAreas(replaceArea(area)),
    removeArea: (id: string) => saveAreas(getAreas().filter((area) => area.id !== id)),

    /** Not written to disk, since the pack itself records its progress. */
    publishProgress(area: OfflineArea): void {
      store.setState({ areas: replaceArea(area) });
    },
  };
}
