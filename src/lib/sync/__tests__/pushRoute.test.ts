import { buildTrack } from '@test/builders/routeBuilders';
import { buildStraightTrack } from '@test/builders/trackBuilders';
import { createSyncedDevices, SimulatedDevice } from '@test/simulation/SimulatedDevice';

const TRACK_WITHOUT_ELEVATIONS = buildTrack(buildStraightTrack({ climbM: null }));

describe('missing elevations', () => {
  it('are filled before the upload', async () => {
    const device = new SimulatedDevice();
    const { id } = await device.createRoute({ track: TRACK_WITHOUT_ELEVATIONS });

    await device.sync();

    const { record, track } = await device.routes.loadRoute(id);
    expect(record).toMatchObject({ syncState: 'synced', climbM: 90 });
    expect(track.points[0]?.ele).toBe(1000);
  });

  it('do not block the upload when the fill fails', async () => {
    const device = new SimulatedDevice();
    const { id } = await device.createRoute({ track: TRACK_WITHOUT_ELEVATIONS });
    device.fakeApi.failRequests('POST /elevations', 'service_unavailable');

    await device.sync();

    expect(device.getRoute(id)).toMatchObject({ syncState: 'synced', climbM: null });
  });
});

describe('media', () => {
  it('upload before their route, which names their server keys', async () => {
    const device = new SimulatedDevice();
    const { id } = await device.createRoute({
      photoKeys: [await device.importFile()],
      fileKey: await device.importFile('gpx'),
    });

    await device.sync();

    const { photoKeys, fileKey } = device.server.getRoute(id);
    expect([...photoKeys, fileKey]).toEqual([...device.server.database.ownerIdByMediaKey.keys()]);
  });

  it('upload once when their route is retried after a restart', async () => {
    const device = new SimulatedDevice();
    await device.createRoute({ photoKeys: [await device.importFile()] });
    device.fakeApi.failNextRequest('PUT /routes/:id', 'lostRequest');
    await device.sync();

    await device.restart();
    await device.sync();

    expect(device.fakeApi.listRequests('POST /media')).toHaveLength(1);
  });

  it('keep their route pending while their upload fails', async () => {
    const device = new SimulatedDevice();
    const { id } = await device.createRoute({ photoKeys: [await device.importFile()] });
    device.fakeApi.failRequests('POST /media', 'lostRequest');

    await device.sync();

    expect(device.getRoute(id).syncState).toBe('pending');
  });

  it('mark their route as local when a photo exceeds the quota', async () => {
    const device = new SimulatedDevice();
    const { id } = await device.createRoute({ photoKeys: [await device.importFile()] });
    device.fakeApi.failRequests('POST /media', 'media_quota_exceeded');

    await device.sync();

    expect(device.getRoute(id)).toMatchObject({
      syncState: 'local',
      rejectionCode: 'media_quota_exceeded',
    });
  });

  it('let a route upload without a GPX original that the server refuses', async () => {
    const device = new SimulatedDevice();
    const { id } = await device.createRoute({ fileKey: await device.importFile('gpx') });
    device.fakeApi.failRequests('POST /media', 'media_invalid');

    await device.sync();

    expect(device.getRoute(id)).toMatchObject({ syncState: 'synced', fileKey: null });
  });

  it('do not delay making their route private', async () => {
    const { phone, server, routeId } = await createSyncedDevices({ visibility: 'public' });
    await phone.editRoute(routeId, {
      name: 'Renamed',
      photoKeys: [await phone.importFile()],
      visibility: 'private',
    });
    phone.fakeApi.failRequests('POST /media', 'media_quota_exceeded');

    await phone.sync();

    expect(server.getRoute(routeId)).toMatchObject({ name: 'Original', visibility: 'private' });
  });
});
