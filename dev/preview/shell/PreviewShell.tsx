import './preview.css';

import type { PropsWithChildren } from 'react';

import { AccountsPanel } from './AccountsPanel';
import { DevicePanel } from './DevicePanel';
import { SystemDialog } from './SystemDialog';
import { usePhoneFrame } from './usePhoneFrame';
import { LocationPanel } from '../location/LocationPanel';
import { NotificationsPanel } from '../notifications/NotificationsPanel';

export function PreviewShell({ children }: PropsWithChildren) {
  const phoneFrame = usePhoneFrame();

  return (
    <div className={phoneFrame ? 'preview preview-framed' : 'preview'}>
      <div className="preview-screen" style={phoneFrame ?? undefined}>
        {children}
        <SystemDialog />
      </div>
      {phoneFrame && (
        <aside className="preview-panel" lang="en" style={{ height: phoneFrame.height }}>
          <header>
            <h1>Lacet preview</h1>
            <p>By default, the map is blank outside the demo region.</p>
          </header>
          <AccountsPanel />
          <DevicePanel />
          <LocationPanel />
          <NotificationsPanel />
        </aside>
      )}
    </div>
  );
}
