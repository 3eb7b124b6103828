import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { ApiErrorCode } from '@/lib/api/errors';
import { MAX_POINT_COUNT } from '@/lib/routes/limits';
import type { RouteFormValues } from '@/lib/routes/routeFormSchema';
import type { Coordinate } from '@/lib/routes/types';

import { createHistory, type History, pushState, redoState, undoState } from './history';
import { countPlanPoints, type Plan } from './plan';
import { applyEdit, type PlanEdit } from './planEdits';
import type { PlannerDraft } from './plannerDraft';

interface PlannerState {
  history: History<Plan>;
  formValues: RouteFormValues;
  isSnapEnabled: boolean;
  selectedWaypointId: number | null;
  scrubbedCoordinate: Coordinate | null;
  /** Why a leg stayed straight. Cleared by the next edit. */
  snapErrorCode: ApiErrorCode | null;
  /** True while a snap or elevation request is in flight. */
  isResolving: boolean;
}

export type Planner = ReturnType<typeof createPlanner>;

/** One editing session. `isRestored` means that `draft` already holds unsaved changes. */
export function createPlanner(draft: PlannerDraft, { isRestored = false } = {}) {
  const store = createStore<PlannerState>(() => ({
    history: createHistory(draft.plan),
    formValues: draft.formValues,
    isSnapEnabled: draft.isSnapEnabled,
    selectedWaypointId: null,
    scrubbedCoordinate: null,
    snapErrorCode: null,
    isResolving: false,
  }));

  function setHistory(history: History<Plan>) {
    store.setState({ history, selectedWaypointId: null, snapErrorCode: null });
  }

  return {
    store,
    target: draft.target,

    /** A plan may pass `MAX_POINT_COUNT`, which blocks saving, but then grows no further. */
    editPlan(edit: PlanEdit) {
      const { history, formValues, isSnapEnabled } = store.getState();
      const plan = applyEdit(history.present, edit, { sport: formValues.sport, isSnapEnabled });
      const isOverLimit = countPlanPoints(history.present) > MAX_POINT_COUNT;
      const addsWaypoints = plan.waypoints.length > history.present.waypoints.length;
      if (plan === history.present || (isOverLimit && addsWaypoints)) return;
      setHistory(pushState(history, plan));
    },

    undoEdit: () => setHistory(undoState(store.getState().history)),
    redoEdit: () => setHistory(redoState(store.getState().history)),
    selectWaypoint: (selectedWaypointId: number | null) => store.setState({ selectedWaypointId }),
    setScrubbedCoordinate: (scrubbedCoordinate: Coordinate | null) =>
      store.setState({ scrubbedCoordinate }),
    setSnapEnabled: (isSnapEnabled: boolean) =>
      store.setState({ isSnapEnabled, snapErrorCode: null }),

    updateFormValues(changes: Partial<RouteFormValues>) {
      store.setState(({ formValues }) => ({ formValues: { ...formValues, ...changes } }));
    },

    hasChanges(): boolean {
      const { history, formValues } = store.getState();
      if (history.present.waypoints.length === 0 && draft.target.type !== 'update') return false;
      return isRestored || history.past.length > 0 || !shallow(formValues, draft.formValues);
    },

    getDraft(): PlannerDraft {
      const { history, formValues, isSnapEnabled } = store.getState();
      return { target: draft.target, formValues, isSnapEnabled, plan: history.present };
    },
  };
}
