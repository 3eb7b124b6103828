import { act, fireEvent, screen } from '@testing-library/react-native';

import { computeBbox } from '@/lib/geo/bbox';
import { POLL_INTERVAL_MS } from '@/lib/offline/areaDownloader';
import type { OfflineArea } from '@/lib/offline/offlineArea';
import { buildArea, storeArea } from '@test/builders/offlineAreaBuilders';
import { buildNewRoute } from '@test/builders/routeBuilders';
import { getSourceCoordinates } from '@test/fakes/fakeMap';
import { createTestContext } from '@test/support/createTestContext';
import { renderApp } from '@test/support/renderApp';

const runNextPoll = () => act(() => jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS));

async function renderAreas(...areas: OfflineArea[]) {
  const context = await createTestContext();
  for (const area of areas) await storeArea(context, area);
  await renderApp({ url: '/maps', context });
  await runNextPoll();
  return context;
}

async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await runNextPoll();
}

async function openRouteChooser(routeNames: string[]) {
  const context = await createTestContext();
  for (const name of routeNames) await context.routes.createRoute(buildNewRoute({ name }));
  await renderApp({ url: '/maps', context });
  await pressButton('Télécharger autour d’un parcours');
}

beforeEach(() => jest.useFakeTimers());

describe('areas', () => {
  it('invites a first download', async () => {
    await renderAreas();

    expect(await screen.findByRole('heading', { name: /Emportez la carte/ })).toBeOnTheScreen();
  });

  it('lists a ready area with its size and date', async () => {
    await renderAreas(buildArea());

    expect(await screen.findByText('24 Mo · 8 janv. 2027')).toBeOnTheScreen();
  });

  it('shows the storage used and free', async () => {
    await renderAreas(buildArea({ bytes: 24e6 }), buildArea({ bytes: 62e6 }));

    expect(await screen.findByText('14,2 Go libres')).toBeOnTheScreen();
    expect(screen.getByText('86')).toBeOnTheScreen();
  });

  it('warns when free storage has dropped under 200 MB in the background', async () => {
    const { platform } = await renderAreas(buildArea());
    await screen.findByText('14,2 Go libres');

    platform.files.freeBytes = 199e6;
    act(() => platform.appLifecycle.setInForeground(true));

    expect(await screen.findByText(/Il reste moins de 200 Mo/)).toBeOnTheScreen();
  });

  it('shows the progress of a download', async () => {
    await renderAreas(
      buildArea({ bytes: 15e6, estimatedBytes: 24e6, progress: 0.63 }, { state: 'downloading' }),
    );

    expect(await screen.findByText('15 Mo sur 24 · 63 %')).toBeOnTheScreen();
  });

  it('cancels a download', async () => {
    const { platform } = await renderAreas(buildArea({ progress: 0.5 }, { state: 'downloading' }));

    await pressButton('Annuler le téléchargement de « Boucle des lacs »');

    expect(await screen.findByText('Téléchargement annulé')).toBeOnTheScreen();
    expect(platform.offlinePacks.packs.size).toBe(0);
  });

  it('retries a failed download', async () => {
    await renderAreas(buildArea({ progress: 0.41 }, { state: 'failed', failure: 'stalled' }));
    await screen.findByText('Connexion perdue à 41 %');

    await pressButton('Réessayer');

    expect(
      await screen.findByRole('progressbar', { name: 'Téléchargement de « Boucle des lacs »' }),
    ).toBeOnTheScreen();
  });

  it.each([
    { answer: 'Supprimer', expectedPackCount: 0 },
    { answer: 'Annuler', expectedPackCount: 1 },
  ])(
    'leaves $expectedPackCount pack when the deletion is answered "$answer"',
    async ({ answer, expectedPackCount }) => {
      const { platform } = await renderAreas(buildArea());
      await pressButton('Supprimer la carte de « Boucle des lacs »');

      await pressButton(answer);

      expect(platform.offlinePacks.packs.size).toBe(expectedPackCount);
    },
  );

  it('outlines a pressed area on the map', async () => {
    await renderAreas(buildArea({ bbox: [45.1, 6, 45.3, 6.2] }));

    await pressButton(/^Boucle des lacs/);
    await screen.findByText('Prête pour le terrain');

    const outline = getSourceCoordinates('area').filter(({ lon }) => Math.abs(lon) < 90);
    expect(computeBbox(outline)).toEqual(
      [45.1, 6, 45.3, 6.2].map((edge) => expect.closeTo(edge, 6)),
    );
  });

  it('says so when a link names a deleted area', async () => {
    await renderApp({ url: '/areas/deleted' });

    expect(await screen.findByRole('heading', { name: 'Carte introuvable' })).toBeOnTheScreen();
  });
});

describe('route chooser', () => {
  it('leads to the estimate of the chosen route', async () => {
    await openRouteChooser(['Boucle des lacs', 'Lac Verdet']);

    await pressButton(/^Lac Verdet/);

    expect(await screen.findByText(/La carte de « Lac Verdet »/)).toBeOnTheScreen();
  });

  it('searches a long list by name, ignoring accents', async () => {
    await openRouteChooser([
      'Refuge de l’Étoile',
      ...Array.from({ length: 25 }, (_, index) => `Col ${index}`),
    ]);

    fireEvent.changeText(screen.getByLabelText('Rechercher un parcours'), 'etoile');

    expect(await screen.findByText('Refuge de l’Étoile')).toBeOnTheScreen();
    expect(screen.queryAllByText(/^Col/)).toEqual([]);
  });

  it('offers to draw a route when there is none', async () => {
    await openRouteChooser([]);

    expect(await screen.findByRole('button', { name: 'Tracer un itinéraire' })).toBeOnTheScreen();
  });
});
