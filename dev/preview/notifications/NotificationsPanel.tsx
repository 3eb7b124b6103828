import { useStore } from 'zustand';

import { notificationStore } from './simulatedNotifications';
import { PanelSwitch } from '../shell/PanelSwitch';

export function NotificationsPanel() {
  const { isPermitted, notifications } = useStore(notificationStore);

  return (
    <section>
      <h2>Notifications</h2>
      <PanelSwitch
        label="Allow notifications"
        value={isPermitted}
        onChange={(value) => notificationStore.setState({ isPermitted: value })}
      />
      {notifications.length === 0 && <p>Notifications appear here.</p>}
      {notifications.map(({ id, title, body }) => (
        <p key={id} className="preview-notification">
          <strong>{title}</strong>
          {body}
        </p>
      ))}
    </section>
  );
}
