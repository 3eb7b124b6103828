import { screen } from '@testing-library/react-native';

import { computeBbox } from '@/lib/geo/bbox';
import type { OfflineArea } from '@/lib/offline/offlineArea';
import { buildArea } from '@test/builders/offlineAreaBuilders';
import { buildStraightTrack } from '@test/builders/trackBuilders';
import { createTestContext } from '@test/support/createTestContext';
import { renderWithProviders } from '@test/support/renderWithProviders';

import { OfflineBadge } from '../OfflineBadge';

async function renderBadge(area: OfflineArea, points = buildStraightTrack()) {
  const context = await createTestContext();
  context.offlineAreas.store.setState({ areas: [area] });
  await renderWithProviders(<OfflineBadge bbox={computeBbox(points)} />, context);
}

it('marks a route that a ready area covers', async () => {
  await renderBadge(buildArea());

  expect(await screen.findByText('Carte hors ligne')).toBeOnTheScreen();
});

it('does not mark a route that was extended beyond its area', async () => {
  await renderBadge(buildArea(), buildStraightTrack({ distanceM: 2100 }));

  expect(screen.queryByText(/Carte/)).not.toBeOnTheScreen();
});

it('does not mark a route whose download failed', async () => {
  await renderBadge(buildArea({}, { state: 'failed', failure: 'stalled' }));

  expect(screen.queryByText(/Carte/)).not.toBeOnTheScreen();
});

it('shows the progress of a download', async () => {
  await renderBadge(buildArea({ progress: 0.63 }, { state: 'downloading' }));

  expect(await screen.findByText('Carte : 63 %')).toBeOnTheScreen();
});
