import { buildFixSequence } from '@test/builders/fixBuilders';
import { buildFollowedRoute } from '@test/builders/outingBuilders';
import { createRecordingContext, deliverFixes, getOuting } from '@test/support/outingActions';

async function createOnRouteContext() {
  const context = await createRecordingContext({ route: buildFollowedRoute() });
  await deliverFixes(context.recorder, { durationS: 5 });
  return { ...context, notifications: context.platform.notifications };
}

it('sends a notification with distance and direction, and a haptic', async () => {
  const { recorder, notifications } = await createOnRouteContext();

  await deliverFixes(recorder, { eastM: 80, durationS: 25 });

  expect(notifications.history).toMatchObject([
    { title: 'Vous quittez l’itinéraire', body: 'Le tracé est à 80\u00A0m, à l’ouest.' },
  ]);
  expect(notifications.hapticCount).toBe(1);
});

it('uses the chosen language and units', async () => {
  const { recorder, notifications, preferences } = await createOnRouteContext();
  await preferences.update({ language: 'en', units: 'imperial' });

  await deliverFixes(recorder, { eastM: 80, durationS: 25 });

  expect(notifications.history).toMatchObject([
    { title: 'You are off route', body: expect.stringContaining('260\u00A0ft') },
  ]);
});

it('points the way once when the route has not been reached yet', async () => {
  const { recorder, platform } = await createRecordingContext({ route: buildFollowedRoute() });

  await deliverFixes(recorder, { northM: -1000, durationS: 300 });

  expect(platform.notifications.history).toMatchObject([
    { title: 'Rejoignez l’itinéraire', body: expect.stringContaining('au nord') },
  ]);
});

it('dismisses the notification on return to the route', async () => {
  const { recorder, notifications } = await createOnRouteContext();
  await deliverFixes(recorder, { eastM: 80, durationS: 25 });

  await deliverFixes(recorder, { durationS: 1 });

  expect(notifications.visibleIds.size).toBe(0);
});

it('stays silent when a late batch ends back on the route', async () => {
  const { recorder, notifications } = await createOnRouteContext();

  await recorder.handleFixes([
    ...buildFixSequence({ eastM: 80, durationS: 60 }),
    ...buildFixSequence({ startMs: Date.now() + 60_000, durationS: 5 }),
  ]);

  expect(notifications.history).toEqual([]);
});

it('stays silent during a pause', async () => {
  const { recorder, notifications } = await createOnRouteContext();
  await recorder.pauseOuting();

  await deliverFixes(recorder, { eastM: 80, durationS: 60 });

  expect(notifications.history).toEqual([]);
});

it('stays silent when only inaccurate fixes are off route', async () => {
  const { recorder, notifications } = await createOnRouteContext();

  await deliverFixes(recorder, { eastM: 80, accuracyM: 90, durationS: 60 });

  expect(notifications.history).toEqual([]);
});

it('keeps recording when a notification fails', async () => {
  const { recorder, notifications } = await createOnRouteContext();
  jest.spyOn(notifications, 'show').mockRejectedValue(new Error('not permitted'));
  jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);

  await deliverFixes(recorder, { eastM: 80, durationS: 60 });

  expect(getOuting(recorder).lastFix?.timestampMs).toBe(Date.now());
});
