import { decode as decodeGeohash } from 'ngeohash';

import type { Schema } from '@/lib/api/schema';
import { computeDistanceM } from '@/lib/geo/distance';
import { summarizeTrack } from '@/lib/routes/summarizeTrack';

import type { FakeDatabase } from './FakeDatabase';
import { type Endpoints, type FakeRequest, type FakeResponse, FakeServerError } from './fakeHttp';

const SEARCH_RADIUS_M = 25_000;
const PAGE_SIZE = 50;

type Route = Schema<'Route'>;

function isInRange(
  value: number | null,
  min: string | undefined,
  max: string | undefined,
): boolean {
  if (value === null) return min === undefined && max === undefined;
  return value >= Number(min ?? -Infinity) && value <= Number(max ?? Infinity);
}

function matchesFilters(route: Route, query: FakeRequest['query']): boolean {
  return (
    (query.sport === undefined || route.sport === query.sport) &&
    isInRange(route.distanceM / 1000, query.minKm, query.maxKm) &&
    isInRange(route.climbM, query.minClimb, query.maxClimb)
  );
}

/** Community search and share links. Tracks are served whole: only the real server trims them. */
export function createCommunityEndpoints(database: FakeDatabase): Endpoints {
  const listPublicRoutes = () =>
    [...database.routesById.values()].filter(
      (route) => route.visibility === 'public' && !route.deleted,
    );

  function buildPublicFields(route: Route, { token }: FakeRequest) {
    const { id, name, sport, kind, distanceM, climbM, descentM, bbox, ownerId } = route;
    const owner = database.accountsById.get(ownerId)?.user;
    const author = {
      displayName: owner?.displayName ?? null,
      photoPath: owner?.photoKey ? `/media/${owner.photoKey}` : null,
    };
    const isOwn = database.accountsByToken.get(token ?? '')?.user.id === ownerId;
    return { id, name, sport, kind, distanceM, climbM, descentM, bbox, author, isOwn };
  }

  function buildRouteResponse(
    route: Route | undefined,
    request: FakeRequest,
    mediaPath: string,
  ): FakeResponse {
    if (!route) throw new FakeServerError('route_not_available');
    const body: Schema<'PublicRoute'> = {
      ...buildPublicFields(route, request),
      description: route.description,
      points: route.points.map(({ t, ...point }) => point),
      waypoints: route.waypoints,
      photoPaths: route.photoKeys.map((key) => `${mediaPath}/${key}`),
    };
    return { status: 200, body };
  }

  return {
    'GET /community': (request) => {
      database.requireAccount(request.token);
      const { latitude, longitude } = decodeGeohash(request.query.geohash ?? '');
      const routes = listPublicRoutes()
        .filter((route) => matchesFilters(route, request.query))
        .map((route) => {
          const { start, previewPolyline } = summarizeTrack(route.points);
          const distanceFromSearchM = computeDistanceM({ lat: latitude, lon: longitude }, start);
          return {
            ...buildPublicFields(route, request),
            start,
            previewPolyline,
            distanceFromSearchM,
          };
        })
        .filter((route) => route.distanceFromSearchM <= SEARCH_RADIUS_M)
        .sort((first, second) => first.distanceFromSearchM - second.distanceFromSearchM);
      const endIndex = Number(request.query.page ?? 1) * PAGE_SIZE;
      const body: Schema<'CommunityPage'> = {
        routes: routes.slice(endIndex - PAGE_SIZE, endIndex),
        hasMore: routes.length > endIndex,
      };
      return { status: 200, body };
    },

    'GET /community/:id': (request, routeId) => {
      database.requireAccount(request.token);
      return buildRouteResponse(
        listPublicRoutes().find(({ id }) => id === routeId),
        request,
        '/media',
      );
    },

    'GET /shared/:token': (request, shareToken) => {
      const route = [...database.routesById.values()].find(
        (candidate) => candidate.shareToken === shareToken,
      );
      return buildRouteResponse(route, request, `/s/${shareToken}/photos`);
    },
  };
}
