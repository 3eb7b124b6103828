import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

export interface DeviceSettings {
  isAirplaneModeOn: boolean;
  freeBytes: number;
}

/** The simulated phone's state, changed from the side panel or by Playwright. */
export const deviceSettings = createStore<DeviceSettings>()(
  persist((): DeviceSettings => ({ isAirplaneModeOn: false, freeBytes: 14_200_000_000 }), {
    name: 'preview/device-settings',
  }),
);

/** What the app last handed to the operating system. */
export const systemActivity = createStore<{
  sharedText: string | null;
  openedSettings: 'app' | 'location' | null;
}>(() => ({ sharedText: null, openedSettings: null }));

declare global {
  interface Window {
    previewDevice: { deviceSettings: typeof deviceSettings; systemActivity: typeof systemActivity };
  }
}

window.previewDevice = { deviceSettings, systemActivity };
