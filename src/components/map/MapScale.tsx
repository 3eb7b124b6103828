import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { Text } from '@/components/ui/Text';
import { joinLabels } from '@/lib/format/joinLabels';
import { buildMeasure } from '@/lib/format/measure';
import { useFormatter } from '@/lib/format/useFormatter';
import { getMetersPerPoint } from '@/lib/map/camera';
import { computeScaleBar } from '@/lib/map/scaleBar';
import { useUserServices } from '@/lib/services/context';
import { mapColors, spacing } from '@/lib/theme/tokens';

import { useCameraState } from './cameraContext';

export function MapScale({ dataCredit }: { dataCredit?: string }) {
  const { formatNumber, unitSystem } = useFormatter();
  const { basemap } = useUserServices();
  const attribution = useStore(basemap.store, (state) => state.tileSource?.attribution);
  const { value, unitSymbol, widthPt } = useCameraState(
    useShallow(({ camera }) => computeScaleBar(getMetersPerPoint(camera), unitSystem)),
  );
  const length = buildMeasure(formatNumber(value), unitSymbol).text;

  return (
    <View style={styles.container}>
      <View style={[styles.bar, { width: widthPt }]} />
      <Text
        variant="labelSmall"
        color={mapColors.control}
        allowFontScaling={false}
        style={styles.text}
      >
        {joinLabels([length, attribution, dataCredit])}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    minHeight: 20,
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: spacing.sm,
    backgroundColor: 'rgba(255, 255, 255, 0.88)',
    pointerEvents: 'none',
  },
  bar: { height: 5, borderWidth: 1.25, borderTopWidth: 0, borderColor: mapColors.control },
  text: { flexShrink: 1, fontSize: 11, lineHeight: 13 },
});
