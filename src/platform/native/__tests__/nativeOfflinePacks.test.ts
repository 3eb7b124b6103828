import { randomUUID } from 'node:crypto';

import { mapLibreModules } from '@test/mocks/mockMapLibreModules';

import type { OfflinePackDefinition } from '../../offlinePacks';
import { nativeOfflinePacks } from '../nativeOfflinePacks';

const offlineModule = mapLibreModules.MLRNOfflineModule;
const STORED_PACK = { id: 'native-stored', bounds: [], metadata: '{"areaId":"stored"}' };

function buildDefinition(id: string = randomUUID()): OfflinePackDefinition {
  return {
    id,
    styleUrl: 'https://api.lacet.test/tiles/style.json',
    bounds: [6, 45.1, 6.2, 45.3],
    minTileZoom: 10,
    maxTileZoom: 16,
  };
}

async function createPack() {
  const definition = buildDefinition();
  const nativeId = randomUUID();
  offlineModule.createPack.mockImplementation(async (options: object) => ({
    ...options,
    id: nativeId,
  }));
  await nativeOfflinePacks.startDownload(definition);
  return { id: definition.id, nativeId };
}

beforeEach(() => {
  jest.clearAllMocks();
  offlineModule.getPacks.mockResolvedValue([STORED_PACK]);
});

it('requests map zooms 9 to 15 to get tile levels 10 to 16', async () => {
  const { id } = await createPack();

  expect(offlineModule.createPack).toHaveBeenCalledWith({
    mapStyle: 'https://api.lacet.test/tiles/style.json',
    bounds: [6, 45.1, 6.2, 45.3],
    minZoom: 9,
    maxZoom: 15,
    metadata: JSON.stringify({ areaId: id }),
  });
});

it('resumes a pack from a previous launch instead of creating another', async () => {
  await nativeOfflinePacks.startDownload(buildDefinition('stored'));

  expect(offlineModule.resumePackDownload).toHaveBeenCalledWith(STORED_PACK.id);
  expect(offlineModule.createPack).not.toHaveBeenCalled();
});

it('pauses a pack by its native id', async () => {
  const { id, nativeId } = await createPack();

  await nativeOfflinePacks.pauseDownload(id);

  expect(offlineModule.pausePackDownload).toHaveBeenCalledWith(nativeId);
});

it.each([
  { state: 'active', percentage: 41, expected: { isComplete: false, progress: 0.41 } },
  { state: 'complete', percentage: 100, expected: { isComplete: true, progress: 1 } },
])('converts the status of a pack that is $state', async ({ state, percentage, expected }) => {
  offlineModule.getPackStatus.mockResolvedValue({
    state,
    percentage,
    completedTileSize: 900,
    completedResourceSize: 1500,
  });

  const status = await nativeOfflinePacks.getStatus('stored');

  expect(status).toEqual({ ...expected, tileBytes: 900 });
});

it('rejects the status of an unknown pack', async () => {
  await expect(nativeOfflinePacks.getStatus('unknown')).rejects.toThrow(
    'No offline pack has id unknown',
  );
});

it('lists packs by the ids that created them', async () => {
  const { id } = await createPack();

  expect(await nativeOfflinePacks.listPackIds()).toEqual(expect.arrayContaining(['stored', id]));
});

it('deletes a pack by its native id', async () => {
  const { id, nativeId } = await createPack();

  await nativeOfflinePacks.deletePack(id);

  expect(offlineModule.deletePack).toHaveBeenCalledWith(nativeId);
  expect(await nativeOfflinePacks.listPackIds()).not.toContain(id);
});

it('ignores the deletion of an unknown pack', async () => {
  await nativeOfflinePacks.deletePack('unknown');

  expect(offlineModule.deletePack).not.toHaveBeenCalled();
});
