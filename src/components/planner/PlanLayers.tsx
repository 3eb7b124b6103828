import { useMemo, useState } from 'react';

import { RouteLine } from '@/components/map/RouteLine';
import { joinLines, listDraggedLegs } from '@/lib/planner/planDisplay';
import type { Planner } from '@/lib/planner/planner';
import { usePlan } from '@/lib/planner/usePlan';

import { type HandleDrag, PlanHandles } from './PlanHandles';

/** During a drag, only the dashed lines to the finger are redrawn. */
export function PlanLayers({ planner }: { planner: Planner }) {
  const plan = usePlan(planner);
  const [drag, setDrag] = useState<HandleDrag | null>(null);
  const draggedHandle = drag?.handle;

  const { settledPoints, pendingPoints, fixedEnds } = useMemo(() => {
    const draggedLegs = draggedHandle ? listDraggedLegs(plan, draggedHandle) : [];
    const legs = plan.legs.filter((leg) => draggedLegs.every((dragged) => dragged.leg !== leg));
    const pendingLegs = legs.filter((leg) => leg.status === 'awaitingSnap');
    const settledLegs = legs.filter((leg) => leg.status !== 'awaitingSnap');
    return {
      settledPoints: joinLines(settledLegs.map((leg) => leg.points)),
      pendingPoints: joinLines(pendingLegs.map((leg) => leg.points)),
      fixedEnds: draggedLegs.flatMap((dragged) => dragged.fixedEnds),
    };
  }, [draggedHandle, plan]);

  return (
    <>
      <RouteLine id="plan" points={settledPoints} />
      <RouteLine id="plan-pending" variant="pending" points={pendingPoints} />
      {drag && (
        <RouteLine
          id="plan-drag"
          variant="pending"
          points={joinLines(fixedEnds.map((end) => [end, drag.coordinate]))}
        />
      )}
      <PlanHandles planner={planner} draggedHandleId={draggedHandle?.id} onDragChange={setDrag} />
    </>
  );
}
