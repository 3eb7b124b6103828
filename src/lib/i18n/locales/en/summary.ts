import type { summary as french } from '../fr/summary';

export const summary: typeof french = {};
