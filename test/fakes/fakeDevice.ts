import type {
  AppLifecycle,
  BackButton,
  Connectivity,
  SharedFile,
  ShareSheet,
  SystemSettings,
  TokenStorage,
  Uploader,
} from '@/platform/device';

class FakeEventSource<Listener> {
  protected readonly listeners = new Set<Listener>();

  addListener(listener: Listener) {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }
}

export class FakeConnectivity
  extends FakeEventSource<(isOnline: boolean) => void>
  implements Connectivity
{
  isOnline = true;

  async checkIsOnline() {
    return this.isOnline;
  }

  setOnline(isOnline: boolean) {
    this.isOnline = isOnline;
    for (const listener of this.listeners) listener(isOnline);
  }
}

export class FakeAppLifecycle
  extends FakeEventSource<(isInForeground: boolean) => void>
  implements AppLifecycle
{
  private isActive = true;

  isInForeground() {
    return this.isActive;
  }

  setInForeground(isInForeground: boolean) {
    this.isActive = isInForeground;
    for (const listener of this.listeners) listener(isInForeground);
  }
}

export class FakeBackButton extends FakeEventSource<() => boolean> implements BackButton {
  /** Returns whether a listener handled the press. */
  press(): boolean {
    return [...this.listeners].reverse().some((listener) => listener());
  }
}

export class InMemoryTokenStorage implements TokenStorage {
  readonly tokenByKey = new Map<string, string>();

  async readToken(key: string) {
    return this.tokenByKey.get(key) ?? null;
  }

  async writeToken(key: string, token: string) {
    this.tokenByKey.set(key, token);
  }

  async removeToken(key: string) {
    this.tokenByKey.delete(key);
  }
}

export class FakeSystemSettings implements SystemSettings {
  readonly openedPages: ('app' | 'location')[] = [];

  async openAppSettings() {
    this.openedPages.push('app');
  }

  async openLocationSettings() {
    this.openedPages.push('location');
  }
}

export class FakeShareSheet implements ShareSheet {
  readonly sharedTexts: string[] = [];
  readonly sharedFiles: SharedFile[] = [];

  async shareText(text: string) {
    this.sharedTexts.push(text);
  }

  async shareFile(file: SharedFile) {
    this.sharedFiles.push(file);
  }
}

/** Sends the file's URI in place of its content. */
export const fakeUploader: Uploader = {
  async createFormData({ uri }) {
    const formData = new FormData();
    formData.append('file', uri);
    return formData;
  },
};
