import { useStore } from 'zustand';

import { notificationStore } from './simulatedNotifications';

export function NotificationsPanel() {
  const { isPermitted, notifications } = useStore(notificationStore);

  return (
    <section>
      <h2>Notifications</h2>
      <label>
        Permitted
        <input
          type="checkbox"
          checked={isPermitted}
          onChange={(event) => notificationStore.setState({ isPermitted: event.target.checked })}
        />
      </label>
      {notifications.map(({ id, title, body }) => (
        <p key={id}>
          <strong>{title}</strong>
          <br />
          {body}
        </p>
      ))}
    </section>
  );
}
