import { getProgressM } from '@/lib/guidance/routeProgress';
import { buildFixSequence } from '@test/builders/fixBuilders';
import { buildFollowedRoute } from '@test/builders/outingBuilders';
import { buildTrackFromOffsets } from '@test/builders/trackBuilders';
import { createTestContext, type TestContext } from '@test/support/createTestContext';
import {
  advanceClock,
  createRecordingContext,
  deliverFixes,
  getOuting,
} from '@test/support/outingActions';

import { getElapsedS } from '../recording';

async function restartRecorder({ platform }: TestContext) {
  return (await createTestContext(platform)).recorder;
}

describe('after a kill', () => {
  it.each([1, 29, 31, 60, 89])('has lost at most 30 s of a %i s walk', async (durationS) => {
    const context = await createRecordingContext();
    await deliverFixes(context.recorder, { durationS });

    const { track } = getOuting(await restartRecorder(context));

    expect(Date.now() - Date.parse(track.tail.at(-1)?.t ?? '')).toBeLessThanOrEqual(30_000);
  });

  it('has lost only the entry that was being written', async () => {
    const context = await createRecordingContext();
    const { files } = context.platform;
    const appendText = files.appendText.bind(files);
    await deliverFixes(context.recorder, { durationS: 61 });
    jest
      .spyOn(files, 'appendText')
      .mockImplementationOnce((path, text) => appendText(path, text.slice(0, 100)));
    await deliverFixes(context.recorder, { durationS: 30, northM: 61 });

    const { track } = getOuting(await restartRecorder(context));

    expect(track.distanceM).toBeCloseTo(60, 0);
  });

  it('keeps recording when the process restarts at once', async () => {
    const context = await createRecordingContext();
    await deliverFixes(context.recorder, { durationS: 70 });

    const recorder = await restartRecorder(context);
    await deliverFixes(recorder, { durationS: 31, northM: 70 });

    expect(getOuting(recorder).track.distanceM).toBeCloseTo(100, 0);
  });

  it('counts the hours during which the app was closed as a pause', async () => {
    const context = await createRecordingContext();
    await deliverFixes(context.recorder, { durationS: 61 });
    advanceClock(3 * 3600);

    const recorder = await restartRecorder(context);
    await recorder.resumeOuting();

    expect(getElapsedS(getOuting(recorder).recording, Date.now())).toBe(61);
  });

  it('stops location, and says so, when a fix wakes an app that was quit', async () => {
    const context = await createRecordingContext();
    advanceClock(3600);

    await deliverFixes(await restartRecorder(context), { durationS: 1 });

    expect(context.platform.location.hasBackgroundUpdates).toBe(false);
    expect(context.platform.notifications.history).toMatchObject([
      { body: expect.stringContaining('Lacet s’est fermé') },
    ]);
  });

  it.each([
    { leg: 'going', outboundS: 200, returnS: 0, expectedKm: 2 },
    { leg: 'returning', outboundS: 500, returnS: 300, expectedKm: 8 },
  ])('is still $leg at km 2 of an out-and-back', async ({ outboundS, returnS, expectedKm }) => {
    const points = buildTrackFromOffsets([
      [0, 0],
      [0, 5000],
      [0, 0],
    ]);
    const context = await createRecordingContext({ route: buildFollowedRoute({ points }) });
    await deliverFixes(context.recorder, { durationS: outboundS, speedMps: 10 });
    await deliverFixes(context.recorder, { durationS: returnS, speedMps: -10, northM: 5000 });

    const recorder = await restartRecorder(context);
    await deliverFixes(recorder, { durationS: 1, speedMps: 0, northM: 2000 });

    expect(getProgressM(getOuting(recorder).guidance.progress) / 1000).toBeCloseTo(expectedKm, 1);
  });

  it('brings back a stopped activity whole, with its edited details', async () => {
    const context = await createRecordingContext();
    await deliverFixes(context.recorder, { durationS: 45, climbRateMps: 1 });
    await context.recorder.stopOuting();
    await context.recorder.updateDetails({ name: 'Tour du lac' });

    const recorder = await restartRecorder(context);

    expect(getOuting(recorder)).toEqual(getOuting(context.recorder));
  });
});

it('appends only the new points at each save', async () => {
  const { recorder, platform } = await createRecordingContext();
  const appendText = jest.spyOn(platform.files, 'appendText');

  await deliverFixes(recorder, { durationS: 121 });

  const pointCounts = appendText.mock.calls.map(([, text]) => text.match(/"t":/g)?.length);
  expect(pointCounts).toEqual([1, 15, 15, 15, 15]);
});

it('records overlapping task runs once', async () => {
  const context = await createRecordingContext();
  const fixes = buildFixSequence({ durationS: 101 });

  await Promise.all([
    context.recorder.handleFixes(fixes.slice(0, 70)),
    context.recorder.handleFixes(fixes.slice(40)),
  ]);

  expect(getOuting(await restartRecorder(context)).track.distanceM).toBeCloseTo(100, 0);
});

it('saves the points of a failed write once the disk has room', async () => {
  const context = await createRecordingContext();
  jest.spyOn(context.platform.files, 'appendText').mockRejectedValueOnce(new Error('disk full'));
  jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);

  await deliverFixes(context.recorder, { durationS: 31 });

  expect(getOuting(await restartRecorder(context)).track).toEqual(
    getOuting(context.recorder).track,
  );
});

it('keeps the outing for the next sign-in when the session expires', async () => {
  const context = await createRecordingContext();
  await deliverFixes(context.recorder, { durationS: 21 });

  await context.session.signOut('expired');

  expect(getOuting(await restartRecorder(context)).track.distanceM).toBeCloseTo(20, 0);
});

it('does not overwrite an unsaved outing with a new one', async () => {
  const { recorder } = await createRecordingContext();
  await recorder.stopOuting();

  await recorder.startOuting({ name: 'Autre sortie', sport: 'bike', route: null });

  expect(getOuting(recorder).recording.details.name).toBe('Sortie du matin');
});

it('leaves no file behind once the outing is removed', async () => {
  const { recorder, storage } = await createRecordingContext({ route: buildFollowedRoute() });
  await recorder.stopOuting();

  await recorder.removeOuting();

  expect(await storage.getSizeBytes()).toBe(0);
});
