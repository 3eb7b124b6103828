import { createStore } from 'zustand/vanilla';

import type { Bbox } from '@/lib/routes/types';
import type { MapCamera, MapCameraEvent } from '@/platform/map';

import { getCenteredCamera, getFittedCamera, type MapFrame } from './camera';

/** What the camera keeps in the unobscured part of the view as the frame changes. */
export type CameraTarget = { type: 'bbox'; bbox: Bbox } | ({ type: 'center' } & MapCamera);

/** Mainland France, for a map that has neither a saved position nor the server's default. */
export const FALLBACK_TARGET = {
  type: 'center',
  center: { lat: 46.6, lon: 2.4 },
  zoom: 4.2,
} satisfies CameraTarget;

type MoveCamera = (camera: MapCamera, options: { isAnimated: boolean }) => void;

export interface CameraState {
  camera: MapCamera;
  /** The camera at the end of the last movement. */
  settledCamera: MapCamera;
  isMoving: boolean;
  frame: MapFrame;
}

export type CameraController = ReturnType<typeof createCameraController>;

function getTargetCamera(target: CameraTarget, frame: MapFrame): MapCamera {
  return target.type === 'bbox'
    ? getFittedCamera(target.bbox, frame)
    : getCenteredCamera(target, frame);
}

/** Computes cameras here, not with MapLibre's padding, so that `projectToView` stays exact. */
export function createCameraController(initialTarget: CameraTarget, initialFrame: MapFrame) {
  const initialCamera = getTargetCamera(initialTarget, initialFrame);
  const store = createStore<CameraState>(() => ({
    camera: initialCamera,
    settledCamera: initialCamera,
    isMoving: false,
    frame: initialFrame,
  }));
  let target: CameraTarget | null = initialTarget;
  let moveCamera: MoveCamera | null = null;

  function moveToTarget(options: { isAnimated: boolean }): void {
    if (target) moveCamera?.(getTargetCamera(target, store.getState().frame), options);
  }

  return {
    store,
    getTarget: () => target,

    /** The zoom at which the current movement will end. */
    getZoom(): number {
      const { camera, frame } = store.getState();
      return (target ? getTargetCamera(target, frame) : camera).zoom;
    },

    /** Call once the view accepts camera commands. Applies what was requested until then. */
    attachView(moveViewCamera: MoveCamera): void {
      moveCamera = moveViewCamera;
      moveToTarget({ isAnimated: false });
    },

    detachView(): void {
      moveCamera = null;
    },

    /** Null leaves the camera where it is, whatever happens to the frame. */
    setTarget(nextTarget: CameraTarget | null): void {
      target = nextTarget;
      moveToTarget({ isAnimated: true });
    },

    setFrame(frame: MapFrame): void {
      store.setState({ frame });
      moveToTarget({ isAnimated: true });
    },

    handleCameraEvent({ camera, isMoving, isUserGesture }: MapCameraEvent): void {
      if (isUserGesture) target = null;
      store.setState(isMoving ? { camera, isMoving } : { camera, isMoving, settledCamera: camera });
    },
  };
}
