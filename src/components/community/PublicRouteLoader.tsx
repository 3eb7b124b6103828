import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RouteErrorScreen } from '@/components/routeDetail/RouteErrorScreen';
import { RouteSkeletonScreen } from '@/components/routeDetail/RouteSkeletonScreen';
import { RouteUnavailableScreen } from '@/components/routeDetail/RouteUnavailableScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ApiError, hasErrorCode } from '@/lib/api/errors';
import {
  usePublicRoute,
  type PublicRoute,
  type PublicRouteParams,
} from '@/lib/community/usePublicRoute';
import { useErrorMessage } from '@/lib/i18n/useErrorMessage';
import { useIsOnline } from '@/lib/network/useIsOnline';

interface PublicRouteLoaderProps {
  params: PublicRouteParams;
  /** Follows "Route not available". */
  unavailableMessage: string;
  children: (route: PublicRoute) => ReactNode;
}

function isClientError(error: unknown): boolean {
  return (
    error instanceof ApiError && error.status !== null && error.status >= 400 && error.status < 500
  );
}

/** Renders `children` with the route, or the screen that says why it cannot. Works signed out. */
export function PublicRouteLoader({
  params,
  unavailableMessage,
  children,
}: PublicRouteLoaderProps) {
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();
  const { data: route, error, isFetching, refetch } = usePublicRoute(params);

  if (isClientError(error)) {
    const message = hasErrorCode(error, 'rate_limited')
      ? getErrorMessage(error)
      : unavailableMessage;
    return <RouteUnavailableScreen message={message} />;
  }
  if (route) return children(route);
  if (!isOnline) return <OfflineScreen />;
  if (isFetching || !error) return <RouteSkeletonScreen />;
  return <RouteErrorScreen error={error} onRetry={() => void refetch()} />;
}

function OfflineScreen() {
  const { t } = useTranslation('community');

  return (
    <Screen header={<ScreenHeader hasBackButton />}>
      <EmptyState
        icon="cloud-offline"
        title={t('detail.offline.title')}
        message={t('detail.offline.message')}
      />
    </Screen>
  );
}
