import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePaceFormat } from '@/components/recording/usePaceFormat';
import { Stat, StatRow } from '@/components/ui/Stat';
import { useFormatter } from '@/lib/format/useFormatter';
import type { ActivityTrack } from '@/lib/recording/buildActivityTrack';
import type { Sport } from '@/lib/routes/types';
import { spacing } from '@/lib/theme/tokens';

interface SummaryStatsProps {
  track: ActivityTrack;
  sport: Sport;
  durationS: number;
}

export function SummaryStats({
  track: { stats, highPointM },
  sport,
  durationS,
}: SummaryStatsProps) {
  const { t } = useTranslation(['common', 'summary']);
  const { formatDistance, formatDuration, formatElevation } = useFormatter();
  const { paceLabel, formatAveragePace } = usePaceFormat(sport);

  return (
    <View style={styles.rows}>
      <StatRow>
        <Stat
          label={t('stats.distance')}
          value={formatDistance(stats.distanceM)}
          style={styles.column}
        />
        <Stat
          label={t('summary:activeDuration')}
          value={formatDuration(durationS)}
          style={styles.wideColumn}
        />
        <Stat
          label={paceLabel}
          value={formatAveragePace(stats.distanceM, durationS)}
          style={styles.column}
        />
      </StatRow>
      <StatRow>
        <Stat
          size="small"
          label={t('stats.climb')}
          value={formatElevation(stats.climbM)}
          style={styles.column}
        />
        <Stat
          size="small"
          label={t('stats.descent')}
          value={formatElevation(stats.descentM)}
          style={styles.wideColumn}
        />
        <Stat
          size="small"
          label={t('stats.highPoint')}
          value={formatElevation(highPointM)}
          style={styles.column}
        />
      </StatRow>
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.sm },
  column: { flex: 1 },
  wideColumn: { flex: 1.3 },
});
