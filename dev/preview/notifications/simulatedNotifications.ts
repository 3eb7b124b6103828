import { createStore } from 'zustand/vanilla';

import type { LocalNotification, NotificationsAdapter } from '@/platform/notifications';

interface NotificationCenterState {
  isPermitted: boolean;
  notifications: LocalNotification[];
  hapticCount: number;
}

export const notificationStore = createStore<NotificationCenterState>(() => ({
  isPermitted: true,
  notifications: [],
  hapticCount: 0,
}));

declare global {
  interface Window {
    /** Read and set by Playwright. */
    previewNotifications: typeof notificationStore;
  }
}

window.previewNotifications = notificationStore;

function listOtherNotifications(id: string): LocalNotification[] {
  return notificationStore
    .getState()
    .notifications.filter((notification) => notification.id !== id);
}

export const simulatedNotifications: NotificationsAdapter = {
  hasPermission: () => Promise.resolve(notificationStore.getState().isPermitted),
  requestPermission: () => Promise.resolve(),
  show(notification) {
    if (notificationStore.getState().isPermitted) {
      notificationStore.setState({
        notifications: [notification, ...listOtherNotifications(notification.id)],
      });
    }
    return Promise.resolve();
  },
  dismiss(id) {
    notificationStore.setState({ notifications: listOtherNotifications(id) });
    return Promise.resolve();
  },
  playAlertHaptic() {
    notificationStore.setState(({ hapticCount }) => ({ hapticCount: hapticCount + 1 }));
    return Promise.resolve();
  },
};
