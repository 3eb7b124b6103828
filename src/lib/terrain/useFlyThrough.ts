import { useEffect, useMemo, useState } from 'react';

import type { TrackPoint } from '@/lib/routes/types';
import type { TerrainPose } from '@/platform/terrain';

import { buildFlight } from './flight';

const FLIGHT_DURATION_MS = 45_000;
const STEP_INTERVAL_MS = 100;
const TRANSITION_MS_BY_MODE = { overview: 800, paused: 0, playing: STEP_INTERVAL_MS };

interface Playback {
  mode: keyof typeof TRANSITION_MS_BY_MODE;
  /** From 0 to 1. */
  progress: number;
}

export type FlyThrough = ReturnType<typeof useFlyThrough>;

function advancePlayback(playback: Playback): Playback {
  const progress = playback.progress + STEP_INTERVAL_MS / FLIGHT_DURATION_MS;
  return progress < 1 ? { ...playback, progress } : { mode: 'paused', progress: 1 };
}

export function useFlyThrough(points: readonly TrackPoint[]) {
  const flight = useMemo(() => buildFlight(points), [points]);
  const [playback, setPlayback] = useState<Playback>({ mode: 'overview', progress: 0 });
  const { progress } = playback;
  const isPlaying = playback.mode === 'playing';

  const position = useMemo(
    () => flight.getPosition(progress * flight.distanceM),
    [flight, progress],
  );
  const pose = useMemo(
    (): TerrainPose => ({
      marker: position.point,
      camera: playback.mode === 'overview' ? flight.overviewCamera : position.camera,
      transitionMs: TRANSITION_MS_BY_MODE[playback.mode],
    }),
    [flight, playback, position],
  );

  useEffect(() => {
    if (!isPlaying) return;
    const timer = setInterval(() => setPlayback(advancePlayback), STEP_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isPlaying]);

  return {
    isPlaying,
    pose,
    position,
    progress,
    totalDistanceM: flight.distanceM,
    startPlayback: () => setPlayback({ mode: 'playing', progress: progress < 1 ? progress : 0 }),
    pauseAt: (pausedProgress: number) => setPlayback({ mode: 'paused', progress: pausedProgress }),
    showOverview: () => setPlayback({ mode: 'overview', progress }),
  };
}
