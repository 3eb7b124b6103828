import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError } from '@/lib/api/errors';

/** Returns a function that maps any error to user text. `error.message` is never shown. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation('errors');

  return useCallback((error) => t(error instanceof ApiError ? error.code : 'unexpected'), [t]);
}
