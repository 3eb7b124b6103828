import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { Icon } from '@/components/ui/Icon';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import {
  buildElevationProfile,
  getSampleIndex,
  type ElevationProfileData,
  type ProfileSample,
} from '@/lib/elevationProfile/elevationProfile';
import { useFormatter } from '@/lib/format/useFormatter';
import type { TrackVariant } from '@/lib/map/layers';
import type { TrackPoint } from '@/lib/routes/types';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { mapColors, radii, spacing } from '@/lib/theme/tokens';

import { DISTANCE_AXIS_HEIGHT, ELEVATION_AXIS_WIDTH, ProfileAxes } from './ProfileAxes';
import { ProfileChart } from './ProfileChart';
import { ProfileCursor, ProfileDot } from './ProfileCursor';
import { useProfileScrub } from './useProfileScrub';

interface PlotProps {
  variant?: TrackVariant;
  /** The distance covered so far, which is drawn in the track's colour. */
  progressM?: number;
  /** Receives the scrubbed position, then null when the cursor hides. */
  onScrub?: (sample: ProfileSample | null) => void;
}

interface ElevationProfileProps extends PlotProps {
  /** Resampled only when its identity changes. */
  points: readonly TrackPoint[];
  /** Includes the distance axis. */
  height?: number;
  /** True while elevations are being fetched: a track without any then shows a skeleton. */
  isLoading?: boolean;
}

export function ElevationProfile({
  points,
  height = 104,
  isLoading = false,
  ...plotProps
}: ElevationProfileProps) {
  const profile = useMemo(() => buildElevationProfile(points), [points]);

  if (profile) {
    return <ProfilePlot profile={profile} height={height - DISTANCE_AXIS_HEIGHT} {...plotProps} />;
  }
  if (isLoading) return <Skeleton height={height} radius={radii.control} />;
  return <MissingProfile height={height} />;
}

function ProfilePlot({
  profile,
  height,
  variant = 'route',
  progressM,
  onScrub,
}: PlotProps & { profile: ElevationProfileData; height: number }) {
  const { t } = useTranslation('map');
  const styles = useStyles();
  const { formatElevation } = useFormatter();
  const [width, setWidth] = useState(0);
  const { scrubbedSample, scrubGesture } = useProfileScrub(profile, width, onScrub);
  const progressIndex =
    progressM === undefined ? -1 : getSampleIndex(progressM / profile.distanceM);
  const progressSample = profile.samples[progressIndex];
  const plot = { profile, width, height };

  return (
    <GestureDetector gesture={scrubGesture}>
      <View
        accessible
        role="img"
        aria-label={t('profile.label', {
          min: formatElevation(profile.minElevationM).text,
          max: formatElevation(profile.maxElevationM).text,
        })}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={[styles.plot, { height }]}
      >
        <ProfileAxes {...plot} />
        <ProfileChart {...plot} variant={variant} progressIndex={progressIndex} />
        {progressSample && <ProfileDot {...plot} sample={progressSample} color={mapColors.track} />}
        {scrubbedSample && <ProfileCursor {...plot} sample={scrubbedSample} />}
      </View>
    </GestureDetector>
  );
}

function MissingProfile({ height }: { height: number }) {
  const { t } = useTranslation('map');
  const styles = useStyles();

  return (
    <View style={[styles.missing, { minHeight: height }]}>
      <Icon name="analytics-outline" size={18} color="textSecondary" />
      <Text variant="secondary" color="textSecondary">
        {t('profile.unavailable')}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  plot: { marginLeft: ELEVATION_AXIS_WIDTH, marginBottom: DISTANCE_AXIS_HEIGHT },
  missing: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
  },
}));
