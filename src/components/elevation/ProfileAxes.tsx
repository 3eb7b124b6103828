import { memo } from 'react';
import { View, type TextStyle } from 'react-native';

import { Text } from '@/components/ui/Text';
import {
  getElevationFraction,
  type ElevationProfileData,
} from '@/lib/elevationProfile/elevationProfile';
import { computeRoundTicks } from '@/lib/elevationProfile/ticks';
import { useFormatter } from '@/lib/format/useFormatter';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { spacing } from '@/lib/theme/tokens';

export const ELEVATION_AXIS_WIDTH = 38;
export const DISTANCE_AXIS_HEIGHT = 18;
const LABEL_HEIGHT = 14;
const DISTANCE_LABEL_WIDTH = 60;
const MIN_ELEVATION_TICK_GAP = 22;
const MAX_DISTANCE_TICK_COUNT = 4;
/** Ticks stop at this share of the distance, before they would touch the total's label. */
const DISTANCE_TICK_LIMIT = 0.8;

interface ProfileAxesProps {
  profile: ElevationProfileData;
  width: number;
  height: number;
}

/** Grid lines within the parent plot, and labels in the margins to its left and below it. */
export const ProfileAxes = memo(function ProfileAxes({ profile, width, height }: ProfileAxesProps) {
  const styles = useStyles();
  const { formatDistance, formatNumber, unitSystem } = useFormatter();
  const elevationUnitM = unitSystem.elevation.lengthM;
  const totalDistance = profile.distanceM / unitSystem.distance.lengthM;
  const elevationTicks = computeRoundTicks(
    profile.domainM[0] / elevationUnitM,
    profile.domainM[1] / elevationUnitM,
    Math.max(2, Math.floor(height / MIN_ELEVATION_TICK_GAP)),
  );
  const distanceTicks = computeRoundTicks(
    0,
    totalDistance * DISTANCE_TICK_LIMIT,
    MAX_DISTANCE_TICK_COUNT,
  );
  const distanceStep = distanceTicks[1] ?? 1;
  const fractionDigits = Math.max(0, -Math.floor(Math.log10(distanceStep)));

  return (
    <View aria-hidden style={styles.axes}>
      {elevationTicks.map((tick) => {
        const bottom = getElevationFraction(profile, tick * elevationUnitM) * height;
        return (
          <View key={tick} style={[styles.gridLine, { bottom }]}>
            <AxisLabel text={formatNumber(tick)} style={styles.elevationLabel} />
          </View>
        );
      })}
      <View style={styles.distanceAxis}>
        {distanceTicks.map((tick) => (
          <AxisLabel
            key={tick}
            text={formatNumber(tick, tick === 0 ? 0 : fractionDigits)}
            style={{
              left: (tick / totalDistance) * width - DISTANCE_LABEL_WIDTH / 2,
              width: DISTANCE_LABEL_WIDTH,
              textAlign: 'center',
            }}
          />
        ))}
        <AxisLabel text={formatDistance(profile.distanceM).text} style={styles.totalLabel} />
      </View>
    </View>
  );
});

function AxisLabel({ text, style }: { text: string; style: TextStyle }) {
  const styles = useStyles();

  return (
    <Text
      variant="caption"
      color="textSecondary"
      allowFontScaling={false}
      style={[styles.label, style]}
    >
      {text}
    </Text>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  axes: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  gridLine: { position: 'absolute', left: 0, right: 0, height: 1, backgroundColor: colors.border },
  label: { position: 'absolute', fontSize: 11.5, lineHeight: LABEL_HEIGHT, height: LABEL_HEIGHT },
  elevationLabel: { left: -ELEVATION_AXIS_WIDTH, top: -LABEL_HEIGHT / 2 },
  distanceAxis: { position: 'absolute', top: '100%', left: 0, right: 0, marginTop: spacing.xs },
  totalLabel: { right: 0 },
}));
