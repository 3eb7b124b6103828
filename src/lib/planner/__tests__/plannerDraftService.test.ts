import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';

import { createUserStorage } from '@/lib/storage/userStorage';
import {
  buildDraft,
  buildPlan,
  NORTH_EAST,
  NORTH_WEST,
  SNAP_OPTIONS,
  SOUTH_WEST,
} from '@test/builders/planBuilders';
import { DiskWriteError, SimulatedDisk } from '@test/simulation/SimulatedDisk';

import { startDraftAutosave } from '../draftAutosave';
import { createPlanner } from '../planner';
import { createPlannerDraftService } from '../plannerDraftService';

async function loadService(disk = new SimulatedDisk()) {
  const service = createPlannerDraftService({
    storage: createUserStorage(disk, 'user-id'),
    createId: randomUUID,
  });
  await service.load();
  return { service, disk };
}

async function readAfterRestart(disk: SimulatedDisk, params = {}) {
  return (await loadService(disk)).service.readDraft(params);
}

describe('createPlannerDraftService', () => {
  it('restores a draft with its pending legs after a restart', async () => {
    const { service, disk } = await loadService();
    await service.saveDraft(
      {},
      buildDraft({ plan: buildPlan([SOUTH_WEST, NORTH_WEST], SNAP_OPTIONS) }),
    );

    const draft = await readAfterRestart(disk);

    expect(draft?.plan).toMatchObject({
      waypoints: [SOUTH_WEST, NORTH_WEST],
      legs: [{ status: 'awaitingSnap' }],
    });
  });

  it('keeps the draft of one route when another is discarded', async () => {
    const { service, disk } = await loadService();
    await service.saveDraft({ routeId: 'edited' }, buildDraft());
    await service.saveDraft({}, buildDraft());

    await service.discardDraft({});

    expect(await readAfterRestart(disk, {})).toBeNull();
    expect(await readAfterRestart(disk, { routeId: 'edited' })).toEqual(buildDraft());
  });

  it.each([0, 1, 2])(
    'keeps the previous draft when the app is killed after %d writes',
    async (writeCount) => {
      const { service, disk } = await loadService();
      await service.saveDraft({}, buildDraft());
      disk.remainingWriteCount = writeCount;

      await expect(service.saveDraft({}, buildDraft({ plan: buildPlan() }))).rejects.toThrow(
        DiskWriteError,
      );

      expect(await readAfterRestart(disk)).toEqual(buildDraft());
    },
  );

  it('removes the file of a replaced draft', async () => {
    const { service, disk } = await loadService();

    await service.saveDraft({}, buildDraft());
    await service.saveDraft({}, buildDraft());

    expect(disk.files.textByPath.size).toBe(1);
  });

  it('writes nothing once closed', async () => {
    const { service, disk } = await loadService();
    await service.close();

    await service.saveDraft({}, buildDraft());

    expect(disk.files.textByPath.size).toBe(0);
  });
});

describe('startDraftAutosave', () => {
  async function startAutosave() {
    const { service, disk } = await loadService();
    const planner = createPlanner(buildDraft());
    const onError = jest.fn();
    startDraftAutosave(planner, { params: {}, plannerDraft: service, onError });
    return { planner, disk, onError };
  }

  it('stores the last of several quick edits', async () => {
    const { planner, disk } = await startAutosave();

    for (const coordinate of [SOUTH_WEST, NORTH_WEST, NORTH_EAST])
      planner.editPlan({ type: 'append', coordinate });
    await setImmediate();

    expect((await readAfterRestart(disk))?.plan.waypoints).toHaveLength(3);
  });

  it('discards the draft once every edit is undone', async () => {
    const { planner, disk } = await startAutosave();
    planner.editPlan({ type: 'append', coordinate: SOUTH_WEST });

    planner.undoEdit();
    await setImmediate();

    expect(await readAfterRestart(disk)).toBeNull();
  });

  it('reports a full disk', async () => {
    const { planner, disk, onError } = await startAutosave();
    disk.remainingWriteCount = 0;

    planner.editPlan({ type: 'append', coordinate: SOUTH_WEST });
    await setImmediate();

    expect(onError).toHaveBeenCalledWith(expect.any(DiskWriteError));
  });
});
