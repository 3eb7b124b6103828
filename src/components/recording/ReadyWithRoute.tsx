import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RouteUnavailableScreen } from '@/components/routeDetail/RouteUnavailableScreen';
import { ErrorState } from '@/components/ui/ErrorState';
import { ListRow } from '@/components/ui/ListRow';
import { reverseTrack } from '@/lib/geo/segments';
import { useForegroundFix } from '@/lib/location/useSensors';
import type { RouteRecord } from '@/lib/routes/routeRecord';
import type { TrackPoint } from '@/lib/routes/types';
import { useRoute } from '@/lib/routes/useRoute';
import { useRouteTrack } from '@/lib/routes/useRouteTrack';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { spacing } from '@/lib/theme/tokens';

import { OfflineMapRow } from './OfflineMapRow';
import { ReadyLayout } from './ReadyLayout';
import { ReadySkeleton } from './ReadySkeleton';
import { StartPage } from './StartPage';
import { useDescribeRoute } from './useDescribeRoute';

export function ReadyWithRoute({ routeId, onClose }: { routeId: string; onClose: () => void }) {
  const route = useRoute(routeId);
  const { data: track, error, refetch } = useRouteTrack(routeId);

  if (!route) return <RouteUnavailableScreen />;
  if (track) return <LoadedRoute route={route} points={track.points} onClose={onClose} />;
  if (!error) return <ReadySkeleton />;
  return (
    <StartPage hasBackButton>
      <ErrorState error={error} onRetry={() => void refetch()} />
    </StartPage>
  );
}

interface LoadedRouteProps {
  route: RouteRecord;
  points: TrackPoint[];
  onClose: () => void;
}

function LoadedRoute({ route, points, onClose }: LoadedRouteProps) {
  const styles = useStyles();
  const { t } = useTranslation('recording');
  const fix = useForegroundFix();
  const describeRoute = useDescribeRoute(fix);
  const [isReversed, setIsReversed] = useState(false);
  const directedPoints = useMemo(
    () => (isReversed ? reverseTrack(points) : points),
    [isReversed, points],
  );

  return (
    <ReadyLayout
      title={route.name}
      description={describeRoute({
        distanceM: route.distanceM,
        climbM: isReversed ? route.descentM : route.climbM,
        start: directedPoints[0] ?? route.start,
      })}
      fix={fix}
      initialSport={route.sport}
      route={{ id: route.id, name: route.name, points: directedPoints }}
      fitBbox={route.bbox}
      onClose={onClose}
    >
      <View style={styles.directionRow}>
        <ListRow
          icon="swap-vertical"
          label={t('ready.direction')}
          value={t(isReversed ? 'ready.reversed' : 'ready.forward')}
          onPress={() => setIsReversed(!isReversed)}
        />
      </View>
      <OfflineMapRow route={route} />
    </ReadyLayout>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  directionRow: { marginTop: -spacing.xs, borderBottomWidth: 1, borderBottomColor: colors.border },
}));
