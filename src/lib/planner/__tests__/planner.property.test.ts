import fc from 'fast-check';

import { pickCoordinates } from '@test/builders/planBuilders';
import { buildCoordinate } from '@test/builders/trackBuilders';
import { startFakePlanner } from '@test/support/startFakePlanner';

import type { PlanEdit } from '../planEdits';

const RUN_OPTIONS = { seed: 20_270_109, numRuns: 200 };

const indexArbitrary = fc.nat(5);
const coordinateArbitrary = fc
  .record({ eastM: fc.nat(400), northM: fc.nat(400) })
  .map(buildCoordinate);
const editArbitrary: fc.Arbitrary<PlanEdit> = fc.oneof(
  {
    weight: 6,
    arbitrary: fc.record({ type: fc.constant('append'), coordinate: coordinateArbitrary }),
  },
  fc.record({ type: fc.constant('move'), index: indexArbitrary, coordinate: coordinateArbitrary }),
  fc.record({
    type: fc.constant('insert'),
    legIndex: indexArbitrary,
    coordinate: coordinateArbitrary,
  }),
  fc.record({ type: fc.constant('split'), legIndex: indexArbitrary }),
  fc.record({ type: fc.constant('delete'), index: indexArbitrary }),
  fc.record({ type: fc.constant('reorder'), fromIndex: indexArbitrary, toIndex: indexArbitrary }),
  fc.record({ type: fc.constantFrom('closeLoop', 'outAndBack', 'reverse', 'retrySnaps', 'clear') }),
);
const editStepArbitrary = fc.record({ edit: editArbitrary, isSnapEnabled: fc.boolean() });

it('restores every state of any sequence of edits with undo, then with redo', () => {
  const stepsArbitrary = fc.array(editStepArbitrary, { maxLength: 40, size: 'max' });

  const property = fc.property(stepsArbitrary, (steps) => {
    const { planner, getPlan } = startFakePlanner();
    // Serialised, so that an edit that mutated an earlier plan would be detected.
    const snapshots = [JSON.stringify(getPlan())];
    for (const { edit, isSnapEnabled } of steps) {
      const previousPlan = getPlan();
      planner.setSnapEnabled(isSnapEnabled);
      planner.editPlan(edit);
      if (getPlan() !== previousPlan) snapshots.push(JSON.stringify(getPlan()));
    }

    for (const snapshot of snapshots.toReversed()) {
      expect(JSON.stringify(getPlan())).toBe(snapshot);
      planner.undoEdit();
    }
    for (const snapshot of snapshots) {
      expect(JSON.stringify(getPlan())).toBe(snapshot);
      planner.redoEdit();
    }
  });

  fc.assert(property, RUN_OPTIONS);
});

it('keeps legs attached to their waypoints in every undo step, whatever the order of responses', async () => {
  const responseArbitrary = fc.record({
    requestIndex: fc.nat(3),
    errorCode: fc.option(fc.constantFrom('snap_no_connection', 'network_error'), {
      nil: undefined,
    }),
  });
  const stepsArbitrary = fc.array(
    fc.oneof(
      { weight: 4, arbitrary: editStepArbitrary },
      { weight: 3, arbitrary: responseArbitrary },
      fc.constantFrom('undoEdit', 'redoEdit'),
    ),
    { maxLength: 50, size: 'max' },
  );

  const property = fc.asyncProperty(
    stepsArbitrary,
    fc.constantFrom('hike', 'bike'),
    async (steps, sport) => {
      const { planner, getPlan, pendingRequests, settleRequest } = startFakePlanner();
      planner.updateFormValues({ sport });
      for (const step of steps) {
        if (typeof step === 'string') {
          planner[step]();
        } else if ('edit' in step) {
          planner.setSnapEnabled(step.isSnapEnabled);
          planner.editPlan(step.edit);
        } else {
          await settleRequest(step.requestIndex, step.errorCode);
        }
      }
      while (pendingRequests.length > 0) await settleRequest();

      const { past, present, future } = planner.store.getState().history;
      for (const { legs, waypoints } of [...past, present, ...future]) {
        expect(pickCoordinates(legs.flatMap((leg) => leg.points.slice(0, 1)))).toEqual(
          pickCoordinates(waypoints.slice(0, -1)),
        );
        expect(pickCoordinates(legs.flatMap((leg) => leg.points.slice(-1)))).toEqual(
          pickCoordinates(waypoints.slice(1)),
        );
      }
      expect(getPlan().legs.filter((leg) => leg.status === 'awaitingSnap')).toEqual([]);
    },
  );

  await fc.assert(property, RUN_OPTIONS);
});
