import type { requireNativeModule } from 'expo';
import type { LocationObject } from 'expo-location';

import type { LocationFix } from '@/platform/location';

/*
 * Replaces the native side of expo-location, expo-task-manager and expo-notifications, whose
 * JavaScript then runs unchanged. Import this file before any module that imports them.
 */

const modulesCore = jest.requireMock<{ requireNativeModule: typeof requireNativeModule }>(
  'expo-modules-core',
);
const requireDefaultModule = modulesCore.requireNativeModule;
// A development or store build has no ExpoGo module.
const modulesByName = new Map<string, unknown>([['ExpoGo', null]]);
Object.assign(modulesCore, {
  requireNativeModule: (name: string) =>
    modulesByName.has(name) ? modulesByName.get(name) : requireDefaultModule(name),
});

function mockNativeModule<Members extends object>(name: string, members: Members) {
  const listeners = new Map<string, (event: unknown) => unknown>();
  const nativeModule = {
    ...members,
    __expo_module_name__: name,
    addListener(eventName: string, listener: (event: unknown) => unknown) {
      listeners.set(eventName, listener);
      return { remove: () => listeners.delete(eventName) };
    },
    async emit(eventName: string, event: unknown) {
      await listeners.get(eventName)?.(event);
    },
  };
  modulesByName.set(name, nativeModule);
  return nativeModule;
}

/** The options of each registered location task, by task name. */
export const locationTasks = new Map<string, unknown>();

export const locationModule = mockNativeModule('ExpoLocation', {
  hasServicesEnabledAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  watchPositionImplAsync: jest.fn(),
  watchDeviceHeading: jest.fn(),
  removeWatchAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: async (taskName: string) => locationTasks.has(taskName),
  startLocationUpdatesAsync: async (taskName: string, options: unknown) =>
    void locationTasks.set(taskName, options),
  async stopLocationUpdatesAsync(taskName: string) {
    if (!locationTasks.delete(taskName)) throw new Error(`Task ${taskName} not found`);
  },
});

const taskManagerModule = mockNativeModule('ExpoTaskManager', {
  EVENT_NAME: 'TaskManager.executeTask',
  notifyTaskFinishedAsync: jest.fn(),
});

export const notificationSchedulerModule = mockNativeModule('ExpoNotificationScheduler', {
  scheduleNotificationAsync: jest.fn(),
});

export const notificationChannelModule = mockNativeModule('ExpoNotificationChannelManager', {
  setNotificationChannelAsync: jest.fn(),
});

export const notificationPresenterModule = mockNativeModule('ExpoNotificationPresenter', {
  dismissNotificationAsync: jest.fn(),
});

export const notificationPermissionsModule = mockNativeModule('ExpoNotificationPermissionsModule', {
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
});

export const notificationHandlerModule = mockNativeModule('ExpoNotificationsHandlerModule', {
  handleNotificationAsync: jest.fn(),
});

export function buildNativeLocation(
  fix: LocationFix,
  coords: Partial<LocationObject['coords']> = {},
): LocationObject {
  return {
    timestamp: fix.timestampMs,
    coords: {
      latitude: fix.lat,
      longitude: fix.lon,
      accuracy: fix.accuracyM,
      altitude: fix.altitudeM,
      altitudeAccuracy: 4,
      heading: fix.courseDeg,
      speed: fix.speedMps,
      ...coords,
    },
  };
}

/** Runs each registered location task, as the system does, and resolves when they have finished. */
export async function runLocationTasks(fixes: readonly LocationFix[]): Promise<void> {
  const data = { locations: fixes.map((fix) => buildNativeLocation(fix)) };
  for (const taskName of [...locationTasks.keys()]) {
    await taskManagerModule.emit(taskManagerModule.EVENT_NAME, {
      data,
      error: null,
      executionInfo: { eventId: 'event-id', taskName },
    });
  }
}
