import type { LocalNotification, NotificationsAdapter } from '@/platform/notifications';

export class FakeNotifications implements NotificationsAdapter {
  isPermitted = true;
  permissionRequestCount = 0;
  hapticCount = 0;
  /** Every notification shown so far, oldest first. */
  readonly history: LocalNotification[] = [];
  readonly visibleIds = new Set<string>();

  hasPermission() {
    return Promise.resolve(this.isPermitted);
  }

  requestPermission() {
    this.permissionRequestCount += 1;
    return Promise.resolve();
  }

  show(notification: LocalNotification) {
    this.history.push(notification);
    this.visibleIds.add(notification.id);
    return Promise.resolve();
  }

  playAlertHaptic() {
    this.hapticCount += 1;
    return Promise.resolve();
  }

  dismiss(id: string) {
    this.visibleIds.delete(id);
    return Promise.resolve();
  }
}
