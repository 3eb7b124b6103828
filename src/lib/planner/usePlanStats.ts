import { useMemo } from 'react';
import { useStore } from 'zustand';

import { estimateDurationS } from '@/lib/routes/duration';

import type { Planner } from './planner';
import { summarizePlan } from './planSummary';
import { usePlan } from './usePlan';

/** While legs resolve, climb and descent are partial sums, so that they do not blink at each tap. */
export function usePlanStats(planner: Planner) {
  const plan = usePlan(planner);
  const sport = useStore(planner.store, (state) => state.formValues.sport);
  const isResolving = useStore(planner.store, (state) => state.isResolving);
  const summary = useMemo(() => summarizePlan(plan), [plan]);

  const isClimbUnknown = summary.hasMissingElevations && !isResolving;
  const stats = isClimbUnknown ? { ...summary, climbM: null, descentM: null } : summary;
  return { ...stats, isResolving, durationS: estimateDurationS({ ...summary, sport }) };
}
