import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { READ_ONCE_QUERY_OPTIONS } from '@/lib/api/createQueryClient';
import { fillElevations } from '@/lib/elevation/fillElevations';
import { reportError } from '@/lib/errors/reportError';
import type { TrackPoint } from '@/lib/routes/types';
import { useServices } from '@/lib/services/context';

import { pendingImport } from './pendingImport';
import { readGpxFile, type GpxImport, type GpxSource } from './readGpxFile';

/** Reads `source`, and removes the app's temporary copy of it when the caller unmounts. */
export function useGpxImport(source: GpxSource): UseQueryResult<GpxImport> {
  const { files } = useServices().platform;

  useEffect(() => {
    pendingImport.setState({ source: null });
    return () => void files.removeExternalCopy(source.uri).catch(reportError);
  }, [files, source.uri]);

  return useQuery({
    queryKey: ['gpxImport', source],
    queryFn: () => readGpxFile(files, source),
    ...READ_ONCE_QUERY_OPTIONS,
  });
}

/** Returns the file's own points until the missing elevations arrive, or if they never do. */
export function useFilledPoints(source: GpxSource, points: TrackPoint[]) {
  const { api } = useServices();
  const { data = points, isFetching } = useQuery({
    queryKey: ['gpxElevations', source],
    queryFn: ({ signal }) => fillElevations(api, points, signal),
    ...READ_ONCE_QUERY_OPTIONS,
  });

  return { points: data, isFilling: isFetching };
}
