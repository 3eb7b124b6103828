import { screen } from '@testing-library/react-native';

import { publishRoute } from '@test/builders/communityBuilders';
import { buildStraightTrack } from '@test/builders/trackBuilders';
import { createFakePlatform } from '@test/fakes/createFakePlatform';
import { createTestContext } from '@test/support/createTestContext';
import { renderApp, renderSignedOutApp } from '@test/support/renderApp';

jest.useFakeTimers();

const WARNING = /^Passage alpin/;

function buildContent({ hasAlpineSection = true } = {}) {
  const points = buildStraightTrack({ pointCount: 2 });
  const waypoints = points.map(({ lat, lon }, index) => ({
    index,
    lat,
    lon,
    snapped: index > 0,
    hasAlpineSection: index > 0 && hasAlpineSection,
  }));
  return { name: 'Lac Noir', points, waypoints };
}

async function openOwnRoute(content: ReturnType<typeof buildContent>) {
  const context = await createTestContext();
  const { id } = context.fakeApi.server.addRoute(context.userId, content);
  await context.sync.syncNow();
  await renderApp({ context, url: `/routes/${id}` });
  await screen.findByRole('heading', { name: content.name });
}

it('shows on the user’s own route', async () => {
  await openOwnRoute(buildContent());

  expect(screen.getByText(WARNING)).toBeOnTheScreen();
});

it('does not show on a route without an alpine section', async () => {
  await openOwnRoute(buildContent({ hasAlpineSection: false }));

  expect(screen.queryByText(WARNING)).not.toBeOnTheScreen();
});

it('shows on a community route', async () => {
  const context = await createTestContext();
  const { id } = publishRoute(context.fakeApi.server, buildContent());

  await renderApp({ context, url: `/community/${id}` });

  expect(await screen.findByText(WARNING)).toBeOnTheScreen();
});

it('shows on a link opened without an account', async () => {
  const platform = createFakePlatform();
  const { shareToken } = publishRoute(platform.fakeApi.server, buildContent());

  await renderSignedOutApp({ platform, url: `/s/${shareToken}` });

  expect(await screen.findByText(WARNING)).toBeOnTheScreen();
});
