import type { community as french } from '../fr/community';

export const community: typeof french = {};
