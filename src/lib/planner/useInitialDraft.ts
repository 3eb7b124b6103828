import { useQuery } from '@tanstack/react-query';

import { reportError } from '@/lib/errors/reportError';
import { type RouteSource, useRouteSource } from '@/lib/routes/useRouteSource';
import { useServices, useUserServices } from '@/lib/services/context';

import {
  createCopyDraft,
  createEmptyDraft,
  createOwnRouteDraft,
  type PlannerDraft,
  type PlannerParams,
} from './plannerDraft';

export interface InitialDraft {
  status: 'ready';
  /** Deferred, because it splits the whole track into legs. */
  buildDraft: () => PlannerDraft;
  isRestored: boolean;
}

/** A stored draft takes precedence over the route that `params` name, and needs no network. */
export function useInitialDraft(
  params: PlannerParams,
): InitialDraft | Extract<RouteSource, { status: 'loading' | 'failed' }> {
  const { createId } = useServices();
  const { plannerDraft } = useUserServices();
  const source = useRouteSource(params);
  const { data: storedDraft } = useQuery({
    queryKey: ['plannerDraft', params],
    queryFn: () =>
      plannerDraft.readDraft(params).catch((error: unknown) => {
        // An unreadable draft must not lock the user out of the planner.
        reportError(error);
        return null;
      }),
    staleTime: 'static',
    gcTime: 0,
    structuralSharing: false,
  });

  if (storedDraft === undefined) return { status: 'loading' };
  if (storedDraft) return { status: 'ready', buildDraft: () => storedDraft, isRestored: true };
  if (source.status === 'loading' || source.status === 'failed') return source;
  return {
    status: 'ready',
    buildDraft: () => createSourceDraft(source, createId()),
    isRestored: false,
  };
}

function createSourceDraft(source: RouteSource, newRouteId: string): PlannerDraft {
  switch (source.status) {
    case 'own':
      return createOwnRouteDraft(source.route, source.track, newRouteId);
    case 'public':
      return createCopyDraft(source.route, source.track, {
        newRouteId,
        sourceRouteId: source.route.id,
      });
    default:
      return createEmptyDraft(newRouteId);
  }
}
