import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { mapPillStyle } from '@/components/map/mapPillStyle';
import { Text } from '@/components/ui/Text';
import { joinLabels } from '@/lib/format/joinLabels';
import { getGpsQuality } from '@/lib/recording/gpsQuality';
import type { Recording } from '@/lib/recording/recording';
import { useNowMs } from '@/lib/recording/useNowMs';
import { mapColors, maxFontScales, spacing } from '@/lib/theme/tokens';
import type { LocationFix } from '@/platform/location';

import { type DotStatus, StatusDot } from './StatusDot';
import { useFormatAccuracy } from './useFormatAccuracy';

export interface GpsStatusPillProps {
  fix: LocationFix | null;
  /** Omitted before the start. */
  recordingState?: Recording['state'];
}

export function GpsStatusPill({ fix, recordingState }: GpsStatusPillProps) {
  const { t } = useTranslation('recording');
  const formatAccuracy = useFormatAccuracy();
  const quality = getGpsQuality(fix, useNowMs());
  const formatStatus = (status: string) =>
    joinLabels([status, formatAccuracy(fix?.accuracyM ?? null)]);

  if (recordingState && recordingState !== 'recording')
    return <Pill status="waiting" label={t('state.paused')} />;
  if (quality === 'searching') return <Pill status="waiting" label={t('gps.searching')} />;
  if (quality === 'weak') return <Pill status="waiting" label={formatStatus(t('gps.weak'))} />;
  if (recordingState) return <Pill status="recording" label={formatStatus(t('state.recording'))} />;
  return <Pill status="ready" label={formatStatus(t('gps.good'))} />;
}

function Pill({ status, label }: { status: DotStatus; label: string }) {
  return (
    <View style={styles.pill}>
      <StatusDot status={status} />
      <Text
        variant="label"
        color={mapColors.onControl}
        maxFontSizeMultiplier={maxFontScales.control}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { ...mapPillStyle, paddingHorizontal: spacing.sheetGutter },
  label: { flexShrink: 1 },
});
