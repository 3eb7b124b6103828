import { millisecondsInDay } from 'date-fns/constants';

import type { RouteUpdate } from '@/lib/routes/routeEdits';
import type { RouteRecord } from '@/lib/routes/routeRecord';
import { VISIBILITIES } from '@/lib/routes/types';
import { buildTrack } from '@test/builders/routeBuilders';
import { buildStraightTrack } from '@test/builders/trackBuilders';
import { createFakeServer } from '@test/fakeApi/createFakeServer';

import { SimulatedDevice, syncInOrder } from './SimulatedDevice';
import { DiskWriteError } from './SimulatedDisk';

export const OPERATION_TYPES = [
  'create',
  'editDetails',
  'editTrack',
  'addPhoto',
  'setVisibility',
  'delete',
  'openPlanner',
  'savePlanner',
  'sync',
  'syncWithLostRequest',
  'syncWithLostResponse',
  'deliverLateRequest',
] as const;

export interface Operation {
  type: (typeof OPERATION_TYPES)[number];
  deviceIndex: number;
  /** Selects the route, endpoint, request or visibility, modulo their count. */
  targetIndex: number;
  /** The app is killed after this many storage writes, or never when null. */
  writeCountBeforeKill: number | null;
}

const WRITE_ENDPOINTS = ['PUT /routes/:id', 'DELETE /routes/:id'];
const SYNC_ENDPOINTS = [...WRITE_ENDPOINTS, 'GET /routes', 'POST /media'];

const selectItem = <Item>(items: readonly Item[], index: number) => items[index % items.length];

/**
 * Three devices of one account, two of them with a wrong clock. Each edit appends a unique marker
 * to the route's description, so a description lists the edits that its version includes.
 */
export class SyncSimulation {
  readonly server = createFakeServer();
  readonly devices = [0, -1, 1].map((dayCount) => {
    const device = new SimulatedDevice(this.server);
    device.clockOffsetMs = dayCount * millisecondsInDay;
    return device;
  });
  /** Markers of the edits reported as saved, except those that a user later saw and discarded. */
  readonly expectedMarkers = new Set<string>();
  private readonly plannerByDevice = new Map<
    SimulatedDevice,
    { base: RouteRecord; laterMarkers: string[] }
  >();
  private editCount = 0;

  /** Starts with one route open in the planner of every device, which makes conflicts likely. */
  async shareFirstRoute(): Promise<void> {
    const defaults = { deviceIndex: 0, targetIndex: 0, writeCountBeforeKill: null };
    await this.runOperation({ ...defaults, type: 'create' });
    await this.syncAllDevices();
    for (const deviceIndex of this.devices.keys()) {
      await this.runOperation({ ...defaults, type: 'openPlanner', deviceIndex });
    }
  }

  async runOperation(operation: Operation): Promise<void> {
    const device = selectItem(this.devices, operation.deviceIndex);
    if (!device) return;
    device.disk.remainingWriteCount = operation.writeCountBeforeKill ?? Infinity;
    try {
      await this.runDeviceOperation(device, operation);
    } catch (error) {
      if (!(error instanceof DiskWriteError)) throw error;
    }
    if (operation.writeCountBeforeKill !== null) await device.restart();
  }

  /** The first round uploads every edit, and the second one distributes them. */
  async syncAllDevices(): Promise<void> {
    await syncInOrder(...this.devices, ...this.devices);
  }

  private async runDeviceOperation(
    device: SimulatedDevice,
    operation: Operation,
  ): Promise<unknown> {
    const { type, targetIndex } = operation;
    switch (type) {
      case 'create':
        return this.recordEdit((marker) =>
          device.createRoute({ description: marker, track: this.buildUniqueTrack() }),
        );
      case 'savePlanner':
        return this.savePlanner(device);
      case 'sync':
        return device.sync();
      case 'syncWithLostRequest':
      case 'syncWithLostResponse': {
        const failure = type === 'syncWithLostRequest' ? 'lostRequest' : 'lostResponse';
        const endFailures = device.fakeApi.failRequests(
          selectItem(SYNC_ENDPOINTS, targetIndex) ?? '',
          failure,
        );
        return device.sync().finally(endFailures);
      }
      case 'deliverLateRequest': {
        const request = selectItem(
          WRITE_ENDPOINTS.flatMap(device.fakeApi.listRequests).reverse(),
          targetIndex,
        );
        return request && this.server.handleRequest(request);
      }
      default:
        return this.runRouteOperation(device, operation);
    }
  }

  private async runRouteOperation(
    device: SimulatedDevice,
    { type, targetIndex }: Operation,
  ): Promise<unknown> {
    const route = selectItem(device.listRoutes(), targetIndex);
    if (!route) return;
    switch (type) {
      case 'editTrack':
        return this.editRoute(device, route, { track: this.buildUniqueTrack() });
      case 'addPhoto':
        return this.editRoute(device, route, { photoKeys: [await device.importFile()] });
      case 'setVisibility':
        return device.routes.setSharing(route.id, {
          visibility: selectItem(VISIBILITIES, targetIndex),
        });
      case 'delete':
        for (const marker of route.description.split(' ')) this.expectedMarkers.delete(marker);
        return device.routes.deleteRoute(route.id);
      case 'openPlanner':
        return this.plannerByDevice.set(device, { base: route, laterMarkers: [] });
      default:
        return this.editRoute(device, route, {});
    }
  }

  private async savePlanner(device: SimulatedDevice): Promise<void> {
    const planner = this.plannerByDevice.get(device);
    if (!planner) return;
    this.plannerByDevice.delete(device);
    // On one device, the last description that the user saves replaces their previous one.
    for (const marker of planner.laterMarkers) this.expectedMarkers.delete(marker);
    await this.editRoute(device, planner.base, { track: this.buildUniqueTrack() });
  }

  private editRoute(
    device: SimulatedDevice,
    base: RouteRecord,
    changes: RouteUpdate,
  ): Promise<void> {
    return this.recordEdit((marker) => {
      const planner = this.plannerByDevice.get(device);
      if (planner?.base.id === base.id) planner.laterMarkers.push(marker);
      return device.routes.updateRoute(base, {
        ...changes,
        description: `${base.description} ${marker}`,
      });
    });
  }

  private async recordEdit(saveEdit: (marker: string) => Promise<unknown>): Promise<void> {
    this.editCount += 1;
    const marker = `edit-${this.editCount}`;
    await saveEdit(marker);
    this.expectedMarkers.add(marker);
  }

  private buildUniqueTrack() {
    return buildTrack(buildStraightTrack({ pointCount: 2, distanceM: 1000 + this.editCount }));
  }
}
