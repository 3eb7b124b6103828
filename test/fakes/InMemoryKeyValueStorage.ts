import type { KeyValueStorage } from '@/platform/device';

export class InMemoryKeyValueStorage implements KeyValueStorage {
  readonly valueByKey = new Map<string, string>();

  async getItem(key: string) {
    return this.valueByKey.get(key) ?? null;
  }

  async setItem(key: string, value: string) {
    this.valueByKey.set(key, value);
  }

  async removeItem(key: string) {
    this.valueByKey.delete(key);
  }

  async getAllKeys() {
    return [...this.valueByKey.keys()];
  }

  async multiGet(keys: readonly string[]) {
    return keys.map((key): [string, string | null] => [key, this.valueByKey.get(key) ?? null]);
  }

  async multiSet(entries: readonly (readonly [string, string])[]) {
    for (const [key, value] of entries) this.valueByKey.set(key, value);
  }

  async multiRemove(keys: readonly string[]) {
    for (const key of keys) this.valueByKey.delete(key);
  }
}
