import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildFix } from '@test/builders/fixBuilders';
import { advanceClock, createRecordingContext } from '@test/support/outingActions';
import { pressControl } from '@test/support/pressControl';
import { renderApp } from '@test/support/renderApp';

jest.useFakeTimers();

const openUrl = jest.spyOn(Linking, 'openURL');

async function renderOfflineSosSheet({ hasFix = true } = {}) {
  const context = await createRecordingContext();
  if (hasFix)
    await context.recorder.handleFixes([
      buildFix({ lat: 45.20898, lon: 6.09975, altitudeM: 1377, accuracyM: 45 }),
    ]);
  advanceClock(12);
  context.platform.setOnline(false);
  await renderApp({ url: '/follow', context });
  await pressControl('SOS');
  return context;
}

beforeEach(() => {
  openUrl.mockReset().mockResolvedValue(undefined);
});

it('shows the last fix, even one too inaccurate to record', async () => {
  await renderOfflineSosSheet();

  for (const label of [
    'Degrés décimaux 45.20898, 6.09975',
    `Degrés, minutes, secondes 45° 12' 32" N, 6° 05' 59" E`,
    'Altitude 1 377 m',
    'Précision ± 45 m',
    'Âge du relevé 12 s',
  ]) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

it('calls 112 only after a confirmation', async () => {
  await renderOfflineSosSheet();
  await pressControl('Appeler le 112');
  expect(openUrl).not.toHaveBeenCalled();

  await pressControl('Appeler');

  expect(openUrl).toHaveBeenCalledWith('tel:112');
});

it('drafts a text to 114 with the position', async () => {
  await renderOfflineSosSheet();

  await pressControl('SMS au 114');

  expect(decodeURIComponent(openUrl.mock.lastCall?.[0] ?? '')).toMatch(
    /^sms:114.body=.*secours.*45\.20898, 6\.09975/,
  );
});

it('sends the position through the share sheet', async () => {
  const { platform } = await renderOfflineSosSheet();

  await pressControl('Envoyer ma position');

  expect(platform.shareSheet.sharedTexts).toEqual([expect.stringContaining('45.20898, 6.09975')]);
});

it('still offers the call without a position', async () => {
  await renderOfflineSosSheet({ hasFix: false });

  expect(screen.getByText(/Position inconnue/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Appeler le 112' })).toBeEnabled();
});

it('says what to do when the device cannot send a text', async () => {
  await renderOfflineSosSheet();
  openUrl.mockRejectedValue(new Error('No application handles sms:'));

  await pressControl('SMS au 114');

  expect(
    await screen.findByText(/Passez par l’application Téléphone ou Messages/),
  ).toBeOnTheScreen();
});
