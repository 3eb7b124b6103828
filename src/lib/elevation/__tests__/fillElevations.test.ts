import { buildTrackFromElevations, TRACK_ORIGIN } from '@test/builders/trackBuilders';
import { createTestContext } from '@test/support/createTestContext';

import { fillElevations } from '../fillElevations';

it('makes no request when every point has an elevation', async () => {
  const { api, fakeApi } = await createTestContext();

  await fillElevations(api, buildTrackFromElevations([0, 10]));

  expect(fakeApi.listRequests('POST /elevations')).toEqual([]);
});

it('keeps the timestamp and the segment start of a filled point', async () => {
  const { api } = await createTestContext();
  const point = { ...TRACK_ORIGIN, t: '2027-01-09T08:00:00.000Z', isSegmentStart: true };

  expect(await fillElevations(api, [point])).toEqual([{ ...point, ele: 1000 }]);
});

it('replaces GPS altitudes, except where the terrain model has no data', async () => {
  const { api, fakeApi } = await createTestContext();
  const body = { elevations: [1000, 1010, null, null] };
  fakeApi.server.endpoints['POST /elevations'] = () => ({ status: 200, body });

  const points = await fillElevations(
    api,
    buildTrackFromElevations([1050, undefined, 1070, undefined]),
  );

  expect(points.map(({ ele }) => ele)).toEqual([1000, 1010, 1070, undefined]);
});
