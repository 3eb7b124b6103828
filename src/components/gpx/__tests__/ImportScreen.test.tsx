import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { redirectSystemPath } from '@/app/+native-intent';
import { createTestContext } from '@test/createTestContext';
import { buildGpx, buildGpxTrack, buildTimedGpxPoints } from '@test/gpxBuilders';
import { renderApp } from '@test/renderApp';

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

  it('says when other tracks are left out', async () => {
    await openFile(buildGpx(buildGpxTrack().repeat(3)));

    expect(await screen.findByText(/en contient 2 autres/)).toBeOnTheScreen();
  });

  it('explains a file that holds only waypoints', async () => {
    await openFile(buildGpx('<wpt lat="45" lon="6"/>'));

    expect(await screen.findByText('Ce fichier ne contient que des repères')).toBeOnTheScreen();
  });
});
