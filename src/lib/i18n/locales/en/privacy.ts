import type { privacy as french } from '../fr/privacy';

export const privacy: typeof french = {};
