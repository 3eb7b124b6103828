import { createTaskQueue } from '@/lib/async/createTaskQueue';
import { reportError } from '@/lib/errors/reportError';
import { createFixBatchHandler } from '@/lib/recording/createFixBatchHandler';
import type { TrackPoint } from '@/lib/routes/types';
import type { Services } from '@/lib/services/createServices';
import type { LocationAdapter, LocationFix } from '@/platform/location';

import { createTrackSelector } from './createTrackSelector';
import { createTrackWalker } from './createTrackWalker';
import demoTrail from './demoTrail.json';
import { gpsStore } from './gpsStore';

const FIX_INTERVAL_MS = 1000;
const MAX_BATCH_DURATION_MS = 12 * 3_600_000;
const KMH_PER_MPS = 3.6;

const fixListeners = new Set<(fix: LocationFix) => void>();
let currentTrack: readonly TrackPoint[] = demoTrail;
let getPosition = createTrackWalker(currentTrack);

function buildFix(walkedM: number, speedMps: number, timestampMs: number): LocationFix {
  const { deviationM, accuracyM } = gpsStore.getState();
  return { ...getPosition(walkedM, deviationM), accuracyM, speedMps, timestampMs };
}

function watchFixes(onFix: (fix: LocationFix) => void) {
  fixListeners.add(onFix);
  return Promise.resolve({ remove: () => fixListeners.delete(onFix) });
}

function setBackgroundUpdates(hasBackgroundUpdates: boolean): Promise<void> {
  gpsStore.setState({ hasBackgroundUpdates });
  return Promise.resolve();
}

export const simulatedLocation: LocationAdapter = {
  getAccess: () => Promise.resolve(gpsStore.getState().access),
  requestAccess() {
    if (gpsStore.getState().access === 'undetermined') gpsStore.setState({ access: 'granted' });
    return Promise.resolve(gpsStore.getState().access);
  },
  requestBackgroundAccess: () => Promise.resolve(),
  getCurrentFix() {
    const { hasSignal, walkedM } = gpsStore.getState();
    if (!hasSignal) return Promise.reject(new Error('The simulated GPS has no signal'));
    return Promise.resolve(buildFix(walkedM, 0, Date.now()));
  },
  watchFixes,
  watchHeading: (onHeading) => watchFixes((fix) => onHeading(fix.courseDeg ?? 0)),
  startBackgroundUpdates: () => setBackgroundUpdates(true),
  stopBackgroundUpdates: () => setBackgroundUpdates(false),
};

/**
 * Emits one fix per second, and walks while the outing is recording. When the timer is late (a
 * hidden tab, Playwright's `clock.fastForward`), the missed fixes arrive as one batch.
 */
export function startSimulatedGps(services: Services): void {
  const handleFixes = createFixBatchHandler(services);
  const selectTrack = createTrackSelector();
  const enqueueTask = createTaskQueue();
  let lastFixMs = Date.now();

  async function emitFixes(nowMs: number): Promise<void> {
    const userServices = await services.loadUserServices();
    const track = await selectTrack(userServices);
    if (track !== currentTrack) {
      currentTrack = track;
      getPosition = createTrackWalker(track);
    }

    const recording = userServices?.recorder.store.getState().outing?.recording;
    const gps = gpsStore.getState();
    const speedMps = recording?.state === 'recording' ? gps.speedKmh / KMH_PER_MPS : 0;
    const fixes: LocationFix[] = [];
    let walkedM = recording ? gps.walkedM : 0;
    lastFixMs = Math.max(lastFixMs, nowMs - MAX_BATCH_DURATION_MS);
    while (lastFixMs + FIX_INTERVAL_MS <= nowMs) {
      lastFixMs += FIX_INTERVAL_MS;
      walkedM += (speedMps * FIX_INTERVAL_MS) / 1000;
      fixes.push(buildFix(walkedM, speedMps, lastFixMs));
    }
    if (walkedM !== gps.walkedM) gpsStore.setState({ walkedM });

    const lastFix = fixes.at(-1);
    if (!lastFix || !gps.hasSignal || gps.access !== 'granted') return;
    fixListeners.forEach((listener) => listener(lastFix));
    if (gps.hasBackgroundUpdates) await handleFixes(fixes);
  }

  setInterval(() => {
    const nowMs = Date.now();
    enqueueTask(() => emitFixes(nowMs)).catch(reportError);
  }, FIX_INTERVAL_MS);
}
