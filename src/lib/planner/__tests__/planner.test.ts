import { buildDraft, buildPlan, SOUTH_EAST } from '@test/builders/planBuilders';
import { buildTrack } from '@test/builders/routeBuilders';
import { buildWindingTrack } from '@test/builders/trackBuilders';

import { createPlanner } from '../planner';
import { convertTrackToPlan } from '../planTrack';

describe('createPlanner', () => {
  it('adds no undo step for an inapplicable edit', () => {
    const planner = createPlanner(buildDraft());

    planner.editPlan({ type: 'reverse' });

    expect(planner.store.getState().history.past).toEqual([]);
  });

  it('drops the redo steps at a new edit', () => {
    const planner = createPlanner(buildDraft({ plan: buildPlan() }));
    planner.editPlan({ type: 'reverse' });
    planner.undoEdit();

    planner.editPlan({ type: 'closeLoop' });

    expect(planner.store.getState().history.future).toEqual([]);
  });

  it('adds no waypoint to a plan that exceeds the point limit', () => {
    const plan = convertTrackToPlan(buildTrack(buildWindingTrack({ pointCount: 20_001 })));
    const planner = createPlanner(buildDraft({ plan }));

    planner.editPlan({ type: 'append', coordinate: SOUTH_EAST });

    expect(planner.getDraft().plan).toBe(plan);
  });

  it('has no changes once every edit is undone', () => {
    const planner = createPlanner(buildDraft({ plan: buildPlan() }));
    planner.editPlan({ type: 'reverse' });

    planner.undoEdit();

    expect(planner.hasChanges()).toBe(false);
  });

  it('has changes after a form value changes', () => {
    const planner = createPlanner(buildDraft({ plan: buildPlan() }));

    planner.updateFormValues({ name: 'Crêtes' });

    expect(planner.hasChanges()).toBe(true);
  });

  it('has changes as soon as a draft is restored', () => {
    expect(
      createPlanner(buildDraft({ plan: buildPlan() }), { isRestored: true }).hasChanges(),
    ).toBe(true);
  });
});
