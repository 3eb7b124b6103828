import type { recording as french } from '../fr/recording';

export const recording: typeof french = {};
