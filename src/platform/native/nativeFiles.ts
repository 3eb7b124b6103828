import { Directory, File, Paths } from 'expo-file-system';

import type { DeviceFiles } from '@/platform/files';

import { listImportDirectories, listTemporaryDirectories } from './temporaryDirectories';

const MIN_APPEND_FREE_BYTES = 1e6;

/** Runs one of expo-file-system's synchronous calls, turning its exception into a rejection. */
function runAsPromise<Result>(operation: () => Result): Promise<Result> {
  return new Promise((resolve) => {
    resolve(operation());
  });
}

function prepareFile(path: string): File {
  const file = new File(Paths.document, path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

/** On iOS, appending on a full disk raises an Objective-C exception, which Swift cannot catch. */
function appendToFile(path: string, text: string): void {
  const freeBytes = Paths.availableDiskSpace;
  if (freeBytes < text.length + MIN_APPEND_FREE_BYTES) {
    throw new Error(`Cannot append ${text.length} characters with freeBytes at ${freeBytes}`);
  }
  prepareFile(path).write(text, { append: true });
}

function findEntry(path: string): File | Directory | undefined {
  const candidates = [new File(Paths.document, path), new Directory(Paths.document, path)];
  return candidates.find((entry) => entry.exists);
}

function listFiles(directory: Directory): File[] {
  return directory.exists ? directory.list().filter((entry) => entry instanceof File) : [];
}

/** Compares names, because iOS gives one file two URIs, with and without `/private`. */
function removeExternalCopy(uri: string): void {
  const fileName = Paths.basename(uri);
  for (const file of listImportDirectories().flatMap(listFiles)) {
    if (file.name === fileName) file.delete();
  }
}

function removeTemporaryFiles(): void {
  for (const file of listTemporaryDirectories().flatMap(listFiles)) file.delete();
}

export const nativeFiles: DeviceFiles = {
  async readText(path) {
    const file = new File(Paths.document, path);
    return file.exists ? await file.text() : null;
  },
  writeText: (path, text) => runAsPromise(() => prepareFile(path).write(text)),
  appendText: (path, text) => runAsPromise(() => appendToFile(path, text)),
  async importFile(sourceUri, path) {
    await new File(sourceUri).copy(prepareFile(path), { overwrite: true });
  },
  getUri: (path) => runAsPromise(() => new File(Paths.document, path).uri),
  list: (directoryPath) =>
    runAsPromise(() =>
      listFiles(new Directory(Paths.document, directoryPath)).map((file) => file.name),
    ),
  getSizeBytes: (path) => runAsPromise(() => findEntry(path)?.size ?? 0),
  remove: (path) => runAsPromise(() => findEntry(path)?.delete()),
  getFreeBytes: () => runAsPromise(() => Paths.availableDiskSpace),
  getExternalSizeBytes: (uri) => runAsPromise(() => new File(uri).size),
  readExternalBytes: async (uri) => await new File(uri).bytes(),
  removeExternalCopy: (uri) => runAsPromise(() => removeExternalCopy(uri)),
  removeTemporaryFiles: () => runAsPromise(removeTemporaryFiles),
};
