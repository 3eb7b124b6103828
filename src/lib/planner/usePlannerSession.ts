import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { fillElevations } from '@/lib/elevation/fillElevations';
import { reportError } from '@/lib/errors/reportError';
import type { RouteFormValues } from '@/lib/routes/routeFormSchema';
import { useServices, useUserServices } from '@/lib/services/context';

import { startDraftAutosave } from './draftAutosave';
import { startLegResolver } from './legResolver';
import { createPlanner } from './planner';
import type { PlannerParams } from './plannerDraft';
import { savePlannedRoute } from './savePlannedRoute';
import { fetchSnappedLeg } from './snapApi';
import type { InitialDraft } from './useInitialDraft';

/** Runs a planner, its leg resolver and its autosave for as long as the caller is mounted. */
export function usePlannerSession(
  initialParams: PlannerParams,
  { buildDraft, isRestored }: InitialDraft,
  onAutosaveError: () => void,
) {
  const { api, network } = useServices();
  const { plannerDraft, routes } = useUserServices();
  const [params] = useState(initialParams);
  const [planner] = useState(() => createPlanner(buildDraft(), { isRestored }));
  const stopAutosaveRef = useRef<() => void>(null);
  const onError = useEffectEvent(onAutosaveError);

  useEffect(
    () =>
      startLegResolver(planner, {
        network,
        snapLeg: (request) => fetchSnappedLeg(api, request),
        fillElevations: (points) => fillElevations(api, points),
      }),
    [api, network, planner],
  );

  useEffect(() => {
    stopAutosaveRef.current = startDraftAutosave(planner, {
      params,
      plannerDraft,
      onError: () => onError(),
    });
    return stopAutosaveRef.current;
  }, [params, planner, plannerDraft]);

  async function discardDraft() {
    stopAutosaveRef.current?.();
    await plannerDraft.discardDraft(params).catch(reportError);
  }

  async function saveRoute(formValues: RouteFormValues) {
    const record = await savePlannedRoute(routes, planner, formValues);
    await discardDraft();
    return record;
  }

  return { planner, saveRoute, discardDraft };
}
