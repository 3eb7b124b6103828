import { useCallback } from 'react';

import { useErrorMessage } from '@/lib/i18n/useErrorMessage';

import { useToast } from './useToast';

/** Returns a rejection handler that shows the error's user text in a toast. */
export function useErrorToast(): (error: unknown) => void {
  const toast = useToast();
  const getErrorMessage = useErrorMessage();

  return useCallback((error) => toast.showError(getErrorMessage(error)), [getErrorMessage, toast]);
}
