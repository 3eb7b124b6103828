import { useTranslation } from 'react-i18next';

import { RouteSkeletonScreen } from '@/components/routeDetail/RouteSkeletonScreen';
import { RouteUnavailableScreen } from '@/components/routeDetail/RouteUnavailableScreen';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { hasErrorCode } from '@/lib/api/errors';
import type { RouteSource } from '@/lib/routes/useRouteSource';

interface PlannerFallbackProps {
  source: Extract<RouteSource, { status: 'loading' | 'failed' }>;
}

export function PlannerFallback({ source }: PlannerFallbackProps) {
  const { t } = useTranslation('planner');

  if (source.status === 'loading') return <RouteSkeletonScreen />;
  if (hasErrorCode(source.error, 'route_not_available')) {
    return <RouteUnavailableScreen message={t('sourceUnavailable')} />;
  }
  return (
    <Screen header={<ScreenHeader hasBackButton />}>
      <ErrorState error={source.error} onRetry={source.retry} />
    </Screen>
  );
}
