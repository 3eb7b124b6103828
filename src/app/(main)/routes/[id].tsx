import { useLocalSearchParams } from 'expo-router';

import { OwnRouteDetail } from '@/components/routeDetail/OwnRouteDetail';
import { RouteSkeletonScreen } from '@/components/routeDetail/RouteSkeletonScreen';
import { RouteUnavailableScreen } from '@/components/routeDetail/RouteUnavailableScreen';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useRoute } from '@/lib/routes/useRoute';
import { useRouteTrack } from '@/lib/routes/useRouteTrack';

export default function RouteDetailScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const route = useRoute(id);
  const { data: track, error, refetch } = useRouteTrack(id);

  if (!route) return <RouteUnavailableScreen />;
  if (error) {
    return (
      <Screen header={<ScreenHeader hasBackButton title={route.name} />}>
        <ErrorState error={error} onRetry={() => void refetch()} />
      </Screen>
    );
  }
  if (!track) return <RouteSkeletonScreen />;
  return <OwnRouteDetail route={route} points={track.points} />;
}
