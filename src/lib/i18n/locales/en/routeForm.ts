import type { routeForm as french } from '../fr/routeForm';

export const routeForm: typeof french = {};
