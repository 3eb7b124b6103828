import { useLocalSearchParams } from 'expo-router';

import { OwnRouteDetail } from '@/components/routeDetail/OwnRouteDetail';
import { RouteErrorScreen } from '@/components/routeDetail/RouteErrorScreen';
import { RouteSkeletonScreen } from '@/components/routeDetail/RouteSkeletonScreen';
import { RouteUnavailableScreen } from '@/components/routeDetail/RouteUnavailableScreen';
import { useRoute } from '@/lib/routes/useRoute';
import { useRouteTrack } from '@/lib/routes/useRouteTrack';

export default function RouteDetailScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const route = useRoute(id);
  const { data: track, error, refetch } = useRouteTrack(id);

  if (!route) return <RouteUnavailableScreen />;
  if (error) return <RouteErrorScreen error={error} onRetry={() => void refetch()} />;
  if (!track) return <RouteSkeletonScreen />;
  return <OwnRouteDetail route={route} track={track} />;
}
