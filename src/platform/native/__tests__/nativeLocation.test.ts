import { buildFix } from '@test/builders/fixBuilders';
import { buildNativeLocation, locationModule, locationTasks } from '@test/mocks/mockOutingModules';

import { nativeLocation } from '../nativeLocation';

const NOTICE = { title: 'Sortie en cours', body: 'Lacet suit votre position.', color: '#B4532A' };
const BEST_FOR_NAVIGATION = 6;

describe('access', () => {
  beforeEach(() => {
    locationModule.hasServicesEnabledAsync.mockResolvedValue(true);
  });

  it.each([
    ['granted', { granted: true, ios: { accuracy: 'full' } }],
    ['approximate', { granted: true, ios: { accuracy: 'reduced' } }],
    ['approximate', { granted: true, android: { accuracy: 'coarse' } }],
    ['undetermined', { granted: false, canAskAgain: true }],
    ['denied', { granted: false, canAskAgain: false }],
  ])('is %s for the permission %j', async (expectedAccess, permission) => {
    locationModule.getForegroundPermissionsAsync.mockResolvedValue(permission);

    expect(await nativeLocation.getAccess()).toBe(expectedAccess);
  });

  it('is servicesOff whatever the permission', async () => {
    locationModule.hasServicesEnabledAsync.mockResolvedValue(false);
    locationModule.getForegroundPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await nativeLocation.getAccess()).toBe('servicesOff');
  });

  it('is denied after a refusal, although Android would prompt again', async () => {
    const refusal = { granted: false, canAskAgain: true };
    locationModule.requestForegroundPermissionsAsync.mockResolvedValue(refusal);
    locationModule.getForegroundPermissionsAsync.mockResolvedValue(refusal);

    await nativeLocation.requestAccess();

    expect(await nativeLocation.getAccess()).toBe('denied');
  });
});

describe('fixes', () => {
  const fix = buildFix({ courseDeg: 90 });

  it('reach the watcher until it is removed', async () => {
    const onFix = jest.fn();
    const subscription = await nativeLocation.watchFixes(onFix);
    const [watchId] = locationModule.watchPositionImplAsync.mock.lastCall;
    const event = { watchId, location: buildNativeLocation(fix) };

    await locationModule.emit('Expo.locationChanged', event);
    subscription.remove();
    await locationModule.emit('Expo.locationChanged', event);

    expect(onFix.mock.calls).toEqual([[fix]]);
  });

  it('are watched without the Android dialog that would restart the watch', async () => {
    const subscription = await nativeLocation.watchFixes(jest.fn());
    subscription.remove();

    expect(locationModule.watchPositionImplAsync).toHaveBeenLastCalledWith(
      expect.any(Number),
      expect.objectContaining({ mayShowUserSettingsDialog: false }),
    );
  });

  it('give their coordinates on demand', async () => {
    locationModule.getCurrentPositionAsync.mockResolvedValue(buildNativeLocation(fix));

    expect(await nativeLocation.getCurrentFix()).toEqual({ lat: fix.lat, lon: fix.lon });
  });
});

it('uses the magnetic heading while true north is unknown', async () => {
  const onHeading = jest.fn();
  await nativeLocation.watchHeading(onHeading);
  const [watchId] = locationModule.watchDeviceHeading.mock.lastCall;

  await locationModule.emit('Expo.headingChanged', {
    watchId,
    heading: { trueHeading: -1, magHeading: 120 },
  });

  expect(onHeading).toHaveBeenCalledWith(120);
});

describe('background updates', () => {
  it('ask for every fix, with no automatic pause, in a foreground service', async () => {
    await nativeLocation.startBackgroundUpdates(NOTICE);

    expect([...locationTasks.values()]).toMatchObject([
      {
        accuracy: BEST_FOR_NAVIGATION,
        timeInterval: 1000,
        distanceInterval: 0,
        pausesUpdatesAutomatically: false,
        foregroundService: { notificationTitle: NOTICE.title, killServiceOnDestroy: true },
      },
    ]);
  });

  it('can be stopped twice', async () => {
    await nativeLocation.startBackgroundUpdates(NOTICE);

    await nativeLocation.stopBackgroundUpdates();
    await nativeLocation.stopBackgroundUpdates();

    expect(locationTasks.size).toBe(0);
  });
});
