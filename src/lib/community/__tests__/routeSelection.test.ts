import { buildCommunityRoute } from '@test/builders/communityBuilders';

import { applySelection } from '../routeSelection';

const first = buildCommunityRoute(0);
const second = buildCommunityRoute(100);
const third = buildCommunityRoute(200);
const routes = [first, second, third];

describe('applySelection', () => {
  it('moves the selected route to the top', () => {
    const selection = { routeId: third.id, trailheadRouteIds: null };

    expect(applySelection(routes, selection)).toEqual([third, first, second]);
  });

  it('keeps only the routes of the selected trailhead', () => {
    const selection = { routeId: third.id, trailheadRouteIds: [second.id, third.id] };

    expect(applySelection(routes, selection)).toEqual([third, second]);
  });

  it('lists every route when the selected one has left the results', () => {
    const selection = { routeId: 'deleted', trailheadRouteIds: ['deleted'] };

    expect(applySelection(routes, selection)).toEqual(routes);
  });
});
