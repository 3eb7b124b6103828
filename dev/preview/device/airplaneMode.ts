import type { Connectivity } from '@/platform/device';

import { deviceSettings } from './deviceSettings';

const isOnline = () => navigator.onLine && !deviceSettings.getState().isAirplaneModeOn;

export const previewConnectivity: Connectivity = {
  checkIsOnline: () => Promise.resolve(isOnline()),
  addListener(listener) {
    const notifyListener = () => listener(isOnline());
    const unsubscribe = deviceSettings.subscribe(notifyListener);
    window.addEventListener('online', notifyListener);
    window.addEventListener('offline', notifyListener);
    return () => {
      unsubscribe();
      window.removeEventListener('online', notifyListener);
      window.removeEventListener('offline', notifyListener);
    };
  },
};

/** Makes every `fetch` to `apiUrl` fail while airplane mode is on, open streams included. */
export function installAirplaneMode(apiUrl: string): void {
  const browserFetch = window.fetch.bind(window);
  const createNetworkError = () => new TypeError('Failed to fetch: airplane mode is on');
  let connection = new AbortController();

  deviceSettings.subscribe(({ isAirplaneModeOn }) => {
    if (!isAirplaneModeOn) return;
    connection.abort(createNetworkError());
    connection = new AbortController();
  });

  window.fetch = (input: RequestInfo | URL, init?: RequestInit) => {
    const request = new Request(input, init);
    if (!request.url.startsWith(apiUrl)) return browserFetch(request);
    if (!isOnline()) return Promise.reject(createNetworkError());
    return browserFetch(request, { signal: AbortSignal.any([request.signal, connection.signal]) });
  };
}
