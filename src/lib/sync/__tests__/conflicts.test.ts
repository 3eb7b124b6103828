import { millisecondsInDay } from 'date-fns/constants';

import { buildTrack } from '@test/builders/routeBuilders';
import { buildStraightTrack } from '@test/builders/trackBuilders';
import {
  createSyncedDevices,
  type SimulatedDevice,
  syncInOrder,
} from '@test/simulation/SimulatedDevice';

const LONGER_TRACK = buildTrack(buildStraightTrack({ distanceM: 3000 }));

/** The phone renames the route, the tablet renames it later, then both sync. */
async function createConflict(phoneName = 'Phone') {
  const devices = await createSyncedDevices();
  await devices.phone.editRoute(devices.routeId, { name: phoneName });
  await devices.tablet.editRoute(devices.routeId, { name: 'Tablet' });
  await syncInOrder(devices.tablet, devices.phone);
  return { ...devices, copy: getConflictCopy(devices.phone) };
}

function getConflictCopy(device: SimulatedDevice) {
  return device.getRoute(device.listRoutes().find((route) => route.conflictRouteId)?.id ?? '');
}

describe('two edits of one route', () => {
  it('keeps the earlier one as a conflict copy that links to the later one', async () => {
    const { phone, routeId, copy } = await createConflict();

    expect(phone.getRoute(routeId)).toMatchObject({ name: 'Tablet', syncState: 'synced' });
    expect(copy).toMatchObject({
      name: 'Phone (conflict copy)',
      syncState: 'conflict',
      conflictRouteId: routeId,
    });
  });

  it('makes exactly one copy when the response to the conflict is lost', async () => {
    const { phone, tablet, routeId } = await createSyncedDevices();
    await phone.editRoute(routeId, { name: 'Phone' });
    await tablet.editRoute(routeId, { name: 'Tablet' });
    tablet.fakeApi.failNextRequest('PUT /routes/:id', 'lostResponse');

    await syncInOrder(phone, tablet, tablet, phone);

    expect(phone.listRouteNames()).toEqual(['Phone (conflict copy)', 'Tablet']);
    expect(tablet.listRouteNames()).toEqual(phone.listRouteNames());
  });

  it('makes no copy when a lost response is followed by a second edit', async () => {
    const { phone, tablet, routeId } = await createSyncedDevices();
    await phone.editRoute(routeId, { name: 'First edit' });
    phone.fakeApi.failNextRequest('PUT /routes/:id', 'lostResponse');
    await phone.sync();

    await phone.editRoute(routeId, { name: 'Second edit' });
    await syncInOrder(phone, tablet);

    expect(tablet.listRouteNames()).toEqual(['Second edit']);
  });

  it('fits the copy of an 80-character name in 80 characters', async () => {
    const { copy } = await createConflict('a'.repeat(80));

    expect(copy.name).toBe(`${'a'.repeat(64)} (conflict copy)`);
  });

  it('does not mark an opened copy as a conflict again when it changes elsewhere', async () => {
    const { phone, server, copy } = await createConflict();
    await phone.routes.markConflictCopyOpened(copy.id);

    server.updateRoute(copy.id, { name: 'Renamed' });
    await phone.sync();

    expect(phone.getRoute(copy.id)).toMatchObject({ name: 'Renamed', syncState: 'synced' });
  });
});

describe.each([
  ['the deletion', ['phone', 'tablet', 'phone']],
  ['the edit', ['tablet', 'phone', 'tablet']],
] as const)('a deletion against an edit, when %s uploads first', (_title, syncOrder) => {
  it('restores the route when the edit is later', async () => {
    const { routeId, ...devices } = await createSyncedDevices();
    await devices.phone.routes.deleteRoute(routeId);
    await devices.tablet.editRoute(routeId, { name: 'Edited' });

    await syncInOrder(...syncOrder.map((name) => devices[name]));

    expect(devices.phone.listRouteNames()).toEqual(['Edited']);
    expect(devices.tablet.listRouteNames()).toEqual(['Edited']);
  });

  it('keeps the edit as a copy when the deletion is later', async () => {
    const { routeId, ...devices } = await createSyncedDevices();
    await devices.tablet.editRoute(routeId, { name: 'Edited' });
    await devices.phone.routes.deleteRoute(routeId);

    await syncInOrder(...syncOrder.map((name) => devices[name]));

    expect(devices.phone.listRouteNames()).toEqual(['Edited (conflict copy)']);
    expect(devices.tablet.listRouteNames()).toEqual(['Edited (conflict copy)']);
  });
});

describe('a device back after 40 days', () => {
  it('does not restore a deleted route by repeating an upload whose response was lost', async () => {
    const { phone, tablet, routeId } = await createSyncedDevices();
    await tablet.editRoute(routeId, { name: 'Edited' });
    tablet.fakeApi.failNextRequest('PUT /routes/:id', 'lostResponse');
    await syncInOrder(tablet, phone);
    await phone.routes.deleteRoute(routeId);
    await phone.sync();

    tablet.clockOffsetMs = 40 * millisecondsInDay;
    await syncInOrder(tablet, phone);

    expect([...phone.listRoutes(), ...tablet.listRoutes()]).toEqual([]);
  });

  it('uploads again a photo that the server purged before its route arrived', async () => {
    const { phone, server, routeId } = await createSyncedDevices();
    await phone.routes.addPhotos(routeId, [await phone.importFile()]);
    phone.fakeApi.failNextRequest('PUT /routes/:id', 'lostRequest');
    await phone.sync();

    phone.clockOffsetMs = 40 * millisecondsInDay;
    server.database.ownerIdByMediaKey.clear();
    await phone.sync();

    expect(server.getRoute(routeId).photoKeys).toHaveLength(1);
  });
});

describe.each([-1, 1])('a clock wrong by %d day', (dayCount) => {
  it('makes no conflict between edits that follow each other', async () => {
    const { phone, tablet, routeId } = await createSyncedDevices();
    tablet.clockOffsetMs = dayCount * millisecondsInDay;
    await tablet.editRoute(routeId, { name: 'Tablet' });
    await syncInOrder(tablet, phone);

    await phone.editRoute(routeId, { name: `${phone.getRoute(routeId).name}, then phone` });
    await syncInOrder(phone, tablet);

    expect(tablet.listRouteNames()).toEqual(['Tablet, then phone']);
  });

  it('keeps both of two concurrent edits', async () => {
    const { phone, tablet, routeId } = await createSyncedDevices();
    tablet.clockOffsetMs = dayCount * millisecondsInDay;
    await phone.editRoute(routeId, { name: 'Phone' });
    await tablet.editRoute(routeId, { name: 'Tablet' });

    await syncInOrder(phone, tablet);

    expect(tablet.listRouteNames()).toEqual([
      expect.stringMatching(/^Phone/),
      expect.stringMatching(/^Tablet/),
    ]);
  });
});

describe('visibility', () => {
  it('is not republished by an offline rename', async () => {
    const { phone, tablet, routeId } = await createSyncedDevices({ visibility: 'public' });
    await phone.routes.setSharing(routeId, { visibility: 'private' });
    await tablet.editRoute(routeId, { name: 'Renamed' });

    await syncInOrder(phone, tablet);

    expect(tablet.listRoutes()).toMatchObject([
      { name: 'Renamed', visibility: 'private', shareToken: null },
    ]);
  });

  it('keeps a new link after an offline rename', async () => {
    const { phone, tablet, routeId } = await createSyncedDevices();
    await phone.routes.setSharing(routeId, { visibility: 'link' });
    await tablet.editRoute(routeId, { name: 'Renamed' });

    await syncInOrder(phone, tablet);

    const { shareToken } = phone.getRoute(routeId);
    expect(shareToken).not.toBeNull();
    expect(tablet.listRoutes()).toMatchObject([
      { name: 'Renamed', visibility: 'link', shareToken },
    ]);
  });

  it('takes the more private of two concurrent choices', async () => {
    const { phone, tablet, routeId } = await createSyncedDevices();
    await phone.routes.setSharing(routeId, { visibility: 'link' });
    await tablet.routes.setSharing(routeId, { visibility: 'public' });

    await syncInOrder(phone, tablet);

    expect(tablet.listRoutes()).toMatchObject([{ visibility: 'link', syncState: 'synced' }]);
  });
});

describe('saving a route that was opened earlier', () => {
  it('conflicts with an edit pulled meanwhile', async () => {
    const { phone, tablet, routeId } = await createSyncedDevices();
    const base = phone.getRoute(routeId);
    await tablet.editRoute(routeId, { name: 'Tablet' });
    await syncInOrder(tablet, phone);

    await phone.routes.updateRoute(base, { name: 'Planner', track: LONGER_TRACK });
    await phone.sync();

    expect(phone.listRouteNames()).toEqual(['Planner', 'Tablet (conflict copy)']);
  });

  it('restores it after a deletion pulled meanwhile', async () => {
    const { phone, tablet, routeId } = await createSyncedDevices();
    const base = phone.getRoute(routeId);
    await tablet.routes.deleteRoute(routeId);
    await syncInOrder(tablet, phone);

    await phone.routes.updateRoute(base, { track: LONGER_TRACK });
    await syncInOrder(phone, tablet);

    expect(await tablet.routes.loadTrack(routeId)).toEqual(LONGER_TRACK);
  });

  it('does not conflict with the upload of the version that was opened', async () => {
    const { phone, routeId } = await createSyncedDevices();
    const base = await phone.editRoute(routeId, {
      track: buildTrack(buildStraightTrack({ climbM: null })),
    });
    await phone.sync();

    await phone.routes.updateRoute(base, { track: LONGER_TRACK });
    await phone.sync();

    expect(phone.listRouteNames()).toEqual(['Original']);
  });

  it('does not republish it after it was made private meanwhile', async () => {
    const { phone, tablet, routeId } = await createSyncedDevices({ visibility: 'public' });
    const base = phone.getRoute(routeId);
    await tablet.routes.setSharing(routeId, { visibility: 'private' });
    await syncInOrder(tablet, phone);

    await phone.routes.updateRoute(base, { visibility: 'public', track: LONGER_TRACK });
    await phone.sync();

    expect(phone.listRoutes()).toMatchObject([{ visibility: 'private' }]);
  });

  it('saves a new route when the conflicting version is not uploaded yet', async () => {
    const { phone, tablet, routeId } = await createSyncedDevices();
    const base = phone.getRoute(routeId);
    await tablet.editRoute(routeId, { name: 'Tablet' });
    await syncInOrder(tablet, phone);
    await phone.editRoute(routeId, { name: 'Pending rename' });

    await phone.routes.updateRoute(base, { name: 'Planner', track: LONGER_TRACK });
    await syncInOrder(phone, tablet);

    expect(tablet.listRouteNames()).toEqual(['Pending rename', 'Planner']);
  });
});
