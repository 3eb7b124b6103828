import { decodePolyline } from '@/lib/geo/polyline';
import { buildTrack } from '@test/builders/routeBuilders';
import {
  addTimestamps,
  buildLoopTrack,
  buildStraightTrack,
  buildWindingTrack,
} from '@test/builders/trackBuilders';
import { createSyncedDevices, SimulatedDevice } from '@test/simulation/SimulatedDevice';
import { DiskWriteError } from '@test/simulation/SimulatedDisk';

import { RouteNotFoundError } from '../routeRecord';

const LONGER_TRACK = buildTrack(buildStraightTrack({ distanceM: 3000 }));

describe('createRoute', () => {
  it('stores a pending route that survives a restart', async () => {
    const device = new SimulatedDevice();
    const { id } = await device.createRoute({ name: 'Lac Noir', track: LONGER_TRACK });

    await device.restart();

    expect(device.getRoute(id)).toMatchObject({ name: 'Lac Noir', syncState: 'pending' });
    expect(await device.routes.loadTrack(id)).toEqual(LONGER_TRACK);
  });

  it('summarizes the track in the record', async () => {
    const points = addTimestamps(buildLoopTrack({ radiusM: 500 }), {
      startedAt: '2027-01-03T07:00:00.000Z',
    });

    const record = await new SimulatedDevice().createRoute({ track: buildTrack(points) });

    expect(record.distanceM).toBeCloseTo(2 * Math.PI * 500, -1);
    expect(record.startedAt).toBe('2027-01-03T07:00:00.000Z');
  });

  it('limits the preview of a long track to 80 points', async () => {
    const record = await new SimulatedDevice().createRoute({
      track: buildTrack(buildWindingTrack({ pointCount: 5000 })),
    });

    expect(decodePolyline(record.previewPolyline).length).toBeLessThanOrEqual(80);
  });

  it('keeps in the preview the corner of a straight leg after a dense section', async () => {
    const corner = { lat: 45.01, lon: 6.02 };
    const points = [...buildStraightTrack({ pointCount: 1000 }), corner, { lat: 45, lon: 6.02 }];

    const record = await new SimulatedDevice().createRoute({ track: buildTrack(points) });

    expect(decodePolyline(record.previewPolyline)).toContainEqual(corner);
  });

  it('prefers the given stats to the computed ones', async () => {
    const stats = { distanceM: 1234, climbM: 56, descentM: 78 };

    expect(await new SimulatedDevice().createRoute({ stats })).toMatchObject(stats);
  });

  it('enables privacy trim by default on a recorded activity', async () => {
    const record = await new SimulatedDevice().createRoute({ kind: 'recorded' });

    expect(record.isPrivacyTrimEnabled).toBe(true);
  });

  it('updates the route when called twice with the same id', async () => {
    const device = new SimulatedDevice();
    const { id } = await device.createRoute({ name: 'First save' });

    await device.createRoute({ id, name: 'Second save' });

    expect(device.listRouteNames()).toEqual(['Second save']);
  });

  it.each([1, 20_001])('rejects a track of %d points', async (pointCount) => {
    const track = buildTrack(buildWindingTrack({ pointCount }));

    await expect(new SimulatedDevice().createRoute({ track })).rejects.toThrow(RangeError);
  });
});

describe('load', () => {
  it('reads no track file', async () => {
    const device = new SimulatedDevice();
    await device.createRoute();
    const readText = jest.spyOn(device.disk.files, 'readText');

    await device.restart();

    expect(readText).not.toHaveBeenCalled();
  });

  it('lists the most recently updated route first', async () => {
    const device = new SimulatedDevice();
    await device.createRoute({ name: 'Older' });
    await device.createRoute({ name: 'Newer' });

    await device.restart();

    expect(device.listRoutes()).toMatchObject([{ name: 'Newer' }, { name: 'Older' }]);
  });
});

describe('updateRoute', () => {
  it('recomputes the stats of a new track', async () => {
    const { phone, routeId } = await createSyncedDevices();

    const record = await phone.editRoute(routeId, { track: LONGER_TRACK });

    expect(record.distanceM).toBeCloseTo(3000);
  });

  it('removes the previous track file', async () => {
    const { phone, routeId } = await createSyncedDevices();

    await phone.editRoute(routeId, { track: LONGER_TRACK });

    expect(await phone.storage.files.list('tracks')).toHaveLength(1);
  });

  it('leaves the route synced when nothing changed', async () => {
    const { phone, routeId } = await createSyncedDevices();

    const record = await phone.editRoute(routeId, { name: 'Original', visibility: 'private' });

    expect(record.syncState).toBe('synced');
  });

  it('keeps a rename made on this device after the form opened', async () => {
    const { phone, routeId } = await createSyncedDevices();
    const base = phone.getRoute(routeId);
    await phone.editRoute(routeId, { name: 'Renamed' });

    await phone.routes.updateRoute(base, { name: base.name, track: LONGER_TRACK });

    expect(phone.listRouteNames()).toEqual(['Renamed']);
  });

  it('rejects new details for a deleted route', async () => {
    const { phone, routeId } = await createSyncedDevices();
    const base = phone.getRoute(routeId);
    await phone.routes.deleteRoute(routeId);

    await expect(phone.routes.updateRoute(base, { name: 'Renamed' })).rejects.toThrow(
      RouteNotFoundError,
    );
  });

  it.each([0, 1, 2])(
    'keeps the previous version when the disk fills after %d writes',
    async (writeCount) => {
      const { phone, routeId } = await createSyncedDevices();
      const previousVersion = await phone.routes.loadRoute(routeId);
      phone.disk.remainingWriteCount = writeCount;

      await expect(phone.editRoute(routeId, { track: LONGER_TRACK })).rejects.toThrow(
        DiskWriteError,
      );

      expect(await phone.routes.loadRoute(routeId)).toEqual(previousVersion);
    },
  );
});

describe('setSharing', () => {
  it('marks only the visibility as pending', async () => {
    const { phone, routeId } = await createSyncedDevices();
    const { updatedAt } = phone.getRoute(routeId);

    const record = await phone.routes.setSharing(routeId, { visibility: 'link' });

    expect(record).toMatchObject({
      hasPendingVisibility: true,
      hasPendingContent: false,
      updatedAt,
    });
  });
});

describe('photos', () => {
  it('applies concurrent edits one after the other', async () => {
    const { phone, routeId } = await createSyncedDevices();

    await Promise.all([
      phone.routes.addPhotos(routeId, ['first', 'second']),
      phone.routes.addPhotos(routeId, ['third']),
      phone.routes.removePhoto(routeId, 'second'),
    ]);

    expect(phone.getRoute(routeId).photoKeys).toEqual(['first', 'third']);
  });

  it('rejects an eleventh photo', async () => {
    const { phone, routeId } = await createSyncedDevices();
    const photoKeys = Array.from({ length: 11 }, (_, index) => `photo-${index}`);

    await expect(phone.routes.addPhotos(routeId, photoKeys)).rejects.toThrow(RangeError);
  });
});

describe('deleteRoute', () => {
  it('hides the route and keeps its deletion pending', async () => {
    const { phone, routeId } = await createSyncedDevices();

    await phone.routes.deleteRoute(routeId);

    expect(phone.routes.store.getState()).toMatchObject({
      routes: [],
      unsyncedRecords: [{ id: routeId, deleted: true }],
    });
  });
});

describe('start', () => {
  it('removes the track file of an interrupted save', async () => {
    const { phone, routeId } = await createSyncedDevices();
    await phone.storage.files.writeText('tracks/partial.json', '{"poi');

    phone.routes.start();
    await phone.routes.close();

    expect(await phone.storage.files.list('tracks')).toEqual([
      `${phone.getRoute(routeId).trackId}.json`,
    ]);
  });
});
