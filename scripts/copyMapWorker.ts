import { cpSync } from 'node:fs';

const WORKER_FILE_NAMES = ['maplibre-gl-worker.mjs', 'maplibre-gl-shared.mjs'];

/** maplibre-gl loads its web worker by URL, outside Metro's bundle. */
export function copyMapWorker(): void {
  for (const fileName of WORKER_FILE_NAMES) {
    cpSync(`node_modules/maplibre-gl/dist/${fileName}`, `dev/preview/public/${fileName}`);
  }
}
