import { InMemoryFiles } from '@test/fakes/InMemoryFiles';
import { InMemoryKeyValueStorage } from '@test/fakes/InMemoryKeyValueStorage';

/** In-memory storage that fails once `remainingWriteCount` is spent, like a full disk or a killed app. */
export class SimulatedDisk {
  remainingWriteCount = Infinity;
  readonly files = new LimitedFiles(() => this.countWrite());
  readonly keyValueStorage = new LimitedKeyValueStorage(() => this.countWrite());

  private countWrite(): void {
    if (this.remainingWriteCount === 0) throw new DiskWriteError('remainingWriteCount is 0');
    this.remainingWriteCount -= 1;
  }
}

export class DiskWriteError extends Error {}

class LimitedFiles extends InMemoryFiles {
  constructor(private readonly countWrite: () => void) {
    super();
  }

  /** Writes in two steps, so that a failure can leave a partial file. */
  override async writeText(path: string, text: string) {
    for (const writtenText of [text.slice(0, text.length / 2), text]) {
      this.countWrite();
      await super.writeText(path, writtenText);
    }
  }

  override async remove(path: string) {
    this.countWrite();
    await super.remove(path);
  }
}

class LimitedKeyValueStorage extends InMemoryKeyValueStorage {
  constructor(private readonly countWrite: () => void) {
    super();
  }

  override async setItem(key: string, value: string) {
    this.countWrite();
    await super.setItem(key, value);
  }

  /** Not atomic, as on iOS. */
  override async multiSet(entries: readonly (readonly [string, string])[]) {
    for (const [key, value] of entries) await this.setItem(key, value);
  }

  override async removeItem(key: string) {
    this.countWrite();
    await super.removeItem(key);
  }
}
