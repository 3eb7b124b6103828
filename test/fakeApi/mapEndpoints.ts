import type { Schema } from '@/lib/api/schema';
import type { Coordinate } from '@/lib/routes/types';
import { buildTileStyle } from '@test/builders/mapBuilders';
import { buildCoordinate, TRACK_ORIGIN } from '@test/builders/trackBuilders';

import type { FakeDatabase } from './FakeDatabase';
import type { Endpoints } from './fakeHttp';

const PLACES: Schema<'Place'>[] = [
  { id: 'valcroze', name: 'Valcroze', kind: 'town', ...TRACK_ORIGIN, elevationM: 1000 },
  {
    id: 'lac-noir',
    name: 'Lac Noir',
    kind: 'lake',
    ...buildCoordinate({ northM: 4000 }),
    elevationM: 2120,
  },
];

/** The terrain is 1,000 m high at `TRACK_ORIGIN`, and rises about 90 m per kilometre northwards. */
function computeElevationM({ lat }: Coordinate): number {
  return Math.round(1000 + (lat - TRACK_ORIGIN.lat) * 10_000);
}

export function createMapEndpoints(database: FakeDatabase): Endpoints {
  return {
    'GET /tiles/style.json': () => ({ status: 200, body: buildTileStyle() }),

    'HEAD /tiles/:z/:x/:y': () => ({ status: 200 }),

    // Trails form a grid, so a leg turns once, at a right angle.
    'POST /snap': ({ token, body }) => {
      database.requireAccount(token);
      const { start, end } = body as Schema<'SnapRequest'>;
      const points = [start, { lat: end.lat, lon: start.lon }, end].map(({ lat, lon }) => ({
        lat,
        lon,
        ele: computeElevationM({ lat, lon }),
      }));
      return {
        status: 200,
        body: { points, hasAlpineSection: false } satisfies Schema<'SnappedLeg'>,
      };
    },

    'POST /elevations': ({ token, body }) => {
      database.requireAccount(token);
      const { points } = body as Schema<'ElevationRequest'>;
      return { status: 200, body: { elevations: points.map(computeElevationM) } };
    },

    'GET /places': ({ token, query }) => {
      database.requireAccount(token);
      const searchText = (query.q ?? '').toLowerCase();
      return {
        status: 200,
        body: { places: PLACES.filter(({ name }) => name.toLowerCase().includes(searchText)) },
      };
    },
  };
}
