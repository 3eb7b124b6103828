import { act, fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { Path } from 'react-native-svg';

import { encodePolyline } from '@/lib/geo/polyline';
import { buildTileStyle } from '@test/builders/mapBuilders';
import { buildLoopTrack } from '@test/builders/trackBuilders';
import { createTestContext } from '@test/support/createTestContext';
import { renderWithProviders } from '@test/support/renderWithProviders';

import { RouteThumbnail } from '../RouteThumbnail';

const THUMBNAIL = <RouteThumbnail previewPolyline={encodePolyline(buildLoopTrack())} size={96} />;

async function renderWithTiles() {
  const context = await createTestContext();
  await context.basemap.refreshTileSource();
  await renderWithProviders(THUMBNAIL, context);
  const setOnline = (isOnline: boolean) => act(() => context.network.store.setState({ isOnline }));
  return { context, setOnline };
}

function fireTileEvent(eventName: 'load' | 'error') {
  for (const image of screen.UNSAFE_getAllByType(Image)) fireEvent(image, eventName);
}

it('loads its tiles with the bearer token, into the disk cache', async () => {
  const { context } = await renderWithTiles();

  expect(screen.UNSAFE_getAllByType(Image)[0]?.props).toMatchObject({
    cachePolicy: 'memory-disk',
    source: {
      uri: expect.stringMatching(/^https:\/\/api\.lacet\.test\/tiles\/\d+\/\d+\/\d+$/),
      headers: { Authorization: `Bearer ${context.session.getToken()}` },
    },
  });
});

it('does not request a tile again when the network drops', async () => {
  const { setOnline } = await renderWithTiles();
  const source: unknown = screen.UNSAFE_getAllByType(Image)[0]?.props.source;

  setOnline(false);

  expect(screen.UNSAFE_getAllByType(Image)[0]?.props.source).toBe(source);
});

it('keeps tiles that failed offline, then loaded, through the next outage', async () => {
  const { setOnline } = await renderWithTiles();
  setOnline(false);
  fireTileEvent('error');
  setOnline(true);
  fireTileEvent('load');

  setOnline(false);

  expect(screen.UNSAFE_queryAllByType(Image)).not.toHaveLength(0);
});

it('draws the line without tiles when no style was ever fetched', async () => {
  await renderWithProviders(THUMBNAIL);

  expect(screen.UNSAFE_getAllByType(Path)).toHaveLength(2);
  expect(screen.UNSAFE_queryAllByType(Image)).toEqual([]);
});

it('sends no token to tiles on another origin', async () => {
  const context = await createTestContext();
  const style = buildTileStyle();
  style.sources.topo.tiles = ['https://cdn.lacet.test/tiles/{z}/{x}/{y}'];
  context.fakeApi.server.endpoints['GET /tiles/style.json'] = () => ({ status: 200, body: style });
  await context.basemap.refreshTileSource();

  await renderWithProviders(THUMBNAIL, context);

  expect(screen.UNSAFE_queryAllByType(Image)).toEqual([]);
});
