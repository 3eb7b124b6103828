import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import type { Schema } from '@/lib/api/schema';
import { computeTrackStats } from '@/lib/geo/trackStats';
import { parseGpx } from '@/lib/gpx/parseGpx';
import type { TrackPoint } from '@/lib/routes/types';

import type { TestAccount } from './accounts';

/** A name of the maximum length, 80 characters. */
export const LONG_ROUTE_NAME =
  'Grande traversée des Aubrets à Valsenne par le col des Chamois et le lac Verdet.';

/** `trackName` is a file name in dev/demo-region/routes, without its extension. */
export async function readDemoTrack(trackName = 'boucle-des-lacs'): Promise<TrackPoint[]> {
  const { points } = await parseGpx(await readFile(`dev/demo-region/routes/${trackName}.gpx`));
  return points;
}

/** Saves a route through the API: by default the demo region's "Boucle des lacs", private. */
export async function createRoute(
  account: TestAccount,
  overrides: Partial<Schema<'RouteWrite'>> = {},
): Promise<Schema<'Route'>> {
  const points = overrides.points ?? (await readDemoTrack());
  const now = new Date().toISOString();
  const route: Schema<'RouteWrite'> = {
    name: 'Boucle des lacs',
    description: '',
    sport: 'hike',
    kind: 'planned',
    visibility: 'private',
    isPrivacyTrimEnabled: false,
    points,
    waypoints: [],
    ...computeTrackStats(points),
    durationS: null,
    sourceRouteId: null,
    fileKey: null,
    photoKeys: [],
    createdAt: now,
    updatedAt: now,
    contentEditIds: [randomUUID()],
    visibilityEditIds: [randomUUID()],
    ...overrides,
  };
  return (await account.http.put(`/routes/${randomUUID()}`, route)).data;
}

/** Returns the account's routes on the server, without tombstones. */
export async function listRoutes(account: TestAccount): Promise<Schema<'Route'>[]> {
  const { data } = await account.http.get<Schema<'RouteChanges'>>('/routes', {
    params: { since: 0 },
  });
  return data.routes.filter((route) => !route.deleted);
}

/** `photoName` is a file name in dev/demo-region/photos, without its extension. Returns its key. */
export async function uploadDemoPhoto(account: TestAccount, photoName: string): Promise<string> {
  const bytes = await readFile(`dev/demo-region/photos/${photoName}.jpg`);
  return (await account.http.postForm('/media', { file: new Blob([bytes]) })).data.key;
}
