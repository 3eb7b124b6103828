import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { fillElevations } from '@/lib/elevation/fillElevations';
import type { TrackPoint } from '@/lib/routes/types';
import { useServices } from '@/lib/services/context';

import { readGpxFile, type GpxImport, type GpxSource } from './readGpxFile';

const READ_ONCE_OPTIONS = { staleTime: Infinity, gcTime: 0, structuralSharing: false };

export function useGpxImport(source: GpxSource): UseQueryResult<GpxImport> {
  const { files } = useServices().platform;

  return useQuery({
    ...READ_ONCE_OPTIONS,
    queryKey: ['gpxImport', source],
    queryFn: () => readGpxFile(files, source),
  });
}

/** Returns the file's own points until the missing elevations arrive, or if they never do. */
export function useFilledPoints(source: GpxSource, points: TrackPoint[]) {
  const { api } = useServices();
  const { data = points, isFetching } = useQuery({
    ...READ_ONCE_OPTIONS,
    queryKey: ['gpxElevations', source],
    queryFn: () => fillElevations(api, points),
  });

  return { points: data, isFilling: isFetching };
}
