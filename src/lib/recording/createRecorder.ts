import { createStore } from 'zustand/vanilla';

import { createTaskQueue } from '@/lib/async/createTaskQueue';
import { reportError } from '@/lib/errors/reportError';
import { toggleAlertMute } from '@/lib/guidance/offRoute';
import type { UserContext } from '@/lib/services/types';
import type { LocationFix } from '@/platform/location';
import type { Platform } from '@/platform/platform';

import {
  applyFixes,
  deactivateOuting,
  type FollowedRoute,
  type Outing,
  restoreOuting,
} from './outing';
import { createOutingNotifier } from './outingNotifier';
import { createOutingRepository } from './outingRepository';
import { createOutingWriter } from './outingWriter';
import {
  type ActivityDetails,
  createRecording,
  hasPauseTimedOut,
  type InactiveState,
  needsBackgroundLocation,
  startSegment,
} from './recording';

export interface RecorderState {
  outing: Outing | null;
  /** True from the restart of an unfinished outing until the user resumes or finishes it. */
  isRecoveryPending: boolean;
  hasSaveFailed: boolean;
}

interface RecorderDependencies extends Pick<UserContext, 'preferences' | 'storage'> {
  platform: Pick<Platform, 'location' | 'notifications'>;
  createId: () => string;
}

interface OutingPlan extends Pick<ActivityDetails, 'name' | 'sport'> {
  route: FollowedRoute | null;
}

const IDLE_STATE: RecorderState = { outing: null, isRecoveryPending: false, hasSaveFailed: false };

/** Owns the current outing. The screens and the background task share it, one operation at a time. */
export function createRecorder(dependencies: RecorderDependencies) {
  const { location } = dependencies.platform;
  const store = createStore<RecorderState>(() => IDLE_STATE);
  const enqueueTask = createTaskQueue();
  const notifier = createOutingNotifier(dependencies);
  const repository = createOutingRepository(dependencies.storage);
  let writer = createOutingWriter(repository);
  let isUiMounted = false;

  function enqueueOutingTask(task: (outing: Outing) => Promise<void>): Promise<void> {
    return enqueueTask(async () => {
      const { outing } = store.getState();
      if (outing) await task(outing);
    });
  }

  function getTrackedOuting(): Outing | null {
    const { outing } = store.getState();
    return outing && needsBackgroundLocation(outing.recording) ? outing : null;
  }

  const startLocationUpdates = () => location.startBackgroundUpdates(notifier.getTrackingNotice());

  /** On a full disk the outing carries on in memory, and the screen shows a warning. */
  async function saveOuting(outing: Outing): Promise<void> {
    store.setState({ outing });
    try {
      await writer.saveOuting(outing);
      store.setState({ hasSaveFailed: false });
    } catch (error) {
      reportError(error);
      store.setState({ hasSaveFailed: true });
    }
  }

  async function endActiveSegment(outing: Outing, state: InactiveState): Promise<void> {
    const inactiveOuting = deactivateOuting(outing, state, Date.now());
    await saveOuting(inactiveOuting);
    await notifier.notifyGuidanceChange(outing.guidance, inactiveOuting.guidance);
    if (!needsBackgroundLocation(inactiveOuting.recording)) await location.stopBackgroundUpdates();
  }

  async function processFixes(previous: Outing, fixes: readonly LocationFix[]): Promise<void> {
    const { outing, newPoints } = applyFixes(previous, fixes);
    writer.addPoints(newPoints);
    store.setState({ outing });
    await notifier.notifyGuidanceChange(previous.guidance, outing.guidance);

    if (outing.lastFix && hasPauseTimedOut(outing.recording, outing.lastFix.timestampMs)) {
      await endActiveSegment(outing, 'suspended');
      await notifier.notifySuspension('longPause');
    } else if (writer.isSaveDue(outing)) {
      await saveOuting(outing);
    }
  }

  /** The task stays registered after the app is quit, so the system can still deliver fixes. */
  async function stopUnneededUpdates(): Promise<void> {
    await location.stopBackgroundUpdates();
    if (store.getState().isRecoveryPending && !isUiMounted)
      await notifier.notifySuspension('appClosed');
  }

  async function endRecovery(): Promise<void> {
    store.setState({ isRecoveryPending: false });
    await notifier.dismissSuspension();
  }

  return {
    store,
    endRecovery,

    async load(): Promise<void> {
      const outing = await repository.readOuting();
      if (!outing) return;
      store.setState({
        outing: restoreOuting(outing, Date.now()),
        isRecoveryPending: outing.recording.state !== 'stopped',
      });
    },

    /** Android's foreground service does not survive a kill, and can start only from the UI. */
    start(): () => void {
      isUiMounted = true;
      enqueueTask(() =>
        getTrackedOuting() ? startLocationUpdates() : location.stopBackgroundUpdates(),
      ).catch(reportError);
      return () => {
        isUiMounted = false;
      };
    },

    close: () =>
      enqueueOutingTask(async (outing) => {
        if (needsBackgroundLocation(outing.recording)) await endActiveSegment(outing, 'suspended');
      }),

    handleFixes: (fixes: readonly LocationFix[]) =>
      enqueueTask(() => {
        const outing = getTrackedOuting();
        return outing ? processFixes(outing, fixes) : stopUnneededUpdates();
      }),

    /** Does nothing while an outing exists, so that an unsaved one is never overwritten. */
    startOuting: ({ route, ...details }: OutingPlan) =>
      enqueueTask(async () => {
        if (store.getState().outing) return;
        await startLocationUpdates();
        try {
          const recording = createRecording(dependencies.createId(), details, Date.now());
          writer = createOutingWriter(repository);
          store.setState({ outing: await repository.createOuting(recording, route) });
        } catch (error) {
          await location.stopBackgroundUpdates();
          throw error;
        }
      }),

    pauseOuting: () =>
      enqueueOutingTask(async (outing) => {
        if (outing.recording.state === 'recording') await endActiveSegment(outing, 'paused');
      }),

    resumeOuting: () =>
      enqueueOutingTask(async (outing) => {
        await startLocationUpdates();
        await saveOuting({ ...outing, recording: startSegment(outing.recording, Date.now()) });
        await endRecovery();
      }),

    stopOuting: () =>
      enqueueOutingTask(async (outing) => {
        await endActiveSegment(outing, 'stopped');
        await endRecovery();
      }),

    toggleAlertMute: () =>
      enqueueOutingTask(({ guidance, ...outing }) =>
        saveOuting({
          ...outing,
          guidance: { ...guidance, offRoute: toggleAlertMute(guidance.offRoute) },
        }),
      ),

    updateDetails: (changes: Partial<ActivityDetails>) =>
      enqueueOutingTask(({ recording, ...outing }) =>
        saveOuting({
          ...outing,
          recording: { ...recording, details: { ...recording.details, ...changes } },
        }),
      ),

    removeOuting: () =>
      enqueueTask(async () => {
        await repository.removeOuting();
        store.setState(IDLE_STATE);
      }),
  };
}

export type Recorder = ReturnType<typeof createRecorder>;
