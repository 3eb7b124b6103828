import type { auth as french } from '../fr/auth';

export const auth: typeof french = {};
