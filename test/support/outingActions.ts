import type { Recorder } from '@/lib/recording/createRecorder';
import type { FollowedRoute, Outing } from '@/lib/recording/outing';
import type { Sport } from '@/lib/routes/types';
import { buildFixSequence, type FixSequenceOptions } from '@test/builders/fixBuilders';

import { createTestContext, type TestContext } from './createTestContext';

/** Freezes `Date.now()` at `durationS` past its current value. Timers are unaffected. */
export function advanceClock(durationS: number): void {
  const nowMs = Date.now() + durationS * 1000;
  jest.spyOn(Date, 'now').mockReturnValue(nowMs);
}

/** Freezes `Date.now()` on a whole second, so that elapsed times are exact. */
function freezeClock(): void {
  jest.spyOn(Date, 'now').mockReturnValue(new Date(2027, 0, 9, 9).getTime());
}

interface RecordingContextOptions {
  route?: FollowedRoute | null;
  sport?: Sport;
}

/** A test context whose recorder has just started an outing, on a frozen clock. */
export async function createRecordingContext({
  route = null,
  sport = 'hike',
}: RecordingContextOptions = {}): Promise<TestContext> {
  freezeClock();
  const context = await createTestContext();
  await context.recorder.startOuting({ name: 'Sortie du matin', sport, route });
  return context;
}

/** Delivers one batch per second, as the background task does, and advances the clock with it. */
export async function deliverFixes(recorder: Recorder, options: FixSequenceOptions): Promise<void> {
  for (const fix of buildFixSequence(options)) {
    advanceClock(1);
    await recorder.handleFixes([fix]);
  }
}

export function getOuting(recorder: Recorder): Outing {
  const { outing } = recorder.store.getState();
  if (!outing) throw new Error('The recorder has no outing');
  return outing;
}
