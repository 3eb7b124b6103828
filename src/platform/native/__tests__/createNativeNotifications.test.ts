import {
  notificationHandlerModule,
  notificationPermissionsModule,
  notificationPresenterModule,
  notificationSchedulerModule,
} from '@test/mocks/mockOutingModules';

import { createNativeNotifications } from '../createNativeNotifications';

const notifications = createNativeNotifications();

it('shows a notification at once, with sound', async () => {
  await notifications.show({ id: 'alert-id', title: 'Title', body: 'Body' });

  expect(notificationSchedulerModule.scheduleNotificationAsync).toHaveBeenCalledWith(
    'alert-id',
    { title: 'Title', body: 'Body', sound: true },
    null,
  );
});

it('dismisses a notification by its id', async () => {
  await notifications.dismiss('alert-id');

  expect(notificationPresenterModule.dismissNotificationAsync).toHaveBeenCalledWith('alert-id');
});

it('plays the sound in the foreground too', async () => {
  const notification = { request: { content: {} } };

  await notificationHandlerModule.emit('onHandleNotification', { id: 'alert-id', notification });

  expect(notificationHandlerModule.handleNotificationAsync).toHaveBeenCalledWith(
    'alert-id',
    expect.objectContaining({ shouldPlaySound: true }),
  );
});

it('asks for alerts and sounds', async () => {
  // expo-notifications logs that iOS has no channels.
  jest.spyOn(console, 'debug').mockImplementationOnce(() => undefined);

  await notifications.requestPermission('Alertes');

  expect(notificationPermissionsModule.requestPermissionsAsync).toHaveBeenCalledWith({
    allowAlert: true,
    allowSound: true,
  });
});

it('reports a refused permission', async () => {
  notificationPermissionsModule.getPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await notifications.hasPermission()).toBe(false);
});
