import { waitFor } from '@testing-library/react-native';

import { createTestContext } from '@test/support/createTestContext';

beforeEach(() => jest.useFakeTimers());

it('authorizes tile requests as soon as the session opens', async () => {
  const { platform, session } = await createTestContext();

  expect(platform.map.getTileAuthorization()).toEqual({
    urlPrefix: 'https://api.lacet.test/tiles/',
    headerValue: `Bearer ${session.getToken()}`,
  });
});

it('removes the authorization at sign-out', async () => {
  const { platform, session } = await createTestContext();

  await session.signOut('requested');

  expect(platform.map.getTileAuthorization()).toBeNull();
});

it('keeps the tile source through a restart with no network', async () => {
  const firstLaunch = await createTestContext();
  await firstLaunch.basemap.refreshTileSource();
  firstLaunch.platform.setOnline(false);

  const { basemap } = await createTestContext(firstLaunch.platform);
  await basemap.refreshTileSource();

  expect(basemap.store.getState().tileSource).toEqual({
    urlTemplate: 'https://api.lacet.test/tiles/{z}/{x}/{y}',
    attribution: 'Carte de test',
    averageTileBytes: 20_000,
    defaultCamera: { center: { lat: 45.2, lon: 6.1 }, zoom: 12 },
  });
});

it('retries by itself after a failed request', async () => {
  const { basemap, fakeApi } = await createTestContext();
  fakeApi.failNextRequest('GET /tiles/style.json', 'service_unavailable');

  basemap.start?.();
  await jest.runAllTimersAsync();

  expect(basemap.store.getState()).toMatchObject({
    failureCount: 0,
    tileSource: { attribution: 'Carte de test' },
  });
});

it('fetches the tile source when the network returns', async () => {
  const { basemap, network, platform } = await createTestContext();
  network.start();
  platform.setOnline(false);
  basemap.start?.();
  await waitFor(() => expect(basemap.store.getState().failureCount).toBe(1));

  platform.setOnline(true);

  await waitFor(() => expect(basemap.store.getState().tileSource).not.toBeNull());
});

it('ends a tile outage once the map has left the only tile that fails', async () => {
  const { basemap, fakeApi } = await createTestContext();
  fakeApi.server.endpoints['HEAD /tiles/:z/:x/:y'] = (_request, z) => ({
    status: z === '16' ? 502 : 200,
  });
  await basemap.checkTile({ z: 16, x: 0, y: 0 });

  await basemap.checkTile({ z: 15, x: 0, y: 0 });
  await basemap.refreshTileSource();

  expect(basemap.store.getState()).toMatchObject({ failureCount: 0, recoveryCount: 1 });
});
