import { useLocalSearchParams } from 'expo-router';

import { ImportError } from '@/components/gpx/ImportError';
import { ImportForm } from '@/components/gpx/ImportForm';
import { RouteSkeletonScreen } from '@/components/routeDetail/RouteSkeletonScreen';
import { parseImportParams, type ImportParams } from '@/lib/gpx/importPath';
import { useGpxImport } from '@/lib/gpx/useGpxImport';

export default function ImportScreen() {
  const source = parseImportParams(useLocalSearchParams<ImportParams>());
  const { data: gpx, error } = useGpxImport(source);

  if (error) return <ImportError error={error} />;
  if (!gpx) return <RouteSkeletonScreen />;
  return <ImportForm key={source.uri} gpx={gpx} source={source} />;
}
