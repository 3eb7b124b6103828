import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RouteChooserSheet } from '@/components/offline/RouteChooserSheet';
import { ListRow } from '@/components/ui/ListRow';
import { computeDistanceM } from '@/lib/geo/distance';
import type { RouteRecord } from '@/lib/routes/routeRecord';
import type { Coordinate } from '@/lib/routes/types';
import { useRoutes } from '@/lib/routes/useRoutes';

import { useDescribeRoute } from './useDescribeRoute';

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
  const routes = useRoutes();
  const [position] = useState(initialPosition);
  const describeRoute = useDescribeRoute(position);
  const nearestRoutes = useMemo(() => listNearestRoutes(routes, position), [routes, position]);

  return (
    <RouteChooserSheet
      title={t('routePicker.title')}
      routes={nearestRoutes}
      describeRoute={describeRoute}
      getHref={({ id }) => `/follow?routeId=${id}`}
      onClose={onClose}
    />
  );
}

function listNearestRoutes(routes: readonly RouteRecord[], position: Coordinate | null) {
  const getGapM = (route: RouteRecord) => (position ? computeDistanceM(position, route.start) : 0);
  return [...routes].sort((a, b) => getGapM(a) - getGapM(b));
}
