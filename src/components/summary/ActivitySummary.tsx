import { useMemo, useState } from 'react';

import { ElevationProfile } from '@/components/elevation/ElevationProfile';
import { MapScreen } from '@/components/map/MapScreen';
import { MapSheet } from '@/components/map/MapSheet';
import { RouteEndpoints } from '@/components/map/RouteEndpoints';
import { RouteLine } from '@/components/map/RouteLine';
import { ScrubMarker } from '@/components/map/ScrubMarker';
import { MinimizeButton } from '@/components/recording/MinimizeButton';
import { buildActivityTrack } from '@/lib/recording/buildActivityTrack';
import type { Outing } from '@/lib/recording/outing';
import type { Coordinate } from '@/lib/routes/types';

import { ActivityOptions } from './ActivityOptions';
import { SplitsTable } from './SplitsTable';
import { type FinishedActivityProps, SummaryActions } from './SummaryActions';
import { SummaryStats } from './SummaryStats';
import { SummaryTitle } from './SummaryTitle';
import { TooShortOuting } from './TooShortOuting';

const SNAP_POINTS = [0.655, 'content'] as const;
const PROFILE_HEIGHT = 72;

interface ActivitySummaryProps extends Pick<FinishedActivityProps, 'durationS' | 'onSaved'> {
  outing: Outing;
}

export function ActivitySummary({ outing, durationS, onSaved }: ActivitySummaryProps) {
  const { recording } = outing;
  const track = useMemo(() => buildActivityTrack(outing.track), [outing.track]);
  const [scrubbedCoordinate, setScrubbedCoordinate] = useState<Coordinate | null>(null);

  if (!track) return <TooShortOuting />;
  return (
    <MapScreen
      fitBbox={track.stats.bbox}
      hasCornerControlsOnly
      topControls={<MinimizeButton />}
      sheet={
        <MapSheet
          snapPoints={SNAP_POINTS}
          footer={
            <SummaryActions
              recording={recording}
              track={track}
              durationS={durationS}
              onSaved={onSaved}
            />
          }
        >
          <SummaryTitle recording={recording} points={track.points} />
          <SummaryStats track={track} sport={recording.details.sport} durationS={durationS} />
          <ElevationProfile
            points={track.points}
            variant="track"
            height={PROFILE_HEIGHT}
            onScrub={setScrubbedCoordinate}
          />
          <ActivityOptions details={recording.details} points={track.points} />
          <SplitsTable points={track.points} sport={recording.details.sport} />
        </MapSheet>
      }
    >
      <RouteLine id="activity" points={track.points} variant="track" />
      <RouteEndpoints points={track.points} />
      <ScrubMarker coordinate={scrubbedCoordinate} />
    </MapScreen>
  );
}
