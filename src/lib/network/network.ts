import { createStore, type StoreApi } from 'zustand/vanilla';

import { reportError } from '@/lib/errors/reportError';
import type { AppLifecycle, Connectivity, Unsubscribe } from '@/platform/device';

export interface Network {
  /** `isOnline` is what the phone reports; the server can still be unreachable. */
  store: StoreApi<{ isOnline: boolean }>;
  load(): Promise<void>;
  start(): Unsubscribe;
  /** Calls `listener` when the connection returns, and when the app returns to the foreground. */
  addResumeListener(listener: () => void): Unsubscribe;
}

export function createNetwork(platform: {
  connectivity: Connectivity;
  appLifecycle: AppLifecycle;
}): Network {
  const store = createStore(() => ({ isOnline: true }));

  async function load() {
    store.setState({ isOnline: await platform.connectivity.checkIsOnline() });
  }

  function start() {
    const removeConnectivityListener = platform.connectivity.addListener((isOnline) => {
      store.setState({ isOnline });
    });
    // A suspended app misses connectivity events.
    const removeLifecycleListener = platform.appLifecycle.addListener((isInForeground) => {
      if (isInForeground) load().catch(reportError);
    });
    return () => {
      removeConnectivityListener();
      removeLifecycleListener();
    };
  }

  function addResumeListener(listener: () => void) {
    const unsubscribeFromStore = store.subscribe((state, previousState) => {
      if (state.isOnline && !previousState.isOnline) listener();
    });
    const removeLifecycleListener = platform.appLifecycle.addListener((isInForeground) => {
      if (isInForeground) listener();
    });
    return () => {
      unsubscribeFromStore();
      removeLifecycleListener();
    };
  }

  return { store, load, start, addResumeListener };
}
