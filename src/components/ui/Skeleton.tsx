import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '@/lib/theme/useTheme';

const PULSE_ANIMATION = {
  animationName: { from: { opacity: 0.7 }, to: { opacity: 0.35 } },
  animationDuration: '900ms',
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  radius?: number;
}

export function Skeleton({ height, width = '100%', radius = 8 }: SkeletonProps) {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();

  return (
    <Animated.View
      style={[
        { width, height, borderRadius: radius, backgroundColor: colors.border, opacity: 0.6 },
        !isMotionReduced && PULSE_ANIMATION,
      ]}
    />
  );
}

interface SkeletonGroupProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Announces its skeletons as one loading indicator. */
export function SkeletonGroup({ style, children }: SkeletonGroupProps) {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={style}>
      {children}
    </View>
  );
}
