export interface LocalNotification {
  /** A notification replaces the previous one with the same id. */
  id: string;
  title: string;
  body: string;
}

export interface NotificationsAdapter {
  hasPermission(): Promise<boolean>;
  /**
   * Shows the system prompt, if the system still allows one. `channelName` labels the alerts in
   * Android's notification settings.
   */
  requestPermission(channelName: string): Promise<void>;
  /** Shows an audible notification at once, also with the screen off. */
  show(notification: LocalNotification): Promise<void>;
  dismiss(id: string): Promise<void>;
  /** Needs no permission, but iOS plays it only in the foreground. */
  playAlertHaptic(): Promise<void>;
}
