import type { places as french } from '../fr/places';

export const places: typeof french = {};
