import fc from 'fast-check';

import type { SimulatedDevice } from '@test/simulation/SimulatedDevice';
import { type Operation, OPERATION_TYPES, SyncSimulation } from '@test/simulation/SyncSimulation';

import { buildRouteWrite } from '../routeWrite';

// Each simulated kill reports a storage error.
jest.mock('@/lib/errors/reportError', () => ({ reportError: () => undefined }));

const RUN_COUNT = Number(process.env.SYNC_PROPERTY_RUN_COUNT ?? 200);
const SEED = Number(process.env.SYNC_PROPERTY_SEED ?? 1);
const TIMEOUT_PER_RUN_MS = 1_000;

const operationArbitrary = fc.record<Operation>({
  type: fc.oneof(
    { arbitrary: fc.constantFrom(...OPERATION_TYPES), weight: 3 },
    fc.constant('sync'),
  ),
  deviceIndex: fc.nat(2),
  targetIndex: fc.nat(11),
  writeCountBeforeKill: fc.oneof({ arbitrary: fc.constant(null), weight: 3 }, fc.nat(10)),
});

async function expectDeviceToMatchServer(device: SimulatedDevice): Promise<void> {
  await device.restart();
  const serverRoutes = device.server.listRoutes(device.credentials.user.id);
  expect(device.routes.store.getState().unsyncedRecords).toEqual([]);
  expect(device.listRoutes()).toHaveLength(serverRoutes.length);
  for (const route of serverRoutes) {
    const { record, track } = await device.routes.loadRoute(route.id);
    expect(buildRouteWrite(record, track)).toEqual(buildRouteWrite(route, route));
  }
}

function expectEachEditOnce(device: SimulatedDevice, expectedMarkers: Set<string>): void {
  const descriptions = device.listRoutes().map((route) => route.description);
  const markers = descriptions.flatMap((description) => description.split(' '));
  expect(markers).toEqual(expect.arrayContaining([...expectedMarkers]));
  expect(descriptions).toEqual([...new Set(descriptions)]);
}

it(
  'converges on three devices with no edit lost or duplicated',
  async () => {
    const operationsArbitrary = fc.array(operationArbitrary, { maxLength: 80, size: 'max' });

    const property = fc.asyncProperty(operationsArbitrary, async (operations) => {
      const simulation = new SyncSimulation();
      await simulation.shareFirstRoute();

      for (const operation of operations) await simulation.runOperation(operation);
      await simulation.syncAllDevices();

      for (const device of simulation.devices) {
        await expectDeviceToMatchServer(device);
        expectEachEditOnce(device, simulation.expectedMarkers);
      }
    });

    await fc.assert(property, { numRuns: RUN_COUNT, seed: SEED });
  },
  RUN_COUNT * TIMEOUT_PER_RUN_MS,
);
