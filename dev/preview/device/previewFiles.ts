import { createStore, delMany, get, getMany, promisifyRequest, set, update } from 'idb-keyval';

import type { DeviceFiles } from '@/platform/files';

import { deviceSettings } from './deviceSettings';

type FileContent = string | Blob;

const database = createStore('preview-files', 'files');

async function fetchBlob(uri: string): Promise<Blob> {
  return await (await fetch(uri)).blob();
}

async function findDescendantPaths(directoryPath: string): Promise<string[]> {
  const range = IDBKeyRange.bound(`${directoryPath}/`, `${directoryPath}/\uffff`);
  const keys = await database('readonly', (store) => promisifyRequest(store.getAllKeys(range)));
  return keys.filter((key) => typeof key === 'string');
}

/** Files in IndexedDB, keyed by path, so that they persist across a reload. */
export const previewFiles: DeviceFiles = {
  async readText(path) {
    const content = await get<FileContent>(path, database);
    return content instanceof Blob ? await content.text() : (content ?? null);
  },
  writeText: (path, text) => set(path, text, database),
  appendText: (path, text) => update<string>(path, (content = '') => content + text, database),
  importFile: async (sourceUri, path) => await set(path, await fetchBlob(sourceUri), database),
  async getUri(path) {
    const content = await get<FileContent>(path, database);
    return URL.createObjectURL(content instanceof Blob ? content : new Blob([content ?? '']));
  },
  async list(directoryPath) {
    const paths = await findDescendantPaths(directoryPath);
    return paths
      .map((path) => path.slice(directoryPath.length + 1))
      .filter((name) => !name.includes('/'));
  },
  async getSizeBytes(path) {
    const paths = [path, ...(await findDescendantPaths(path))];
    const contents = await getMany<FileContent | undefined>(paths, database);
    return new Blob(contents.filter((content) => content !== undefined)).size;
  },
  remove: async (path) => await delMany([path, ...(await findDescendantPaths(path))], database),
  getFreeBytes: () => Promise.resolve(deviceSettings.getState().freeBytes),
  getExternalSizeBytes: async (uri) => (await fetchBlob(uri)).size,
  readExternalBytes: async (uri) => new Uint8Array(await (await fetchBlob(uri)).arrayBuffer()),
  removeExternalCopy: (uri) => Promise.resolve(URL.revokeObjectURL(uri)),
  // The browser's pickers and downloads leave no copy in the page's storage.
  removeTemporaryFiles: () => Promise.resolve(),
};
