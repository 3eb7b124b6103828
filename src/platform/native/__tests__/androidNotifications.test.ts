import { Platform } from 'expo-modules-core';

import {
  notificationChannelModule,
  notificationPermissionsModule,
  notificationSchedulerModule,
} from '@test/mocks/mockOutingModules';

import { createNativeNotifications } from '../createNativeNotifications';

// Jest resolves the iOS variant of each module.
jest.mock('expo-notifications/build/setNotificationChannelAsync', () =>
  jest.requireActual<object>('expo-notifications/build/setNotificationChannelAsync.android'),
);

const HIGH_IMPORTANCE = 6;
const notifications = createNativeNotifications();
const createChannel = notificationChannelModule.setNotificationChannelAsync;

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(Platform, 'select').mockImplementation((options) => options.android);
});

it('creates a high-importance channel that vibrates', async () => {
  await notifications.requestPermission('Alertes');

  expect(createChannel).toHaveBeenCalledWith(
    expect.any(String),
    expect.objectContaining({ name: 'Alertes', importance: HIGH_IMPORTANCE, enableVibrate: true }),
  );
});

it('creates the channel before the permission prompt', async () => {
  const calls: string[] = [];
  createChannel.mockImplementationOnce(() => calls.push('channel'));
  notificationPermissionsModule.requestPermissionsAsync.mockImplementationOnce(() =>
    calls.push('prompt'),
  );

  await notifications.requestPermission('Alertes');

  expect(calls).toEqual(['channel', 'prompt']);
});

it('posts a notification on the channel that it created', async () => {
  await notifications.requestPermission('Alertes');
  const [channelId] = createChannel.mock.lastCall;

  await notifications.show({ id: 'alert-id', title: 'Title', body: 'Body' });

  expect(notificationSchedulerModule.scheduleNotificationAsync).toHaveBeenCalledWith(
    'alert-id',
    expect.anything(),
    { type: 'channel', channelId },
  );
});
