import { useEffect, useEffectEvent, useImperativeHandle, useState, type Ref } from 'react';
import { useStore } from 'zustand';

import type { MapFrame } from '@/lib/map/camera';
import {
  createCameraController,
  FALLBACK_TARGET,
  type CameraTarget,
} from '@/lib/map/cameraController';
import type { Bbox, Coordinate } from '@/lib/routes/types';
import { useUserServices } from '@/lib/services/context';
import type { MapCamera } from '@/platform/map';

/** Both commands aim at the part of the map that no control or sheet covers. */
export interface TopoMapHandle {
  centerOn(center: Coordinate, options?: { zoom?: number }): void;
  fitBbox(bbox: Bbox): void;
}

export interface CameraProps {
  ref?: Ref<TopoMapHandle>;
  /** Stays fitted until the user moves the map, and is fitted again when its value changes. */
  fitBbox?: Bbox;
  /** Used without `fitBbox`. The default is where a map was last left. */
  initialCamera?: MapCamera;
}

export function useMapCamera({ ref, fitBbox, initialCamera }: CameraProps, frame: MapFrame) {
  const { basemap, mapPosition } = useUserServices();
  const defaultCamera = useStore(basemap.store, (state) => state.tileSource?.defaultCamera);

  function getInitialTarget(): CameraTarget {
    if (fitBbox) return { type: 'bbox', bbox: fitBbox };
    const camera = initialCamera ?? mapPosition.store.getState().camera ?? defaultCamera;
    return camera ? { type: 'center', ...camera } : FALLBACK_TARGET;
  }

  const [controller] = useState(() => createCameraController(getInitialTarget(), frame));

  useImperativeHandle(
    ref,
    () => ({
      centerOn: (center, options) =>
        controller.setTarget({
          type: 'center',
          center,
          zoom: options?.zoom ?? controller.getZoom(),
        }),
      fitBbox: (bbox) => controller.setTarget({ type: 'bbox', bbox }),
    }),
    [controller],
  );

  useEffect(() => controller.setFrame(frame), [controller, frame]);

  const fitBboxKey = fitBbox?.join();
  const applyFitBbox = useEffectEvent(() => {
    if (fitBbox) controller.setTarget({ type: 'bbox', bbox: fitBbox });
  });
  useEffect(() => applyFitBbox(), [fitBboxKey]);

  // On first use, the server's default camera can arrive after the map has opened.
  useEffect(() => {
    if (defaultCamera && controller.getTarget() === FALLBACK_TARGET) {
      controller.setTarget({ type: 'center', ...defaultCamera });
    }
  }, [controller, defaultCamera]);

  return controller;
}
