import { useKeepAwake } from 'expo-keep-awake';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ElevationProfile } from '@/components/elevation/ElevationProfile';
import { MapScreen } from '@/components/map/MapScreen';
import { MapSheet } from '@/components/map/MapSheet';
import { ScrubMarker } from '@/components/map/ScrubMarker';
import { Banner } from '@/components/ui/Banner';
import { getProgressM } from '@/lib/guidance/routeProgress';
import { useForegroundFix } from '@/lib/location/useSensors';
import type { Outing } from '@/lib/recording/outing';
import { needsBackgroundLocation } from '@/lib/recording/recording';
import { useRecorderState } from '@/lib/recording/useRecorderState';
import type { Coordinate } from '@/lib/routes/types';

import { FieldHeader } from './FieldHeader';
import { FollowedRouteLine } from './FollowedRouteLine';
import { LiveAlert } from './LiveAlert';
import { LiveControls } from './LiveControls';
import { LivePosition } from './LivePosition';
import { PrimaryStats, SecondaryStats } from './LiveStats';
import { LiveTrack } from './LiveTrack';
import { MinimizeButton } from './MinimizeButton';
import { NotificationsWarning } from './NotificationsWarning';
import { RecenterButton } from './RecenterButton';
import { FOLLOW_ZOOM, useFollowCamera } from './useFollowCamera';

const PROFILE_HEIGHT = 72;

export function LiveOuting({ outing }: { outing: Outing }) {
  const { recording, route, track, lastFix } = outing;
  const isTracking = needsBackgroundLocation(recording);
  const foregroundFix = useForegroundFix({ isEnabled: !isTracking });
  const fix = isTracking ? lastFix : (foregroundFix ?? lastFix);
  const { mapProps, isFollowing, followPosition } = useFollowCamera(fix);
  const [scrubbedCoordinate, setScrubbedCoordinate] = useState<Coordinate | null>(null);
  const center = fix ?? route?.points[0];

  return (
    <>
      <MapScreen
        {...mapProps}
        initialCamera={center && { center, zoom: FOLLOW_ZOOM }}
        topControls={
          <>
            <FieldHeader
              fix={fix}
              recordingState={recording.state}
              leadingButton={<MinimizeButton />}
            />
            <LiveAlert outing={outing} />
          </>
        }
        bottomControls={<RecenterButton isFollowing={isFollowing} onPress={followPosition} />}
        sheet={<LiveSheet outing={outing} onScrub={setScrubbedCoordinate} />}
      >
        {route && <FollowedRouteLine points={route.points} position={fix} />}
        <LiveTrack track={track} />
        <ScrubMarker coordinate={scrubbedCoordinate} />
        {fix && <LivePosition fix={fix} />}
      </MapScreen>
      {recording.state === 'recording' && <KeepAwake />}
    </>
  );
}

interface LiveSheetProps {
  outing: Outing;
  onScrub: (coordinate: Coordinate | null) => void;
}

function LiveSheet({ outing, onScrub }: LiveSheetProps) {
  const { t } = useTranslation('recording');
  const hasSaveFailed = useRecorderState((state) => state.hasSaveFailed);
  const { recording, route, guidance } = outing;

  return (
    <MapSheet
      snapPoints={['header', 'content']}
      initialIndex={1}
      header={
        <>
          {hasSaveFailed && (
            <Banner tone="error" icon="warning-outline" message={t('live.saveFailed')} />
          )}
          <PrimaryStats outing={outing} />
        </>
      }
      footer={
        <LiveControls
          isRecording={recording.state === 'recording'}
          hasArrived={guidance.hasArrived}
        />
      }
    >
      <SecondaryStats outing={outing} />
      {route && (
        <>
          <ElevationProfile
            points={route.points}
            height={PROFILE_HEIGHT}
            progressM={getProgressM(guidance.progress)}
            onScrub={onScrub}
          />
          <NotificationsWarning />
        </>
      )}
    </MapSheet>
  );
}

function KeepAwake() {
  // Releasing the lock rejects when Android has already destroyed the activity.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
