import { useRouter, type Href } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ElevationProfile } from '@/components/elevation/ElevationProfile';
import { MapControlRow } from '@/components/map/MapControlRow';
import { MapScreen } from '@/components/map/MapScreen';
import { MapSheet } from '@/components/map/MapSheet';
import { RouteEndpoints } from '@/components/map/RouteEndpoints';
import { RouteLine } from '@/components/map/RouteLine';
import { ScrubMarker } from '@/components/map/ScrubMarker';
import { BackButton } from '@/components/ui/BackButton';
import { IconButton } from '@/components/ui/IconButton';
import type { RouteTrack } from '@/lib/routes/routeRecord';
import type { Bbox, Coordinate, RouteSummary } from '@/lib/routes/types';

import { AlpineWarning } from './AlpineWarning';
import { RouteHeading } from './RouteHeading';
import { RouteStats } from './RouteStats';

const SNAP_POINTS = ['header', 0.62, 'full'] as const;

interface RouteDetailLayoutProps {
  route: RouteSummary & { bbox: Bbox };
  track: RouteTrack;
  terrainHref: Href;
  /** A round button in the top right corner, which otherwise holds the 3D button. */
  menuButton?: ReactNode;
  /** Under the name: badges, or the author. */
  byline: ReactNode;
  /** Replaces the elevation profile. */
  profileFallback?: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

export function RouteDetailLayout({
  route,
  track: { points, waypoints },
  terrainHref,
  menuButton,
  byline,
  profileFallback,
  footer,
  children,
}: RouteDetailLayoutProps) {
  const router = useRouter();
  const { t } = useTranslation('routes');
  const [scrubbedCoordinate, setScrubbedCoordinate] = useState<Coordinate | null>(null);

  const terrainButton = (
    <IconButton
      variant="map"
      label={t('detail.terrain')}
      text={t('detail.terrainShort')}
      onPress={() => router.navigate(terrainHref)}
    />
  );
  const header = (
    <>
      <View style={styles.heading}>
        <RouteHeading route={route} points={points} />
        {byline}
      </View>
      <RouteStats route={route} />
    </>
  );

  return (
    <MapScreen
      fitBbox={route.bbox}
      hasCornerControlsOnly
      topControls={
        <MapControlRow>
          <BackButton variant="map" />
          {menuButton ?? terrainButton}
        </MapControlRow>
      }
      bottomControls={
        menuButton && <MapControlRow justifyContent="flex-end">{terrainButton}</MapControlRow>
      }
      sheet={
        <MapSheet snapPoints={SNAP_POINTS} initialIndex={1} header={header} footer={footer}>
          <AlpineWarning waypoints={waypoints} />
          {profileFallback ?? <ElevationProfile points={points} onScrub={setScrubbedCoordinate} />}
          {children}
        </MapSheet>
      }
    >
      <RouteLine id="route" points={points} hasChevrons />
      <RouteEndpoints points={points} />
      <ScrubMarker coordinate={scrubbedCoordinate} />
    </MapScreen>
  );
}

const styles = StyleSheet.create({ heading: { gap: 6 } });
