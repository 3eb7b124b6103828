import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import type { MapFrame } from '@/lib/map/camera';
import type { Size } from '@/lib/map/mercator';
import { useUserServices } from '@/lib/services/context';
import { mapColors } from '@/lib/theme/tokens';

import { CameraContext } from './cameraContext';
import { MapCanvas, type MapCanvasProps } from './MapCanvas';
import { TouchTargetLayer } from './TouchTargetLayer';
import { useMapCamera, type CameraProps } from './useMapCamera';

export interface TopoMapProps extends CameraProps, MapCanvasProps {
  /** What the camera treats as covered. Must be memoised. */
  frameInsets: Pick<MapFrame, 'insets' | 'columnInsets'>;
  /** Views drawn over the map, which can read its camera. */
  overlay: ReactNode;
}

/** The topographic map. Screens use it through `MapScreen`, which adds its scale and attribution. */
export function TopoMap({
  ref,
  fitBbox,
  initialCamera,
  frameInsets,
  overlay,
  ...canvasProps
}: TopoMapProps) {
  const { basemap } = useUserServices();
  const tileUrlTemplate = useStore(basemap.store, (state) => state.tileSource?.urlTemplate);
  const recoveryCount = useStore(basemap.store, (state) => state.recoveryCount);
  const [{ width, height }, setSize] = useState<Size>(useWindowDimensions());
  const frame = useMemo(() => ({ width, height, ...frameInsets }), [width, height, frameInsets]);
  const controller = useMapCamera({ ref, fitBbox, initialCamera }, frame);

  function handleLayout(size: Size) {
    // A screen that is hidden under another can report an empty size.
    if (size.width > 0 && size.height > 0) setSize(size);
  }

  return (
    <CameraContext value={controller}>
      <View style={styles.container} onLayout={(event) => handleLayout(event.nativeEvent.layout)}>
        <TouchTargetLayer>
          <MapCanvas
            key={`${tileUrlTemplate}:${recoveryCount}`}
            tileUrlTemplate={tileUrlTemplate}
            {...canvasProps}
          />
        </TouchTargetLayer>
        {overlay}
      </View>
    </CameraContext>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden', backgroundColor: mapColors.background },
});
