import type { terrain as french } from '../fr/terrain';

export const terrain: typeof french = {};
