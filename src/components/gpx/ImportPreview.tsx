import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { ElevationProfile } from '@/components/elevation/ElevationProfile';
import { MapScale } from '@/components/map/MapScale';
import { RouteEndpoints } from '@/components/map/RouteEndpoints';
import { RouteLine } from '@/components/map/RouteLine';
import { TopoMap } from '@/components/map/TopoMap';
import { RouteStats } from '@/components/routeDetail/RouteStats';
import { Card } from '@/components/ui/Card';
import { computeTrackStats } from '@/lib/geo/trackStats';
import type { Sport, TrackPoint } from '@/lib/routes/types';
import { spacing } from '@/lib/theme/tokens';

const MAP_FRAME_INSETS = { insets: { top: 0, bottom: spacing.xl, horizontal: 0 } };

interface ImportPreviewProps {
  points: TrackPoint[];
  sport: Sport;
  durationS: number | null;
  isFilling: boolean;
}

export function ImportPreview({ points, sport, durationS, isFilling }: ImportPreviewProps) {
  const stats = useMemo(() => computeTrackStats(points), [points]);

  return (
    <>
      <Card style={styles.map}>
        <TopoMap
          isInteractive={false}
          fitBbox={stats.bbox}
          frameInsets={MAP_FRAME_INSETS}
          overlay={
            <View style={styles.scale}>
              <MapScale />
            </View>
          }
        >
          <RouteLine id="route" points={points} hasChevrons />
          <RouteEndpoints points={points} />
        </TopoMap>
      </Card>
      <RouteStats route={{ ...stats, sport, durationS }} />
      <ElevationProfile points={points} height={80} isLoading={isFilling} />
    </>
  );
}

const styles = StyleSheet.create({
  map: { height: 220, padding: 0, overflow: 'hidden', pointerEvents: 'none' },
  scale: { position: 'absolute', left: spacing.sm, right: spacing.sm, bottom: spacing.sm },
});
