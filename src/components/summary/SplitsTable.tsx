import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePaceFormat } from '@/components/recording/usePaceFormat';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/lib/format/useFormatter';
import type { RecordedPoint } from '@/lib/recording/sampling';
import { computeSplits, type Split } from '@/lib/recording/splits';
import type { Sport } from '@/lib/routes/types';
import { mapColors, radii, spacing } from '@/lib/theme/tokens';

const getSpeedMps = ({ distanceM, durationS }: Split) => distanceM / durationS;

interface SplitsTableProps {
  points: readonly RecordedPoint[];
  sport: Sport;
}

/** One row per kilometre, or per mile. The bar's length is the speed. */
export function SplitsTable({ points, sport }: SplitsTableProps) {
  const { t } = useTranslation(['summary', 'common']);
  const { lengthM, symbol } = useFormatter().unitSystem.distance;
  const { paceLabel } = usePaceFormat(sport);
  const splits = useMemo(() => computeSplits(points, lengthM), [points, lengthM]);
  const maxSpeedMps = splits.reduce((max, split) => Math.max(max, getSpeedMps(split)), 0);

  if (splits.length === 0) return null;
  return (
    <Section title={t('splits.title')}>
      <View aria-hidden style={styles.row}>
        <Text variant="caption" color="textCaption" style={styles.distanceCell}>
          {symbol}
        </Text>
        <Text variant="caption" color="textCaption" style={styles.barCell}>
          {paceLabel}
        </Text>
        <Text variant="caption" color="textCaption" style={styles.elevationCell}>
          {t('common:stats.climb')}
        </Text>
        <Text variant="caption" color="textCaption" style={styles.elevationCell}>
          {t('common:stats.descent')}
        </Text>
      </View>
      {splits.map((split, index) => (
        <SplitRow
          key={index}
          split={split}
          sport={sport}
          endM={index * lengthM + split.distanceM}
          speedRatio={getSpeedMps(split) / maxSpeedMps}
        />
      ))}
    </Section>
  );
}

interface SplitRowProps {
  split: Split;
  sport: Sport;
  endM: number;
  speedRatio: number;
}

function SplitRow({ split, sport, endM, speedRatio }: SplitRowProps) {
  const { t } = useTranslation('summary');
  const { formatCompactNumber, formatDistance, formatElevation, unitSystem } = useFormatter();
  const pace = usePaceFormat(sport).formatAveragePace(split.distanceM, split.durationS);
  const climb = formatElevation(split.climbM).text;
  const descent = formatElevation(split.descentM).text;
  const label = t('splits.rowLabel', {
    distance: formatDistance(endM).text,
    pace: pace.text,
    climb,
    descent,
  });

  return (
    <View accessible role="group" aria-label={label} style={styles.row}>
      <Text variant="secondary" color="textSecondary" style={styles.distanceCell}>
        {formatCompactNumber(endM / unitSystem.distance.lengthM)}
      </Text>
      <Text variant="bodyStrong" style={styles.paceCell}>
        {pace.value}
      </Text>
      <View style={styles.barCell}>
        <View style={[styles.bar, { width: `${speedRatio * 100}%` }]} />
      </View>
      <Text variant="secondary" color="textSecondary" style={styles.elevationCell}>
        {climb}
      </Text>
      <Text variant="secondary" color="textSecondary" style={styles.elevationCell}>
        {descent}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  distanceCell: { minWidth: 36 },
  paceCell: { minWidth: 56 },
  barCell: { flex: 1 },
  elevationCell: { minWidth: 60, textAlign: 'right' },
  bar: { height: 8, borderRadius: radii.pill, backgroundColor: mapColors.track },
});
