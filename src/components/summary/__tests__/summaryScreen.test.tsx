import { screen, userEvent, waitFor } from '@testing-library/react-native';

import type { TestContext } from '@test/support/createTestContext';
import { advanceClock, createRecordingContext, deliverFixes } from '@test/support/outingActions';
import { pressControl } from '@test/support/pressControl';
import { renderApp } from '@test/support/renderApp';

/** Two legs of 1.2 km in 601 s, around a pause of 10 minutes and 3 km. */
async function createFinishedContext() {
  const context = await createRecordingContext();
  const { recorder } = context;
  await deliverFixes(recorder, { durationS: 601, speedMps: 2 });
  await recorder.pauseOuting();
  advanceClock(600);
  await recorder.resumeOuting();
  await deliverFixes(recorder, { durationS: 601, speedMps: 2, northM: 4200, altitudeM: 1500 });
  await recorder.stopOuting();
  return context;
}

async function renderSummary(context?: TestContext) {
  return renderApp({ url: '/summary', context: context ?? (await createFinishedContext()) });
}

async function saveActivity({ fakeApi, userId }: TestContext) {
  await pressControl('Enregistrer la sortie');
  await screen.findByText('Sortie enregistrée');
  await waitFor(() => expect(fakeApi.server.listRoutes(userId)).toHaveLength(1));
  return fakeApi.server.listRoutes(userId)[0];
}

async function attachPhoto({ media, platform, recorder }: TestContext) {
  const photoKey = await media.importFile(
    platform.files.addExternalFile('lac.jpg', 'jpeg bytes'),
    'photo',
  );
  await recorder.updateDetails({ photoKeys: [photoKey] });
}

it('shows the figures without the pause', async () => {
  await renderSummary();

  for (const label of [
    'Distance 2,4 km',
    'Durée, hors pauses 20 min',
    'Allure 8:21 /km',
    'Montée 0 m',
    'Point haut 1 500 m',
  ]) {
    expect(await screen.findByLabelText(label)).toBeOnTheScreen();
  }
});

it.each([
  { units: 'metric', expectedCount: 3 },
  { units: 'imperial', expectedCount: 2 },
] as const)('shows $expectedCount splits in $units units', async ({ units, expectedCount }) => {
  const context = await createFinishedContext();
  await context.account.setUnits(units);

  await renderSummary(context);

  expect(await screen.findAllByLabelText(/^Jusqu’à/)).toHaveLength(expectedCount);
});

it('saves and uploads a private activity whose figures exclude the pause', async () => {
  const route = await saveActivity(await renderSummary());

  expect(route).toMatchObject({
    kind: 'recorded',
    visibility: 'private',
    isPrivacyTrimEnabled: true,
    durationS: 1202,
    distanceM: expect.closeTo(2400, 0),
    climbM: 0,
  });
});

it('saves the edited name, sport and visibility', async () => {
  const context = await renderSummary();
  await pressControl('Modifier le nom et la description');
  await userEvent.paste(screen.getByLabelText('Nom'), 'Tour du lac');
  await pressControl('Enregistrer');
  await screen.findByRole('heading', { name: 'Tour du lac' });
  await pressControl('Trail', 'radio');
  await pressControl('Public', 'radio');

  const route = await saveActivity(context);

  expect(route).toMatchObject({ name: 'Tour du lac', sport: 'trail', visibility: 'public' });
});

it('uploads its photos with the activity', async () => {
  const context = await createFinishedContext();
  await attachPhoto(context);

  const route = await saveActivity(await renderSummary(context));

  expect(route?.photoKeys).toHaveLength(1);
});

it('keeps the activity when saving fails', async () => {
  const { platform, recorder } = await renderSummary();
  jest.spyOn(platform.files, 'writeText').mockRejectedValue(new Error('disk full'));

  await pressControl('Enregistrer la sortie');

  expect(await screen.findByText(/L’enregistrement a échoué/)).toBeOnTheScreen();
  expect(recorder.store.getState().outing).not.toBeNull();
});

it('keeps the activity when the deletion is not confirmed', async () => {
  const { recorder } = await renderSummary();

  await pressControl('Supprimer');
  await pressControl('Annuler');

  expect(recorder.store.getState().outing).not.toBeNull();
});

it('deletes the track and its photos after a confirmation', async () => {
  const context = await createFinishedContext();
  await attachPhoto(context);
  await renderSummary(context);

  await pressControl('Supprimer');
  await screen.findByRole('heading', { name: 'Supprimer cette sortie ?' });
  await pressControl('Supprimer');

  await screen.findByText('Sortie supprimée');
  expect(await context.storage.getSizeBytes()).toBe(0);
});

describe('under 2 points', () => {
  async function renderTooShortSummary() {
    const context = await createRecordingContext();
    await deliverFixes(context.recorder, { durationS: 1 });
    await context.recorder.stopOuting();
    await renderSummary(context);
  }

  it('says that there is nothing to save', async () => {
    await renderTooShortSummary();

    expect(
      await screen.findByRole('heading', { name: 'Aucune trace à enregistrer' }),
    ).toBeOnTheScreen();
  });

  it('can resume the outing', async () => {
    await renderTooShortSummary();

    await pressControl('Reprendre la sortie');

    expect(await screen.findByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });
});
