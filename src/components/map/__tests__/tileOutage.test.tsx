import { act, screen } from '@testing-library/react-native';

import { createTestContext } from '@test/support/createTestContext';

import { renderAsScreen } from './renderAsScreen';
import { MapScreen } from '../MapScreen';

const UNREACHABLE_NOTICE = 'Fond de carte indisponible';

async function renderWithTileStatus(status: number) {
  const context = await createTestContext();
  const getTileResponse = jest.fn(() => ({ status }));
  context.fakeApi.server.endpoints['HEAD /tiles/:z/:x/:y'] = getTileResponse;
  await renderAsScreen(<MapScreen sheet={null} />, context);
  await screen.findByText(/Carte de test/);
  return getTileResponse;
}

const runRetries = () => act(() => jest.advanceTimersByTimeAsync(10_000));

beforeEach(() => jest.useFakeTimers());

it('keeps a notice for as long as tiles fail, although the style is served', async () => {
  await renderWithTileStatus(502);

  await runRetries();

  expect(screen.getByText(UNREACHABLE_NOTICE)).toBeOnTheScreen();
});

it('removes the notice and mounts a new map view once tiles are served again', async () => {
  const getTileResponse = await renderWithTileStatus(502);
  await screen.findByText(UNREACHABLE_NOTICE);
  const blankMapView = screen.getByTestId('map');

  getTileResponse.mockReturnValue({ status: 200 });
  await runRetries();

  expect(screen.queryByText(UNREACHABLE_NOTICE)).not.toBeOnTheScreen();
  expect(screen.getByTestId('map') === blankMapView).toBe(false);
});

it('shows no notice for a tile that the source does not cover', async () => {
  await renderWithTileStatus(204);

  await runRetries();

  expect(screen.queryByText(UNREACHABLE_NOTICE)).not.toBeOnTheScreen();
});
