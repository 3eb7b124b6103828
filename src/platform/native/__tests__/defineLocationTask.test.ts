import { createFixBatchHandler } from '@/lib/recording/createFixBatchHandler';
import { createServices } from '@/lib/services/createServices';
import { buildFixSequence } from '@test/builders/fixBuilders';
import { buildFollowedRoute } from '@test/builders/outingBuilders';
import { type FakePlatform, TEST_CONFIG } from '@test/fakes/createFakePlatform';
import {
  locationTasks,
  notificationSchedulerModule,
  runLocationTasks,
} from '@test/mocks/mockOutingModules';
import { createTestContext } from '@test/support/createTestContext';
import { advanceClock, createRecordingContext, getOuting } from '@test/support/outingActions';

import { createNativeNotifications } from '../createNativeNotifications';
import { defineLocationTask } from '../defineLocationTask';
import { nativeLocation } from '../nativeLocation';

// `expo` is loaded before the native mocks, and jest-expo's defaults impersonate Expo Go.
jest.mock('expo', () => ({
  ...jest.requireActual<object>('expo'),
  isRunningInExpoGo: () => false,
}));

/** What the phone's entry point does in a new process. Nothing is loaded and no UI is mounted. */
function launchHeadless(platform: FakePlatform) {
  const nativePlatform = {
    ...platform,
    location: nativeLocation,
    notifications: createNativeNotifications(),
  };
  defineLocationTask(createFixBatchHandler(createServices(nativePlatform, TEST_CONFIG)));
}

beforeEach(async () => {
  notificationSchedulerModule.scheduleNotificationAsync.mockClear();
  await nativeLocation.startBackgroundUpdates({ title: 'Title', body: 'Body', color: '#000000' });
});

it('loads the outing from disk and saves the fixes', async () => {
  const { platform } = await createRecordingContext();
  launchHeadless(platform);

  await runLocationTasks(buildFixSequence({ durationS: 101 }));

  const { recorder } = await createTestContext(platform);
  expect(getOuting(recorder).track.distanceM).toBeCloseTo(100, 0);
});

it('sounds the off-route alert when each batch runs in a new process', async () => {
  const { platform } = await createRecordingContext({ route: buildFollowedRoute() });

  for (const eastM of [0, 80, 80, 80]) {
    launchHeadless(platform);
    await runLocationTasks(buildFixSequence({ eastM, durationS: 10 }));
    advanceClock(10);
  }

  expect(notificationSchedulerModule.scheduleNotificationAsync.mock.calls).toEqual([
    [
      'off-route',
      expect.objectContaining({ title: 'Vous quittez l’itinéraire', sound: true }),
      null,
    ],
  ]);
});

it('makes no network request', async () => {
  const { platform } = await createRecordingContext({ route: buildFollowedRoute() });
  const httpAdapter = jest.fn();
  launchHeadless({ ...platform, httpAdapter });

  await runLocationTasks(buildFixSequence({ durationS: 60 }));

  expect(httpAdapter).not.toHaveBeenCalled();
});

it('unregisters itself when nobody is signed in', async () => {
  const { platform, session } = await createTestContext();
  await session.signOut('expired');
  launchHeadless(platform);

  await runLocationTasks(buildFixSequence({ durationS: 1 }));

  expect(locationTasks.size).toBe(0);
});
