import { useState } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import {
  getElevationFraction,
  type ElevationProfileData,
  type ProfileSample,
} from '@/lib/elevationProfile/elevationProfile';
import { joinLabels } from '@/lib/format/joinLabels';
import { useFormatter } from '@/lib/format/useFormatter';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { mapColors, radii, spacing } from '@/lib/theme/tokens';

const DOT_SIZE = 14;

interface CursorProps {
  profile: ElevationProfileData;
  sample: ProfileSample;
  width: number;
  height: number;
}

export function ProfileDot({
  profile,
  sample,
  width,
  height,
  color,
}: CursorProps & { color: string }) {
  const styles = useStyles();

  if (sample.ele === undefined) return null;
  const left = (sample.distanceM / profile.distanceM) * width - DOT_SIZE / 2;
  const bottom = getElevationFraction(profile, sample.ele) * height - DOT_SIZE / 2;
  return <View style={[styles.dot, { left, bottom, backgroundColor: color }]} />;
}

/** The scrubbed position, with a tooltip on the side of the plot that the curve leaves free. */
export function ProfileCursor(props: CursorProps) {
  const { profile, sample, width } = props;
  const styles = useStyles();
  const { formatDistance, formatElevation } = useFormatter();
  const [tooltipWidth, setTooltipWidth] = useState(0);
  const x = (sample.distanceM / profile.distanceM) * width;
  const tooltipLeft = Math.max(0, Math.min(x - tooltipWidth / 2, width - tooltipWidth));
  const isCurveHigh = getElevationFraction(profile, sample.ele ?? profile.minElevationM) > 0.5;

  return (
    <>
      <View style={[styles.line, { left: x }]} />
      <View
        onLayout={(event) => setTooltipWidth(event.nativeEvent.layout.width)}
        style={[
          styles.tooltip,
          isCurveHigh ? styles.below : styles.above,
          { transform: [{ translateX: tooltipLeft }] },
        ]}
      >
        <Text variant="labelSmall" color="textInverse" numberOfLines={1}>
          {joinLabels([formatDistance(sample.distanceM).text, formatElevation(sample.ele).text])}
        </Text>
      </View>
      <ProfileDot {...props} color={mapColors.control} />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: mapColors.casing,
  },
  line: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 1,
    backgroundColor: colors.surfaceInverse,
  },
  tooltip: {
    position: 'absolute',
    paddingHorizontal: spacing.md,
    paddingVertical: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceInverse,
  },
  above: { top: 0 },
  below: { bottom: 0 },
}));
