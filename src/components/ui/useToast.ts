import { createContext, useContext } from 'react';

export interface ToastAction {
  label: string;
  onPress: () => void;
}

export interface Toaster {
  showSuccess: (message: string, action?: ToastAction) => void;
  showInfo: (message: string, action?: ToastAction) => void;
  showError: (message: string, action?: ToastAction) => void;
}

export const ToastContext = createContext<Toaster | null>(null);

export function useToast(): Toaster {
  const toaster = useContext(ToastContext);
  if (!toaster) throw new Error('useToast must be called inside an OverlayProvider');
  return toaster;
}
