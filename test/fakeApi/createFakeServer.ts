import { randomUUID } from 'node:crypto';

import type { Schema } from '@/lib/api/schema';
import {
  buildDeletion,
  buildNextWrite,
  buildWrite,
  type WriteOverrides,
} from '@test/builders/routeBuilders';

import { createAccountEndpoints } from './accountEndpoints';
import { createAuthEndpoints } from './authEndpoints';
import { createCommunityEndpoints } from './communityEndpoints';
import { FakeDatabase } from './FakeDatabase';
import {
  buildErrorResponse,
  type FakeRequest,
  type FakeResponse,
  FakeServerError,
  matchEndpoint,
} from './fakeHttp';
import { createMapEndpoints } from './mapEndpoints';
import { createMediaEndpoints } from './mediaEndpoints';
import { createRouteEndpoints } from './routeEndpoints';
import { type RouteChange, saveRouteChange } from './saveRouteChange';

export type FakeServer = ReturnType<typeof createFakeServer>;

/** The server's state and endpoints, with shortcuts that act as another device would. */
export function createFakeServer() {
  const database = new FakeDatabase();
  const endpoints = {
    ...createAuthEndpoints(database),
    ...createAccountEndpoints(database),
    ...createRouteEndpoints(database),
    ...createMediaEndpoints(database),
    ...createCommunityEndpoints(database),
    ...createMapEndpoints(database),
  };

  function requireRoute(routeId: string): Schema<'Route'> {
    const route = database.routesById.get(routeId);
    if (!route) throw new Error(`The fake server has no route with id ${routeId}`);
    return route;
  }

  function saveChange(ownerId: string, routeId: string, change: RouteChange): Schema<'Route'> {
    const account = database.accountsById.get(ownerId);
    if (!account) throw new Error(`The fake server has no account with id ${ownerId}`);
    return saveRouteChange({ database, account, language: 'fr' }, routeId, change).route;
  }

  return {
    database,
    /** Assign an entry to replace an endpoint. */
    endpoints,
    getRoute: requireRoute,

    signIn: (email: string, profile?: Partial<Schema<'User'>>) =>
      database.createSession(email, profile),

    /** In revision order, without tombstones. */
    listRoutes: (ownerId: string) => database.listRoutes(ownerId).filter((route) => !route.deleted),

    addRoute(ownerId: string, overrides: WriteOverrides = {}): Schema<'Route'> {
      const write = buildWrite(overrides);
      for (const key of write.photoKeys) database.ownerIdByMediaKey.set(key, ownerId);
      return saveChange(ownerId, randomUUID(), write);
    },

    updateRoute(routeId: string, changes: WriteOverrides): Schema<'Route'> {
      const route = requireRoute(routeId);
      return saveChange(route.ownerId, routeId, buildNextWrite(route, changes));
    },

    deleteRoute(routeId: string): Schema<'Route'> {
      const route = requireRoute(routeId);
      return saveChange(route.ownerId, routeId, buildDeletion(route));
    },

    handleRequest(request: FakeRequest): FakeResponse {
      try {
        for (const [endpoint, handleEndpoint] of Object.entries(endpoints)) {
          const pathParameter = matchEndpoint(endpoint, request);
          if (pathParameter !== null) return handleEndpoint(request, pathParameter);
        }
        return buildErrorResponse('not_found');
      } catch (error) {
        if (error instanceof FakeServerError) return error.response;
        throw error;
      }
    },
  };
}
