import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { RouteSourceFallback } from '@/components/routeDetail/RouteSourceFallback';
import { TerrainFlyThrough } from '@/components/terrain/TerrainFlyThrough';
import { TerrainNotice } from '@/components/terrain/TerrainNotice';
import { useIsOnline } from '@/lib/network/useIsOnline';
import { useRouteSource, type RouteSourceParams } from '@/lib/routes/useRouteSource';
import { useServices } from '@/lib/services/context';

export default function TerrainScreen() {
  const { TerrainView } = useServices().platform;
  const source = useRouteSource(useLocalSearchParams<RouteSourceParams>());
  const isOnline = useIsOnline();
  const [hasFailed, setHasFailed] = useState(false);

  if (!isOnline) return <TerrainNotice reason="offline" />;
  if (!TerrainView) return <TerrainNotice reason="unsupported" />;
  if (hasFailed) return <TerrainNotice reason="failed" onRetry={() => setHasFailed(false)} />;
  if (source.status !== 'own' && source.status !== 'public') {
    return <RouteSourceFallback source={source} />;
  }
  return (
    <TerrainFlyThrough
      TerrainView={TerrainView}
      name={source.route.name}
      points={source.track.points}
      onError={() => setHasFailed(true)}
    />
  );
}
