import type { RouteFormValues } from '@/lib/routes/routeFormSchema';

const MAX_TRACKED_PAUSE_MS = 30 * 60_000;

/** What the user can change in the summary. */
export interface ActivityDetails extends RouteFormValues {
  photoKeys: string[];
}

/** The small, persisted part of an outing. Its points are in the journal. */
export type Recording = {
  id: string;
  details: ActivityDetails;
  startedAtMs: number;
  /** Total of the pauses that have ended. */
  pausedMs: number;
  /** Time of the start or of the last resume. */
  segmentStartedAtMs: number;
} & ({ state: 'recording' } | { state: InactiveState; segmentEndedAtMs: number });

/** `suspended` is a pause during which background location is off. */
export type InactiveState = 'paused' | 'suspended' | 'stopped';

export function createRecording(
  id: string,
  { name, sport }: Pick<ActivityDetails, 'name' | 'sport'>,
  nowMs: number,
): Recording {
  return {
    id,
    details: {
      name,
      sport,
      description: '',
      visibility: 'private',
      isPrivacyTrimEnabled: true,
      photoKeys: [],
    },
    state: 'recording',
    startedAtMs: nowMs,
    pausedMs: 0,
    segmentStartedAtMs: nowMs,
  };
}

/** A segment that has already ended keeps its end time. */
export function endSegment(recording: Recording, state: InactiveState, nowMs: number): Recording {
  return { ...recording, state, segmentEndedAtMs: getSegmentEndMs(recording, nowMs) };
}

export function startSegment(recording: Recording, nowMs: number): Recording {
  if (recording.state === 'recording') return recording;
  const { segmentEndedAtMs, ...fields } = recording;
  return {
    ...fields,
    state: 'recording',
    pausedMs: recording.pausedMs + nowMs - segmentEndedAtMs,
    segmentStartedAtMs: nowMs,
  };
}

/** Pauses excluded. */
export function getElapsedS(recording: Recording, nowMs: number): number {
  const elapsedMs = getSegmentEndMs(recording, nowMs) - recording.startedAtMs - recording.pausedMs;
  return Math.max(0, Math.floor(elapsedMs / 1000));
}

/** Judges by the fix's own time, since a batch may arrive after a pause or a resume. */
export function isInCurrentSegment(recording: Recording, timestampMs: number): boolean {
  return (
    timestampMs >= recording.segmentStartedAtMs &&
    timestampMs <= getSegmentEndMs(recording, Infinity)
  );
}

export function needsBackgroundLocation({ state }: Recording): boolean {
  return state === 'recording' || state === 'paused';
}

export function hasPauseTimedOut(recording: Recording, timestampMs: number): boolean {
  return (
    recording.state === 'paused' && timestampMs - recording.segmentEndedAtMs > MAX_TRACKED_PAUSE_MS
  );
}

function getSegmentEndMs(recording: Recording, nowMs: number): number {
  return recording.state === 'recording' ? nowMs : recording.segmentEndedAtMs;
}
