import * as Location from 'expo-location';

import type { LocationAccess, LocationAdapter } from '@/platform/location';

import { convertLocation } from './convertLocation';
import { LOCATION_TASK_NAME } from './defineLocationTask';

/**
 * With Google Location Accuracy off, Android prompts at each request. The prompt sends the app to
 * the background, which restarts the watch, so a refusal would bring it back without end.
 */
const NO_SETTINGS_DIALOG: Location.LocationOptions = { mayShowUserSettingsDialog: false };

/** Android requires both intervals to elapse, so the "2 s or 5 m" rule is applied by the recorder. */
const CONTINUOUS_UPDATES: Location.LocationOptions = {
  ...NO_SETTINGS_DIALOG,
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: 1000,
  distanceInterval: 0,
};

let wasPromptRefused = false;

async function resolveAccess(
  permission: Location.LocationPermissionResponse,
): Promise<LocationAccess> {
  // Checked first: iOS reports the permission as denied while Location Services are off.
  if (!(await Location.hasServicesEnabledAsync())) return 'servicesOff';
  // Android also reports an expired "only this time" grant as denied, and can then prompt again.
  if (!permission.granted)
    return permission.canAskAgain && !wasPromptRefused ? 'undetermined' : 'denied';
  const isApproximate =
    permission.android?.accuracy === 'coarse' || permission.ios?.accuracy === 'reduced';
  return isApproximate ? 'approximate' : 'granted';
}

export const nativeLocation: LocationAdapter = {
  async getAccess() {
    return resolveAccess(await Location.getForegroundPermissionsAsync());
  },

  async requestAccess() {
    const permission = await Location.requestForegroundPermissionsAsync();
    wasPromptRefused = !permission.granted;
    return resolveAccess(permission);
  },

  async requestBackgroundAccess() {
    await Location.requestBackgroundPermissionsAsync();
  },

  async getCurrentFix() {
    const { coords } = await Location.getCurrentPositionAsync({
      ...NO_SETTINGS_DIALOG,
      accuracy: Location.Accuracy.High,
    });
    return { lat: coords.latitude, lon: coords.longitude };
  },

  watchFixes(onFix) {
    return Location.watchPositionAsync(CONTINUOUS_UPDATES, (location) =>
      onFix(convertLocation(location)),
    );
  },

  watchHeading(onHeading) {
    return Location.watchHeadingAsync(({ trueHeading, magHeading }) =>
      onHeading(trueHeading >= 0 ? trueHeading : magHeading),
    );
  },

  startBackgroundUpdates({ title, body, color }) {
    return Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, {
      ...CONTINUOUS_UPDATES,
      activityType: Location.ActivityType.Fitness,
      // The iOS implementation defaults to true, contrary to its documentation.
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: title,
        notificationBody: body,
        notificationColor: color,
        killServiceOnDestroy: true,
      },
    });
  },

  async stopBackgroundUpdates() {
    if (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(LOCATION_TASK_NAME);
    }
  },
};
