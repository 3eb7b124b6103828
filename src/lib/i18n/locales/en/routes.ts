import type { routes as french } from '../fr/routes';

export const routes: typeof french = {};
