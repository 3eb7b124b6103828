import { reportError } from '@/lib/errors/reportError';
import {
  createSyncedDevices,
  SimulatedDevice,
  syncInOrder,
} from '@test/simulation/SimulatedDevice';

jest.mock('@/lib/errors/reportError');

const FIRST_PAGE_ROUTE_COUNT = 200;

function createDeviceWithTwoPagesToPull(): SimulatedDevice {
  const device = new SimulatedDevice();
  for (let index = 0; index <= FIRST_PAGE_ROUTE_COUNT; index++)
    device.server.addRoute(device.credentials.user.id);
  return device;
}

describe('pull', () => {
  it('stores a route made on another device, with its track', async () => {
    const { phone, tablet, routeId } = await createSyncedDevices();

    expect(tablet.getRoute(routeId)).toMatchObject({ name: 'Original', syncState: 'synced' });
    expect(await tablet.routes.loadTrack(routeId)).toEqual(await phone.routes.loadTrack(routeId));
  });

  it('causes no write to the server', async () => {
    const { tablet, server, routeId } = await createSyncedDevices();
    server.updateRoute(routeId, { name: 'Renamed' });

    await syncInOrder(tablet, tablet);

    expect(tablet.fakeApi.listRequests('PUT /routes/:id')).toEqual([]);
  });

  it('removes a route deleted on another device, with its track file', async () => {
    const { phone, tablet, routeId } = await createSyncedDevices();
    await phone.routes.deleteRoute(routeId);

    await syncInOrder(phone, tablet);

    expect(tablet.listRoutes()).toEqual([]);
    expect(await tablet.storage.files.list('tracks')).toEqual([]);
  });

  it('lists each page before the next one arrives', async () => {
    const device = createDeviceWithTwoPagesToPull();
    device.fakeApi.holdNextResponse('GET /routes').release();
    const secondPage = device.fakeApi.holdNextResponse('GET /routes');

    const run = device.sync();
    await secondPage.requested;

    expect(device.listRoutes()).toHaveLength(FIRST_PAGE_ROUTE_COUNT);
    secondPage.release();
    await run;
    expect(device.listRoutes()).toHaveLength(FIRST_PAGE_ROUTE_COUNT + 1);
  });

  it('resumes from the stored cursor after a restart', async () => {
    const { tablet, server, routeId } = await createSyncedDevices();

    await tablet.restart();
    await tablet.sync();

    expect(tablet.fakeApi.listRequests('GET /routes').at(-1)?.query).toEqual({
      since: String(server.getRoute(routeId).revision),
    });
  });
});

describe('push', () => {
  it('keeps an edit made during its own upload pending', async () => {
    const { phone, routeId } = await createSyncedDevices();
    await phone.editRoute(routeId, { name: 'First edit' });
    const upload = phone.fakeApi.holdNextResponse('PUT /routes/:id');
    const run = phone.sync();
    await upload.requested;

    await phone.editRoute(routeId, { name: 'Second edit' });
    upload.release();
    await run;

    expect(phone.getRoute(routeId)).toMatchObject({ name: 'Second edit', syncState: 'pending' });
  });

  it('does not rewrite the track that it uploaded', async () => {
    const device = new SimulatedDevice();
    const { id, trackId } = await device.createRoute();

    await syncInOrder(device, device);

    expect(device.getRoute(id)).toMatchObject({ syncState: 'synced', trackId });
  });

  it('marks a rejected route as local, with the reason', async () => {
    const device = new SimulatedDevice();
    const { id } = await device.createRoute({ name: '' });

    await device.sync();

    expect(device.getRoute(id)).toMatchObject({
      syncState: 'local',
      rejectionCode: 'validation_failed',
    });
  });

  it('does not send a rejected route again', async () => {
    const device = new SimulatedDevice();
    await device.createRoute({ name: '' });

    await syncInOrder(device, device);

    expect(device.fakeApi.listRequests('PUT /routes/:id')).toHaveLength(1);
  });

  it('sends a rejected route again once it is edited', async () => {
    const device = new SimulatedDevice();
    const { id } = await device.createRoute({ name: '' });
    await device.sync();

    await device.editRoute(id, { name: 'Valid' });
    await device.sync();

    expect(device.getRoute(id).syncState).toBe('synced');
  });

  it.each(['validation_failed', 'internal_error', 'lostRequest'] as const)(
    'uploads the other routes when one always fails with %s',
    async (failure) => {
      const device = new SimulatedDevice();
      const otherRoute = await device.createRoute();
      const failingRoute = await device.createRoute();
      device.fakeApi.failRequests(`PUT /routes/${failingRoute.id}`, failure);

      await syncInOrder(device, device);

      expect(device.getRoute(otherRoute.id).syncState).toBe('synced');
    },
  );

  it.each(['lostRequest', 'internal_error', 'rate_limited', 'unauthorized'] as const)(
    'keeps a route pending after %s',
    async (failure) => {
      const device = new SimulatedDevice();
      const { id } = await device.createRoute();
      device.fakeApi.failNextRequest('PUT /routes/:id', failure);

      await device.sync();

      expect(device.getRoute(id).syncState).toBe('pending');
    },
  );
});

describe('a full disk', () => {
  it('is reported as a storage failure', async () => {
    const { phone, server, routeId } = await createSyncedDevices();
    server.updateRoute(routeId, { name: 'Renamed' });
    phone.disk.remainingWriteCount = 0;

    await phone.sync();

    expect(phone.engine.store.getState().failure).toBe('storage');
    expect(reportError).toHaveBeenCalled();
  });

  it('does not skip the changes that could not be stored', async () => {
    const { phone, server, routeId } = await createSyncedDevices();
    server.updateRoute(routeId, { name: 'Renamed' });
    phone.disk.remainingWriteCount = 1;
    await phone.sync();

    phone.disk.remainingWriteCount = Infinity;
    await phone.sync();

    expect(phone.listRouteNames()).toEqual(['Renamed']);
  });

  it('does not keep pending edits from the server', async () => {
    const { phone, server, routeId } = await createSyncedDevices();
    await phone.editRoute(routeId, { name: 'Renamed' });
    phone.disk.remainingWriteCount = 0;

    await phone.sync();

    expect(server.getRoute(routeId).name).toBe('Renamed');
  });
});

describe('runSync', () => {
  it('merges the calls made during a run into one more run', async () => {
    const device = new SimulatedDevice();
    const pull = device.fakeApi.holdNextResponse('GET /routes');
    const firstRun = device.sync();
    await pull.requested;

    const laterRuns = [device.sync(), device.sync(), device.sync()];
    pull.release();
    await Promise.all([firstRun, ...laterRuns]);

    expect(device.fakeApi.listRequests('GET /routes')).toHaveLength(2);
  });
});

describe('close', () => {
  it('aborts the running request and sends nothing more', async () => {
    const device = new SimulatedDevice();
    await device.createRoute();
    const pull = device.fakeApi.holdNextResponse('GET /routes');
    void device.sync();
    await pull.requested;

    await device.engine.close();
    await device.sync();

    expect(device.fakeApi.listRequests('PUT /routes/:id')).toEqual([]);
  });
});
