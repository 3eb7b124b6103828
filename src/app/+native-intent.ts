import { buildImportPath } from '@/lib/gpx/importPath';

/** Sends a file that another app opened with Lacet to the import screen. */
export function redirectSystemPath({ path }: { path: string }): string {
  return /^(file|content):/.test(path) ? buildImportPath({ uri: path }) : path;
}
