import type { KeyValueStorage } from '@/platform/device';
import type { FileStore } from '@/platform/files';

import { STORAGE_FORMAT_VERSION } from './formatVersion';
import { createRecordStore, type RecordStore } from './recordStore';

/** Everything that one account stores on this device. */
export interface UserStorage {
  records: RecordStore;
  files: FileStore;
  getSizeBytes(): Promise<number>;
  eraseAll(): Promise<void>;
}

function createScopedFileStore(files: FileStore, directoryPath: string): FileStore {
  const buildPath = (path: string) => `${directoryPath}/${path}`;

  return {
    readText: (path) => files.readText(buildPath(path)),
    writeText: (path, text) => files.writeText(buildPath(path), text),
    appendText: (path, text) => files.appendText(buildPath(path), text),
    importFile: (sourceUri, path) => files.importFile(sourceUri, buildPath(path)),
    getUri: (path) => files.getUri(buildPath(path)),
    list: (path) => files.list(buildPath(path)),
    getSizeBytes: (path) => files.getSizeBytes(buildPath(path)),
    remove: (path) => files.remove(buildPath(path)),
  };
}

export function createUserStorage(
  device: { keyValueStorage: KeyValueStorage; files: FileStore },
  userId: string,
): UserStorage {
  const namespace = `${STORAGE_FORMAT_VERSION}/users/${userId}`;
  const records = createRecordStore(device.keyValueStorage, namespace);

  return {
    records,
    files: createScopedFileStore(device.files, namespace),
    getSizeBytes: () => device.files.getSizeBytes(namespace),
    async eraseAll() {
      await records.removeAll();
      await device.files.remove(namespace);
    },
  };
}
