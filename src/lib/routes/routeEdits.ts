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
export type RouteUpdate = ContentChanges & Partial<RouteSharing>;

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
  const { visibility = record.visibility, isPrivacyTrimEnabled = record.isPrivacyTrimEnabled } =
    changes;
  if (visibility === record.visibility && isPrivacyTrimEnabled === record.isPrivacyTrimEnabled) {
    return record;
  }
  return {
    ...record,
    ...PENDING_STATE,
    visibility,
    isPrivacyTrimEnabled,
    visibilityEditIds: [...record.visibilityEditIds, context.createId()],
    hasPendingVisibility: true,
  };
}

/** A form repeats the values of `base` that the user did not touch. */
export function omitUnchangedFields(base: RouteRecord, changes: RouteUpdate): RouteUpdate {
  const baseValues = new Map<string, unknown>(Object.entries(base));
  return Object.fromEntries(
    Object.entries(changes).filter(([field, value]) => value !== baseValues.get(field)),
  );
}

export function hasContentChanges({
  name,
  sport,
  description,
  track,
  photoKeys,
}: ContentChanges): boolean {
  return [name, sport, description, track, photoKeys].some((value) => value !== undefined);
}

/** False when another content version replaced `base` after it was read. */
export function isDescendantOf(record: RouteRecord, base: RouteRecord): boolean {
  const baseEditId = base.contentEditIds.at(-1);
  return record.contentEditIds.some((editId) => editId === baseEditId);
}
