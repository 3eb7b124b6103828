import type { DeviceFiles } from '@/platform/files';

const URI_PREFIX = 'file:///documents/';

export class InMemoryFiles implements DeviceFiles {
  readonly textByPath = new Map<string, string>();
  freeBytes = 14_200_000_000;
  readonly externalBytesByUri = new Map<string, Uint8Array>();

  /** Registers a file outside the app's storage, as a picker provides it, and returns its URI. */
  addExternalFile(fileName: string, content: string | Uint8Array): string {
    const uri = `file:///cache/${fileName}`;
    const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
    this.externalBytesByUri.set(uri, bytes);
    return uri;
  }

  async readText(path: string) {
    return this.textByPath.get(path) ?? null;
  }

  async writeText(path: string, text: string) {
    this.textByPath.set(path, text);
  }

  async appendText(path: string, text: string) {
    this.textByPath.set(path, (this.textByPath.get(path) ?? '') + text);
  }

  async importFile(sourceUri: string, path: string) {
    await this.writeText(path, new TextDecoder().decode(await this.readExternalBytes(sourceUri)));
  }

  async getUri(path: string) {
    return URI_PREFIX + path;
  }

  async list(directoryPath: string) {
    return this.findPaths(directoryPath)
      .map((path) => path.slice(directoryPath.length + 1))
      .filter((name) => !name.includes('/'));
  }

  async getSizeBytes(path: string) {
    const sizes = this.findPaths(path).map(
      (filePath) => this.textByPath.get(filePath)?.length ?? 0,
    );
    return sizes.reduce((total, size) => total + size, 0);
  }

  async remove(path: string) {
    if (this.textByPath.delete(path)) return;
    for (const filePath of this.findPaths(path)) this.textByPath.delete(filePath);
  }

  async getFreeBytes() {
    return this.freeBytes;
  }

  async getExternalSizeBytes(uri: string) {
    return this.getExternalBytes(uri).length;
  }

  async readExternalBytes(uri: string) {
    return this.getExternalBytes(uri);
  }

  async removeExternalCopy(uri: string) {
    this.externalBytesByUri.delete(uri);
  }

  async removeTemporaryFiles() {
    this.externalBytesByUri.clear();
  }

  private getExternalBytes(uri: string): Uint8Array {
    const bytes = this.externalBytesByUri.get(uri);
    if (!bytes) throw new Error(`No external file is registered at uri ${uri}`);
    return bytes;
  }

  private findPaths(path: string): string[] {
    return [...this.textByPath.keys()].filter((key) => key === path || key.startsWith(`${path}/`));
  }
}
