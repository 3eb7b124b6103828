import { randomUUID } from 'node:crypto';

import { computeBbox } from '@/lib/geo/bbox';
import { encodePolyline } from '@/lib/geo/polyline';
import { estimateArea } from '@/lib/offline/areaEstimate';
import { createAreaRepository } from '@/lib/offline/areaRepository';
import type { DownloadState, OfflineArea } from '@/lib/offline/offlineArea';
import type { AreaRequest } from '@/lib/offline/offlineAreas';
import { createUserPacks } from '@/lib/offline/userPacks';
import type { TestContext } from '@test/support/createTestContext';

import { AVERAGE_TILE_BYTES } from './mapBuilders';
import { buildCoordinate, buildStraightTrack } from './trackBuilders';

/** `eastM` moves the area away from that of the default `buildStraightTrack()`. */
type RequestOverrides = Partial<AreaRequest> & { eastM?: number };
type AreaOverrides = RequestOverrides & Partial<Pick<OfflineArea, 'bytes' | 'progress'>>;

export function buildAreaRequest({ eastM = 0, ...overrides }: RequestOverrides = {}): AreaRequest {
  const points = buildStraightTrack({ start: buildCoordinate({ eastM }) });
  return {
    ...estimateArea(computeBbox(points), AVERAGE_TILE_BYTES),
    name: 'Boucle des lacs',
    previewPolyline: encodePolyline(points),
    ...overrides,
  };
}

export function buildArea(
  overrides: AreaOverrides = {},
  state: DownloadState = {
    state: 'ready',
    downloadedAt: new Date('2027-01-08T12:00').toISOString(),
  },
): OfflineArea {
  return { id: randomUUID(), bytes: 24e6, progress: 1, ...buildAreaRequest(overrides), ...state };
}

/** Leaves `area` and its pack on the device, as an earlier launch would have. */
export async function storeArea(context: TestContext, area = buildArea()): Promise<OfflineArea> {
  const repository = createAreaRepository(context.storage.records);
  await repository.loadAreas();
  await repository.addArea(area);
  const packs = createUserPacks(context.platform.offlinePacks, context.userId);
  await packs.startDownload({
    id: area.id,
    styleUrl: '',
    bounds: [0, 0, 0, 0],
    minTileZoom: area.minZoom,
    maxTileZoom: area.maxZoom,
  });
  await packs.pauseDownload(area.id);
  await context.offlineAreas.load();
  return area;
}
