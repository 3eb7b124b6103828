import type { KeyValueStorage } from '@/platform/device';

/** Small JSON values. Android caps AsyncStorage at 6 MB in total, so points belong in files. */
export interface RecordStore {
  read<Value>(key: string): Promise<Value | null>;
  readAll<Value>(keyPrefix: string): Promise<Value[]>;
  write(key: string, value: unknown): Promise<void>;
  writeMany(entries: readonly (readonly [key: string, value: unknown])[]): Promise<void>;
  remove(key: string): Promise<void>;
  removeAll(): Promise<void>;
}

export function createRecordStore(storage: KeyValueStorage, namespace: string): RecordStore {
  const buildKey = (key: string) => `${namespace}/${key}`;

  async function listKeys(keyPrefix: string): Promise<string[]> {
    const keys = await storage.getAllKeys();
    return keys.filter((key) => key.startsWith(buildKey(keyPrefix)));
  }

  // AsyncStorage rejects an empty list in multiSet and multiRemove.
  return {
    async read<Value>(key: string) {
      const json = await storage.getItem(buildKey(key));
      return json === null ? null : (JSON.parse(json) as Value);
    },
    async readAll<Value>(keyPrefix: string) {
      const entries = await storage.multiGet(await listKeys(keyPrefix));
      return entries.flatMap(([, json]) => (json === null ? [] : [JSON.parse(json) as Value]));
    },
    write: (key, value) => storage.setItem(buildKey(key), JSON.stringify(value)),
    async writeMany(entries) {
      if (entries.length === 0) return;
      await storage.multiSet(entries.map(([key, value]) => [buildKey(key), JSON.stringify(value)]));
    },
    remove: (key) => storage.removeItem(buildKey(key)),
    async removeAll() {
      const keys = await listKeys('');
      if (keys.length === 0) return;
      await storage.multiRemove(keys);
    },
  };
}
