import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';

import { MapMarker } from '@/components/map/MapMarker';
import { SportIcon } from '@/components/ui/SportIcon';
import type { StartCluster } from '@/lib/community/startClusters';
import type { Coordinate } from '@/lib/routes/types';
import { lightColors } from '@/lib/theme/colors';
import { fontFamilies, mapColors, radii, shadows, sizes, spacing } from '@/lib/theme/tokens';

/** Above `RouteEndpoints`. */
const COUNT_Z_INDEX = 2;

interface StartMarkerProps {
  cluster: StartCluster;
  /** The start of the selected route, when it belongs to this cluster. */
  selectedStart: Coordinate | undefined;
  onPress: () => void;
}

export function StartMarker({ cluster, selectedStart, onPress }: StartMarkerProps) {
  const { t } = useTranslation('community');
  const [{ name, sport }] = cluster.routes;
  const routeCount = cluster.routes.length;
  const label =
    routeCount > 1 ? t('markers.cluster', { routeCount }) : t('markers.route', { name });

  // The selected route has its own start badge, to which this marker only adds the other routes.
  if (selectedStart) {
    return (
      <MapMarker
        coordinate={selectedStart}
        label={label}
        zIndex={COUNT_Z_INDEX}
        isSelected
        onPress={onPress}
      >
        <View style={styles.badgeFrame}>
          {routeCount > 1 && (
            <View style={[styles.disc, styles.smallDisc]}>
              <Text allowFontScaling={false} style={[styles.count, styles.smallCount]}>
                +{routeCount - 1}
              </Text>
            </View>
          )}
        </View>
      </MapMarker>
    );
  }
  return (
    <MapMarker coordinate={cluster.coordinate} label={label} onPress={onPress}>
      <View style={routeCount > 1 && styles.halo}>
        <View style={styles.disc}>
          {routeCount > 1 ? (
            <Text allowFontScaling={false} style={styles.count}>
              {routeCount}
            </Text>
          ) : (
            <SportIcon sport={sport} size={18} color={mapColors.control} />
          )}
        </View>
      </View>
    </MapMarker>
  );
}

// The map is light in both themes.
const styles = StyleSheet.create({
  halo: { padding: 5, borderRadius: radii.pill, backgroundColor: `${lightColors.accent}40` },
  disc: {
    minWidth: 33,
    height: 33,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2.5,
    borderColor: lightColors.accent,
    backgroundColor: mapColors.casing,
    boxShadow: shadows.subtle,
  },
  count: {
    fontFamily: fontFamilies.bold,
    fontSize: 15,
    lineHeight: 18,
    color: lightColors.accentText,
  },
  badgeFrame: { width: 64, height: sizes.touchTarget, alignItems: 'flex-end' },
  smallDisc: { minWidth: 24, height: 21, borderWidth: 2 },
  smallCount: { fontSize: 12, lineHeight: 14 },
});
