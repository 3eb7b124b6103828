import { randomUUID } from 'node:crypto';

import { encode as encodeGeohash } from 'ngeohash';

import type { Schema } from '@/lib/api/schema';
import { MAX_NAME_LENGTH } from '@/lib/routes/limits';
import { VISIBILITIES } from '@/lib/routes/types';

import type { FakeAccount, FakeDatabase } from './FakeDatabase';

type Route = Schema<'Route'>;
type RouteWrite = Schema<'RouteWrite'>;
export type RouteChange = RouteWrite | Schema<'RouteDeletion'>;

interface WriteContext {
  database: FakeDatabase;
  account: FakeAccount;
  language: string;
}

const DELETED_CONTENT = { points: [], waypoints: [], photoKeys: [], fileKey: null, deleted: true };

/** Applies the server's merge rules, which docs/sync.md describes. */
export function saveRouteChange(
  context: WriteContext,
  routeId: string,
  change: RouteChange,
): { route: Route; hasConflict: boolean } {
  const { database } = context;
  const storedRoute = database.routesById.get(routeId);
  const result = storedRoute
    ? mergeChange(context, storedRoute, change)
    : { route: storeRevision(context, buildNewRoute(routeId, change)), hasConflict: false };
  recordEditIds(database, change);
  database.publishChange(context.account);
  return result;
}

function mergeChange(context: WriteContext, storedRoute: Route, change: RouteChange) {
  const classifyEdits = (list: 'contentEditIds' | 'visibilityEditIds') => {
    if (context.database.recordedEditIds.has(change[list].at(-1) ?? '')) return 'recorded';
    return change[list].some((editId) => storedRoute[list].includes(editId))
      ? 'fastForward'
      : 'conflict';
  };
  const contentStatus = classifyEdits('contentEditIds');
  const visibilityStatus = classifyEdits('visibilityEditIds');

  let route = storedRoute;
  if (contentStatus === 'fastForward') route = applyContent(route, change);
  if (contentStatus === 'conflict') route = resolveContentConflict(context, route, change);
  if (visibilityStatus === 'fastForward') route = applyVisibility(route, change);
  if (visibilityStatus === 'conflict') route = resolveVisibilityConflict(route, change);

  return {
    route: route === storedRoute ? route : storeRevision(context, route),
    hasConflict: contentStatus === 'conflict' || visibilityStatus === 'conflict',
  };
}

function applyContent(route: Route, change: RouteChange): Route {
  const { visibility, isPrivacyTrimEnabled, visibilityEditIds, ...content } = change;
  const start = 'points' in change ? change.points[0] : undefined;
  return {
    ...route,
    ...content,
    ...(start
      ? { deleted: false, startGeohash: encodeGeohash(start.lat, start.lon) }
      : DELETED_CONTENT),
    contentEditIds: change.contentEditIds.slice(-1),
  };
}

function applyVisibility(route: Route, change: RouteChange): Route {
  const { visibility, isPrivacyTrimEnabled, visibilityEditIds } = change;
  return {
    ...route,
    visibility,
    isPrivacyTrimEnabled,
    visibilityEditIds: visibilityEditIds.slice(-1),
  };
}

function resolveContentConflict(context: WriteContext, route: Route, change: RouteChange): Route {
  const changedRoute = applyContent(route, change);
  const isChangeLater = Date.parse(change.updatedAt) > Date.parse(route.updatedAt);
  const loser = isChangeLater ? route : changedRoute;
  if (!loser.deleted) {
    const suffix = context.language === 'en' ? ' (conflict copy)' : ' (copie en conflit)';
    storeRevision(context, {
      ...loser,
      id: randomUUID(),
      name: loser.name.slice(0, MAX_NAME_LENGTH - suffix.length).trimEnd() + suffix,
      conflictRouteId: route.id,
      visibility: 'private',
      isPrivacyTrimEnabled: route.isPrivacyTrimEnabled || change.isPrivacyTrimEnabled,
      contentEditIds: [randomUUID()],
      visibilityEditIds: [randomUUID()],
    });
  }
  return isChangeLater ? changedRoute : route;
}

function resolveVisibilityConflict(route: Route, change: RouteChange): Route {
  const isChangeMorePrivate =
    VISIBILITIES.indexOf(change.visibility) < VISIBILITIES.indexOf(route.visibility);
  return {
    ...route,
    visibility: isChangeMorePrivate ? change.visibility : route.visibility,
    isPrivacyTrimEnabled: route.isPrivacyTrimEnabled || change.isPrivacyTrimEnabled,
    visibilityEditIds: [randomUUID()],
  };
}

function storeRevision({ database, account }: WriteContext, route: Route): Route {
  account.lastRevision += 1;
  const isShared = route.visibility !== 'private' && !route.deleted;
  const storedRoute = {
    ...route,
    ownerId: account.user.id,
    revision: account.lastRevision,
    shareToken: isShared ? (route.shareToken ?? randomUUID().replaceAll('-', '')) : null,
  };
  database.routesById.set(route.id, storedRoute);
  recordEditIds(database, storedRoute);
  return storedRoute;
}

function recordEditIds(
  database: FakeDatabase,
  { contentEditIds, visibilityEditIds }: RouteChange,
): void {
  for (const editId of [...contentEditIds, ...visibilityEditIds])
    database.recordedEditIds.add(editId);
}

function buildNewRoute(id: string, change: RouteChange): Route {
  const emptyRoute: Route = {
    ...change,
    ...DELETED_CONTENT,
    id,
    ownerId: '',
    revision: 0,
    name: '',
    description: '',
    sport: 'other',
    kind: 'planned',
    distanceM: 0,
    climbM: null,
    descentM: null,
    durationS: null,
    bbox: [0, 0, 0, 0],
    startGeohash: '',
    sourceRouteId: null,
    conflictRouteId: null,
    shareToken: null,
    createdAt: change.updatedAt,
  };
  return applyVisibility(applyContent(emptyRoute, change), change);
}
