import { createStore } from 'zustand/vanilla';

import type { GpxSource } from './readGpxFile';

/**
 * The file that another app opened, until the import screen shows it. At module scope, because
 * `+native-intent.ts` runs outside React and cannot reach the services.
 */
export const pendingImport = createStore<{ source: GpxSource | null }>(() => ({ source: null }));
