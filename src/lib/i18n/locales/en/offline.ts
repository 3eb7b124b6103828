import type { offline as french } from '../fr/offline';

export const offline: typeof french = {};
