import { screen, waitFor } from '@testing-library/react-native';

import { publishRoute } from '@test/builders/communityBuilders';
import type { WriteOverrides } from '@test/builders/routeBuilders';
import { buildCoordinate, buildStraightTrack, TRACK_ORIGIN } from '@test/builders/trackBuilders';
import { createTestContext, type TestContext } from '@test/support/createTestContext';
import { renderApp } from '@test/support/renderApp';

/** The search is centred on `TRACK_ORIGIN`. */
export async function createCommunityContext(): Promise<TestContext> {
  const context = await createTestContext();
  await context.mapPosition.saveCamera({ center: TRACK_ORIGIN, zoom: 13 });
  return context;
}

/** Publishes another user's route, which starts `eastM` east of `TRACK_ORIGIN`. */
export function addRoute(
  context: TestContext,
  name: string,
  eastM = 0,
  overrides: WriteOverrides = {},
) {
  const points = buildStraightTrack({ start: buildCoordinate({ eastM }) });
  return publishRoute(context.fakeApi.server, { name, points, ...overrides });
}

export const openCommunity = (context: TestContext) => renderApp({ context, url: '/community' });

export async function expectListedNames(names: string[]) {
  await waitFor(() =>
    expect(screen.getAllByText(/^(Lac|Col|Pic)$/).map((text) => text.props.children)).toEqual(
      names,
    ),
  );
}
