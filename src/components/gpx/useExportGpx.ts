import { useAction } from '@/components/ui/useAction';
import { buildGpxFile } from '@/lib/gpx/writeGpx';
import type { RouteDetails } from '@/lib/routes/routeRecord';
import type { TrackPoint } from '@/lib/routes/types';
import { useServices } from '@/lib/services/context';

/** Returns a function that hands the route's GPX file to the system's share sheet. */
export function useExportGpx(route: RouteDetails, points: readonly TrackPoint[]): () => void {
  const { shareSheet } = useServices().platform;

  return useAction(() => shareSheet.shareFile(buildGpxFile(route, points))).run;
}
