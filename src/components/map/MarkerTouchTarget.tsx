import { useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { projectToView } from '@/lib/map/camera';
import { createMarkerTouch } from '@/lib/map/markerTouch';
import type { Coordinate } from '@/lib/routes/types';
import { sizes } from '@/lib/theme/tokens';

import { useCameraController, useCameraState } from './cameraContext';

/** A thumb that moves less than this is pressing, not dragging. */
const MIN_DRAG_DISTANCE_PT = 5;
const RADIUS_PT = sizes.touchTarget / 2;

export interface MarkerDragHandlers {
  onDrag: (coordinate: Coordinate) => void;
  onDragEnd: (coordinate: Coordinate) => void;
  /** Called instead of `onDragEnd` when the system interrupts the gesture. */
  onDragCancel: () => void;
}

interface MarkerTouchTargetProps extends MarkerDragHandlers {
  coordinate: Coordinate;
  label: string | undefined;
  zIndex: number;
  isSelected: boolean | undefined;
  isDraggable: boolean;
  onPress: (() => void) | undefined;
  onPressedChange: (isPressed: boolean) => void;
}

/** Replaces MapLibre's own annotation drag, which starts only after a long press on iOS. */
export function MarkerTouchTarget({ coordinate, label, zIndex, ...props }: MarkerTouchTargetProps) {
  const controller = useCameraController();
  const camera = useCameraState((state) => state.settledCamera);
  const frame = useCameraState((state) => state.frame);
  const [touch] = useState(createMarkerTouch);

  const dragGesture = Gesture.Pan()
    .withTestId(`marker:${label}`)
    .enabled(props.isDraggable)
    .runOnJS(true)
    .minDistance(MIN_DRAG_DISTANCE_PT)
    .maxPointers(1)
    .onBegin((pointer) => touch.beginTouch(pointer, coordinate, camera.zoom))
    .onStart(() => {
      touch.startDrag();
      controller.setTarget(null);
    })
    .onUpdate((pointer) => props.onDrag(touch.getDraggedCoordinate(pointer)))
    .onEnd((pointer, isSuccess) => {
      if (isSuccess) props.onDragEnd(touch.getDraggedCoordinate(pointer));
      else props.onDragCancel();
    });

  function handlePress() {
    if (!touch.consumeDrag()) props.onPress?.();
  }

  const { x, y } = projectToView(coordinate, camera, frame);

  return (
    <GestureDetector gesture={dragGesture}>
      <Pressable
        role="button"
        aria-label={label}
        aria-selected={props.isSelected}
        collapsable={false}
        style={[styles.target, { left: x - RADIUS_PT, top: y - RADIUS_PT, zIndex }]}
        onPress={handlePress}
        onPressIn={() => props.onPressedChange(true)}
        onPressOut={() => props.onPressedChange(false)}
      />
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: RADIUS_PT,
  },
});
