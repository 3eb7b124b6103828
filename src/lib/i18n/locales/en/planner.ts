import type { planner as french } from '../fr/planner';

export const planner: typeof french = {};
