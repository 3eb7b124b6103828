import { Portal } from '@gorhom/portal';
import { useId, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Coordinate } from '@/lib/routes/types';
import { useServices } from '@/lib/services/context';
import { sizes } from '@/lib/theme/tokens';

import { MarkerTouchTarget, type MarkerDragHandlers } from './MarkerTouchTarget';
import { TOUCH_TARGET_HOST } from './TouchTargetLayer';

interface MapMarkerProps extends Partial<MarkerDragHandlers> {
  coordinate: Coordinate;
  /** The accessible name. */
  label?: string;
  /** Of two overlapping markers, the higher one is drawn on top and takes the touch. */
  zIndex?: number;
  isSelected?: boolean;
  onPress?: () => void;
  children: ReactNode;
}

/**
 * A view pinned to a coordinate. With `onDragEnd` it is draggable and follows the finger by itself;
 * it must stay mounted until the drag ends.
 */
export function MapMarker({ label, zIndex = 0, onPress, children, ...props }: MapMarkerProps) {
  const { Marker } = useServices().platform.map;
  // The portal host renders its nodes as an array and adds no keys.
  const portalKey = useId();
  const [draggedCoordinate, setDraggedCoordinate] = useState<Coordinate | null>(null);
  const [isPressed, setIsPressed] = useState(false);
  const coordinate = draggedCoordinate ?? props.coordinate;
  const isDraggable = props.onDragEnd !== undefined;
  const hasTouchTarget = isDraggable || onPress !== undefined;

  function handleDrag(nextCoordinate: Coordinate) {
    setDraggedCoordinate(nextCoordinate);
    props.onDrag?.(nextCoordinate);
  }

  function handleDragEnd(finalCoordinate: Coordinate) {
    props.onDragEnd?.(finalCoordinate);
    setDraggedCoordinate(null);
  }

  function handleDragCancel() {
    props.onDragCancel?.();
    setDraggedCoordinate(null);
  }

  const accessibilityProps =
    hasTouchTarget || label === undefined
      ? { 'aria-hidden': true }
      : ({ accessible: true, role: 'img', 'aria-label': label } as const);

  return (
    <>
      <Marker coordinate={coordinate} zIndex={zIndex}>
        <View style={styles.marker} collapsable={false} {...accessibilityProps}>
          <View style={(isPressed || draggedCoordinate !== null) && styles.active}>{children}</View>
        </View>
      </Marker>
      {hasTouchTarget && (
        <Portal hostName={TOUCH_TARGET_HOST}>
          <MarkerTouchTarget
            key={portalKey}
            coordinate={coordinate}
            label={label}
            zIndex={zIndex}
            isSelected={props.isSelected}
            isDraggable={isDraggable}
            onPress={onPress}
            onPressedChange={setIsPressed}
            onDrag={handleDrag}
            onDragEnd={handleDragEnd}
            onDragCancel={handleDragCancel}
          />
        </Portal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  marker: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  active: { transform: [{ scale: 1.3 }] },
});
