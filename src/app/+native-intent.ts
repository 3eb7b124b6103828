import { buildImportPath } from '@/lib/gpx/importPath';
import { pendingImport } from '@/lib/gpx/pendingImport';

/** Sends a file that another app opened with Lacet to the import screen. */
export function redirectSystemPath({ path }: { path: string }): string {
  if (!/^(file|content):/.test(path)) return path;
  const source = { uri: path };
  pendingImport.setState({ source });
  return buildImportPath(source);
}
