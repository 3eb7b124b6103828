import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useCameraState } from '@/components/map/cameraContext';
import { MapMarker } from '@/components/map/MapMarker';
import { MarkerBadge } from '@/components/map/MarkerBadge';
import { MidpointDot } from '@/components/map/MidpointDot';
import { useMetersPerPoint } from '@/components/map/useMetersPerPoint';
import { bufferBbox } from '@/lib/geo/bbox';
import { getVisibleBbox } from '@/lib/map/camera';
import { type Handle, selectVisibleHandles } from '@/lib/planner/planDisplay';
import type { Planner } from '@/lib/planner/planner';
import { usePlan } from '@/lib/planner/usePlan';
import type { Coordinate } from '@/lib/routes/types';

import { playPointHaptic } from './playPointHaptic';

/** Handles this far outside the screen are mounted, so that a pan does not reveal a bare line. */
const OFFSCREEN_MARGIN_PT = 300;
const Z_INDICES = { midpoint: 1, waypoint: 2, selected: 3 };

export interface HandleDrag {
  handle: Handle;
  coordinate: Coordinate;
}

interface PlanHandlesProps {
  planner: Planner;
  draggedHandleId: number | undefined;
  onDragChange: (drag: HandleDrag | null) => void;
}

export const PlanHandles = memo(function PlanHandles(props: PlanHandlesProps) {
  const plan = usePlan(props.planner);
  const selectedId = useStore(props.planner.store, (state) => state.selectedWaypointId);
  const activeId = props.draggedHandleId ?? selectedId;
  const camera = useCameraState((state) => state.settledCamera);
  const frame = useCameraState((state) => state.frame);
  const metersPerPoint = useMetersPerPoint();
  const bbox = bufferBbox(getVisibleBbox(camera, frame), OFFSCREEN_MARGIN_PT * metersPerPoint);

  return selectVisibleHandles(plan, { bbox, metersPerPoint }, activeId).map((handle) => (
    <HandleMarker
      key={handle.id}
      {...props}
      handle={handle}
      isSelected={handle.id === selectedId}
    />
  ));
});

function HandleMarker({
  planner,
  draggedHandleId,
  onDragChange,
  handle,
  isSelected,
}: PlanHandlesProps & { handle: Handle; isSelected: boolean }) {
  const { t } = useTranslation('planner');
  const { type, id, index } = handle;

  function dropHandle(coordinate: Coordinate) {
    onDragChange(null);
    planner.editPlan(
      type === 'waypoint'
        ? { type: 'move', index, coordinate }
        : { type: 'insert', legIndex: index, coordinate },
    );
    playPointHaptic();
  }

  function splitLeg() {
    planner.editPlan({ type: 'split', legIndex: index });
    playPointHaptic();
  }

  const dragProps = {
    coordinate: handle.coordinate,
    onDrag: (coordinate: Coordinate) => onDragChange({ handle, coordinate }),
    onDragEnd: dropHandle,
    onDragCancel: () => onDragChange(null),
  };

  if (type === 'midpoint') {
    // A drag removes legs from the map, which would leave their midpoints off the line.
    const isVisible = draggedHandleId === undefined || draggedHandleId === id;
    return (
      <MapMarker
        {...dragProps}
        label={t('waypoint.insertAfter', { number: index + 1 })}
        zIndex={Z_INDICES.midpoint}
        onPress={splitLeg}
      >
        {isVisible && <MidpointDot />}
      </MapMarker>
    );
  }

  const unselectedTone = index === 0 ? 'start' : 'default';
  return (
    <MapMarker
      {...dragProps}
      label={t('waypoint.via', { number: index + 1 })}
      zIndex={isSelected ? Z_INDICES.selected : Z_INDICES.waypoint}
      isSelected={isSelected}
      onPress={() => planner.selectWaypoint(isSelected ? null : id)}
    >
      <MarkerBadge text={String(index + 1)} tone={isSelected ? 'selected' : unselectedTone} />
    </MapMarker>
  );
}
