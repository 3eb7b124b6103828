import { randomUUID } from 'node:crypto';

import { test as base, expect } from '@playwright/test';
import { encode as encodeGeohash } from 'ngeohash';

import type { Schema } from '@/lib/api/schema';
import {
  buildDeletion,
  buildNextWrite,
  buildWrite,
  type WriteOverrides,
} from '@test/builders/routeBuilders';
import { addTimestamps, buildStraightTrack } from '@test/builders/trackBuilders';

import { CONTRACT_TARGETS, type ContractClient, createContractClient } from './support/contract';

type Route = Schema<'Route'>;

const EARLIER = '2026-06-01T08:00:00.000Z';
const LATER = '2026-06-01T09:00:00.000Z';

async function createRoute({ http }: ContractClient, overrides?: WriteOverrides): Promise<Route> {
  return (await http.put(`/routes/${randomUUID()}`, buildWrite(overrides))).data;
}

const editRoute = ({ http }: ContractClient, base: Route, changes: WriteOverrides) =>
  http.put(`/routes/${base.id}`, buildNextWrite(base, changes));

const deleteRoute = ({ http }: ContractClient, base: Route, updatedAt?: string) =>
  http.delete(`/routes/${base.id}`, { data: buildDeletion(base, updatedAt) });

async function pullChanges({ http }: ContractClient, since = 0): Promise<Schema<'RouteChanges'>> {
  return (await http.get('/routes', { params: { since } })).data;
}

async function listRouteNames(client: ContractClient): Promise<string[]> {
  const { routes } = await pullChanges(client);
  return routes.flatMap((route) => (route.deleted ? [] : [route.name])).sort();
}

for (const target of CONTRACT_TARGETS) {
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  async function provideClient({}, provide: (client: ContractClient) => Promise<void>) {
    const abortController = new AbortController();
    await provide(await createContractClient(target, abortController.signal));
    abortController.abort();
  }
  const test = base.extend<Record<'client' | 'otherUser', ContractClient>>({
    client: provideClient,
    otherUser: provideClient,
  });

  test.describe(target.name, () => {
    test('returns a new route as it was written', async ({ client }) => {
      const id = randomUUID();
      const write = buildWrite({
        points: addTimestamps([
          { lat: 45, lon: 6, ele: 1000.5 },
          { lat: 45.01, lon: 6, isSegmentStart: true },
        ]),
      });

      await client.http.put(`/routes/${id}`, write);

      const serverFields = {
        id,
        ownerId: expect.any(String),
        revision: 1,
        startGeohash: expect.any(String),
        conflictRouteId: null,
        shareToken: null,
        deleted: false,
      };
      expect(await pullChanges(client)).toEqual({
        routes: [{ ...write, ...serverFields }],
        cursor: 1,
        hasMore: false,
      });
    });

    test('keeps the cursor when nothing changed', async ({ client }) => {
      const { revision } = await createRoute(client);

      expect(await pullChanges(client, revision)).toEqual({
        routes: [],
        cursor: revision,
        hasMore: false,
      });
    });

    test('bounds a page by its point count', async ({ client }) => {
      const points = buildStraightTrack({ pointCount: 13_000 });
      await Promise.all([createRoute(client, { points }), createRoute(client, { points })]);

      const { cursor, hasMore } = await pullChanges(client);

      expect({ cursor, hasMore }).toEqual({ cursor: 1, hasMore: true });
    });

    test('ignores a late repetition of a write', async ({ client }) => {
      const route = await createRoute(client);
      const { data: editedRoute } = await editRoute(client, route, { name: 'Edited' });

      expect(await editRoute(client, route, {})).toMatchObject({ status: 200, data: editedRoute });
    });

    for (const [title, updatedAt, winner, loser] of [
      ['a later edit', LATER, 'Second', 'First'],
      ['the stored edit on a tie', EARLIER, 'First', 'Second'],
    ]) {
      test(`resolves a conflict for ${title}, with a private copy`, async ({ client }) => {
        const route = await createRoute(client, { visibility: 'link' });
        await editRoute(client, route, { name: 'First', updatedAt: EARLIER });

        const response = await editRoute(client, route, { name: 'Second', updatedAt });

        expect(response).toMatchObject({
          status: 409,
          data: { code: 'route_conflict', currentRoute: { name: winner } },
        });
        expect(
          (await pullChanges(client)).routes.filter(({ id }) => id !== route.id),
        ).toMatchObject([
          {
            name: `${loser} (copie en conflit)`,
            conflictRouteId: route.id,
            visibility: 'private',
            shareToken: null,
          },
        ]);
      });
    }

    test('names a copy in the request language, within 80 characters', async ({ client }) => {
      const route = await createRoute(client);
      await deleteRoute(client, route, LATER);
      client.http.defaults.headers.common['Accept-Language'] = 'en';

      await editRoute(client, route, { name: 'a'.repeat(80), updatedAt: EARLIER });

      expect(await listRouteNames(client)).toEqual([`${'a'.repeat(64)} (conflict copy)`]);
    });

    test('restores a deleted route for a later edit', async ({ client }) => {
      const route = await createRoute(client);
      await deleteRoute(client, route, EARLIER);

      await editRoute(client, route, { name: 'Edited', updatedAt: LATER });

      expect(await listRouteNames(client)).toEqual(['Edited']);
    });

    test('keeps an edit against an earlier deletion', async ({ client }) => {
      const route = await createRoute(client);
      await editRoute(client, route, { name: 'Edited', updatedAt: LATER });

      await deleteRoute(client, route, EARLIER);

      expect(await listRouteNames(client)).toEqual(['Edited']);
    });

    test('ignores a creation that arrives after its deletion', async ({ client }) => {
      const [path, write] = [`/routes/${randomUUID()}`, buildWrite()];
      await client.http.delete(path, { data: buildDeletion(write) });

      expect(await client.http.put(path, write)).toMatchObject({
        status: 200,
        data: { deleted: true, points: [] },
      });
    });

    test('resolves a visibility conflict for the more private values', async ({ client }) => {
      const route = await createRoute(client);
      await editRoute(client, route, { visibility: 'link' });

      const response = await editRoute(client, route, {
        visibility: 'public',
        isPrivacyTrimEnabled: true,
      });

      expect(response).toMatchObject({
        status: 409,
        data: { currentRoute: { visibility: 'link', isPrivacyTrimEnabled: true } },
      });
    });

    test('merges a rename with a concurrent visibility change', async ({ client }) => {
      const route = await createRoute(client);
      const { shareToken } = (await editRoute(client, route, { visibility: 'link' })).data;

      expect(await editRoute(client, route, { name: 'Renamed' })).toMatchObject({
        status: 200,
        data: { name: 'Renamed', visibility: 'link', shareToken },
      });
    });

    test("hides another user's route id", async ({ client, otherUser }) => {
      const response = await editRoute(otherUser, await createRoute(client), { name: 'Edited' });

      expect(response).toMatchObject({ status: 404, data: { code: 'not_found' } });
    });

    test('rejects an empty name', async ({ client }) => {
      expect(await createRoute(client, { name: '' })).toMatchObject({ code: 'validation_failed' });
    });

    test('accepts a photo only from its owner', async ({ client, otherUser }) => {
      const photoKeys = [await client.uploadPhoto()];

      expect(await createRoute(client, { photoKeys })).toMatchObject({ photoKeys });
      expect(await createRoute(otherUser, { photoKeys })).toMatchObject({
        code: 'media_not_owned',
      });
    });

    test('serves a shared route until it is made private', async ({ client, otherUser }) => {
      const route = await createRoute(client, { visibility: 'link' });
      const path = `/shared/${route.shareToken}`;
      expect(await otherUser.http.get(path)).toMatchObject({
        data: { id: route.id, isOwn: false },
      });

      await editRoute(client, route, { visibility: 'private' });

      expect(await otherUser.http.get(path)).toMatchObject({
        status: 404,
        data: { code: 'route_not_available' },
      });
    });

    test('lists a public route near its start', async ({ client, otherUser }) => {
      const start = { lat: -21.1, lon: 55.5 };
      const { id } = await createRoute(client, {
        visibility: 'public',
        points: buildStraightTrack({ start }),
      });

      const { data } = await otherUser.http.get('/community', {
        params: { geohash: encodeGeohash(start.lat, start.lon) },
      });

      expect(data.routes).toContainEqual(
        expect.objectContaining({
          id,
          isOwn: false,
          author: { displayName: null, photoPath: null },
        }),
      );
    });

    test('announces a write on the stream', async ({ client }) => {
      const reader = await client.openStream();

      await createRoute(client);

      expect(new TextDecoder().decode((await reader.read()).value)).toMatch(
        /^event: ?routes-changed$/m,
      );
    });

    for (const [path, code] of [
      ['/auth/sessions/current', 'unauthorized'],
      ['/account', 'account_deleted'],
    ] as const) {
      test(`ends the stream and answers ${code} after DELETE ${path}`, async ({ client }) => {
        const reader = await client.openStream();

        await client.http.delete(path);

        expect((await reader.read()).done).toBe(true);
        expect(await client.http.get('/account')).toMatchObject({ status: 401, data: { code } });
      });
    }
  });
}
