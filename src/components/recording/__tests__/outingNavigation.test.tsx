import { screen } from '@testing-library/react-native';

import { createTestContext } from '@test/support/createTestContext';
import { advanceClock, createRecordingContext, deliverFixes } from '@test/support/outingActions';
import { pressControl } from '@test/support/pressControl';
import { renderApp } from '@test/support/renderApp';

async function createWalkedContext() {
  const context = await createRecordingContext();
  await deliverFixes(context.recorder, { durationS: 601, speedMps: 2 });
  return context;
}

it.each(['/', '/start', '/maps', '/profile'])(
  'leads back to the outing from the bar on %s',
  async (url) => {
    await renderApp({ url, context: await createWalkedContext() });

    await pressControl(/Enregistrement/);

    expect(await screen.findByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  },
);

it('does not start another route during an outing', async () => {
  await renderApp({ url: '/follow?routeId=other-route-id', context: await createWalkedContext() });

  expect(await screen.findByRole('heading', { name: 'Une sortie est en cours' })).toBeOnTheScreen();
});

describe('at the launch after a kill', () => {
  async function renderRelaunchedApp() {
    const { platform } = await createWalkedContext();
    advanceClock(3600);
    return renderApp({ context: await createTestContext(platform) });
  }

  it('keeps background location off until the user has answered', async () => {
    const { platform } = await renderRelaunchedApp();

    expect(
      await screen.findByRole('heading', { name: 'Reprendre votre sortie ?' }),
    ).toBeOnTheScreen();
    expect(platform.location.hasBackgroundUpdates).toBe(false);
  });

  it('resumes from the saved figures', async () => {
    await renderRelaunchedApp();

    await pressControl('Reprendre');

    await screen.findByRole('button', { name: 'Pause' });
    expect(screen.getByLabelText('Durée 10:01')).toBeOnTheScreen();
  });

  it('asks again for a one-time permission that has expired', async () => {
    const { platform } = await renderRelaunchedApp();
    platform.location.access = 'undetermined';

    await pressControl('Reprendre');

    expect(await screen.findByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });

  it('links to the settings when the permission was revoked', async () => {
    const { platform } = await renderRelaunchedApp();
    platform.location.access = 'denied';

    await pressControl('Reprendre');
    await pressControl('Ouvrir les réglages');

    expect(platform.systemSettings.openedPages).toEqual(['app']);
  });

  it('finishes into the summary', async () => {
    await renderRelaunchedApp();

    await pressControl('Terminer');

    expect(await screen.findByLabelText('Durée, hors pauses 10 min')).toBeOnTheScreen();
  });

  it('reopens the summary of a stopped, unsaved activity', async () => {
    const { recorder, platform } = await createWalkedContext();
    await recorder.stopOuting();

    await renderApp({ context: await createTestContext(platform) });

    expect(await screen.findByRole('button', { name: 'Enregistrer la sortie' })).toBeOnTheScreen();
  });
});
