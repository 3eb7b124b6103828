import type {
  AppLifecycle,
  BackButton,
  ShareSheet,
  SystemSettings,
  TokenStorage,
  Uploader,
} from '@/platform/device';

import { systemActivity } from './deviceSettings';
import { TOKEN_KEY_PREFIX } from './storageKeys';

export const previewTokenStorage: TokenStorage = {
  readToken: (key) => Promise.resolve(localStorage.getItem(TOKEN_KEY_PREFIX + key)),
  writeToken: (key, token) => Promise.resolve(localStorage.setItem(TOKEN_KEY_PREFIX + key, token)),
  removeToken: (key) => Promise.resolve(localStorage.removeItem(TOKEN_KEY_PREFIX + key)),
};

export const previewAppLifecycle: AppLifecycle = {
  isInForeground: () => !document.hidden,
  addListener(listener) {
    const notifyListener = () => listener(!document.hidden);
    document.addEventListener('visibilitychange', notifyListener);
    return () => document.removeEventListener('visibilitychange', notifyListener);
  },
};

const backListeners = new Set<() => boolean>();

// The Escape key stands in for Android's back button.
window.addEventListener('keyup', (event) => {
  if (event.key === 'Escape') [...backListeners].reverse().some((listener) => listener());
});

export const previewBackButton: BackButton = {
  addListener(listener) {
    backListeners.add(listener);
    return () => backListeners.delete(listener);
  },
};

export const previewSystemSettings: SystemSettings = {
  openAppSettings: () => Promise.resolve(systemActivity.setState({ openedSettings: 'app' })),
  openLocationSettings: () =>
    Promise.resolve(systemActivity.setState({ openedSettings: 'location' })),
};

export const previewShareSheet: ShareSheet = {
  shareText: (sharedText) => Promise.resolve(systemActivity.setState({ sharedText })),
  shareFile({ fileName, text, mimeType }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = fileName;
    link.click();
    return Promise.resolve();
  },
};

export const previewUploader: Uploader = {
  async createFormData({ uri, fileName, mimeType }) {
    const blob = await (await fetch(uri)).blob();
    const formData = new FormData();
    formData.append('file', new File([blob], fileName, { type: mimeType }));
    return formData;
  },
};
