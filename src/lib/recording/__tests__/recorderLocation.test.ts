import { buildFollowedRoute } from '@test/builders/outingBuilders';
import { createTestContext } from '@test/support/createTestContext';
import { createRecordingContext, deliverFixes, getOuting } from '@test/support/outingActions';

import { getElapsedS } from '../recording';

const PAUSE_TIMEOUT_S = 30 * 60;

describe('background location', () => {
  it('runs from the start until the stop', async () => {
    const { recorder, platform } = await createRecordingContext();
    expect(platform.location.hasBackgroundUpdates).toBe(true);

    await recorder.stopOuting();

    expect(platform.location.hasBackgroundUpdates).toBe(false);
  });

  it('stops when the outing cannot be stored', async () => {
    const { recorder, platform } = await createTestContext();
    jest.spyOn(platform.files, 'writeText').mockRejectedValue(new Error('disk full'));

    const start = recorder.startOuting({
      name: 'Crête',
      sport: 'hike',
      route: buildFollowedRoute(),
    });

    await expect(start).rejects.toThrow('disk full');
    expect(platform.location.hasBackgroundUpdates).toBe(false);
  });

  it('stops at launch when no outing needs it', async () => {
    const { recorder, platform } = await createTestContext();
    platform.location.hasBackgroundUpdates = true;

    recorder.start();
    await recorder.close();

    expect(platform.location.hasBackgroundUpdates).toBe(false);
  });

  it('stops at sign-out', async () => {
    const { session, platform } = await createRecordingContext();

    await session.signOut('expired');

    expect(platform.location.hasBackgroundUpdates).toBe(false);
  });
});

describe('a long pause', () => {
  async function createPausedContext({ pauseS = PAUSE_TIMEOUT_S + 1, accuracyM = 5 } = {}) {
    const context = await createRecordingContext();
    await deliverFixes(context.recorder, { durationS: 101 });
    await context.recorder.pauseOuting();
    await deliverFixes(context.recorder, { durationS: pauseS, accuracyM });
    return context;
  }

  it('keeps background location for 30 minutes', async () => {
    const { platform } = await createPausedContext({ pauseS: PAUSE_TIMEOUT_S });

    expect(platform.location.hasBackgroundUpdates).toBe(true);
  });

  it('stops it after that, even when every fix is inaccurate', async () => {
    const { platform } = await createPausedContext({ accuracyM: 500 });

    expect(platform.location.hasBackgroundUpdates).toBe(false);
  });

  it('announces the stop once', async () => {
    const { platform } = await createPausedContext({ pauseS: PAUSE_TIMEOUT_S + 10 });

    expect(platform.notifications.history).toMatchObject([{ title: 'Suivi de position arrêté' }]);
  });

  it('continues the same activity on resume', async () => {
    const { recorder, platform } = await createPausedContext();

    await recorder.resumeOuting();
    await deliverFixes(recorder, { durationS: 101, northM: 3000 });

    const { recording, track } = getOuting(recorder);
    expect(platform.location.hasBackgroundUpdates).toBe(true);
    expect(getElapsedS(recording, Date.now())).toBe(202);
    expect(track.distanceM).toBeCloseTo(200, 0);
  });
});
