import type { Schema } from '@/lib/api/schema';
import {
  MAX_DESCRIPTION_LENGTH,
  MAX_NAME_LENGTH,
  MAX_PHOTO_COUNT,
  MAX_POINT_COUNT,
  MIN_POINT_COUNT,
} from '@/lib/routes/limits';

import type { FakeDatabase } from './FakeDatabase';
import {
  buildErrorResponse,
  type Endpoints,
  type FakeRequest,
  type FakeResponse,
  FakeServerError,
} from './fakeHttp';
import { requireOwnedMedia } from './mediaEndpoints';
import { type RouteChange, saveRouteChange } from './saveRouteChange';

const MAX_PAGE_ROUTE_COUNT = 200;
const MAX_PAGE_POINT_COUNT = 25_000;

function isValidWrite({ name, description, points, photoKeys }: Schema<'RouteWrite'>): boolean {
  return (
    name.trim().length > 0 &&
    name.length <= MAX_NAME_LENGTH &&
    description.length <= MAX_DESCRIPTION_LENGTH &&
    points.length >= MIN_POINT_COUNT &&
    points.length <= MAX_POINT_COUNT &&
    photoKeys.length <= MAX_PHOTO_COUNT
  );
}

function selectFirstPage(routes: Schema<'Route'>[]): Schema<'Route'>[] {
  let pointCount = 0;
  return routes.slice(0, MAX_PAGE_ROUTE_COUNT).filter((route) => {
    pointCount += route.points.length;
    return pointCount <= MAX_PAGE_POINT_COUNT;
  });
}

export function createRouteEndpoints(database: FakeDatabase): Endpoints {
  function handleChange({ token, body, language }: FakeRequest, routeId: string): FakeResponse {
    const account = database.requireAccount(token);
    const change = body as RouteChange;
    const ownerId = database.routesById.get(routeId)?.ownerId ?? account.user.id;
    if (ownerId !== account.user.id) throw new FakeServerError('not_found');
    if ('points' in change) {
      if (!isValidWrite(change)) throw new FakeServerError('validation_failed');
      requireOwnedMedia(database, account, [change.fileKey, ...change.photoKeys]);
    }

    const { route, hasConflict } = saveRouteChange(
      { database, account, language },
      routeId,
      change,
    );
    return hasConflict
      ? buildErrorResponse('route_conflict', { currentRoute: route })
      : { status: 200, body: route };
  }

  return {
    'GET /routes': ({ token, query }) => {
      const { user } = database.requireAccount(token);
      const since = Number(query.since ?? 0);
      const changedRoutes = database.listRoutes(user.id).filter((route) => route.revision > since);
      const routes = selectFirstPage(changedRoutes);
      const body: Schema<'RouteChanges'> = {
        routes,
        cursor: routes.at(-1)?.revision ?? since,
        hasMore: routes.length < changedRoutes.length,
      };
      return { status: 200, body };
    },
    'PUT /routes/:id': handleChange,
    'DELETE /routes/:id': handleChange,
  };
}
