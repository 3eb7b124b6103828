import type {
  OfflinePackDefinition,
  OfflinePacks,
  OfflinePackStatus,
} from '@/platform/offlinePacks';

interface FakePack {
  definition: OfflinePackDefinition;
  status: OfflinePackStatus;
  isActive: boolean;
}

interface FakeOfflinePacks extends OfflinePacks {
  packs: Map<string, FakePack>;
  /** Sets the status of every pack that is downloading. A `progress` of 1 completes it. */
  advanceDownloads(progress: number, tileBytes: number): void;
}

/** Packs make no progress until `advanceDownloads` is called. */
export function createFakeOfflinePacks(): FakeOfflinePacks {
  const packs = new Map<string, FakePack>();

  return {
    packs,

    advanceDownloads(progress, tileBytes) {
      for (const pack of packs.values()) {
        if (!pack.isActive) continue;
        pack.status = { isComplete: progress === 1, progress, tileBytes };
        pack.isActive = progress < 1;
      }
    },

    async startDownload(definition) {
      const initialStatus = { isComplete: false, progress: 0, tileBytes: 0 };
      const status = packs.get(definition.id)?.status ?? initialStatus;
      packs.set(definition.id, { definition, status, isActive: !status.isComplete });
    },

    async pauseDownload(id) {
      const pack = packs.get(id);
      if (pack) pack.isActive = false;
    },

    async getStatus(id) {
      const pack = packs.get(id);
      if (!pack) throw new Error(`No offline pack has id ${id}`);
      return pack.status;
    },

    async deletePack(id) {
      packs.delete(id);
    },

    async listPackIds() {
      return [...packs.keys()];
    },
  };
}
