import type { OfflinePacks } from '@/platform/offlinePacks';

/** The device has one pack database for all accounts: this view of it holds one user's packs. */
export function createUserPacks(packs: OfflinePacks, userId: string): OfflinePacks {
  const prefix = `${userId}/`;

  return {
    startDownload: (definition) =>
      packs.startDownload({ ...definition, id: prefix + definition.id }),
    pauseDownload: (id) => packs.pauseDownload(prefix + id),
    getStatus: (id) => packs.getStatus(prefix + id),
    deletePack: (id) => packs.deletePack(prefix + id),
    async listPackIds() {
      const ids = await packs.listPackIds();
      return ids.filter((id) => id.startsWith(prefix)).map((id) => id.slice(prefix.length));
    },
  };
}
