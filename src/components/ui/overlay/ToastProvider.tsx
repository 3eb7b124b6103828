import { useEffect, useMemo, useState, type ReactNode } from 'react';

import { ToastContext, type Toaster } from '../useToast';
import { Toast, type ToastContent } from './Toast';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 6000;

/** Shows one toast at a time; a new one replaces the current one. */
export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<ToastContent | null>(null);

  const toaster = useMemo<Toaster>(
    () => ({
      showSuccess: (message, action) => setToast({ kind: 'success', message, action }),
      showInfo: (message, action) => setToast({ kind: 'info', message, action }),
      showError: (message, action) => setToast({ kind: 'error', message, action }),
    }),
    [],
  );

  useEffect(() => {
    if (!toast) return undefined;
    const isBrief = toast.kind === 'success' && !toast.action;
    const timeoutId = setTimeout(
      () => setToast(null),
      isBrief ? SHORT_DURATION_MS : LONG_DURATION_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <ToastContext value={toaster}>
      {children}
      {toast && <Toast {...toast} onDismiss={() => setToast(null)} />}
    </ToastContext>
  );
}
