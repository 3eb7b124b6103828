import { buildArea, buildAreaRequest, storeArea } from '@test/builders/offlineAreaBuilders';
import { createFakePlatform } from '@test/fakes/createFakePlatform';
import { createTestContext } from '@test/support/createTestContext';

import { POLL_INTERVAL_MS, STALL_TIMEOUT_MS } from '../areaDownloader';

const runNextPoll = () => jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);

async function launchApp(platform = createFakePlatform()) {
  const context = await createTestContext(platform);
  const { offlineAreas } = context;
  const stopService = offlineAreas.start();
  await jest.advanceTimersByTimeAsync(0);
  const getAreas = () => offlineAreas.store.getState().areas;

  return {
    ...context,
    stopService,
    getAreas,
    getPacks: () => [...platform.offlinePacks.packs.values()],
    /** Resolves to the id of the last area. */
    async requestArea(request = buildAreaRequest()) {
      await offlineAreas.requestArea(request);
      await jest.advanceTimersByTimeAsync(0);
      return getAreas().at(-1)?.id ?? '';
    },
    async receiveTiles(progress: number, tileBytes: number) {
      platform.offlinePacks.advanceDownloads(progress, tileBytes);
      await runNextPoll();
    },
  };
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-09T08:00:00Z') }));
afterEach(() => {
  jest.clearAllTimers();
  jest.restoreAllMocks();
});

describe('download', () => {
  it('requests a pack of the fixed style URL, with longitude first', async () => {
    const app = await launchApp();

    await app.requestArea(buildAreaRequest({ bbox: [45.1, 6, 45.3, 6.2] }));

    expect(app.getPacks()[0]?.definition).toMatchObject({
      styleUrl: 'https://api.lacet.test/tiles/style.json',
      bounds: [6, 45.1, 6.2, 45.3],
      minTileZoom: 10,
      maxTileZoom: 16,
    });
  });

  it('publishes progress', async () => {
    const app = await launchApp();
    await app.requestArea();

    await app.receiveTiles(0.63, 15e6);

    expect(app.getAreas()).toMatchObject([{ state: 'downloading', progress: 0.63, bytes: 15e6 }]);
  });

  it('ends ready, with its size and date, and stops polling', async () => {
    const app = await launchApp();
    await app.requestArea();

    await app.receiveTiles(1, 24e6);

    expect(app.getAreas()).toMatchObject([
      { state: 'ready', bytes: 24e6, downloadedAt: expect.stringMatching(/^2027-01-09/) },
    ]);
    expect(jest.getTimerCount()).toBe(0);
  });

  it('does not save an area that completes at 0 bytes', async () => {
    const app = await launchApp();
    await app.requestArea();

    await app.receiveTiles(1, 0);

    expect(app.getPacks()).toEqual([]);
    expect((await launchApp(app.platform)).getAreas()).toEqual([]);
  });

  it('queues nothing for a refused request', async () => {
    const app = await launchApp();

    const refusal = await app.offlineAreas.requestArea(buildAreaRequest({ tileCount: 30_001 }));

    expect(refusal).toBe('tile_count_limit');
    expect(app.getAreas()).toEqual([]);
  });
});

describe('queue', () => {
  it('ignores a repeated request', async () => {
    const app = await launchApp();

    await Promise.all([app.requestArea(), app.requestArea()]);

    expect(app.getAreas()).toHaveLength(1);
  });

  it('downloads one area at a time, in request order', async () => {
    const app = await launchApp();
    for (const eastM of [0, 5000, 10_000]) await app.requestArea(buildAreaRequest({ eastM }));

    await app.receiveTiles(1, 24e6);
    await runNextPoll();

    expect(app.getAreas().map((area) => area.state)).toEqual(['ready', 'downloading', 'queued']);
  });

  it('waits for the network before starting', async () => {
    const app = await launchApp();
    app.network.store.setState({ isOnline: false });
    await app.requestArea();
    await jest.advanceTimersByTimeAsync(2 * STALL_TIMEOUT_MS);

    app.network.store.setState({ isOnline: true });
    await runNextPoll();

    expect(app.getAreas()).toMatchObject([{ state: 'downloading' }]);
  });

  it('deletes the pack of a cancelled download and starts the next', async () => {
    const app = await launchApp();
    const id = await app.requestArea();
    await app.requestArea(buildAreaRequest({ name: 'Lac Verdet', eastM: 5000 }));

    await app.offlineAreas.removeArea(id);
    await runNextPoll();

    expect(app.getAreas()).toMatchObject([{ name: 'Lac Verdet', state: 'downloading' }]);
    expect(app.getPacks()).toHaveLength(1);
  });
});

describe('failure', () => {
  it('fails and pauses a stalled download', async () => {
    const app = await launchApp();
    await app.requestArea();
    await app.receiveTiles(0.41, 9e6);

    await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS);

    expect(app.getAreas()).toMatchObject([{ state: 'failed', failure: 'stalled', progress: 0.41 }]);
    expect(app.getPacks()).toMatchObject([{ isActive: false }]);
  });

  it('does not fail a slow download', async () => {
    const app = await launchApp();
    await app.requestArea();

    for (const progress of [0.1, 0.2, 0.3]) {
      await app.receiveTiles(progress, 1e6);
      await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS - POLL_INTERVAL_MS);
    }

    expect(app.getAreas()).toMatchObject([{ state: 'downloading' }]);
  });

  it('does not take time spent suspended for a stall', async () => {
    const app = await launchApp();
    await app.requestArea();

    jest.setSystemTime(Date.now() + 10 * STALL_TIMEOUT_MS);
    await runNextPoll();

    expect(app.getAreas()).toMatchObject([{ state: 'downloading' }]);
  });

  it('attributes a stall on a full phone to storage', async () => {
    const app = await launchApp();
    await app.requestArea();

    app.platform.files.freeBytes = 1e6;
    await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS);

    expect(app.getAreas()).toMatchObject([{ failure: 'storage_full' }]);
  });

  it('stops a download that outgrows 2 GB despite its estimate', async () => {
    const app = await launchApp();
    await app.requestArea();

    await app.receiveTiles(0.9, 2e9 + 1);

    expect(app.getAreas()).toMatchObject([{ state: 'failed', failure: 'total_size_limit' }]);
  });

  it('fails an area whose pack cannot be created', async () => {
    const app = await launchApp();
    jest.spyOn(console, 'error').mockImplementation();
    jest
      .spyOn(app.platform.offlinePacks, 'startDownload')
      .mockRejectedValue(new Error('database is locked'));

    await app.requestArea();

    expect(app.getAreas()).toMatchObject([{ state: 'failed', failure: 'pack_error' }]);
  });

  it('frees a pack even when the disk is too full to write the record', async () => {
    const app = await launchApp();
    const { id } = await storeArea(app);
    jest
      .spyOn(app.platform.keyValueStorage, 'setItem')
      .mockRejectedValue(new Error('disk is full'));

    await expect(app.offlineAreas.removeArea(id)).rejects.toThrow('disk is full');

    expect(app.getPacks()).toEqual([]);
  });

  it('resumes the same pack on retry', async () => {
    const app = await launchApp();
    const { id } = await storeArea(
      app,
      buildArea({ progress: 0.41 }, { state: 'failed', failure: 'stalled' }),
    );

    await app.offlineAreas.retryArea(id);
    await runNextPoll();

    expect(app.getAreas()).toMatchObject([{ state: 'downloading', progress: 0.41 }]);
    expect(app.getPacks()).toMatchObject([{ isActive: true }]);
  });
});

describe('restart', () => {
  it('resumes an interrupted download', async () => {
    const killedApp = await launchApp();
    await killedApp.requestArea();
    killedApp.stopService();
    for (const pack of killedApp.getPacks()) pack.isActive = false;

    const app = await launchApp(killedApp.platform);
    await app.receiveTiles(1, 24e6);

    expect(app.getAreas()).toMatchObject([{ state: 'ready' }]);
  });

  it('fails a ready area whose pack has left the device', async () => {
    const context = await createTestContext();
    await storeArea(context);
    context.platform.offlinePacks.packs.clear();

    const app = await launchApp(context.platform);

    expect(app.getAreas()).toMatchObject([{ state: 'failed', failure: 'pack_missing', bytes: 0 }]);
  });

  it('deletes a pack that has no area', async () => {
    const context = await createTestContext();
    await storeArea(context);
    await context.storage.eraseAll();

    const app = await launchApp(context.platform);

    expect(app.getPacks()).toEqual([]);
  });
});

describe('accounts', () => {
  it('pauses the download at sign-out', async () => {
    const app = await launchApp();
    await app.requestArea();

    await app.session.signOut('requested');
    await runNextPoll();

    expect(app.getPacks()).toMatchObject([{ isActive: false }]);
  });

  it('erases only the packs of a deleted account', async () => {
    const context = await createTestContext();
    const keptArea = await storeArea(context);
    await context.session.signOut('requested');
    await context.session.signIn(context.fakeApi.server.signIn('dominique@lacet.test'));
    const app = await launchApp(context.platform);
    await app.requestArea();

    await app.session.signOut('accountDeleted');

    expect(await app.platform.offlinePacks.listPackIds()).toEqual([
      expect.stringContaining(keptArea.id),
    ]);
  });
});
