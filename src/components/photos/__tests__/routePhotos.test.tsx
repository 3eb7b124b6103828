import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { mockPhotoPicker } from '@test/mocks/mockPhotoPicker';
import { createTestContext } from '@test/support/createTestContext';
import { pressControl } from '@test/support/pressControl';
import { renderApp } from '@test/support/renderApp';

jest.mock('expo-image-picker');

async function renderRouteWithPhotos(photoCount: number) {
  const context = await createTestContext();
  const photoKeys = Array.from({ length: photoCount }, (_, index) => `photo-${index + 1}`);
  const { id: routeId } = context.fakeApi.server.addRoute(context.userId, { photoKeys });
  await context.sync.syncNow();
  await renderApp({ url: `/routes/${routeId}`, context });
  await screen.findByText(`${photoCount}/10`);
  return { ...context, routeId };
}

const getTileImage = (name: string) => screen.getByRole('button', { name }).findByType(Image);

async function pickFromLibrary(uri: string) {
  mockPhotoPicker({ assets: [{ uri, width: 800, height: 600 }] });
  await pressControl(/Ajouter des photos/);
  await pressControl('Choisir dans la galerie');
}

describe('PhotoGallery', () => {
  it('shows three tiles and the count of the other photos', async () => {
    await renderRouteWithPhotos(10);

    expect(screen.getAllByRole('button', { name: /^Photo \d+ sur 10/ })).toHaveLength(3);
    expect(screen.getByText('+7')).toBeOnTheScreen();
  });

  it('requests a photo from the server with the bearer token', async () => {
    const { api } = await renderRouteWithPhotos(1);

    expect(getTileImage('Photo 1 sur 1').props.source).toEqual({
      uri: api.buildUrl('/media/photo-1'),
      headers: api.getAuthHeaders(),
    });
  });

  it('shows a photo as unavailable until the network returns', async () => {
    const { platform } = await renderRouteWithPhotos(1);
    await act(async () => platform.setOnline(false));

    fireEvent(getTileImage('Photo 1 sur 1'), 'error');
    expect(screen.getByText('Photo indisponible')).toBeOnTheScreen();
    await act(async () => platform.setOnline(true));

    expect(screen.queryByText('Photo indisponible')).toBeNull();
  });
});

describe('PhotoViewer', () => {
  it('moves to the next photo', async () => {
    await renderRouteWithPhotos(4);
    await pressControl('Photo 2 sur 4');

    await pressControl('Photo suivante');

    expect(await screen.findByText('Photo 3 sur 4')).toBeOnTheScreen();
  });

  it('removes the photo on display after confirmation', async () => {
    const { routes, routeId } = await renderRouteWithPhotos(3);
    await pressControl('Photo 2 sur 3');

    await pressControl('Retirer la photo');
    await pressControl('Retirer');

    expect(await screen.findByText('Photo 2 sur 2')).toBeOnTheScreen();
    expect(routes.getRoute(routeId)?.photoKeys).toEqual(['photo-1', 'photo-3']);
  });
});

describe('AddPhotosButton', () => {
  it('adds a photo offline and shows it from its local file', async () => {
    const { platform } = await renderRouteWithPhotos(0);
    await act(async () => platform.setOnline(false));

    await pickFromLibrary(platform.files.addExternalFile('photo.jpg', 'content'));

    await waitFor(() =>
      expect(getTileImage('Photo 1 sur 1').props.source).toEqual({
        uri: expect.stringMatching(/^file:/),
      }),
    );
  });

  it('says so when a photo cannot be stored', async () => {
    await renderRouteWithPhotos(0);

    await pickFromLibrary('file:///cache/missing.jpg');

    expect(await screen.findByText(/Une photo n’a pas pu être ajoutée/)).toBeOnTheScreen();
  });

  it('links to the settings when the camera is denied', async () => {
    const { platform } = await renderRouteWithPhotos(0);
    mockPhotoPicker({ assets: [], isCameraAllowed: false });

    await pressControl(/Ajouter des photos/);
    await pressControl('Prendre une photo');
    await pressControl('Ouvrir les réglages');

    expect(platform.systemSettings.openedPages).toEqual(['app']);
  });

  it('is disabled at ten photos', async () => {
    await renderRouteWithPhotos(10);

    expect(screen.getByRole('button', { name: /Limite de photos atteinte/ })).toBeDisabled();
  });
});
