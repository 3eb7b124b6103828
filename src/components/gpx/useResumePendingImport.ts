import { useRouter } from 'expo-router';
import { useEffect } from 'react';

import { buildImportPath } from '@/lib/gpx/importPath';
import { pendingImport } from '@/lib/gpx/pendingImport';

/** Opens the file that arrived before sign-in, when the router ignores the import screen's path. */
export function useResumePendingImport(): void {
  const router = useRouter();

  useEffect(() => {
    const { source } = pendingImport.getState();
    if (source) router.navigate(buildImportPath(source));
  }, [router]);
}
