import { useStore } from 'zustand';

import type { Plan } from './plan';
import type { Planner } from './planner';

export function usePlan(planner: Planner): Plan {
  return useStore(planner.store, (state) => state.history.present);
}
