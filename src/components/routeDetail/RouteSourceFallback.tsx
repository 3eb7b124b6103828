import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/lib/api/errors';
import type { RouteSource } from '@/lib/routes/useRouteSource';

import { RouteErrorScreen } from './RouteErrorScreen';
import { RouteSkeletonScreen } from './RouteSkeletonScreen';
import { RouteUnavailableScreen } from './RouteUnavailableScreen';

interface RouteSourceFallbackProps {
  source: Extract<RouteSource, { status: 'none' | 'loading' | 'failed' }>;
}

/** Replaces a screen until the route that its parameters name has loaded. */
export function RouteSourceFallback({ source }: RouteSourceFallbackProps) {
  const { t } = useTranslation('routes');

  if (source.status === 'loading') return <RouteSkeletonScreen />;
  if (source.status === 'none' || hasErrorCode(source.error, 'route_not_available')) {
    return <RouteUnavailableScreen message={t('unavailable.deletedOrUnshared')} />;
  }
  return <RouteErrorScreen error={source.error} onRetry={source.retry} />;
}
