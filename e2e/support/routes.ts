import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import type { Schema } from '@/lib/api/schema';
import { parseGpx } from '@/lib/gpx/parseGpx';
import type { TrackPoint } from '@/lib/routes/types';
import { buildWrite } from '@test/builders/routeBuilders';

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
  const route = buildWrite({ name: 'Boucle des lacs', points, ...overrides });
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
  const formData = new FormData();
  formData.append('file', new Blob([bytes]), 'photo.jpg');
  return (await account.http.post('/media', formData)).data.key;
}
