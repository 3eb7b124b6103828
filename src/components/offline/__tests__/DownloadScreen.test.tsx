import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildArea, storeArea } from '@test/builders/offlineAreaBuilders';
import { buildNewRoute, buildTrack } from '@test/builders/routeBuilders';
import { buildStraightTrack } from '@test/builders/trackBuilders';
import { createTestContext, type TestContext } from '@test/support/createTestContext';
import { renderApp } from '@test/support/renderApp';

const DOWNLOAD_BUTTON = { name: 'Télécharger la carte' };

let context: TestContext;

async function renderDownloadScreen(points = buildStraightTrack()) {
  const route = await context.routes.createRoute(buildNewRoute({ track: buildTrack(points) }));
  await renderApp({ url: `/download/${route.id}`, context });
}

async function startDownload() {
  fireEvent.press(await screen.findByRole('button', DOWNLOAD_BUTTON));
  await screen.findByText('Téléchargement en cours');
}

beforeEach(async () => {
  jest.useFakeTimers();
  context = await createTestContext();
});

it('estimates the size before downloading anything', async () => {
  await renderDownloadScreen();

  expect(await screen.findByLabelText('Espace libre 14,2 Go')).toBeOnTheScreen();
  expect(screen.getByLabelText('Taille estimée 2 Mo')).toBeOnTheScreen();
  expect(context.platform.offlinePacks.packs.size).toBe(0);
});

it('follows the download until the area is ready', async () => {
  await renderDownloadScreen();
  await startDownload();

  context.platform.offlinePacks.advanceDownloads(1, 3e6);

  expect(await screen.findByText('Prête pour le terrain')).toBeOnTheScreen();
  expect(screen.getByLabelText('Taille 3 Mo')).toBeOnTheScreen();
});

it('returns to the estimate when the download is cancelled', async () => {
  await renderDownloadScreen();
  await startDownload();

  fireEvent.press(screen.getByRole('button', { name: 'Annuler le téléchargement' }));

  expect(await screen.findByRole('button', DOWNLOAD_BUTTON)).toBeOnTheScreen();
});

it('explains why an area of 0 bytes was not saved', async () => {
  await renderDownloadScreen();
  await startDownload();

  context.platform.offlinePacks.advanceDownloads(1, 0);

  expect(await screen.findByText(/Rien n’a été enregistré/)).toBeOnTheScreen();
});

it('refuses an area of more than 30,000 tiles', async () => {
  await renderDownloadScreen(buildStraightTrack({ distanceM: 120_000, bearingDeg: 45 }));

  expect(await screen.findByText(/trop grande.*4 100 km² au plus/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', DOWNLOAD_BUTTON)).not.toBeOnTheScreen();
});

it('refuses to exceed 2 GB and leads to the list of areas', async () => {
  await storeArea(context, buildArea({ bytes: 2e9, eastM: 50_000 }));
  await renderDownloadScreen();
  await screen.findByText(/dépasseraient la limite de 2 Go/);

  fireEvent.press(screen.getByRole('button', { name: 'Gérer mes cartes' }));

  expect(await screen.findByRole('heading', { name: 'Cartes hors ligne' })).toBeOnTheScreen();
});

it('warns without refusing when the download leaves under 200 MB', async () => {
  context.platform.files.freeBytes = 201e6;

  await renderDownloadScreen();

  expect(await screen.findByText(/Il restera moins de 200 Mo/)).toBeOnTheScreen();
  expect(screen.getByRole('button', DOWNLOAD_BUTTON)).toBeEnabled();
});

it('queues the download while offline', async () => {
  await renderDownloadScreen();
  act(() => context.platform.setOnline(false));

  fireEvent.press(await screen.findByRole('button', { name: 'Télécharger au retour du réseau' }));

  expect(await screen.findByText('En attente du réseau')).toBeOnTheScreen();
});

it('says so when the route has been deleted', async () => {
  await renderApp({ url: '/download/deleted', context });

  expect(await screen.findByRole('heading', { name: 'Parcours indisponible' })).toBeOnTheScreen();
});
