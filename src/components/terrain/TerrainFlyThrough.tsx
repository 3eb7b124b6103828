import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useEffectEvent, useMemo, useState, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackButton } from '@/components/ui/BackButton';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { splitIntoSegments } from '@/lib/geo/segments';
import { simplifyTrack } from '@/lib/geo/simplifyTrack';
import type { TrackPoint } from '@/lib/routes/types';
import { useFlyThrough } from '@/lib/terrain/useFlyThrough';
import { mapColors, spacing } from '@/lib/theme/tokens';
import type { TerrainViewProps } from '@/platform/terrain';

import { FlyThroughPanel, PANEL_OVERLAP } from './FlyThroughPanel';

const LOAD_TIMEOUT_MS = 45_000;
const MAX_DRAWN_POINT_COUNT = 3_000;
const HEADER_SCRIM_COLORS = ['#1B4C86CC', '#1B4C8699', '#1B4C8600'] as const;

interface TerrainFlyThroughProps {
  TerrainView: ComponentType<TerrainViewProps>;
  name: string;
  points: TrackPoint[];
  onError: () => void;
}

export function TerrainFlyThrough({ TerrainView, name, points, onError }: TerrainFlyThroughProps) {
  const { t, i18n } = useTranslation('terrain');
  const insets = useSafeAreaInsets();
  const flyThrough = useFlyThrough(points);
  const [isReady, setIsReady] = useState(false);
  const segments = useMemo(
    () => splitIntoSegments(simplifyTrack(points, MAX_DRAWN_POINT_COUNT)),
    [points],
  );

  const handleTimeout = useEffectEvent(onError);
  useEffect(() => {
    if (isReady) return;
    const timer = setTimeout(() => handleTimeout(), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isReady]);

  return (
    <View style={styles.fill}>
      <StatusBar style="light" />
      <View style={styles.fill}>
        <TerrainView
          scene={{ segments, lineColor: mapColors.route, language: i18n.language }}
          pose={flyThrough.pose}
          bottomInset={PANEL_OVERLAP}
          onReady={() => setIsReady(true)}
          onError={onError}
        />
        {!isReady && (
          <View style={[styles.fill, styles.loading]}>
            <ActivityIndicator size="large" color={mapColors.onControl} />
            <Text color={mapColors.onControl}>{t('loading')}</Text>
          </View>
        )}
      </View>
      <LinearGradient
        colors={HEADER_SCRIM_COLORS}
        style={[styles.header, { paddingTop: insets.top + spacing.md }]}
      >
        <BackButton variant="map" />
        <Text
          role="heading"
          variant="sheetTitle"
          color={mapColors.onControl}
          numberOfLines={1}
          style={styles.title}
        >
          {name}
        </Text>
        <IconButton
          variant="map"
          label={t('overview')}
          icon="scan-outline"
          onPress={flyThrough.showOverview}
        />
      </LinearGradient>
      <FlyThroughPanel flyThrough={flyThrough} isDisabled={!isReady} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, backgroundColor: mapColors.control },
  loading: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
  },
  header: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.xxl,
    pointerEvents: 'box-none',
  },
  title: { flex: 1 },
});
