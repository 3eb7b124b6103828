import type { Outing } from './outing';
import type { OutingRepository } from './outingRepository';
import type { Recording } from './recording';
import type { RecordedPoint } from './sampling';

const SAVE_INTERVAL_MS = 30_000;

/** Buffers one outing's new points. After a failed save they stay buffered for the next one. */
export function createOutingWriter(repository: OutingRepository) {
  let unsavedPoints: RecordedPoint[] = [];
  let savedRecording: Recording | null = null;
  // The first batch is always due: Android may destroy a headless runtime after each task.
  let savedAtMs = -Infinity;

  return {
    addPoints(points: readonly RecordedPoint[]): void {
      unsavedPoints = unsavedPoints.concat(points);
    },

    isSaveDue({ lastFix }: Outing): boolean {
      return lastFix !== null && lastFix.timestampMs - savedAtMs >= SAVE_INTERVAL_MS;
    },

    async saveOuting({ recording, guidance, lastFix }: Outing): Promise<void> {
      savedAtMs = lastFix?.timestampMs ?? savedAtMs;
      await repository.appendEntry({ points: unsavedPoints, guidance, lastFix });
      unsavedPoints = [];
      if (recording !== savedRecording) await repository.writeRecording(recording);
      savedRecording = recording;
    },
  };
}
