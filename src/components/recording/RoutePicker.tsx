import { useRouter } from 'expo-router';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RouteOption } from '@/components/offline/RouteOption';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { ModalSheet } from '@/components/ui/ModalSheet';
import { computeDistanceM } from '@/lib/geo/distance';
import type { RouteRecord } from '@/lib/routes/routeRecord';
import type { Coordinate } from '@/lib/routes/types';
import { useRoutes } from '@/lib/routes/useRoutes';

import { useDescribeRoute } from './useDescribeRoute';

const MAX_LISTED_ROUTE_COUNT = 12;

export function RoutePicker({ position }: { position: Coordinate | null }) {
  const { t } = useTranslation('recording');
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ListRow
        icon="trail-sign-outline"
        label={t('routePicker.title')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <RoutePickerSheet initialPosition={position} onClose={() => setIsOpen(false)} />}
    </>
  );
}

interface RoutePickerSheetProps {
  /** Later positions are ignored, so that rows do not move under the finger. */
  initialPosition: Coordinate | null;
  onClose: () => void;
}

function RoutePickerSheet({ initialPosition, onClose }: RoutePickerSheetProps) {
  const { t } = useTranslation('recording');
  const router = useRouter();
  const routes = useRoutes();
  const [position] = useState(initialPosition);
  const describeRoute = useDescribeRoute(position);
  const nearestRoutes = useMemo(() => listNearestRoutes(routes, position), [routes, position]);

  function openScreen(path: string) {
    onClose();
    router.navigate(path);
  }

  return (
    <ModalSheet title={t('routePicker.title')} onClose={onClose}>
      {nearestRoutes.map((route) => (
        <RouteOption
          key={route.id}
          route={route}
          description={describeRoute(route)}
          onPress={() => openScreen(`/follow?routeId=${route.id}`)}
        />
      ))}
      {routes.length > MAX_LISTED_ROUTE_COUNT && (
        <Button variant="plain" label={t('routePicker.showAll')} onPress={() => openScreen('/')} />
      )}
      {routes.length === 0 && (
        <EmptyState isCompact icon="trail-sign" title={t('routePicker.empty')}>
          <Button label={t('access.planRoute')} onPress={() => openScreen('/planner')} />
        </EmptyState>
      )}
    </ModalSheet>
  );
}

function listNearestRoutes(routes: readonly RouteRecord[], position: Coordinate | null) {
  const getGapM = (route: RouteRecord) => (position ? computeDistanceM(position, route.start) : 0);
  return [...routes].sort((a, b) => getGapM(a) - getGapM(b)).slice(0, MAX_LISTED_ROUTE_COUNT);
}
