import { createStore } from 'zustand/vanilla';

import { createTaskQueue } from '@/lib/async/createTaskQueue';
import type { UserContext } from '@/lib/services/types';

import { createPlanId, type Plan } from './plan';
import type { PlannerDraft, PlannerParams } from './plannerDraft';

const RECORD_KEY = 'plannerDrafts';
const DIRECTORY_PATH = 'planner-drafts';

interface DraftRecord {
  params: PlannerParams;
  name: string;
  filePath: string;
}

export type PlannerDraftService = ReturnType<typeof createPlannerDraftService>;

/** Keeps one draft for each `PlannerParams`, so that opening one route never drops another's. */
export function createPlannerDraftService({
  storage,
  createId,
}: Pick<UserContext, 'storage' | 'createId'>) {
  /** Most recently saved first. */
  const store = createStore<{ records: DraftRecord[] }>(() => ({ records: [] }));
  const enqueueTask = createTaskQueue();
  let isClosed = false;

  function findRecord(params: PlannerParams): DraftRecord | undefined {
    return store.getState().records.find((record) => isSameParams(record.params, params));
  }

  async function replaceRecord(params: PlannerParams, replacements: DraftRecord[]) {
    const previous = findRecord(params);
    const records = replacements.concat(
      store.getState().records.filter((record) => record !== previous),
    );
    await storage.records.write(RECORD_KEY, records);
    store.setState({ records });
    await removeUnusedFiles(records);
  }

  /** Covers the replaced draft, and any partial file that a failed write left. */
  async function removeUnusedFiles(records: DraftRecord[]) {
    for (const fileName of await storage.files.list(DIRECTORY_PATH)) {
      const filePath = `${DIRECTORY_PATH}/${fileName}`;
      if (records.every((record) => record.filePath !== filePath))
        await storage.files.remove(filePath);
    }
  }

  function enqueueWrite(write: () => Promise<void>): Promise<void> {
    return isClosed ? Promise.resolve() : enqueueTask(write);
  }

  return {
    store,

    async load() {
      store.setState({ records: (await storage.records.read<DraftRecord[]>(RECORD_KEY)) ?? [] });
    },

    close() {
      isClosed = true;
      return enqueueTask(() => Promise.resolve());
    },

    readDraft(params: PlannerParams): Promise<PlannerDraft | null> {
      return enqueueTask(async () => {
        const record = findRecord(params);
        const json = record ? await storage.files.readText(record.filePath) : null;
        if (json === null) return null;
        const draft = JSON.parse(json) as PlannerDraft;
        return { ...draft, plan: renewIds(draft.plan) };
      });
    },

    /** Writes a new file before the record, so that a kill leaves the previous draft intact. */
    saveDraft(params: PlannerParams, draft: PlannerDraft): Promise<void> {
      return enqueueWrite(async () => {
        const filePath = `${DIRECTORY_PATH}/${createId()}.json`;
        await storage.files.writeText(filePath, JSON.stringify(draft));
        await replaceRecord(params, [{ params, name: draft.formValues.name, filePath }]);
      });
    },

    discardDraft(params: PlannerParams): Promise<void> {
      return enqueueWrite(async () => {
        if (findRecord(params)) await replaceRecord(params, []);
      });
    },
  };
}

function isSameParams(a: PlannerParams, b: PlannerParams): boolean {
  return (
    a.routeId === b.routeId && a.communityId === b.communityId && a.shareToken === b.shareToken
  );
}

/** Stored ids come from an earlier process, and could collide with new ones. */
function renewIds({ waypoints, legs }: Plan): Plan {
  return {
    waypoints: waypoints.map((waypoint) => ({ ...waypoint, id: createPlanId() })),
    legs: legs.map((leg) => ({ ...leg, id: createPlanId() })),
  };
}
