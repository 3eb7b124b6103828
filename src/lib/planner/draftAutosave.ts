import { shallow } from 'zustand/vanilla/shallow';

import type { Planner } from './planner';
import type { PlannerParams } from './plannerDraft';
import type { PlannerDraftService } from './plannerDraftService';

interface DraftAutosaveOptions {
  params: PlannerParams;
  plannerDraft: Pick<PlannerDraftService, 'saveDraft' | 'discardDraft'>;
  onError: (error: unknown) => void;
}

/**
 * Stores the draft after every change, until the returned function is called. Changes that are
 * made during a write are coalesced into the next one.
 */
export function startDraftAutosave(
  planner: Planner,
  { params, plannerDraft, onError }: DraftAutosaveOptions,
): () => void {
  let storedDraft = planner.getDraft();
  let isWriting = false;
  let isStopped = false;

  async function writeChanges() {
    if (isWriting) return;
    isWriting = true;
    try {
      while (!isStopped && !shallow(planner.getDraft(), storedDraft)) {
        storedDraft = planner.getDraft();
        if (planner.hasChanges()) await plannerDraft.saveDraft(params, storedDraft);
        else await plannerDraft.discardDraft(params);
      }
    } finally {
      isWriting = false;
    }
  }

  const unsubscribe = planner.store.subscribe(() => {
    writeChanges().catch(onError);
  });

  return function stopDraftAutosave() {
    isStopped = true;
    unsubscribe();
  };
}
