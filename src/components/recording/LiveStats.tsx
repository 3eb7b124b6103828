import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Stat, StatRow } from '@/components/ui/Stat';
import { useFormatter } from '@/lib/format/useFormatter';
import { createRemainingDurationEstimator } from '@/lib/guidance/remainingDuration';
import { getProgressM } from '@/lib/guidance/routeProgress';
import type { Outing } from '@/lib/recording/outing';
import { getLastPoint } from '@/lib/recording/recordedTrack';
import { getElapsedS } from '@/lib/recording/recording';
import { useNowMs } from '@/lib/recording/useNowMs';
import type { TrackPoint } from '@/lib/routes/types';

import { usePaceFormat } from './usePaceFormat';

export function PrimaryStats({ outing }: { outing: Outing }) {
  const { t } = useTranslation(['common', 'recording']);
  const { formatClockDuration, formatDistance, formatElevation } = useFormatter();
  const { recording, route, track, guidance } = outing;
  const elapsedS = getElapsedS(recording, useNowMs());

  return (
    <StatRow>
      <Stat
        size="large"
        label={t('stats.distance')}
        value={formatDistance(track.distanceM)}
        style={styles.largeStat}
      />
      <Stat
        size="large"
        label={t('stats.duration')}
        value={formatClockDuration(elapsedS)}
        style={styles.durationStat}
      />
      {route ? (
        <Stat
          size="large"
          label={t('recording:live.remaining')}
          value={formatDistance(route.index.lengthM - getProgressM(guidance.progress))}
          style={styles.largeStat}
        />
      ) : (
        <Stat
          size="large"
          label={t('stats.climb')}
          value={formatElevation(track.climb.climbM)}
          style={styles.largeStat}
        />
      )}
    </StatRow>
  );
}

export function SecondaryStats({ outing }: { outing: Outing }) {
  const { t } = useTranslation();
  const { formatElevation } = useFormatter();
  const { recording, route, track } = outing;
  const { paceLabel, formatAveragePace } = usePaceFormat(recording.details.sport);
  const elapsedS = getElapsedS(recording, useNowMs());

  return (
    <StatRow>
      {route ? (
        <Stat
          size="small"
          label={t('stats.climb')}
          value={formatElevation(track.climb.climbM)}
          style={styles.smallStat}
        />
      ) : (
        <Stat
          size="small"
          label={t('stats.descent')}
          value={formatElevation(track.climb.descentM)}
          style={styles.largeStat}
        />
      )}
      <Stat
        size="small"
        label={t('stats.altitude')}
        value={formatElevation(getLastPoint(track)?.ele)}
        style={route ? styles.smallStat : styles.durationStat}
      />
      <Stat
        size="small"
        label={paceLabel}
        value={formatAveragePace(track.distanceM, elapsedS)}
        style={styles.largeStat}
      />
      {route && <ArrivalStat outing={outing} points={route.points} />}
    </StatRow>
  );
}

function ArrivalStat({ outing, points }: { outing: Outing; points: readonly TrackPoint[] }) {
  const { t } = useTranslation('recording');
  const { formatTimeOfDay } = useFormatter();
  const nowMs = useNowMs();
  const { sport } = outing.recording.details;
  const { progress } = outing.guidance;
  const estimateRemainingDurationS = useMemo(
    () => createRemainingDurationEstimator(points, sport),
    [points, sport],
  );
  const remainingS = estimateRemainingDurationS({
    startM: progress.minProgressM ?? 0,
    progressM: getProgressM(progress),
    elapsedS: getElapsedS(outing.recording, nowMs),
  });

  return (
    <Stat
      size="small"
      label={t('live.arrival')}
      value={formatTimeOfDay(nowMs + remainingS * 1000)}
      style={styles.smallStat}
    />
  );
}

/** Minimum widths keep the columns still while their digits change. */
const styles = StyleSheet.create({
  largeStat: { minWidth: 84 },
  durationStat: { minWidth: 110 },
  smallStat: { minWidth: 62 },
});
