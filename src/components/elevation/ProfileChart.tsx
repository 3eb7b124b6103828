import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AreaChart } from 'react-native-chart-kit/v2';

import type { ElevationProfileData } from '@/lib/elevationProfile/elevationProfile';
import type { TrackVariant } from '@/lib/map/layers';
import { mapColors } from '@/lib/theme/tokens';

/** The padding that chart-kit puts around a plot without labels; it has no option to change it. */
export const CHART_PADDING = { top: 16, right: 18, bottom: 12, left: 10 };

export const BARE_CHART_PROPS = {
  theme: { background: 'transparent', plotBackground: 'transparent' },
  labelStrategy: 'hide',
  yAxisLabelWidth: 0,
  formatYLabel: () => '',
  legend: false,
  showDots: false,
} as const;

interface ProfileChartProps {
  profile: ElevationProfileData;
  variant: TrackVariant;
  /** The last sample that is drawn as covered, or -1. */
  progressIndex: number;
  width: number;
  height: number;
}

/**
 * The curve, with its plot filling the parent. Axes and cursor are views around it: the chart
 * cannot label round distances only, and it rebuilds every path for each step of a scrub.
 */
export const ProfileChart = memo(function ProfileChart({
  profile,
  variant,
  progressIndex,
  width,
  height,
}: ProfileChartProps) {
  const color = mapColors[variant];
  const data = profile.samples.map(({ distanceM, ele = null }, index) => ({
    distanceM,
    elevationM: ele,
    coveredElevationM: index <= progressIndex ? ele : null,
  }));

  return (
    <View aria-hidden style={styles.chart}>
      <AreaChart
        {...BARE_CHART_PROPS}
        data={data}
        xKey="distanceM"
        series={[
          {
            yKey: 'elevationM',
            color,
            strokeWidth: 2.25,
            areaFill: { fromOpacity: 0.32, toOpacity: 0.04 },
          },
          { yKey: 'coveredElevationM', color: mapColors.track, strokeWidth: 3, area: false },
        ]}
        yDomain={profile.domainM}
        connectNulls
        width={width + CHART_PADDING.left + CHART_PADDING.right}
        height={height + CHART_PADDING.top + CHART_PADDING.bottom}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  chart: {
    position: 'absolute',
    top: -CHART_PADDING.top,
    left: -CHART_PADDING.left,
    pointerEvents: 'none',
  },
});
