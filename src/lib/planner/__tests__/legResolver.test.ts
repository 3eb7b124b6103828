import type { ApiErrorCode } from '@/lib/api/errors';
import {
  buildDraft,
  buildSnappedPlan,
  NORTH_EAST,
  NORTH_WEST,
  SOUTH_EAST,
  SOUTH_WEST,
} from '@test/builders/planBuilders';
import { buildStraightTrack } from '@test/builders/trackBuilders';
import { startFakePlanner } from '@test/support/startFakePlanner';

describe('startLegResolver', () => {
  it('snaps with the selected sport', async () => {
    const { planner, appendWaypoints, pendingRequests } = startFakePlanner();
    planner.updateFormValues({ sport: 'bike' });

    await appendWaypoints(SOUTH_WEST, NORTH_WEST);

    expect(pendingRequests).toMatchObject([{ type: 'snap', sport: 'bike' }]);
  });

  it('applies an out-of-order response to its own leg', async () => {
    const { appendWaypoints, settleRequest, getPlan } = startFakePlanner();
    await appendWaypoints(SOUTH_WEST, NORTH_WEST, NORTH_EAST);

    await settleRequest(1);

    expect(getPlan().legs.map((leg) => leg.status)).toEqual(['awaitingSnap', 'resolved']);
  });

  it.each([undefined, 'snap_no_connection'] as const)(
    'ignores a response with error %s that arrives after an undo',
    async (errorCode) => {
      const { planner, appendWaypoints, settleRequest } = startFakePlanner();
      await appendWaypoints(SOUTH_WEST, NORTH_WEST);
      planner.undoEdit();
      const state = planner.store.getState();

      await settleRequest(0, errorCode);

      expect(planner.store.getState()).toBe(state);
    },
  );

  it('requests an unresolved leg again after a redo', async () => {
    const { planner, appendWaypoints, settleRequest, getPlan } = startFakePlanner();
    await appendWaypoints(SOUTH_WEST, NORTH_WEST);
    planner.undoEdit();
    await settleRequest();

    planner.redoEdit();
    await settleRequest();

    expect(getPlan().legs).toMatchObject([{ status: 'resolved', isSnapped: true }]);
  });

  it('keeps a leg resolved in the undo steps recorded while it was pending', async () => {
    const { planner, appendWaypoints, settleRequest, getPlan } = startFakePlanner();
    await appendWaypoints(SOUTH_WEST, NORTH_WEST, NORTH_EAST);
    await settleRequest(0);

    planner.undoEdit();

    expect(getPlan().legs).toMatchObject([{ status: 'resolved' }]);
  });

  it('falls back to a straight leg with elevations, and records why', async () => {
    const { planner, appendWaypoints, settleRequest, getPlan } = startFakePlanner();
    await appendWaypoints(SOUTH_WEST, NORTH_WEST);

    await settleRequest(0, 'snap_no_way_nearby');
    await settleRequest();

    expect(getPlan().legs).toMatchObject([
      { status: 'resolved', isSnapped: false, midpoint: { ele: 1000 } },
    ]);
    expect(planner.store.getState().snapErrorCode).toBe('snap_no_way_nearby');
  });

  it('clears the snap error at the next edit', async () => {
    const { planner, appendWaypoints, settleRequest } = startFakePlanner();
    await appendWaypoints(SOUTH_WEST, NORTH_WEST);
    await settleRequest(0, 'snap_no_way_nearby');

    await appendWaypoints(SOUTH_EAST);

    expect(planner.store.getState().snapErrorCode).toBeNull();
  });

  it('draws straight legs without a request while offline', async () => {
    const { appendWaypoints, setOnline, pendingRequests, getPlan } = startFakePlanner();
    setOnline(false);

    await appendWaypoints(SOUTH_WEST, NORTH_WEST);

    expect(pendingRequests).toEqual([]);
    expect(getPlan().legs).toMatchObject([{ status: 'awaitingElevation', isSnapped: false }]);
  });

  it('does not retry failed elevations at once', async () => {
    const { planner, appendWaypoints, settleRequest, pendingRequests } = startFakePlanner(
      buildDraft({ isSnapEnabled: false }),
    );
    await appendWaypoints(SOUTH_WEST, NORTH_WEST);

    await settleRequest(0, 'service_unavailable');

    expect(pendingRequests).toEqual([]);
    expect(planner.store.getState().isResolving).toBe(false);
  });

  it('retries failed elevations when the network returns', async () => {
    const { appendWaypoints, settleRequest, setOnline, pendingRequests } = startFakePlanner(
      buildDraft({ isSnapEnabled: false }),
    );
    await appendWaypoints(SOUTH_WEST, NORTH_WEST);
    setOnline(false);
    await settleRequest(0, 'network_error');

    setOnline(true);

    expect(pendingRequests).toMatchObject([{ type: 'elevations' }]);
  });

  it('retries failed elevations after another request succeeds', async () => {
    const { appendWaypoints, settleRequest, pendingRequests } = startFakePlanner(
      buildDraft({ isSnapEnabled: false }),
    );
    await appendWaypoints(SOUTH_WEST, NORTH_WEST, NORTH_EAST);
    await settleRequest(0, 'network_error');

    await settleRequest();

    expect(pendingRequests).toMatchObject([{ type: 'elevations' }]);
  });

  it('keeps at most four requests in flight', async () => {
    const { appendWaypoints, pendingRequests } = startFakePlanner();

    await appendWaypoints(...buildStraightTrack({ pointCount: 10 }));

    expect(pendingRequests).toHaveLength(4);
  });

  it('makes no request for a reopened route', () => {
    expect(startFakePlanner(buildDraft({ plan: buildSnappedPlan() })).pendingRequests).toEqual([]);
  });
});

describe('the retrySnaps edit', () => {
  async function drawFailedLeg(errorCode: ApiErrorCode) {
    const fakePlanner = startFakePlanner();
    await fakePlanner.appendWaypoints(SOUTH_WEST, NORTH_WEST);
    await fakePlanner.settleRequest(0, errorCode);
    await fakePlanner.settleRequest();
    return fakePlanner;
  }

  it('snaps a leg whose request got no answer', async () => {
    const { planner, settleRequest, getPlan } = await drawFailedLeg('network_error');

    planner.editPlan({ type: 'retrySnaps' });
    await settleRequest();

    expect(getPlan().legs).toMatchObject([{ isSnapped: true, canRetrySnap: false }]);
  });

  it('skips a leg that the server refused', async () => {
    const { planner, pendingRequests } = await drawFailedLeg('snap_no_connection');

    planner.editPlan({ type: 'retrySnaps' });

    expect(pendingRequests).toEqual([]);
  });

  it('skips a leg that was drawn straight', async () => {
    const { planner, appendWaypoints, getPlan } = await drawFailedLeg('network_error');
    planner.setSnapEnabled(false);
    await appendWaypoints(NORTH_EAST);
    planner.setSnapEnabled(true);

    planner.editPlan({ type: 'retrySnaps' });

    expect(getPlan().legs.map((leg) => leg.status)).toEqual(['awaitingSnap', 'awaitingElevation']);
  });

  it('keeps the points and their elevations when it fails too', async () => {
    const { planner, settleRequest, getPlan } = await drawFailedLeg('network_error');
    const points = getPlan().legs[0]?.points;

    planner.editPlan({ type: 'retrySnaps' });
    await settleRequest(0, 'service_unavailable');

    expect(getPlan().legs).toMatchObject([{ status: 'resolved', canRetrySnap: true, points }]);
  });
});
