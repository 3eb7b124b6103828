import type { sharing as french } from '../fr/sharing';

export const sharing: typeof french = {};
