/** Persistent files. A `path` is relative, with `/` separators; writes create parent directories. */
export interface FileStore {
  /** Resolves to null when the file does not exist. */
  readText(path: string): Promise<string | null>;
  /** Writes in place: a kill can leave a partial file, so replace data under a new `path`. */
  writeText(path: string, text: string): Promise<void>;
  appendText(path: string, text: string): Promise<void>;
  /** Copies the file at `sourceUri`, such as a picker result, to `path`. */
  importFile(sourceUri: string, path: string): Promise<void>;
  /** Returns a URI for images, uploads and sharing. It can change between launches. */
  getUri(path: string): Promise<string>;
  /** Returns the names of the files in `directoryPath`, or none when it does not exist. */
  list(directoryPath: string): Promise<string[]>;
  /** Returns the size of a file or of a directory's content, or 0 when it does not exist. */
  getSizeBytes(path: string): Promise<number>;
  /** Removes a file, or a directory with its content. Does nothing when it does not exist. */
  remove(path: string): Promise<void>;
}

export interface DeviceFiles extends FileStore {
  getFreeBytes(): Promise<number>;
  /** Returns the size of a file that a picker or another app provided, without reading it. */
  getExternalSizeBytes(uri: string): Promise<number>;
  readExternalBytes(uri: string): Promise<Uint8Array>;
  /** Removes the app's own copy of the external file at `uri`, and never the user's original. */
  removeExternalCopy(uri: string): Promise<void>;
  /** Removes every copy that pickers, other apps and exports left in the app's container. */
  removeTemporaryFiles(): Promise<void>;
}
