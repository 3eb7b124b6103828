import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import type { LocationAccess } from '@/platform/location';

export interface GpsSettings {
  access: LocationAccess;
  speedKmh: number;
  /** Distance kept from the walked track. */
  deviationM: number;
  accuracyM: number;
  hasSignal: boolean;
}

interface GpsState extends GpsSettings {
  hasBackgroundUpdates: boolean;
  walkedM: number;
}

export const gpsStore = createStore<GpsState>()(
  persist(
    (): GpsState => ({
      access: 'granted',
      speedKmh: 5,
      deviationM: 0,
      accuracyM: 5,
      hasSignal: true,
      hasBackgroundUpdates: false,
      walkedM: 0,
    }),
    { name: 'preview/gps' },
  ),
);

declare global {
  interface Window {
    /** Read and set by Playwright. */
    previewGps: typeof gpsStore;
  }
}

window.previewGps = gpsStore;
