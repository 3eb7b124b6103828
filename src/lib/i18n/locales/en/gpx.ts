import type { gpx as french } from '../fr/gpx';

export const gpx: typeof french = {};
