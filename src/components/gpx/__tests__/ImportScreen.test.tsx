import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { redirectSystemPath } from '@/app/+native-intent';
import { buildGpx, buildGpxTrack, buildTimedGpxPoints } from '@test/builders/gpxBuilders';
import { createFakePlatform } from '@test/fakes/createFakePlatform';
import { createTestContext } from '@test/support/createTestContext';
import { pressControl } from '@test/support/pressControl';
import { receiveUrl } from '@test/support/receiveUrl';
import { renderApp, renderSignedOutApp } from '@test/support/renderApp';

jest.useFakeTimers();

const PLAIN_FILE = buildGpx(buildGpxTrack());
const TIMED_FILE = buildGpx(
  buildGpxTrack({
    segments: [buildTimedGpxPoints('2026-07-14T08:00:00Z', '2026-07-14T09:00:00Z')],
  }),
);

/** Opens `text` as another app does, under a URI that holds percent escapes. */
async function openFile(text: string, { isOnline = true } = {}) {
  const context = await createTestContext();
  context.platform.setOnline(isOnline);
  const path = context.platform.files.addExternalFile('primary%3AMy%20hike~1', text);
  return renderApp({ context, url: redirectSystemPath({ path }) });
}

async function saveImport() {
  fireEvent.press(await screen.findByRole('button', { name: 'Ajouter à mes parcours' }));
  await screen.findByRole('button', { name: 'Exporter' });
}

describe('import screen', () => {
  it('uploads the route with its elevations and its original file', async () => {
    const { fakeApi, userId } = await openFile(PLAIN_FILE);

    await saveImport();

    await waitFor(() =>
      expect(fakeApi.server.listRoutes(userId)).toMatchObject([
        { name: 'Crêt du Loup', climbM: expect.any(Number), fileKey: expect.any(String) },
      ]),
    );
  });

  it('saves offline, with an unknown climb', async () => {
    const { routes } = await openFile(PLAIN_FILE, { isOnline: false });

    await saveImport();

    expect(routes.store.getState().routes).toMatchObject([{ climbM: null, syncState: 'pending' }]);
  });

  it('keeps the times of the user’s own outing', async () => {
    const { routes } = await openFile(TIMED_FILE);
    fireEvent.press(await screen.findByRole('radio', { name: 'Ma sortie' }));

    await saveImport();

    expect(routes.store.getState().routes).toMatchObject([
      { kind: 'recorded', durationS: 3600, startedAt: '2026-07-14T08:00:00.000Z' },
    ]);
  });

  it('drops the times of a track imported as a route', async () => {
    const { routes } = await openFile(TIMED_FILE);

    await saveImport();

    expect(routes.store.getState().routes).toMatchObject([{ kind: 'planned', startedAt: null }]);
  });

  it('saves one route on a double tap', async () => {
    const { routes } = await openFile(PLAIN_FILE);
    const button = await screen.findByRole('button', { name: 'Ajouter à mes parcours' });

    fireEvent.press(button);
    fireEvent.press(button);
    await screen.findByRole('button', { name: 'Exporter' });

    expect(routes.store.getState().routes).toHaveLength(1);
  });

  it.each(['Ajouter à mes parcours', 'Retour'])(
    'removes the temporary copy of the file after "%s"',
    async (buttonName) => {
      const { platform } = await openFile(PLAIN_FILE);
      await screen.findByLabelText('Nom');

      await pressControl(buttonName);

      await waitFor(() => expect(platform.files.externalBytesByUri.size).toBe(0));
    },
  );

  it('saves a second file that arrives during the preview of the first', async () => {
    const { platform, routes } = await openFile(PLAIN_FILE);
    const secondFile = buildGpx(buildGpxTrack({ name: 'Lac Noir' }));
    await receiveUrl(platform.files.addExternalFile('second.gpx', secondFile));
    await screen.findByDisplayValue('Lac Noir');

    await saveImport();

    expect(routes.store.getState().routes).toMatchObject([{ name: 'Lac Noir' }]);
  });

  it('reports a link with a malformed uri as an unreadable file', async () => {
    await renderApp({ url: '/import?uri=~' });

    expect(await screen.findByText('Impossible d’ouvrir ce fichier')).toBeOnTheScreen();
  });

  it('says when other tracks are left out', async () => {
    await openFile(buildGpx(buildGpxTrack().repeat(3)));

    expect(await screen.findByText(/en contient 2 autres/)).toBeOnTheScreen();
  });

  it('explains a file that holds only waypoints', async () => {
    await openFile(buildGpx('<wpt lat="45" lon="6"/>'));

    expect(await screen.findByText('Ce fichier ne contient que des repères')).toBeOnTheScreen();
  });
});

describe('a file opened while signed out', () => {
  async function openFileSignedOut() {
    const platform = createFakePlatform();
    const path = platform.files.addExternalFile('hike.gpx', PLAIN_FILE);
    return renderSignedOutApp({ platform, url: redirectSystemPath({ path }) });
  }

  it('is announced on the sign-in screen', async () => {
    await openFileSignedOut();

    expect(await screen.findByText(/Connectez-vous pour importer/)).toBeOnTheScreen();
  });

  it('is previewed after sign-in', async () => {
    await openFileSignedOut();

    await pressControl('Continuer avec Apple');

    expect(await screen.findByLabelText('Nom')).toHaveDisplayValue('Crêt du Loup');
  });

  it('is not announced again after its preview', async () => {
    const { session } = await openFileSignedOut();
    await pressControl('Continuer avec Apple');
    await screen.findByLabelText('Nom');

    await act(() => session.signOut('requested'));

    await screen.findByLabelText('Votre adresse e-mail');
    expect(screen.queryByText(/Connectez-vous pour importer/)).not.toBeOnTheScreen();
  });
});
