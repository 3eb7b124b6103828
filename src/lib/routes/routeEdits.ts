import type { TrackStats } from '@/lib/geo/trackStats';

import type { RouteDetails, RouteRecord, RouteSharing, RouteTrack } from './routeRecord';
import { summarizeTrack } from './summarizeTrack';

type OptionalRouteField =
  | 'id'
  | 'kind'
  | 'description'
  | 'durationS'
  | 'sourceRouteId'
  | 'fileKey'
  | 'photoKeys'
  | keyof RouteSharing;

/** Defaults to a private planned route. Privacy trim defaults to on for a recorded one. */
export interface NewRoute
  extends Pick<RouteDetails, 'name' | 'sport'>, Partial<Pick<RouteRecord, OptionalRouteField>> {
  track: RouteTrack;
  /** Replaces the computed figures, for a track that was simplified after being measured. */
  stats?: Omit<TrackStats, 'bbox'>;
}

export type ContentChanges = Partial<RouteDetails & { track: RouteTrack; photoKeys: string[] }>;

export interface EditContext {
  createId: () => string;
  getNowMs: () => number;
}

const PENDING_STATE = { syncState: 'pending', rejectionCode: null } as const;

export function buildNewRecord(route: NewRoute, context: EditContext): RouteRecord {
  const now = new Date(context.getNowMs()).toISOString();
  const summary = summarizeTrack(route.track.points);
  const { distanceM, climbM, descentM } = route.stats ?? summary;
  return {
    ...summary,
    ...PENDING_STATE,
    distanceM,
    climbM,
    descentM,
    id: route.id ?? context.createId(),
    name: route.name,
    sport: route.sport,
    description: route.description ?? '',
    kind: route.kind ?? 'planned',
    visibility: route.visibility ?? 'private',
    isPrivacyTrimEnabled: route.isPrivacyTrimEnabled ?? route.kind === 'recorded',
    durationS: route.durationS ?? null,
    sourceRouteId: route.sourceRouteId ?? null,
    conflictRouteId: null,
    fileKey: route.fileKey ?? null,
    photoKeys: route.photoKeys ?? [],
    shareToken: null,
    createdAt: now,
    updatedAt: now,
    trackId: context.createId(),
    revision: null,
    contentEditIds: [context.createId()],
    visibilityEditIds: [context.createId()],
    hasPendingContent: true,
    hasPendingVisibility: true,
    deleted: false,
  };
}

export function applyContentEdit(
  record: RouteRecord,
  changes: ContentChanges,
  context: EditContext,
): RouteRecord {
  return {
    ...record,
    ...(changes.track && { ...summarizeTrack(changes.track.points), trackId: context.createId() }),
    ...PENDING_STATE,
    name: changes.name ?? record.name,
    sport: changes.sport ?? record.sport,
    description: changes.description ?? record.description,
    photoKeys: changes.photoKeys ?? record.photoKeys,
    updatedAt: new Date(context.getNowMs()).toISOString(),
    contentEditIds: [...record.contentEditIds, context.createId()],
    hasPendingContent: true,
    deleted: false,
  };
}

/** Returns `record` itself when `changes` match it. */
export function applySharingEdit(
  record: RouteRecord,
  changes: Partial<RouteSharing>,
  context: EditContext,
): RouteRecord {
  const changedFields = selectChangedSharing(record, changes);
  if (Object.keys(changedFields).length === 0) return record;
  return {
    ...record,
    ...changedFields,
    ...PENDING_STATE,
    visibilityEditIds: [...record.visibilityEditIds, context.createId()],
    hasPendingVisibility: true,
  };
}

export function selectChangedSharing(
  base: RouteSharing,
  {
    visibility = base.visibility,
    isPrivacyTrimEnabled = base.isPrivacyTrimEnabled,
  }: Partial<RouteSharing>,
): Partial<RouteSharing> {
  return {
    ...(visibility !== base.visibility && { visibility }),
    ...(isPrivacyTrimEnabled !== base.isPrivacyTrimEnabled && { isPrivacyTrimEnabled }),
  };
}

export function hasContentChanges(base: RouteRecord, changes: ContentChanges): boolean {
  const fields = ['name', 'sport', 'description', 'photoKeys'] as const;
  return (
    changes.track !== undefined ||
    fields.some((field) => changes[field] !== undefined && changes[field] !== base[field])
  );
}

/** False when another content version replaced `base` after it was read. */
export function isDescendantOf(record: RouteRecord, base: RouteRecord): boolean {
  const baseEditId = base.contentEditIds.at(-1);
  return record.contentEditIds.some((editId) => editId === baseEditId);
}
