import type { ReactNode } from 'react';

import { ConfirmDialog } from './overlay/ConfirmDialog';
import { PortalHost } from './overlay/Portal';
import { ToastProvider } from './overlay/ToastProvider';
import { useConfirmQueue } from './overlay/useConfirmQueue';
import { ConfirmContext } from './useConfirm';

/**
 * Hosts modal sheets, dialogs and toasts above `children`.
 * It must be inside every provider whose context the content of a sheet reads.
 */
export function OverlayProvider({ children }: { children: ReactNode }) {
  const { confirm, currentOptions, answerRequest } = useConfirmQueue();

  return (
    <ToastProvider>
      <ConfirmContext value={confirm}>
        <PortalHost>
          {children}
          {currentOptions && <ConfirmDialog {...currentOptions} onAnswer={answerRequest} />}
        </PortalHost>
      </ConfirmContext>
    </ToastProvider>
  );
}
