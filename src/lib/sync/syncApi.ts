import { hasErrorCode } from '@/lib/api/errors';
import type { Schema } from '@/lib/api/schema';

import type { SyncContext } from './syncContext';

type RequestContext = Pick<SyncContext, 'api' | 'signal'>;

export interface WriteResult {
  currentRoute: Schema<'Route'>;
  hasConflict: boolean;
}

/** A 409 is a success here: the server has already resolved the conflict. */
async function readWriteResult(request: Promise<{ data: Schema<'Route'> }>): Promise<WriteResult> {
  try {
    return { currentRoute: (await request).data, hasConflict: false };
  } catch (error) {
    if (!hasErrorCode(error, 'route_conflict')) throw error;
    const { currentRoute } = error.body as Schema<'RouteConflict'>;
    return { currentRoute, hasConflict: true };
  }
}

export async function fetchRouteChanges(
  { api, signal }: RequestContext,
  cursor: number,
): Promise<Schema<'RouteChanges'>> {
  const { data } = await api.http.get<Schema<'RouteChanges'>>('/routes', {
    params: { since: cursor },
    signal,
  });
  return data;
}

export function putRoute(
  { api, signal }: RequestContext,
  routeId: string,
  write: Schema<'RouteWrite'>,
): Promise<WriteResult> {
  return readWriteResult(api.http.put(`/routes/${routeId}`, write, { signal }));
}

export function deleteRoute(
  { api, signal }: RequestContext,
  routeId: string,
  deletion: Schema<'RouteDeletion'>,
): Promise<WriteResult> {
  return readWriteResult(api.http.delete(`/routes/${routeId}`, { data: deletion, signal }));
}
