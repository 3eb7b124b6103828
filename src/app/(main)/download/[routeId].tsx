import { useLocalSearchParams } from 'expo-router';

import { AreaMapScreen } from '@/components/offline/AreaMapScreen';
import { AreaSheet } from '@/components/offline/AreaSheet';
import { EstimateSheet } from '@/components/offline/EstimateSheet';
import { RouteUnavailableScreen } from '@/components/routeDetail/RouteUnavailableScreen';
import { getAreaBbox } from '@/lib/offline/areaEstimate';
import { useCoveringArea } from '@/lib/offline/useCoveringArea';
import { useRoute } from '@/lib/routes/useRoute';
import { useRouteTrack } from '@/lib/routes/useRouteTrack';

export default function DownloadScreen() {
  const { routeId } = useLocalSearchParams<{ routeId: string }>();
  const route = useRoute(routeId);
  const { data: track } = useRouteTrack(routeId);
  const bbox = route && getAreaBbox(route.bbox);
  const area = useCoveringArea(bbox);

  if (!route || !bbox) return <RouteUnavailableScreen />;
  return (
    <AreaMapScreen
      bbox={area?.bbox ?? bbox}
      points={track?.points ?? []}
      sheet={area ? <AreaSheet area={area} /> : <EstimateSheet route={route} />}
    />
  );
}
